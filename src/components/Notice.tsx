import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const defaultIcons = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

/** Beside a longer message, the action would squeeze it into a narrow column. */
const MAX_INLINE_MESSAGE_LENGTH = 40;

interface NoticeProps {
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** An inline banner. Screen readers announce a `danger` notice when it appears. */
export function Notice({
  tone = 'primary',
  icon = defaultIcons[tone],
  title,
  message,
  action,
  testID,
}: NoticeProps) {
  const { colors, isCompact } = useTheme();
  const isInline =
    !isCompact && (message ?? '').length <= MAX_INLINE_MESSAGE_LENGTH;
  const { foreground, background } = tones[tone];
  useAnnouncement(
    tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined,
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={[styles.body, isInline && styles.inlineBody]}>
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="secondary" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, isInline && styles.inlineAction]}
          >
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 1,
    borderRadius: radii.card,
  },
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
  },
  inlineAction: { alignSelf: 'center', marginTop: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
