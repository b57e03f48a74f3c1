import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, shadows, sizes, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const variantColors = {
  surface: { foreground: 'primary', background: 'surface' },
  tinted: { foreground: 'primary', background: 'primarySurface' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  indigo: { foreground: 'onFill', background: 'indigoFill' },
  onFill: { foreground: 'onFill', background: 'fillHighlight' },
  plain: { foreground: 'textSecondary' },
} satisfies Record<string, IconButtonColors>;

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  isBusy?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isBusy = false,
  isDisabled = false,
  testID,
}: IconButtonProps) {
  const { colors } = useTheme();
  const enabledColors: IconButtonColors = variantColors[variant];
  const { foreground, background }: IconButtonColors = isDisabled
    ? {
        foreground: 'textDisabled',
        background: enabledColors.background && 'surfaceMuted',
      }
    : enabledColors;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'surface' && styles.raised,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { boxShadow: shadows.card },
});
