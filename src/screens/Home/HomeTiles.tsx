import { useNavigation } from '@react-navigation/native';
import { isBefore } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnsentMessages } from '../../contexts/MessageQueueContext';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../theme';
import {
  describeAlertTile,
  describeLocationTile,
  describeMessageTile,
  describeUnsentTile,
  describeVitalsTile,
} from './describeTiles';
import { Tile } from './Tile';

type HomeNavigation = TabScreenProps<'Home'>['navigation'];

interface CircleProps {
  circle: Schemas['Circle'];
}

function MessageTile({ circle }: CircleProps) {
  const navigation = useNavigation<HomeNavigation>();
  const { data: message = null } = useCircleSummary(
    circle.id,
    summary => summary.latestMessage,
  );
  const unsentMessage = useUnsentMessages(circle.id).at(-1);
  const viewerId = useCurrentUser().id;
  const now = useNow();
  const isUnsentLatest =
    circle.rights.message &&
    unsentMessage !== undefined &&
    !isBefore(unsentMessage.createdAt, message?.createdAt ?? 0);
  const content = isUnsentLatest
    ? describeUnsentTile(unsentMessage)
    : describeMessageTile(circle, message, viewerId, now);
  return (
    <Tile
      label="Latest message"
      {...content}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}

function LocationTile({ circle }: CircleProps) {
  const navigation = useNavigation<HomeNavigation>();
  const { data: fix = null } = useCircleSummary(
    circle.id,
    summary => summary.fix,
  );
  const content = describeLocationTile(circle, fix, useNow());
  return (
    <Tile
      label="Location"
      {...content}
      onPress={() => navigation.navigate('Location')}
    />
  );
}

function VitalsTile({ circle }: CircleProps) {
  const navigation = useNavigation<HomeNavigation>();
  const { data: vitals = null } = useCircleSummary(
    circle.id,
    summary => summary.vitals,
  );
  const content = describeVitalsTile(circle, vitals, useNow());
  return (
    <Tile
      label="Battery and signal"
      {...content}
      onPress={() => navigation.navigate('Vitals')}
    />
  );
}

function AlertTile({ circle }: CircleProps) {
  const navigation = useNavigation<HomeNavigation>();
  const { data: lastAlert = null } = useCircleSummary(
    circle.id,
    summary => summary.lastAlert,
  );
  const alert = circle.activeAlerts[0] ?? lastAlert;
  const content = describeAlertTile(
    circle,
    alert,
    useCurrentUser().id,
    useNow(),
  );

  function openLastAlert() {
    if (alert)
      navigation.navigate('AlertDetail', {
        wearerId: circle.id,
        alertId: alert.id,
      });
    else navigation.navigate('Alerts');
  }

  return <Tile label="Last alert" {...content} onPress={openLastAlert} />;
}

export function TileRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

export function HomeTiles({ circle }: CircleProps) {
  return (
    <>
      <TileRow>
        <MessageTile circle={circle} />
        <LocationTile circle={circle} />
      </TileRow>
      <TileRow>
        <VitalsTile circle={circle} />
        <AlertTile circle={circle} />
      </TileRow>
    </>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md },
}));
