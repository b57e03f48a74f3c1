import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Field, PickerField } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePlatform } from '../../contexts/PlatformContext';
import type { Schemas } from '../../services/api/types';
import { formatFullDate, formatRelativeDate } from '../../utils/calendarDate';
import { getFirstName } from '../../utils/names';
import { formatTimeZoneCity, formatWallClockTime } from '../../utils/time';
import type { TaskFormValues } from './taskSchema';
import { WeekdayPicker } from './WeekdayPicker';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Once' },
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Chosen days' },
] as const;

type PickerMode = 'time' | 'date';

interface ScheduleFieldsProps {
  control: Control<TaskFormValues, unknown, Schemas['TaskRequest']>;
  circle: Schemas['Circle'];
  today: string;
}

/** The time, the repeat rule, and the weekdays or the date that the rule needs. */
export function ScheduleFields({
  control,
  circle,
  today,
}: ScheduleFieldsProps) {
  const { DateTimePicker } = usePlatform();
  const [pickerMode, setPickerMode] = useState<PickerMode>();
  const time = useController({ control, name: 'time' }).field;
  const repeatKind = useController({ control, name: 'repeatKind' }).field;
  const weekdays = useController({ control, name: 'weekdays' });
  const date = useController({ control, name: 'date' });
  const hasWeekdays = repeatKind.value === 'weekdays';
  const pickedField = pickerMode === 'time' ? time : date.field;

  const openPicker = (mode: PickerMode) => {
    Keyboard.dismiss();
    setPickerMode(mode);
  };

  return (
    <>
      <PickerField
        label="Time"
        icon="clock-outline"
        value={formatWallClockTime(time.value)}
        hint={`${getFirstName(circle.name)}’s time, ${formatTimeZoneCity(circle.timeZone)}`}
        onPress={() => openPicker('time')}
      />
      <Field
        label="Repeat"
        error={hasWeekdays ? weekdays.fieldState.error?.message : undefined}
      >
        <SegmentedControl
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={repeatKind.value}
          onChange={repeatKind.onChange}
        />
        {hasWeekdays && (
          <WeekdayPicker
            value={weekdays.field.value}
            onChange={weekdays.field.onChange}
          />
        )}
      </Field>
      {repeatKind.value === 'none' && (
        <PickerField
          label="Date"
          icon="calendar-month-outline"
          value={formatFullDate(date.field.value, today)}
          hint={formatRelativeDate(date.field.value, today)}
          error={date.fieldState.error?.message}
          onPress={() => openPicker('date')}
        />
      )}
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={pickerMode === 'time' ? 'Time' : 'Date'}
          value={
            pickerMode === 'date' && date.field.value < today
              ? today
              : pickedField.value
          }
          minimumDate={pickerMode === 'date' ? today : undefined}
          onConfirm={value => {
            pickedField.onChange(value);
            setPickerMode(undefined);
          }}
          onCancel={() => setPickerMode(undefined)}
        />
      )}
    </>
  );
}
