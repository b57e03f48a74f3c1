import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { PhoneField } from '../../components/PhoneField';
import type { Schemas } from '../../services/api/types';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import { wearerSchema } from './formSchemas';
import { TimeZoneField } from './TimeZoneField';

/** Without `circle` the form is blank, and suggests the phone's time zone. */
export function useWearerForm(circle?: Schemas['Circle']) {
  return useForm({
    resolver: zodResolver(wearerSchema),
    defaultValues: {
      name: circle?.name ?? '',
      birthYear: String(circle?.birthYear ?? ''),
      phone: circle?.phone ?? '',
      timeZone: circle?.timeZone ?? getCalendars()[0].timeZone ?? '',
    },
  });
}

export function WearerFields({
  form: { control },
}: {
  form: ReturnType<typeof useWearerForm>;
}) {
  // Autofill is off because it would offer the user's details, not the wearer's.
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="birthYear"
        label="Birth year"
        keyboardType="number-pad"
        maxLength={4}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone"
        component={PhoneField}
        label="Phone number"
        hint="The circle calls this number in an alert. For another country, start with +."
        autoComplete="off"
      />
      <FormField
        control={control}
        name="timeZone"
        component={TimeZoneField}
        label="Time zone"
        hint="Where the wearer lives. Planner reminders follow it."
      />
    </>
  );
}
