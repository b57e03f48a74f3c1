import { View } from 'react-native';

import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { TASK_CATEGORIES } from '../../utils/planner';

type Category = Schemas['TaskCategory'];

const CATEGORIES = Object.keys(TASK_CATEGORIES) as Category[];

/** Above this text scale, "Medication" no longer fits a quarter of the row. */
const MAX_ONE_ROW_SCALE = 1.1;

interface CategoryPickerProps {
  value: Category;
  onChange: (value: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const styles = useStyles();
  return (
    <Field
      label="Category"
      hint={
        value === 'medication'
          ? 'The circle is notified if it’s missed.'
          : 'No notification if it’s missed.'
      }
    >
      <View role="radiogroup" aria-label="Category" style={styles.options}>
        {CATEGORIES.map(category => {
          const { label, icon } = TASK_CATEGORIES[category];
          const isSelected = category === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={icon} size={24} color={color} />
              <Text variant="captionStrong" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, textScale, isNarrow }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 1 },
  option: {
    flexGrow: 1,
    flexBasis: isNarrow || textScale > MAX_ONE_ROW_SCALE ? '45%' : '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: isNarrow ? spacing.xs : spacing.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
}));
