import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useExternalLinks } from '../../components/useExternalLinks';
import type { Schemas } from '../../services/api/types';
import { useTheme } from '../../theme';

interface ContactRowProps {
  contact: Schemas['Contact'];
  subtitle: string | undefined;
}

export function ContactRow({ contact, subtitle }: ContactRowProps) {
  const { callPhone } = useExternalLinks();
  const { isLargeText } = useTheme();
  return (
    <Row
      leading={!isLargeText && <Avatar name={contact.name} />}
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
