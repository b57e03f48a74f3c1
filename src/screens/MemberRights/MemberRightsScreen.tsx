import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { EmptyState } from '../../components/StateViews';
import { useExternalLinks } from '../../components/useExternalLinks';
import { useMembers } from '../../hooks/useMembers';
import { useCurrentUser } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { CircleGate } from '../CareCircle/CircleGate';
import { MemberSettings } from './MemberSettings';

const TITLE = 'Member rights';

export function MemberRightsScreen({
  route: { params },
}: RootScreenProps<'MemberRights'>) {
  return (
    <CircleGate wearerId={params.wearerId} title={TITLE} requirement="admin">
      {circle => <MemberRights circle={circle} userId={params.userId} />}
    </CircleGate>
  );
}

function MemberRights({
  circle,
  userId,
}: {
  circle: Schemas['Circle'];
  userId: string;
}) {
  const { callPhone } = useExternalLinks();
  const membersQuery = useMembers(circle.id);
  const member = membersQuery.data?.find(
    candidate => candidate.userId === userId,
  );
  const isSelf = useCurrentUser().id === userId;

  const callButton = member && !isSelf && (
    <IconButton
      icon="phone-outline"
      label={`Call ${getFirstName(member.name)}`}
      onPress={() => callPhone(member.phone)}
    />
  );

  return (
    <Screen
      header={<BackHeader title={TITLE} trailing={callButton} />}
      onRefresh={membersQuery.refetch}
    >
      <QueryView
        query={membersQuery}
        skeleton={
          <>
            <Skeleton height={170} />
            <SkeletonRows rowCount={5} />
          </>
        }
      >
        {() =>
          member ? (
            <MemberSettings circle={circle} member={member} isSelf={isSelf} />
          ) : (
            <EmptyState
              icon="account-off"
              tone="neutral"
              title="No longer a member"
              message="This person has left the circle or was removed."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
