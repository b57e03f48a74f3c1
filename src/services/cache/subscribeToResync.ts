import { focusManager, onlineManager } from '@tanstack/react-query';

/** Calls `listener` on each reconnect and each return to the foreground. */
export function subscribeToResync(listener: () => void): () => void {
  const callWhenTrue = (value: boolean) => value && listener();
  const unsubscribeFromOnline = onlineManager.subscribe(callWhenTrue);
  const unsubscribeFromFocus = focusManager.subscribe(callWhenTrue);
  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
  };
}
