import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from '../contexts/createRequiredContext';
import { usePlatform } from '../contexts/PlatformContext';
import {
  getLinkDestination,
  getPushDestination,
  type Destination,
} from './destinations';

interface PendingDestination {
  destination: Destination | undefined;
  setDestination(destination: Destination | undefined): void;
}

const [PendingDestinationContext, usePendingDestination] =
  createRequiredContext<PendingDestination>('PendingDestinationProvider');

export { usePendingDestination };

/** Holds the last tapped push or link through launch, sign-in and the terms. */
export function PendingDestinationProvider({ children }: PropsWithChildren) {
  const { notifications, links } = usePlatform();
  const [destination, setDestination] = useState<Destination>();

  useEffect(
    () =>
      notifications.addTapListener(data =>
        setDestination(current => getPushDestination(data) ?? current),
      ),
    [notifications],
  );
  useEffect(
    () =>
      links.addLinkListener(url =>
        setDestination(current => getLinkDestination(url) ?? current),
      ),
    [links],
  );

  const value = useMemo(() => ({ destination, setDestination }), [destination]);

  return (
    <PendingDestinationContext value={value}>
      {children}
    </PendingDestinationContext>
  );
}
