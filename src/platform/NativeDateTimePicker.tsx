import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { useTheme } from '../theme';
import { is24HourClock } from '../utils/time';
import type { DateTimePickerProps } from './PlatformServices';

type PickerMode = DateTimePickerProps['mode'];

function parseValue(mode: PickerMode, value: string): Date {
  // Noon exists on every date, and every time exists on this fixed date.
  return new Date(
    mode === 'date' ? `${value}T12:00:00` : `2001-01-10T${value}:00`,
  );
}

function formatValue(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function getSharedProps({ mode, value, minimumDate }: DateTimePickerProps) {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate:
      mode === 'date' && minimumDate
        ? parseValue(mode, minimumDate)
        : undefined,
  };
}

/** The component form would reopen the dialog on every render of its parent. */
function AndroidPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedProps(props),
      is24Hour: is24HourClock(),
      onValueChange: (_event, date) => props.onConfirm(formatValue(mode, date)),
      onDismiss: () => props.onCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        {...getSharedProps({ ...props, value })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(formatValue(mode, date))}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
