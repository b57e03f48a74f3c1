import { useToast } from '../components/Toast';
import { usePlatform } from '../contexts/PlatformContext';
import type { ConfirmOptions } from '../platform/PlatformServices';
import { getErrorMessage } from '../services/api/errorMessages';

/** Returns a function that runs `action`, after `confirmation` if given, and shows a failure. */
export function useAction() {
  const { dialogs } = usePlatform();
  const showToast = useToast();

  return (
    action: () => Promise<unknown>,
    confirmation?: ConfirmOptions,
  ): void => {
    const runAction = async () => {
      if (!confirmation || (await dialogs.confirm(confirmation))) {
        await action();
      }
    };
    runAction().catch(error => showToast(getErrorMessage(error), 'error'));
  };
}
