import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useRefreshCircle } from '../../hooks/useCircles';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMembers } from '../../hooks/useMembers';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { getReachabilitySummary } from '../../utils/reachability';
import { CircleGate } from '../CareCircle/CircleGate';
import { InviteList } from './InviteList';
import { MemberRow } from './MemberRow';

const TITLE = 'Circle members';

export function CircleMembersScreen({
  route,
}: RootScreenProps<'CircleMembers'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title={TITLE}
      requirement="admin"
    >
      {circle => <CircleMembers circle={circle} />}
    </CircleGate>
  );
}

function CircleMembers({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const refreshCircle = useRefreshCircle();
  const wearerId = circle.id;
  const membersQuery = useMembers(wearerId);

  return (
    <Screen
      header={<BackHeader title={TITLE} subtitle={circle.name} />}
      onRefresh={() => refreshCircle(wearerId)}
      footer={
        <Button
          label="Invite someone"
          icon="account-plus-outline"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Invite', { wearerId })}
        />
      }
    >
      <QueryView
        query={membersQuery}
        skeleton={
          <>
            <Skeleton height={68} />
            <SkeletonRows />
          </>
        }
      >
        {members => (
          <>
            <ReachabilityNotice members={members} />
            <RowGroup label="Members">
              {members.map(member => (
                <MemberRow
                  key={member.userId}
                  wearerId={wearerId}
                  member={member}
                />
              ))}
            </RowGroup>
            <InviteList circle={circle} />
            <RowGroup label="Wearer">
              <Row
                icon="watch"
                iconTone="accent"
                title={`${getFirstName(circle.name)}’s watch and details`}
                onPress={() =>
                  navigation.navigate(
                    'WearerDetails',
                    { wearerId },
                    { pop: true },
                  )
                }
              />
              <Row
                icon="medical-bag"
                iconTone="accent"
                title="Emergency info"
                onPress={() =>
                  navigation.navigate('EmergencyInfo', { wearerId })
                }
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ReachabilityNotice({ members }: { members: Schemas['Member'][] }) {
  const { title, message, hasProblem } = getReachabilitySummary(members);
  const soleMemberAdvice =
    members.length === 1
      ? 'Invite someone nearby, in case you can’t answer.'
      : undefined;
  return (
    <Notice
      tone={hasProblem ? 'warning' : 'success'}
      icon={hasProblem ? 'bell-off-outline' : 'bell-check-outline'}
      title={title}
      message={message ?? soleMemberAdvice}
    />
  );
}
