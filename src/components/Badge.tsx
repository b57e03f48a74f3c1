import { StyleSheet, View } from 'react-native';

import {
  radii,
  spacing,
  tones,
  useTheme,
  type ColorName,
  type Tone,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `onFill` is the translucent badge for a gradient. */
  tone?: Tone | 'onFill';
  icon?: IconName;
  dotColor?: ColorName;
}

export function Badge({ label, tone = 'neutral', icon, dotColor }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } =
    tone === 'onFill'
      ? ({ foreground: 'onFill', background: 'fillShade' } as const)
      : tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {dotColor && (
        <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      )}
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text
        variant={tone === 'onFill' ? 'label' : 'captionStrong'}
        maxScale={1.6}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
