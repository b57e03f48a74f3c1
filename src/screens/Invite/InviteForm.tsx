import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useCreateInvite } from '../../hooks/useInvites';
import type { Schemas } from '../../services/api/types';
import { emailSchema, phoneSchema } from '../../utils/validation';
import { RightsSwitches } from '../CareCircle/RightsSwitches';
import { SubmitButton } from '../../components/SubmitButton';

const CHANNEL_OPTIONS = [
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Text message' },
] as const;

const DEFAULT_RIGHTS: Schemas['Rights'] = {
  alerts: true,
  message: true,
  location: true,
  vitals: true,
  planEdit: false,
};

// Each channel keeps its own text, and only the chosen one is validated.
const targetSchemas = {
  email: z.object({ email: emailSchema, phone: z.string() }),
  phone: z.object({ email: z.string(), phone: phoneSchema }),
};

interface InviteFormProps {
  circle: Schemas['Circle'];
  header: ReactNode;
  onCreated: (invite: Schemas['Invite']) => void;
}

export function InviteForm({ circle, header, onCreated }: InviteFormProps) {
  const createInvite = useCreateInvite(circle.id);
  const [channel, setChannel] = useState<Schemas['InviteChannel']>('email');
  const [rights, setRights] = useState(DEFAULT_RIGHTS);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(targetSchemas[channel]),
    defaultValues: { email: '', phone: '' },
  });
  useDiscardPrompt(formState.isDirty);

  const sendInvite = handleSubmit(targets =>
    createInvite.mutate(
      { target: targets[channel], rights },
      { onSuccess: onCreated },
    ),
  );

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label="Send invitation"
          icon="send"
          onPress={sendInvite}
          isBusy={createInvite.isPending}
          error={createInvite.error}
        />
      }
    >
      <SegmentedControl
        label="Send by"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={setChannel}
      />
      {channel === 'email' ? (
        <FormField
          key="email"
          control={control}
          name="email"
          label="Their email"
          hint="They get a code that works once, for 7 days."
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
      ) : (
        <FormField
          key="phone"
          control={control}
          name="phone"
          component={PhoneField}
          label="Their phone number"
          hint="Your messages app opens with a 7-day code."
          autoComplete="off"
        />
      )}
      <RightsSwitches
        label="They can"
        footnote="You can change these after they join."
        wearerName={circle.name}
        rights={rights}
        onChange={change => setRights(current => ({ ...current, ...change }))}
      />
    </Screen>
  );
}
