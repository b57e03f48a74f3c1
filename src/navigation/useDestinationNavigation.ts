import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCircleSelection } from '../contexts/SelectedCircleContext';
import type { Destination } from './destinations';
import { navigationRef } from './navigationRef';
import { usePendingDestination } from './PendingDestinationContext';

/** Opens the screen of a tapped push or link once the navigator is ready. */
export function useDestinationNavigation(isNavigatorReady: boolean): void {
  const { destination, clearDestination } = usePendingDestination();
  const { selectedCircle, selectCircle } = useCircleSelection();

  const openDestination = useEffectEvent(({ route, wearerId }: Destination) => {
    clearDestination();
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
}
