import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useCloseEditor } from '../../components/useCloseEditor';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useChangePassword } from '../../hooks/useAccount';
import {
  CurrentPasswordField,
  NewPasswordField,
} from '../Account/AccountFields';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '../Account/passwordSchemas';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useChangePassword();
  const formError = useFieldErrors(form, changePassword.error, {
    wrong_password: 'currentPassword',
  });
  const closeEditor = useCloseEditor(form.formState.isDirty);

  const savePassword = form.handleSubmit(passwords =>
    changePassword.mutate(passwords, {
      onSuccess: () => closeEditor('Password changed.'),
    }),
  );

  return (
    <Screen
      header={<BackHeader title="Change password" backIcon="close" />}
      footer={
        <SubmitButton
          label="Save password"
          onPress={savePassword}
          isBusy={changePassword.isPending}
          error={formError}
        />
      }
    >
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        component={CurrentPasswordField}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        component={NewPasswordField}
      />
      <Notice message="You’ll stay signed in here. Your other phones will be signed out, and won’t get alerts until you sign in on them again." />
    </Screen>
  );
}
