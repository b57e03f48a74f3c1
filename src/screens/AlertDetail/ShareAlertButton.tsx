import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import type { Schemas } from '../../services/api/types';
import { buildShareText } from './describeAlert';

export function ShareAlertButton({ alert }: { alert: Schemas['Alert'] }) {
  const { dialogs } = usePlatform();
  const showToast = useToast();

  function shareAlert() {
    dialogs
      .shareText(buildShareText(alert))
      .catch(() => showToast('Sharing didn’t open. Try again.', 'error'));
  }

  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label="Share as text"
      onPress={shareAlert}
    />
  );
}
