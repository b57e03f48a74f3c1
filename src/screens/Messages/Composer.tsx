import { useNavigation } from '@react-navigation/native';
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

const INPUT_MAX_HEIGHT = 132;
/** Past this length at normal text size, the counter moves under the text to free its width. */
const INLINE_COUNTER_MAX_LENGTH = 36;

function getDisabledReason(circle: Schemas['Circle']): string | undefined {
  const isAdmin = circle.role === 'admin';
  if (!circle.hasWatch) {
    return `There’s no watch to send to.${isAdmin ? '' : ' An admin can pair one.'}`;
  }
  if (!circle.watchRights.receiveMessages) {
    return `Messages are turned off for this watch.${isAdmin ? '' : ' An admin can turn them on.'}`;
  }
  return undefined;
}

interface ComposerProps {
  circle: Schemas['Circle'];
  onSend: () => void;
}

export function Composer({ circle, onSend }: ComposerProps) {
  const styles = useStyles();
  const { colors, isDark, isLargeText } = useTheme();
  const navigation = useNavigation();
  const queue = useMessageQueue();
  const draft = useDraft(circle.id);
  const [isFocused, setIsFocused] = useState(false);
  const disabledReason = getDisabledReason(circle);
  const isDisabled = disabledReason !== undefined;
  const isAtLimit = draft.length >= MAX_MESSAGE_LENGTH;

  const isStacked =
    draft.length > INLINE_COUNTER_MAX_LENGTH / (isLargeText ? 3 : 1);

  const adminAction = {
    label: circle.hasWatch ? 'Turn on' : 'Pair a watch',
    onPress: () =>
      navigation.navigate(circle.hasWatch ? 'WearerDetails' : 'ReplaceWatch', {
        wearerId: circle.id,
      }),
  };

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
          action={circle.role === 'admin' ? adminAction : undefined}
        />
      )}
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            isStacked && styles.boxStacked,
            isFocused && styles.boxFocused,
            isDisabled && styles.boxDisabled,
          ]}
        >
          <TextInput
            aria-label="Message"
            aria-disabled={isDisabled}
            accessibilityHint={disabledReason}
            placeholder="Message"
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
            style={[
              styles.input,
              isStacked ? styles.inputStacked : styles.inputInline,
            ]}
          />
          <Text
            variant={isAtLimit ? 'label' : 'secondary'}
            color={isAtLimit ? 'warning' : 'textSecondary'}
            maxScale={1.2}
            style={[styles.counter, isStacked && styles.counterStacked]}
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
  boxStacked: { flexDirection: 'column', alignItems: 'stretch' },
  boxFocused: { borderColor: colors.accent },
  boxDisabled: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...getTextStyle('body', fontScale),
    maxHeight: INPUT_MAX_HEIGHT,
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.sm,
    color: colors.text,
  },
  inputInline: {
    flex: 1,
    minWidth: 0,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.md + 2,
  },
  inputStacked: {
    marginTop: spacing.md + 2,
    paddingTop: 0,
    paddingBottom: 0,
    paddingRight: spacing.lg,
  },
  counter: {
    alignSelf: 'flex-end',
    marginRight: spacing.lg,
    marginBottom: spacing.md + 3,
    fontVariant: ['tabular-nums'],
  },
  counterStacked: { marginBottom: spacing.sm },
  send: { marginBottom: (sizes.input - sizes.touchTarget) / 2 },
}));
