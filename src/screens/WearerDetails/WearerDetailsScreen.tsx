import { useNavigation } from '@react-navigation/native';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBar } from '../../components/OfflineBar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useExternalLinks } from '../../components/useExternalLinks';
import { useDeleteCircle } from '../../hooks/useCircleMutations';
import { useCircles } from '../../hooks/useCircles';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { CircleGate } from '../CareCircle/CircleGate';
import {
  LAST_ADMIN_EXPLANATION,
  LeaveCircleRow,
} from '../CareCircle/LeaveCircleRow';
import { PersonHeading } from '../CareCircle/PersonHeading';
import { formatTimeZone } from '../CareCircle/timeZones';
import { useAction } from '../../hooks/useAction';
import { WatchGroup } from './WatchGroup';
import { WatchRightsGroup } from './WatchRightsGroup';

const TITLE = 'Watch and details';

export function WearerDetailsScreen({
  route,
}: RootScreenProps<'WearerDetails'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title={TITLE}
      requirement="membership"
    >
      {circle => <WearerDetails circle={circle} />}
    </CircleGate>
  );
}

function WearerDetails({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { callPhone } = useExternalLinks();
  const { dataUpdatedAt, isError, refetch } = useCircles();
  const wearerId = circle.id;
  const isAdmin = circle.role === 'admin';

  const editButton = isAdmin && (
    <IconButton
      icon="pencil-outline"
      label="Edit details"
      isDisabled={isOffline}
      onPress={() => navigation.navigate('EditWearer', { wearerId })}
    />
  );

  return (
    <Screen
      header={<BackHeader title={TITLE} trailing={editButton} />}
      onRefresh={refetch}
    >
      <OfflineBar updatedAt={dataUpdatedAt} hasRefreshFailed={isError} />
      <PersonHeading
        name={circle.name}
        subtitle={`Born in ${circle.birthYear}`}
        isWearer
      />
      <RowGroup>
        <Row
          icon="phone-outline"
          title={`Call ${getFirstName(circle.name)}`}
          subtitle={formatPhone(circle.phone)}
          onPress={() => callPhone(circle.phone)}
        />
        <Row
          icon="earth"
          title="Time zone"
          subtitle={formatTimeZone(circle.timeZone)}
        />
        {circle.rights.alerts && (
          <Row
            icon="medical-bag"
            title="Emergency info"
            subtitle="Address, door code, medicines"
            onPress={() => navigation.navigate('EmergencyInfo', { wearerId })}
          />
        )}
        {isAdmin && (
          <Row
            icon="account-group-outline"
            title="Circle members"
            onPress={() =>
              navigation.navigate('CircleMembers', { wearerId }, { pop: true })
            }
          />
        )}
      </RowGroup>
      <WatchRightsGroup circle={circle} />
      {isAdmin && <WatchGroup circle={circle} />}
      <RowGroup
        label="Circle"
        footnote={circle.isLastAdmin ? LAST_ADMIN_EXPLANATION : undefined}
      >
        <LeaveCircleRow circle={circle} />
        {isAdmin && <DeleteCircleRow circle={circle} />}
      </RowGroup>
    </Screen>
  );
}

function DeleteCircleRow({ circle }: { circle: Schemas['Circle'] }) {
  const runAction = useAction();
  const isOffline = useIsOffline();
  const deletion = useDeleteCircle(circle.id);
  const firstName = getFirstName(circle.name);

  return (
    <Row
      icon="trash-can-outline"
      title="Delete circle"
      isDestructive
      isBusy={deletion.isPending}
      isDisabled={isOffline}
      onPress={() =>
        runAction(() => deletion.mutateAsync(), {
          title: `Delete ${firstName}’s circle?`,
          message: `Nobody will be told when ${firstName} presses the button. All alerts, messages and tasks are erased for every member. This can’t be undone.`,
          confirmLabel: 'Delete circle',
          isDestructive: true,
        })
      }
    />
  );
}
