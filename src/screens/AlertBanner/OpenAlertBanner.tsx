import {
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { ScreenOffsetContext } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCircleSelection } from '../../contexts/SelectedCircleContext';
import { useCircles } from '../../hooks/useCircles';
import { navigationRef } from '../../navigation/navigationRef';
import type { Schemas } from '../../services/api/types';
import { getAlertTitle } from '../../utils/alerts';
import { AlertStrip } from './AlertStrip';

function subscribeToRoute(listener: () => void): () => void {
  const unsubscribers = [
    navigationRef.addListener('ready', listener),
    navigationRef.addListener('state', listener),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

function getViewedAlertId(): unknown {
  const params = getCurrentRoute()?.params;
  return params && 'alertId' in params ? params.alertId : undefined;
}

/** Drops the alerts that the visible screen already shows: those of Home's wearer, or of the open alert's wearer. */
function useUnseenAlerts(
  openAlerts: Schemas['AlertSummary'][],
): Schemas['AlertSummary'][] {
  const { selectedCircle } = useCircleSelection();
  const routeName: string | undefined = useSyncExternalStore(
    subscribeToRoute,
    () => getCurrentRoute()?.name,
  );
  const viewedAlertId = useSyncExternalStore(
    subscribeToRoute,
    getViewedAlertId,
  );
  if (routeName === undefined) return [];

  const visibleWearerId =
    routeName === 'Home' || routeName === 'Tabs'
      ? selectedCircle?.id
      : openAlerts.find(({ id }) => id === viewedAlertId)?.wearerId;
  return openAlerts.filter(({ wearerId }) => wearerId !== visibleWearerId);
}

function AlertAnnouncement({ alert }: { alert: Schemas['AlertSummary'] }) {
  useAnnouncement(`${getAlertTitle(alert)}. Nobody is handling this yet.`);
  return null;
}

/** Puts a strip above the navigator while any of the user's circles has an open alert. */
export function OpenAlertBanner({ children }: PropsWithChildren) {
  const { data: circles = [] } = useCircles();
  const openAlerts = circles
    .flatMap(circle => circle.activeAlerts)
    .filter(alert => alert.status === 'open')
    .sort(
      (first, second) =>
        Date.parse(second.receivedAt) - Date.parse(first.receivedAt),
    );
  const [newestAlert] = openAlerts;
  const [alert, ...otherAlerts] = useUnseenAlerts(openAlerts);

  const insets = useSafeAreaInsets();
  const isVisible = alert !== undefined;
  // The strip covers the status bar, so the screens under it have no top inset.
  const screenInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [isVisible, insets],
  );
  const [screenOffset, setScreenOffset] = useState(0);

  return (
    <View style={styles.fill}>
      {newestAlert && (
        <AlertAnnouncement key={newestAlert.id} alert={newestAlert} />
      )}
      {alert && (
        <AlertStrip alert={alert} otherAlertCount={otherAlerts.length} />
      )}
      <View
        style={styles.fill}
        onLayout={event => setScreenOffset(event.nativeEvent.layout.y)}
      >
        <ScreenOffsetContext value={screenOffset}>
          <SafeAreaInsetsContext value={screenInsets}>
            {children}
          </SafeAreaInsetsContext>
        </ScreenOffsetContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
