import { usePlatform } from '../contexts/PlatformContext';
import { useToast } from './Toast';

/** Returns a function that opens the phone's share sheet, and says so when it does not open. */
export function useShareText(): (text: string) => void {
  const { dialogs } = usePlatform();
  const showToast = useToast();
  return text => {
    dialogs
      .shareText(text)
      .catch(() => showToast('Sharing didn’t open. Try again.', 'error'));
  };
}
