import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { getCircleKey } from './queryKeys';

type Circle = Schemas['Circle'];

function listGrants({ role, rights, watchRights }: Circle): string[] {
  const grants = {
    ...rights,
    admin: role === 'admin',
    shareLocation: watchRights.shareLocation,
  };
  return Object.entries(grants)
    .filter(([, isGranted]) => isGranted)
    .map(([name]) => name);
}

/**
 * Drops the cached data of each circle in which the user has lost access. One
 * right affects several responses (a fix is also in the summary and in alerts),
 * so the whole circle is dropped and refetched.
 */
export function purgeRevokedData(
  queryClient: QueryClient,
  previousCircles: Circle[],
  circles: Circle[],
): void {
  for (const previous of previousCircles) {
    const queryKey = getCircleKey(previous.id);
    const current = circles.find(circle => circle.id === previous.id);
    if (!current) {
      queryClient.removeQueries({ queryKey });
      continue;
    }
    const grants = listGrants(current);
    if (listGrants(previous).some(grant => !grants.includes(grant))) {
      void queryClient.resetQueries({ queryKey });
    }
  }
}
