import { Button } from '../../components/Button';
import { useShareText } from '../../components/useShareText';
import type { Schemas } from '../../services/api/types';
import { buildShareText } from './describeAlert';

export function ShareAlertButton({ alert }: { alert: Schemas['Alert'] }) {
  const shareText = useShareText();

  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label="Share as text"
      onPress={() => shareText(buildShareText(alert))}
    />
  );
}
