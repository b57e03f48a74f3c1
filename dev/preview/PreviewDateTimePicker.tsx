import { useState } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import type { DateTimePickerProps } from '../../src/platform/PlatformServices';
import { fontFamilies, radii, spacing, useTheme } from '../../src/theme';

/** The browser's own date or time input, in the sheet that iOS uses. */
export function PreviewDateTimePicker({
  mode,
  title,
  value: initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  const isValid =
    value !== '' && (mode === 'time' || value >= (minimumDate ?? ''));

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!isValid}
          onPress={() => onConfirm(value)}
        />
      }
    >
      <input
        data-testid="picker-input"
        aria-label={title}
        type={mode}
        min={minimumDate}
        value={value}
        onChange={event => setValue(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `26px ${fontFamilies.semibold}`,
        }}
      />
    </BottomSheet>
  );
}
