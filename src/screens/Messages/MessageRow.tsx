import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useMessageQueue } from '../../contexts/MessageQueueContext';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDay } from '../../utils/time';
import { AudioClip } from './AudioClip';
import type { ThreadRow } from './buildThreadRows';
import type { ClipPlayback } from './ClipPlayback';
import { FailureActions } from './FailureActions';
import { MessageCaption } from './MessageCaption';

const TAIL_RADIUS = 6;

function DaySeparator({ time }: { time: string }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="secondary"
      color="textSecondary"
      align="center"
      style={styles.day}
    >
      {formatDay(time, useNow())}
    </Text>
  );
}

interface MessageRowProps {
  row: ThreadRow;
  playback: ClipPlayback;
}

export const MessageRow = memo(function MessageRow({
  row,
  playback,
}: MessageRowProps) {
  const styles = useStyles();
  const queue = useMessageQueue();
  const { hasWatch, watchRights } = useSelectedCircle();
  const { message, sender, startsDay, unsent, canResend } = row;
  const { wearerId, body, audioUrl, durationSec } = message;

  return (
    <View
      testID="message-row"
      style={[styles.row, sender !== 'wearer' && styles.outgoingRow]}
    >
      {startsDay && <DaySeparator time={message.createdAt} />}
      <View style={[styles.bubble, styles[sender]]}>
        {audioUrl && durationSec ? (
          <AudioClip
            audioUrl={audioUrl}
            durationSec={durationSec}
            playback={playback}
          />
        ) : (
          <Text selectable color={sender === 'viewer' ? 'onFill' : 'text'}>
            {body}
          </Text>
        )}
      </View>
      <MessageCaption row={row} />
      {unsent?.status === 'failed' && <FailureActions unsent={unsent} />}
      {canResend && body && hasWatch && watchRights.receiveMessages && (
        <Button
          variant="secondary"
          size="compact"
          icon="refresh"
          label="Send again"
          onPress={() => queue.enqueueMessage(wearerId, body)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.xs + 1,
  },
  outgoingRow: { alignItems: 'flex-end' },
  day: {
    alignSelf: 'stretch',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  bubble: {
    maxWidth: isLargeText ? '92%' : '80%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.tile,
  },
  wearer: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.primarySurface,
  },
  viewer: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.indigoFill,
  },
  member: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
