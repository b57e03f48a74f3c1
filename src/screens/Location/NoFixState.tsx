import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/StateViews';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { NoWatchState } from '../CareCircle/NoWatchState';
import { LocateControls } from './LocateControls';

interface NoFixStateProps {
  circle: Schemas['Circle'];
  isSharingEnabled: boolean;
  locateRequest: Schemas['LocateRequest'] | null;
}

/** Says why there is no position to show, and offers the next step. */
export function NoFixState({
  circle,
  isSharingEnabled,
  locateRequest,
}: NoFixStateProps) {
  const navigation = useNavigation();
  const firstName = getFirstName(circle.name);

  if (!isSharingEnabled) {
    const isAdmin = circle.role === 'admin';
    const settingsAction = {
      label: 'Open watch settings',
      onPress: () =>
        navigation.navigate('WearerDetails', { wearerId: circle.id }),
    };
    return (
      <EmptyState
        icon="map-marker-off"
        tone="neutral"
        title="Location sharing off"
        message={`${firstName}’s position isn’t shared, even during an alert. ${isAdmin ? 'You' : 'An admin'} can turn it on.`}
        action={isAdmin ? settingsAction : undefined}
      />
    );
  }
  if (!circle.hasWatch) return <NoWatchState circle={circle} />;
  return (
    <>
      <EmptyState
        icon="map-marker-question"
        title="No location yet"
        message={`${firstName}’s position shows here as soon as the watch sends one.`}
      />
      <View style={styles.controls}>
        <LocateControls circle={circle} request={locateRequest} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
