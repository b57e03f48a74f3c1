import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { WEEKDAY_NAMES } from '../../utils/planner';

interface WeekdayPickerProps {
  /** Sorted weekday numbers, from 0 (Sunday) to 6. */
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();

  // Seven targets of 44 points need two rows here, where initials would be ambiguous.
  const { isCompact: isWrapped } = useTheme();

  const toggleWeekday = (weekday: number) =>
    onChange(
      value.includes(weekday)
        ? value.filter(other => other !== weekday)
        : [...value, weekday].sort((first, second) => first - second),
    );

  return (
    <View
      role="group"
      aria-label="Days"
      style={[styles.days, isWrapped && styles.wrappedDays]}
    >
      {WEEKDAY_NAMES.map((name, weekday) => {
        const isChecked = value.includes(weekday);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isChecked}
            onPress={() => toggleWeekday(weekday)}
            style={[
              styles.day,
              isWrapped && styles.wrappedDay,
              isChecked && styles.checked,
            ]}
          >
            <Text
              variant="bodyStrong"
              maxScale={1.5}
              color={isChecked ? 'onPrimary' : 'textSecondary'}
            >
              {name.slice(0, isWrapped ? 3 : 1)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  wrappedDays: {
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    gap: spacing.sm - 2,
  },
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wrappedDay: { width: '23%' },
  checked: { backgroundColor: colors.primary },
}));
