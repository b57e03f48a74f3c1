import { useNavigation } from '@react-navigation/native';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useUpdateCircle } from '../../hooks/useCircleMutations';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { CircleGate } from '../CareCircle/CircleGate';
import { markRefusedFields } from '../../utils/markRefusedFields';
import { SubmitButton } from '../../components/SubmitButton';
import { useWearerForm, WearerFields } from '../CareCircle/WearerFields';

const TITLE = 'Edit details';

export function EditWearerScreen({ route }: RootScreenProps<'EditWearer'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title={TITLE}
      requirement="admin"
    >
      {circle => <EditWearer circle={circle} />}
    </CircleGate>
  );
}

function EditWearer({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useWearerForm(circle);
  const updateCircle = useUpdateCircle(circle.id);
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  const saveDetails = form.handleSubmit(details =>
    updateCircle.mutate(details, {
      onSuccess: () => {
        showToast('Details saved.');
        allowLeave();
        navigation.goBack();
      },
      onError: error => markRefusedFields(form, error),
    }),
  );

  return (
    <Screen
      header={
        <BackHeader title={TITLE} subtitle={circle.name} backIcon="close" />
      }
      footer={
        <SubmitButton
          label="Save"
          onPress={saveDetails}
          isBusy={updateCircle.isPending}
          error={updateCircle.error}
        />
      }
    >
      <WearerFields form={form} />
    </Screen>
  );
}
