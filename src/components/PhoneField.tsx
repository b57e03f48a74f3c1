import { maskPhoneInput } from '../utils/phone';
import { TextField, type TextFieldProps } from './TextField';

/** A phone input that formats as the user types. Convert its text to E.164 with `parsePhone`. */
export function PhoneField({ value, onChangeText, ...props }: TextFieldProps) {
  return (
    <TextField
      keyboardType="phone-pad"
      autoComplete="tel"
      hint="For another country, start with + and its code."
      value={maskPhoneInput(value)}
      onChangeText={text => onChangeText?.(maskPhoneInput(text))}
      {...props}
    />
  );
}
