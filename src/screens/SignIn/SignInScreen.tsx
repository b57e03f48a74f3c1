import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { emailSchema } from '../../utils/validation';
import { CurrentPasswordField, EmailField } from '../Account/AccountFields';
import { currentPasswordSchema } from '../Account/passwordSchemas';
import { WaitingAlertNotice } from '../Account/WaitingAlertNotice';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const { signIn, hasExpired } = useSession();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signInMutation = useMutation({ mutationFn: signIn });
  const formError = useFieldErrors(form, signInMutation.error);
  const submitForm = form.handleSubmit(credentials => {
    if (!signInMutation.isPending) signInMutation.mutate(credentials);
  });

  return (
    <Screen backdrop="washed">
      <View style={styles.brand}>
        <Logo size={isNarrow ? 64 : 92} />
        <Text role="heading" variant="title" color="primary">
          Kinbell
        </Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          Be there when they need you.
        </Text>
      </View>
      <WaitingAlertNotice message="Sign in to open it." />
      {hasExpired && (
        <Notice
          tone="warning"
          title="You’ve been signed out"
          message="Sign in again to keep up with your circle."
        />
      )}
      <FormField
        control={form.control}
        name="email"
        label="Email"
        component={EmailField}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        component={CurrentPasswordField}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Forgot password?"
        variant="text"
        style={styles.forgotPassword}
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
      />
      <SubmitButton
        label="Sign in"
        onPress={submitForm}
        isBusy={signInMutation.isPending}
        error={formError}
      />
      <View style={styles.signUp}>
        <Text color="textSecondary">New to Kinbell?</Text>
        <Button
          label="Create an account"
          variant="text"
          style={styles.link}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  brand: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: isCompact ? spacing.sm : spacing.xl * 2,
    paddingBottom: isCompact ? 0 : spacing.xl,
  },
  tagline: { marginTop: -spacing.sm },
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.sm,
    paddingHorizontal: 0,
  },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: isCompact ? 0 : spacing.sm,
  },
  link: { paddingHorizontal: spacing.xs },
}));
