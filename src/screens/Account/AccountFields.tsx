import { TextField, type TextFieldProps } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import { NEW_PASSWORD_HINT } from './passwordSchemas';

export function NameField(props: TextFieldProps) {
  return (
    <TextField
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves and fills a password only together with a username field.
      textContentType="username"
      {...props}
    />
  );
}

export function CurrentPasswordField(props: TextFieldProps) {
  return <TextField isPassword autoComplete="current-password" {...props} />;
}

export function NewPasswordField(props: TextFieldProps) {
  return (
    <TextField
      isPassword
      autoComplete="new-password"
      hint={NEW_PASSWORD_HINT}
      {...props}
    />
  );
}
