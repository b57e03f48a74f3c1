import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDraft, useMessageQueue } from '../../contexts/MessageQueueContext';
import type { Schemas } from '../../services/api/types';
import {
  MAX_MESSAGE_LENGTH,
  normalizeMessageText,
} from '../../services/messages/messageText';
import {
  createThemedStyles,
  getMaxScale,
  getTextStyle,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { getFirstName } from '../../utils/names';

const INPUT_MAX_HEIGHT = 136;

function getDisabledReason(circle: Schemas['Circle']): string | undefined {
  const actor = circle.role === 'admin' ? 'You' : 'An admin';
  if (!circle.hasWatch) {
    return `There’s no watch to send to. ${actor} can connect one in the circle’s settings.`;
  }
  if (!circle.watchRights.receiveMessages) {
    return `Messages are turned off for this watch. ${actor} can turn them on in the circle’s settings.`;
  }
  return undefined;
}

interface ComposerProps {
  circle: Schemas['Circle'];
  onSend: () => void;
}

export function Composer({ circle, onSend }: ComposerProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const queue = useMessageQueue();
  const draft = useDraft(circle.id);
  const [isFocused, setIsFocused] = useState(false);
  const disabledReason = getDisabledReason(circle);
  const isDisabled = disabledReason !== undefined;
  const isAtLimit = draft.length >= MAX_MESSAGE_LENGTH;

  function sendDraft() {
    queue.sendDraft(circle.id);
    onSend();
  }

  return (
    <>
      {isDisabled && (
        <Notice
          tone="neutral"
          icon="message-off-outline"
          message={disabledReason}
        />
      )}
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            isFocused && styles.boxFocused,
            isDisabled && styles.boxDisabled,
          ]}
        >
          <TextInput
            aria-label="Message"
            aria-disabled={isDisabled}
            accessibilityHint={disabledReason}
            placeholder={`Message ${getFirstName(circle.name)}`}
            placeholderTextColor={colors.textSecondary}
            value={draft}
            onChangeText={text => queue.setDraft(circle.id, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            editable={!isDisabled}
            maxLength={MAX_MESSAGE_LENGTH}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={getMaxScale('body')}
            style={styles.input}
          />
          <Text
            variant={isAtLimit ? 'label' : 'secondary'}
            color={isAtLimit ? 'warning' : 'textSecondary'}
            maxScale={1.2}
            style={styles.counter}
          >
            {`${draft.length}/${MAX_MESSAGE_LENGTH}`}
          </Text>
        </View>
        <View style={styles.send}>
          <IconButton
            variant="indigo"
            icon="send"
            label="Send"
            isDisabled={isDisabled || !normalizeMessageText(draft)}
            onPress={sendDraft}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm + 2 },
  box: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: sizes.input / 2,
    backgroundColor: colors.background,
  },
  boxFocused: { borderColor: colors.accent },
  boxDisabled: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...getTextStyle('body', fontScale),
    flex: 1,
    minWidth: 0,
    maxHeight: INPUT_MAX_HEIGHT,
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.sm,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.md + 2,
    color: colors.text,
  },
  counter: {
    alignSelf: 'flex-end',
    marginRight: spacing.lg,
    marginBottom: spacing.md + 3,
    fontVariant: ['tabular-nums'],
  },
  send: { marginBottom: (sizes.input - sizes.touchTarget) / 2 },
}));
