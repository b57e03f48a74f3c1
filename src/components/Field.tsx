import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint and is announced to screen readers. */
  error?: string;
}

/** The visible label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" style={[styles.error, styles.inset]}>
          <Icon name="alert-circle" size={17} color="danger" />
          <Text variant="secondary" color="danger" style={styles.text}>
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="secondary" color="textSecondary" style={styles.inset}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  value,
  icon = 'chevron-down',
  onPress,
  isDisabled = false,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[
          styles.box,
          styles.picker,
          Boolean(fieldProps.error) && styles.boxInvalid,
          isDisabled && styles.boxDisabled,
        ]}
      >
        <Text style={styles.text}>{value}</Text>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs + 2 },
  inset: { marginHorizontal: 2 },
  text: { flex: 1 },
  error: { flexDirection: 'row', gap: spacing.xs + 1 },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  boxFocused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  boxInvalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  boxDisabled: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  picker: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
