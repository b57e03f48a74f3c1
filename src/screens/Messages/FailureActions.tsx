import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useMessageQueue } from '../../contexts/MessageQueueContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { ApiError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { UnsentMessage } from '../../services/messages/OutgoingStore';
import { spacing } from '../../theme';

/** The reason and the choices for a message that did not reach the server. */
export function FailureActions({ unsent }: { unsent: UnsentMessage }) {
  const queue = useMessageQueue();
  const { dialogs } = usePlatform();
  const { id, errorCode = 'internal_error' } = unsent;

  async function deleteMessage() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this message?',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) queue.removeMessages([id]);
  }

  return (
    <>
      <Text variant="caption" color="textSecondary" align="right">
        {getErrorMessage(new ApiError({ code: errorCode, message: errorCode }))}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="text"
          label="Delete"
          onPress={() => void deleteMessage()}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="refresh"
          label="Retry"
          onPress={() => queue.retryMessage(id)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
