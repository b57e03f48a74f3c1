import { Notice } from '../../components/Notice';
import { usePendingDestination } from '../../navigation/PendingDestinationContext';

/** Says what stands between the user and the alert whose push they tapped. */
export function WaitingAlertNotice({ message }: { message: string }) {
  const { destination } = usePendingDestination();
  if (destination?.route.name !== 'AlertDetail') return null;
  return (
    <Notice
      tone="danger"
      icon="alarm-light-outline"
      title="An alert is waiting"
      message={message}
    />
  );
}
