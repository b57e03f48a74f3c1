import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCloseEditor } from '../../components/useCloseEditor';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useUpdateCircle } from '../../hooks/useCircleMutations';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { CircleGate } from '../CareCircle/CircleGate';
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
  const form = useWearerForm(circle);
  const updateCircle = useUpdateCircle(circle.id);
  const formError = useFieldErrors(form, updateCircle.error);
  const closeEditor = useCloseEditor(form.formState.isDirty);

  const saveDetails = form.handleSubmit(details =>
    updateCircle.mutate(details, {
      onSuccess: () => closeEditor('Details saved.'),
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
          error={formError}
        />
      }
    >
      <WearerFields form={form} />
    </Screen>
  );
}
