import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const variantColors = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySurface' },
  text: { foreground: 'primary' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  alert: { foreground: 'onFill', background: 'alertFill' },
  onAlert: { foreground: 'alertFill', background: 'onFill' },
  onFill: { foreground: 'indigoFill', background: 'onFill' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `alert` is reserved for an open alert; a destructive action uses `danger`. */
  variant?: keyof typeof variantColors;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors, isNarrow } = useTheme();
  const enabledColors: ButtonColors = variantColors[variant];
  const { foreground, background }: ButtonColors = isDisabled
    ? {
        foreground: 'textDisabled',
        background: enabledColors.background && 'surfaceMuted',
      }
    : enabledColors;
  const isCompact = size === 'compact' || variant === 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        variant === 'alert' && !isDisabled && styles.alert,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />
      )}
      <Text
        variant={isCompact || isNarrow ? 'bodyStrong' : 'button'}
        maxScale={1.7}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  alert: { boxShadow: shadows.alert },
  label: { flexShrink: 1 },
});
