import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, useFieldStyles } from '../../components/Field';
import { Text } from '../../components/Text';
import type { TextFieldProps } from '../../components/TextField';
import { spacing } from '../../theme';
import { extractDigits, PAIRING_CODE_LENGTH } from './formSchemas';

/** One box for each digit, over a single input, so pasting and screen readers work. */
export function PairingCodeField({
  label,
  hint,
  error,
  value,
  onChangeText,
  onBlur,
  ref,
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, PAIRING_CODE_LENGTH - 1);

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                Boolean(error) && fieldStyles.boxInvalid,
                isFocused && index === activeIndex && fieldStyles.boxFocused,
              ]}
            >
              <Text variant="headline" maxScale={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={text =>
            onChangeText?.(extractDigits(text).slice(0, PAIRING_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          keyboardType="number-pad"
          returnKeyType="done"
          autoComplete="off"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center' },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
