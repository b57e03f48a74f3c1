import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useCircles } from '../hooks/useCircles';
import { useCurrentUser } from '../hooks/useSession';
import { getAccountStorageKey } from '../services/accountStorage';
import type { Schemas } from '../services/api/types';
import { createRequiredContext } from './createRequiredContext';

interface CircleSelection {
  /** Undefined while the list loads, and when it is empty. */
  selectedCircle: Schemas['Circle'] | undefined;
  selectCircle(wearerId: string): void;
}

const [SelectedCircleContext, useCircleSelection] =
  createRequiredContext<CircleSelection>('SelectedCircleProvider');

export { useCircleSelection };

export function SelectedCircleProvider({ children }: PropsWithChildren) {
  const storageKey = getAccountStorageKey(
    useCurrentUser().id,
    'selectedCircle',
  );
  const { data: circles } = useCircles();
  // Undefined until it is read from disk; null when nothing is stored.
  const [selectedId, setSelectedId] = useState<string | null>();
  const selectedCircle =
    circles?.find(circle => circle.id === selectedId) ?? circles?.[0];

  // The list is ordered by open alerts, so the default must not follow it.
  if (selectedId === null && selectedCircle) {
    setSelectedId(selectedCircle.id);
  }

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(setSelectedId, () =>
      setSelectedId(null),
    );
  }, [storageKey]);

  useEffect(() => {
    if (selectedId) {
      void AsyncStorage.setItem(storageKey, selectedId);
    }
  }, [storageKey, selectedId]);

  const selection = useMemo(
    () => ({ selectedCircle, selectCircle: setSelectedId }),
    [selectedCircle],
  );

  return selectedId === undefined ? null : (
    <SelectedCircleContext value={selection}>{children}</SelectedCircleContext>
  );
}

/** For the tabs, Vitals and TaskEditor, which render only with a circle. */
export function useSelectedCircle(): Schemas['Circle'] {
  const { selectedCircle } = useCircleSelection();
  if (!selectedCircle) {
    throw new Error('useSelectedCircle requires at least one circle');
  }
  return selectedCircle;
}
