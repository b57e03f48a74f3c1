import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { BackHeader } from '../../components/Header';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useSession } from '../../hooks/useSession';
import { emailSchema, nameSchema, phoneSchema } from '../../utils/validation';
import {
  EmailField,
  NameField,
  NewPasswordField,
} from '../Account/AccountFields';
import { newPasswordSchema } from '../Account/passwordSchemas';

const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { signUp } = useSession();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email: '', phone: '', password: '' },
  });
  const signUpMutation = useMutation({ mutationFn: signUp });
  const formError = useFieldErrors(form, signUpMutation.error, {
    email_taken: 'email',
  });
  useDiscardPrompt(form.formState.isDirty);

  return (
    <Screen backdrop="washed" header={<BackHeader title="Create an account" />}>
      <Text color="textSecondary">
        Your circle sees your name and phone number, so they can call you during
        an alert.
      </Text>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        component={NameField}
      />
      <FormField
        control={form.control}
        name="email"
        label="Email"
        component={EmailField}
      />
      <FormField
        control={form.control}
        name="phone"
        label="Phone number"
        component={PhoneField}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        component={NewPasswordField}
      />
      <SubmitButton
        label="Create account"
        onPress={form.handleSubmit(details => signUpMutation.mutate(details))}
        isBusy={signUpMutation.isPending}
        error={formError}
      />
    </Screen>
  );
}
