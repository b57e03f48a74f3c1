import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useExternalLinks } from '../../components/useExternalLinks';
import type { Schemas } from '../../services/api/types';

interface ContactRowProps {
  contact: Schemas['Contact'];
  subtitle: string | undefined;
}

export function ContactRow({ contact, subtitle }: ContactRowProps) {
  const { callPhone } = useExternalLinks();

  return (
    <Row
      avatar={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={subtitle}
      trailing={
        <IconButton
          variant="tinted"
          icon="phone"
          label={`Call ${contact.name}`}
          onPress={() => callPhone(contact.phone)}
        />
      }
    />
  );
}
