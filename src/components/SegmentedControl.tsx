import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The name of the group that screen readers announce. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText && styles.halfSegment]}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text
                variant={isNarrow ? 'captionStrong' : 'label'}
                maxScale={1.6}
                align="center"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isNarrow }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input + 1,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: 0.55 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    padding: 3,
  },
  halfSegment: { minWidth: '45%' },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: isNarrow ? 2 : spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input - 2,
  },
  selected: { backgroundColor: colors.primary },
}));
