import { useNavigation } from '@react-navigation/native';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useToast } from './Toast';

/**
 * Asks before unsaved edits are left. The returned function closes the editor
 * after a save, without the question, and confirms with `message`.
 */
export function useCloseEditor(
  hasUnsavedEdits: boolean,
): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeave = useDiscardPrompt(hasUnsavedEdits);

  return message => {
    showToast(message);
    allowLeave();
    navigation.goBack();
  };
}
