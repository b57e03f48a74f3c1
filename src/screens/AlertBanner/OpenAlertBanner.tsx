import type { PropsWithChildren } from 'react';

export function OpenAlertBanner({ children }: PropsWithChildren) {
  return children;
}
