import type { PropsWithChildren } from 'react';

export function MessageQueueProvider({ children }: PropsWithChildren) {
  return children;
}

/** Unread messages of the selected circle, for the tab badge. */
export function useUnreadMessageCount(): number {
  return 0;
}
