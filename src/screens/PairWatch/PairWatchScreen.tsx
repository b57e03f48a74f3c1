import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFieldErrors } from '../../components/useFieldErrors';
import {
  useCreateCircle,
  useVerifyPairing,
} from '../../hooks/useCircleMutations';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorCode, type ApiErrorCode } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { PairingFields, usePairingForm } from '../CareCircle/PairingFields';
import { SubmitButton } from '../../components/SubmitButton';
import { useEnterCircle } from '../CareCircle/useEnterCircle';
import { useWearerForm, WearerFields } from '../CareCircle/WearerFields';

const WATCH_ERROR_CODES: (ApiErrorCode | undefined)[] = [
  'code_expired',
  'too_many_wrong_codes',
  'watch_already_paired',
  'watch_offline',
  'wrong_code',
];

export function PairWatchScreen({ navigation }: RootScreenProps<'PairWatch'>) {
  const pairingForm = usePairingForm();
  const wearerForm = useWearerForm();
  const verifyPairing = useVerifyPairing();
  const createCircle = useCreateCircle();
  const wearerError = useFieldErrors(wearerForm, createCircle.error);
  const enterCircle = useEnterCircle();
  // Set once the server has verified them, which starts step 2.
  const [credentials, setCredentials] =
    useState<Schemas['PairingCredentials']>();

  const hasWearerDetails = wearerForm.formState.isDirty;
  useDiscardPrompt(!credentials && hasWearerDetails);
  usePreventRemove(credentials !== undefined, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP'
      ? setCredentials(undefined)
      : navigation.dispatch(action),
  );

  const verifyWatch = pairingForm.handleSubmit(values => {
    createCircle.reset();
    verifyPairing.mutate(values, { onSuccess: () => setCredentials(values) });
  });

  const pairWatch = (watch: Schemas['PairingCredentials']) =>
    wearerForm.handleSubmit(wearer =>
      createCircle.mutate(
        { ...watch, ...wearer },
        {
          onSuccess: circle => enterCircle(circle.id),
          // The code can expire while the details are typed; those are kept.
          onError: error => {
            if (WATCH_ERROR_CODES.includes(getErrorCode(error)))
              setCredentials(undefined);
          },
        },
      ),
    );

  if (!credentials) {
    return (
      <Screen
        key="watch"
        backdrop="washed"
        header={<BackHeader title="Pair a watch" subtitle="Step 1 of 2" />}
        footer={
          <SubmitButton
            label="Continue"
            onPress={verifyWatch}
            isBusy={verifyPairing.isPending}
            error={verifyPairing.error ?? createCircle.error}
          />
        }
      >
        <PairingFields form={pairingForm} />
      </Screen>
    );
  }
  return (
    <Screen
      key="wearer"
      backdrop="washed"
      header={<BackHeader title="Pair a watch" subtitle="Step 2 of 2" />}
      footer={
        <SubmitButton
          label="Pair watch"
          onPress={pairWatch(credentials)}
          isBusy={createCircle.isPending}
          error={wearerError}
        />
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="headline" color="primary" align="center">
          Who wears the watch?
        </Text>
        <Text color="textSecondary" align="center">
          You’ll be the admin of their Care Circle.
        </Text>
      </View>
      <WearerFields form={wearerForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.md },
});
