import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';

import { FormField } from '../../components/FormField';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useCloseEditor } from '../../components/useCloseEditor';
import { useFieldErrors } from '../../components/useFieldErrors';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useDeleteTask,
  useSaveTask,
  type WearerClock,
} from '../../hooks/usePlanner';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { CategoryPicker } from './CategoryPicker';
import { ScheduleFields } from './ScheduleFields';
import {
  createTaskSchema,
  getInitialValues,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from './taskSchema';

interface TaskFormProps {
  circle: Schemas['Circle'];
  clock: WearerClock;
  /** Undefined creates a task. */
  task?: Schemas['Task'];
  visibleDate: string;
  /** Today's occurrence of `task` is due or done. */
  isTodayFixed: boolean;
}

export function TaskForm({
  circle,
  clock,
  task,
  visibleDate,
  isTodayFixed,
}: TaskFormProps) {
  const runAction = useAction();
  const isOffline = useIsOffline();
  const saveTask = useSaveTask(circle.id, task?.id);
  const deleteTask = useDeleteTask(circle.id);
  const form = useForm({
    resolver: zodResolver(createTaskSchema(clock.today, isTodayFixed)),
    defaultValues: getInitialValues(task, visibleDate, clock),
  });
  const { control, formState } = form;
  const scrollRef = useRef<ScrollView>(null);
  const formError = useFieldErrors(form, saveTask.error);
  const closeEditor = useCloseEditor(formState.isDirty);

  // Callbacks of `mutate` do not run once the form is closed, so a late reply closes no other screen.
  const saveValues = (body: Schemas['TaskRequest']) =>
    saveTask.mutate(body, {
      onSuccess: () => closeEditor(task ? 'Task saved.' : 'Task added.'),
    });

  // An invalid title gets the focus. The other invalid fields are near the end and cannot get it.
  const submitForm = () =>
    form.handleSubmit(saveValues, errors => {
      if (!errors.title) scrollRef.current?.scrollToEnd({ animated: false });
    })();

  const confirmDelete = ({ id, title }: Schemas['Task']) =>
    runAction(
      () =>
        deleteTask.mutateAsync(id, {
          onSuccess: () => closeEditor('Task deleted.'),
        }),
      {
        title: `Delete “${title}”?`,
        message:
          'Future reminders stop. Those that are already due or done stay in the planner.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
    );

  return (
    <Screen
      header={
        <BackHeader
          title={task ? 'Edit task' : 'New task'}
          backIcon="close"
          trailing={
            task && (
              <IconButton
                icon="trash-can-outline"
                label="Delete task"
                isBusy={deleteTask.isPending}
                isDisabled={isOffline || saveTask.isPending}
                onPress={() => confirmDelete(task)}
              />
            )
          }
        />
      }
      footer={
        <SubmitButton
          label="Save"
          isBusy={saveTask.isPending}
          error={formError}
          onPress={submitForm}
        />
      }
      contentStyle={styles.content}
      scrollRef={scrollRef}
    >
      {isTodayFixed && (
        <Notice message="Today’s reminder is already due or done, so it stays as it is." />
      )}
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder="Morning pills"
        maxLength={MAX_TITLE_LENGTH}
        hasCounter
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <CategoryPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <ScheduleFields control={control} circle={circle} today={clock.today} />
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Shown on the watch"
        maxLength={MAX_NOTE_LENGTH}
        hasCounter
        multiline
      />
      {task && !isTodayFixed && (
        <Text variant="secondary" color="textSecondary">
          Changes apply from the next reminder on.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md + 2 } });
