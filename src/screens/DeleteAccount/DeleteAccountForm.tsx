import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SubmitButton } from '../../components/SubmitButton';
import { useFieldErrors } from '../../components/useFieldErrors';
import { usePlatform } from '../../contexts/PlatformContext';
import { useDeleteAccount } from '../../hooks/useAccount';
import { getErrorCode } from '../../services/api/ApiError';
import { CurrentPasswordField } from '../Account/AccountFields';
import { currentPasswordSchema } from '../Account/passwordSchemas';

const deleteAccountSchema = z.object({ password: currentPasswordSchema });

const DELETE_CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface DeleteAccountFormProps {
  /** Called when the server finds a circle with no other admin that the cached list lacks. */
  onLastAdmin?: () => unknown;
}

export function DeleteAccountForm({ onLastAdmin }: DeleteAccountFormProps) {
  const { dialogs } = usePlatform();
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });
  const deleteAccount = useDeleteAccount();
  const formError = useFieldErrors(form, deleteAccount.error, {
    wrong_password: 'password',
  });

  const submitForm = form.handleSubmit(async body => {
    if (await dialogs.confirm(DELETE_CONFIRMATION)) {
      deleteAccount.mutate(body, {
        onError: error =>
          getErrorCode(error) === 'last_admin' && onLastAdmin?.(),
      });
    }
  });

  return (
    <>
      <RowGroup label="What happens">
        <Row
          icon="bell-off-outline"
          iconTone="danger"
          title="Alerts stop"
          subtitle="You leave all your circles."
        />
        <Row
          icon="account-remove-outline"
          iconTone="danger"
          title="Your details are erased"
          subtitle="Your name, email and phone number are gone for good."
        />
        <Row
          icon="message-text-outline"
          title="Your messages stay"
          subtitle="Your circles see them as from “Former member”."
        />
      </RowGroup>
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint="So we know it’s you."
        component={CurrentPasswordField}
      />
      <SubmitButton
        label="Delete my account"
        variant="danger"
        onPress={submitForm}
        isBusy={deleteAccount.isPending}
        error={formError}
      />
    </>
  );
}
