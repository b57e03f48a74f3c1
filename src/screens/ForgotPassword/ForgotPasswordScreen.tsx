import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StateIllustration } from '../../components/StateIllustration';
import { EmptyState } from '../../components/StateViews';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useRequestPasswordReset } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme';
import { emailSchema } from '../../utils/validation';
import { EmailField } from '../Account/AccountFields';

const resetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>) {
  const { isCompact } = useTheme();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const requestReset = useRequestPasswordReset();
  const formError = useFieldErrors(form, requestReset.error);
  const submitForm = form.handleSubmit(body => {
    if (!requestReset.isPending) requestReset.mutate(body);
  });
  const header = <BackHeader title="Reset password" />;

  if (requestReset.isSuccess) {
    return (
      <Screen
        backdrop="washed"
        header={header}
        footer={
          <>
            <Button label="Back to sign in" onPress={navigation.goBack} />
            <Button
              label="No email? Try again"
              variant="text"
              onPress={requestReset.reset}
            />
          </>
        }
      >
        <EmptyState
          icon="email-check"
          tone="success"
          title="Check your email"
          message={`If ${requestReset.variables.email} has a Kinbell account, a link is on its way. It lasts an hour. Look in your spam folder too.`}
        />
      </Screen>
    );
  }

  return (
    <Screen backdrop="washed" header={header}>
      {!isCompact && (
        <View style={styles.illustration}>
          <StateIllustration icon="lock-reset" tone="primary" />
        </View>
      )}
      <Text color="textSecondary" align="center">
        Enter the email you signed up with, and we’ll send you a link to choose
        a new password.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        component={EmailField}
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitButton
        label="Send reset link"
        onPress={submitForm}
        isBusy={requestReset.isPending}
        error={formError}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
