import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { WatchIllustration } from '../../components/WatchIllustration';
import { getTextStyle, spacing, useTheme } from '../../theme';
import {
  formatImei,
  imeiSchema,
  PAIRING_CODE_LENGTH,
  pairingSchema,
} from './formSchemas';
import { PairingCodeField } from './PairingCodeField';

/** The largest text scale at which all 15 digits fit the field. */
const IMEI_MAX_SCALE = 1.6;

export function usePairingForm() {
  return useForm({
    resolver: zodResolver(pairingSchema),
    defaultValues: { imei: '', code: '' },
  });
}

function ImeiField({ value, onChangeText, ...props }: TextFieldProps) {
  const { isLargeText, fontScale } = useTheme();
  return (
    <TextField
      {...props}
      keyboardType="number-pad"
      autoComplete="off"
      maxFontSizeMultiplier={IMEI_MAX_SCALE}
      style={getTextStyle('body', Math.min(fontScale, IMEI_MAX_SCALE))}
      value={value}
      onChangeText={text => onChangeText?.(formatImei(text))}
      trailing={
        !isLargeText &&
        imeiSchema.safeParse(value).success && (
          <Icon name="check-circle" color="success" />
        )
      }
    />
  );
}

export function PairingFields({
  form: { control },
}: {
  form: ReturnType<typeof usePairingForm>;
}) {
  const { isCompact } = useTheme();
  const code = useWatch({ control, name: 'code' });

  return (
    <>
      <View style={styles.introduction}>
        {!isCompact && (
          <WatchIllustration
            height={176}
            face={{ kind: 'code', code: code.padEnd(PAIRING_CODE_LENGTH, '•') }}
          />
        )}
        <Text role="heading" variant="headline" color="primary" align="center">
          Enter what the watch shows
        </Text>
      </View>
      <FormField
        control={control}
        name="imei"
        component={ImeiField}
        label="Watch IMEI"
        hint="15 digits, on the back of the watch"
      />
      <FormField
        control={control}
        name="code"
        component={PairingCodeField}
        label="Pairing code"
        hint="Turn the watch on to see it. It lasts 10 minutes."
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
