import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCloseEditor } from '../../components/useCloseEditor';
import { useFieldErrors } from '../../components/useFieldErrors';
import {
  useLiveEmergencyInfo,
  useUpdateEmergencyInfo,
} from '../../hooks/useEmergencyInfo';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { CircleGate } from '../CareCircle/CircleGate';
import { SubmitButton } from '../../components/SubmitButton';
import { emergencyInfoSchema, MAX_LENGTHS } from './emergencyInfoSchema';

const TITLE = 'Edit emergency info';

export function EditEmergencyInfoScreen({
  route,
}: RootScreenProps<'EditEmergencyInfo'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title={TITLE}
      requirement="admin"
    >
      {circle => <EditEmergencyInfo circle={circle} />}
    </CircleGate>
  );
}

function EditEmergencyInfo({ circle }: { circle: Schemas['Circle'] }) {
  // Saving the stored copy would erase the door code, which it lacks.
  const query = useLiveEmergencyInfo(circle);
  const header = (
    <BackHeader title={TITLE} subtitle={circle.name} backIcon="close" />
  );

  return query.data ? (
    <EmergencyInfoForm circle={circle} info={query.data} header={header} />
  ) : (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface EmergencyInfoFormProps {
  circle: Schemas['Circle'];
  info: Schemas['EmergencyInfo'];
  header: ReactNode;
}

function EmergencyInfoForm({
  circle,
  info: { defaultEmergencyNumber, ...info },
  header,
}: EmergencyInfoFormProps) {
  const updateInfo = useUpdateEmergencyInfo(circle.id);
  const form = useForm({
    resolver: zodResolver(emergencyInfoSchema),
    defaultValues: {
      ...info,
      doorCode: info.doorCode ?? '',
      emergencyNumber:
        info.emergencyNumber === defaultEmergencyNumber
          ? ''
          : formatPhone(info.emergencyNumber),
    },
  });
  const formError = useFieldErrors(form, updateInfo.error);
  const closeEditor = useCloseEditor(form.formState.isDirty);

  const saveInfo = form.handleSubmit(body =>
    updateInfo.mutate(body, {
      onSuccess: () => closeEditor('Emergency info saved.'),
    }),
  );

  const getFieldProps = (name: keyof typeof MAX_LENGTHS) =>
    ({
      control: form.control,
      name,
      maxLength: MAX_LENGTHS[name],
      autoComplete: 'off',
    }) as const;

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label="Save"
          onPress={saveInfo}
          isBusy={updateInfo.isPending}
          error={formError}
        />
      }
    >
      <Notice
        icon="shield-lock-outline"
        message="Only members who get alerts can see this. Every field is optional."
      />
      <FormField
        {...getFieldProps('homeAddress')}
        label="Home address"
        multiline
      />
      <FormField
        {...getFieldProps('doorCode')}
        label="Door or key-safe code"
        hint="Members who aren’t admins see it only during an alert."
        autoCorrect={false}
      />
      <FormField
        {...getFieldProps('conditions')}
        label="Conditions"
        multiline
        hasCounter
      />
      <FormField
        {...getFieldProps('medicines')}
        label="Medicines"
        multiline
        hasCounter
      />
      <FormField
        {...getFieldProps('allergies')}
        label="Allergies"
        multiline
        hasCounter
      />
      <FormField
        {...getFieldProps('emergencyNumber')}
        label="Emergency number"
        placeholder={defaultEmergencyNumber}
        hint={`${defaultEmergencyNumber} reaches the caller’s own dispatcher. If members live far away, enter the direct number for ${getFirstName(circle.name)}’s area.`}
        keyboardType="phone-pad"
      />
    </Screen>
  );
}
