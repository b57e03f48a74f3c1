import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCircleSelection } from '../contexts/SelectedCircleContext';
import { useServices } from '../contexts/ServicesContext';
import type { Destination } from './destinations';
import { navigationRef } from './navigationRef';
import { usePendingDestination } from './PendingDestinationContext';

/** Opens the screen of a tapped push or link once the navigator is ready. */
export function useDestinationNavigation(isNavigatorReady: boolean): void {
  const { destination, setDestination } = usePendingDestination();
  const { session } = useServices();
  const { selectedCircle, selectCircle } = useCircleSelection();

  const openDestination = useEffectEvent(({ route, wearerId }: Destination) => {
    setDestination(undefined);
    if (wearerId && wearerId !== selectedCircle?.id) {
      selectCircle(wearerId);
      // The stacked screens belong to the previous wearer.
      navigationRef.resetRoot({
        routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route],
      });
    } else {
      navigationRef.dispatch(
        CommonActions.navigate(route.name, route.params, { pop: true }),
      );
    }
  });

  useEffect(() => {
    if (isNavigatorReady && destination) {
      openDestination(destination);
    }
  }, [isNavigatorReady, destination]);

  // A stored session opens the destination before the server can report that it
  // has expired or needs new terms, so the destination becomes pending again.
  useEffect(
    () =>
      session.subscribe(() => {
        const { user, hasExpired } = session.getState();
        const isInterrupted =
          hasExpired || user?.hasAcceptedCurrentTerms === false;
        const route = navigationRef.isReady()
          ? navigationRef.getCurrentRoute()
          : undefined;
        if (
          isInterrupted &&
          (route?.name === 'AlertDetail' || route?.name === 'Circles')
        ) {
          setDestination({ route } as Destination);
        }
      }),
    [session, setDestination],
  );
}
