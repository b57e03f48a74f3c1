import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { BackHeader } from '../../components/Header';
import { PhoneField } from '../../components/PhoneField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useCloseEditor } from '../../components/useCloseEditor';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useCurrentUser } from '../../hooks/useSession';
import { maskPhoneInput } from '../../utils/phone';
import { nameSchema, phoneSchema } from '../../utils/validation';
import { NameField } from '../Account/AccountFields';

const profileSchema = z.object({ name: nameSchema, phone: phoneSchema });

export function EditProfileScreen() {
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: user.name, phone: maskPhoneInput(user.phone) },
  });
  const updateProfile = useUpdateProfile();
  const formError = useFieldErrors(form, updateProfile.error);
  const closeEditor = useCloseEditor(form.formState.isDirty);

  const saveProfile = form.handleSubmit(profile =>
    updateProfile.mutate(profile, {
      onSuccess: () => closeEditor('Profile saved.'),
    }),
  );

  return (
    <Screen
      header={<BackHeader title="Edit profile" backIcon="close" />}
      footer={
        <SubmitButton
          label="Save"
          onPress={saveProfile}
          isBusy={updateProfile.isPending}
          error={formError}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        component={NameField}
      />
      <FormField
        control={form.control}
        name="phone"
        label="Phone number"
        component={PhoneField}
      />
      <RowGroup footnote="You sign in with this address, and unanswered alerts are sent to it too.">
        <Row icon="email-outline" title="Email" subtitle={user.email} />
      </RowGroup>
    </Screen>
  );
}
