import { useNavigation } from '@react-navigation/native';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useReplaceWatch } from '../../hooks/useCircleMutations';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { CircleGate } from '../CareCircle/CircleGate';
import { PairingFields, usePairingForm } from '../CareCircle/PairingFields';
import { SubmitButton } from '../../components/SubmitButton';

export function ReplaceWatchScreen({ route }: RootScreenProps<'ReplaceWatch'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title="Replace the watch"
      requirement="admin"
    >
      {circle => <ReplaceWatch circle={circle} />}
    </CircleGate>
  );
}

function ReplaceWatch({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = usePairingForm();
  const replaceWatch = useReplaceWatch(circle.id);

  const pairWatch = form.handleSubmit(credentials =>
    replaceWatch.mutate(credentials, {
      onSuccess: () => {
        showToast('The watch is paired.');
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      backdrop="washed"
      header={
        <BackHeader
          title={circle.hasWatch ? 'Replace the watch' : 'Pair a watch'}
          subtitle={circle.name}
        />
      }
      footer={
        <SubmitButton
          label="Pair this watch"
          onPress={pairWatch}
          isBusy={replaceWatch.isPending}
          error={replaceWatch.error}
        />
      }
    >
      <PairingFields form={form} />
      {circle.hasWatch && (
        <Notice message="The old watch stops sending alerts. The history and the members stay." />
      )}
    </Screen>
  );
}
