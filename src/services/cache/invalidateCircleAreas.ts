import type { QueryClient } from '@tanstack/react-query';
import { getCircleKey, type CircleArea } from './queryKeys';

export function invalidateCircleAreas(
  queryClient: QueryClient,
  wearerId: string,
  areas: CircleArea[],
): void {
  for (const area of areas) {
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, area),
    });
  }
}
