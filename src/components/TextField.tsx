import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  getMaxScale,
  getTextStyle,
  spacing,
  useTheme,
} from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'secureTextEntry' | 'editable'> {
  value: string;
  /** Hides the text and adds a button that shows it. */
  isPassword?: boolean;
  /** Shows the length against `maxLength`. */
  hasCounter?: boolean;
  isDisabled?: boolean;
  /** An icon at the end of the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  hasCounter = false,
  isDisabled = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.boxFocused,
          Boolean(error) && fieldStyles.boxInvalid,
          isDisabled && fieldStyles.boxDisabled,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          editable={!isDisabled}
          secureTextEntry={isPassword && !isPasswordVisible}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={getMaxScale('body')}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {hasCounter && (
          <Text
            variant="secondary"
            color="textSecondary"
            maxScale={1.3}
            style={[
              styles.trailing,
              inputProps.multiline && styles.bottomCounter,
            ]}
          >
            {`${inputProps.value.length}/${inputProps.maxLength}`}
          </Text>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {isPassword && (
          <View style={styles.toggle}>
            <IconButton
              variant="plain"
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, textScale }) => {
  // A line height shifts the text of a single-line input on iOS, so only the font is taken.
  const { fontFamily, fontSize } = getTextStyle('body', fontScale);
  return {
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily,
      fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 84 * Math.min(textScale, 2),
      maxHeight: 180,
      paddingTop: spacing.md + 2,
      textAlignVertical: 'top',
    },
    trailing: { marginRight: spacing.lg - 2 },
    bottomCounter: { alignSelf: 'flex-end', marginBottom: spacing.sm },
    toggle: { marginRight: spacing.xs },
  };
});
