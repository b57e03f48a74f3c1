import { useEffect, useRef } from 'react';
import { useToast } from '../components/Toast';
import { useCircleSelection } from '../contexts/SelectedCircleContext';
import { useCircles } from '../hooks/useCircles';
import { getFirstName } from '../utils/names';
import { navigationRef } from './navigationRef';

/** Closes the screens of a circle that the user left, lost or deleted. */
export function useLostCircleExit(): void {
  const { data: circles } = useCircles();
  const { selectedCircle, selectCircle } = useCircleSelection();
  const selectedId = selectedCircle?.id;
  const showToast = useToast();
  const previous = useRef({ circles, selectedId });

  useEffect(() => {
    const lostCircle = previous.current.circles?.find(({ id }) =>
      circles?.every(circle => circle.id !== id),
    );
    const wasSelected = lostCircle?.id === previous.current.selectedId;
    previous.current = { circles, selectedId };
    if (!lostCircle || !navigationRef.isReady()) {
      return;
    }

    showToast(`You’re no longer in ${getFirstName(lostCircle.name)}’s circle.`);
    if (wasSelected && selectedId) {
      // Otherwise the selection would follow the order of the list.
      selectCircle(selectedId);
    }
    const routes = navigationRef.getRootState()?.routes ?? [];
    const remainingRoutes = routes.filter(({ name, params }) =>
      params && 'wearerId' in params
        ? params.wearerId !== lostCircle.id
        : !(wasSelected && ['Vitals', 'TaskEditor', 'Circles'].includes(name)),
    );
    if (remainingRoutes.length < routes.length) {
      navigationRef.resetRoot({
        routes: remainingRoutes.map(({ key, name, params }) => ({
          key,
          name,
          params,
        })),
      });
    }
  }, [circles, selectedId, selectCircle, showToast]);
}
