import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useDisconnectWatch } from '../../hooks/useCircleMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatDate } from '../../utils/time';
import { formatImei } from '../CareCircle/formSchemas';
import { useAction } from '../../hooks/useAction';

export function WatchGroup({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const runAction = useAction();
  const isOffline = useIsOffline();
  const now = useNow();
  const disconnection = useDisconnectWatch(circle.id);
  const firstName = getFirstName(circle.name);
  const openPairing = () =>
    navigation.navigate('ReplaceWatch', { wearerId: circle.id });

  if (!circle.watchImei || !circle.pairedAt) {
    return (
      <RowGroup label="Watch">
        <Row
          icon="link-variant-off"
          iconTone="warning"
          title="No watch"
          subtitle={`${firstName} can’t send alerts`}
          subtitleColor="warning"
        />
        <Row
          icon="plus"
          title="Pair a watch"
          isDisabled={isOffline}
          onPress={openPairing}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup label="Watch">
      <Row
        icon="watch"
        title={`Paired ${formatDate(circle.pairedAt, now)}`}
        subtitle={`IMEI ${formatImei(circle.watchImei)}`}
      />
      <Row
        icon="swap-horizontal"
        title="Replace the watch"
        isDisabled={isOffline}
        onPress={openPairing}
      />
      <Row
        icon="link-variant-off"
        title="Disconnect the watch"
        isDestructive
        isBusy={disconnection.isPending}
        isDisabled={isOffline}
        onPress={() =>
          runAction(() => disconnection.mutateAsync(), {
            title: 'Disconnect the watch?',
            message: `Nobody will be told when ${firstName} presses its button. The history and the members stay.`,
            confirmLabel: 'Disconnect',
            isDestructive: true,
          })
        }
      />
    </RowGroup>
  );
}
