import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServer } from '../../../dev/testing/FakeServer';
import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import {
  buildOccurrence,
  createPlannerServer,
  TODAY,
} from '../../../dev/testing/plannerFixtures';
import {
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { TaskEditorScreen } from './TaskEditorScreen';

const TASK: Schemas['Task'] = {
  id: 'task-medication',
  wearerId: buildCircle().id,
  title: 'Medication',
  category: 'medication',
  time: '09:00',
  repeat: [0, 2],
  date: null,
  note: 'With food',
  createdBy: null,
};

function createServer(task = TASK, occurrence = buildOccurrence()) {
  return createPlannerServer([occurrence])
    .respond('get', '/tasks/{id}', task)
    .respond('put', '/tasks/{id}', task)
    .respond('delete', '/tasks/{id}')
    .respond('post', '/circles/{id}/tasks', task);
}

async function renderEditor(
  params: { taskId?: string; date?: string } = {},
  server = createServer(),
) {
  const result = await renderScreen(TaskEditorScreen, {
    server,
    params: { date: TODAY, ...params },
  });
  await screen.findByLabelText('Title');
  return result;
}

const getCreatedBodies = (server: FakeServer) =>
  server.getRequests('post', '/circles/{id}/tasks').map(({ body }) => body);

const confirmPicker = (value: string) =>
  act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value),
  );

const toggleWeekday = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));

test('creates a task from every field and closes without a prompt', async () => {
  const { server, platform } = await renderEditor();

  await fillField('Title', '  Short\nwalk ');
  await pressControl('Walk', 'radio');
  await pressControl(/^Time/);
  await confirmPicker('16:30');
  await pressControl('Chosen days', 'radio');
  await toggleWeekday('Thursday');
  await toggleWeekday('Monday');
  await fillField('Note (optional)', 'With the cane');
  await pressControl('Save');

  expect(await screen.findByText('Task added.')).toBeVisible();
  expect(getCreatedBodies(server)).toEqual([
    {
      title: 'Short walk',
      category: 'walk',
      time: '16:30',
      repeat: [0, 1, 4],
      date: null,
      note: 'With the cane',
    },
  ]);
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(platform.dialogs.confirm).not.toHaveBeenCalled();
});

test('a task added from a later day is for that day, at the wearer’s next full hour', async () => {
  const { server } = await renderEditor({ date: '2027-01-20' });

  await fillField('Title', 'Doctor');
  await pressControl('Save');

  await screen.findByText('Task added.');
  expect(getCreatedBodies(server)).toMatchObject([
    { repeat: 'none', date: '2027-01-20', time: '09:00', note: null },
  ]);
});

test('the date picker starts at the wearer’s current date', async () => {
  await renderEditor({ date: '2027-01-02' });

  await pressControl('Once', 'radio');
  await pressControl(/^Date/);

  expect(screen.getByTestId('date-time-picker').props).toMatchObject({
    mode: 'date',
    value: TODAY,
    minimumDate: TODAY,
  });
});

test('the text fields have a limit, a counter and a Done key', async () => {
  await renderEditor({ taskId: TASK.id });

  expect(screen.getByText('10/60')).toBeVisible();
  expect(screen.getByLabelText('Title').props).toMatchObject({
    maxLength: 60,
    returnKeyType: 'done',
  });
  expect(screen.getByLabelText('Note (optional)').props).toMatchObject({
    maxLength: 200,
    returnKeyType: 'done',
  });
});

test('refuses a blank title', async () => {
  const { server } = await renderEditor();

  await pressControl('Save');

  expect(await screen.findByText('Enter a title')).toBeVisible();
  expect(getCreatedBodies(server)).toEqual([]);
});

test('refuses an empty choice of days', async () => {
  const { server } = await renderEditor();

  await fillField('Title', 'Morning pills');
  await pressControl('Chosen days', 'radio');
  await toggleWeekday('Sunday');
  await pressControl('Save');

  expect(await screen.findByText('Choose at least one day')).toBeVisible();
  expect(getCreatedBodies(server)).toEqual([]);
});

test('an edit keeps the fields that were not changed', async () => {
  const { server } = await renderEditor({ taskId: TASK.id });

  await fillField('Title', 'Morning pills');
  await pressControl('Save');

  await screen.findByText('Task saved.');
  expect(server.getRequests('put', '/tasks/{id}')).toMatchObject([
    {
      url: '/tasks/task-medication',
      body: { title: 'Morning pills', repeat: [0, 2], note: 'With food' },
    },
  ]);
});

test('refuses an edit that could not affect a single occurrence that is done', async () => {
  const { server } = await renderEditor(
    { taskId: TASK.id },
    createServer(
      { ...TASK, repeat: 'none', date: TODAY },
      buildOccurrence({ status: 'done' }),
    ),
  );

  await pressControl('Save');

  expect(await screen.findByText(/Choose a later date/)).toBeVisible();
  expect(server.getRequests('put', '/tasks/{id}')).toEqual([]);
});

test('a refused save shows the reason and keeps the input', async () => {
  await renderEditor(
    {},
    createServer().refuse(
      'post',
      '/circles/{id}/tasks',
      409,
      'task_limit_reached',
    ),
  );

  await fillField('Title', 'Doctor');
  await pressControl('Save');

  expect(await screen.findByText(/^The planner is full/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Doctor');
});

test('deletes only after a confirmation', async () => {
  const { server, platform } = await renderEditor({ taskId: TASK.id });

  platform.dialogs.confirm.mockResolvedValueOnce(false);
  await pressControl('Delete task');
  expect(server.getRequests('delete', '/tasks/{id}')).toHaveLength(0);

  await pressControl('Delete task');
  expect(await screen.findByText('Task deleted.')).toBeVisible();
  expect(server.getRequests('delete', '/tasks/{id}')).toHaveLength(1);
});

test('asks before edits are discarded', async () => {
  const { platform } = await renderEditor({ taskId: TASK.id });
  platform.dialogs.confirm.mockResolvedValueOnce(false);

  await pressControl('Water', 'radio');
  await pressControl('Close');

  expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('radio', { name: 'Water' })).toBeChecked();
});

test('closes without a prompt when nothing was edited', async () => {
  const { platform } = await renderEditor({ taskId: TASK.id });

  await pressControl('Close');

  expect(platform.dialogs.confirm).not.toHaveBeenCalled();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('offline, saving and deleting are disabled with the reason', async () => {
  const { server } = await renderEditor({ taskId: TASK.id });

  await setServerReachable(server, false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete task' })).toBeDisabled();
  expect(screen.getByText(/^You’re offline/)).toBeVisible();
});

test('says that another member deleted the task', async () => {
  await renderScreen(TaskEditorScreen, {
    server: createServer().refuse('get', '/tasks/{id}', 404, 'not_found'),
    params: { date: TODAY, taskId: TASK.id },
  });

  expect(await screen.findByText('This task was deleted')).toBeVisible();
});

test('is not permitted without the planEdit right', async () => {
  await renderScreen(TaskEditorScreen, {
    server: createServer(),
    circles: [buildCircle({ rights: { ...ALL_RIGHTS, planEdit: false } })],
    params: { date: TODAY },
  });

  expect(await screen.findByText('Not permitted')).toBeVisible();
});
