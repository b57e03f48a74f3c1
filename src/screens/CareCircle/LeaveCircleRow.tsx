import { Row } from '../../components/Row';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRemoveMember } from '../../hooks/useMembers';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { useAction } from '../../hooks/useAction';

export const LAST_ADMIN_EXPLANATION =
  'You’re the only admin. Make someone else an admin before you step down or leave.';

export function LeaveCircleRow({ circle }: { circle: Schemas['Circle'] }) {
  const runAction = useAction();
  const isOffline = useIsOffline();
  const removal = useRemoveMember(circle.id, useCurrentUser().id);
  const firstName = getFirstName(circle.name);

  return (
    <Row
      icon="exit-to-app"
      title="Leave circle"
      isDestructive
      isBusy={removal.isPending}
      isDisabled={isOffline || circle.isLastAdmin}
      onPress={() =>
        runAction(() => removal.mutateAsync(), {
          title: `Leave ${firstName}’s circle?`,
          message: `You’ll stop getting ${firstName}’s alerts. To come back, you’ll need a new invitation.`,
          confirmLabel: 'Leave',
          isDestructive: true,
        })
      }
    />
  );
}
