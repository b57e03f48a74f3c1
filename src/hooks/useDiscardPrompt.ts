import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { usePlatform } from '../contexts/PlatformContext';

/**
 * Asks before a form with unsaved edits is left. Call the returned function
 * after a save, just before navigating, to leave without the prompt.
 */
export function useDiscardPrompt(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = usePlatform();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data: { action } }) => {
    const shouldLeave =
      isSaved.current ||
      // The app resets the stack for a tapped alert, which must not wait.
      action.type === 'RESET' ||
      (await dialogs.confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
