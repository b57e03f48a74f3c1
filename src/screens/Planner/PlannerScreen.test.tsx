import { act, fireEvent, screen } from '@testing-library/react-native';

import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { pressControl } from '../../../dev/testing/interactions';
import {
  buildOccurrence,
  createPlannerServer,
  respondWithDay,
  TODAY,
} from '../../../dev/testing/plannerFixtures';
import {
  emitServerFrame,
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import { syncServerClock } from '../../services/serverClock';
import { PlannerScreen } from './PlannerScreen';

const setServerTime = (time: string) => act(async () => syncServerClock(time));

async function renderPlanner(
  server = createPlannerServer(),
  circle = buildCircle(),
) {
  const result = await renderScreen(PlannerScreen, {
    server,
    circles: [circle],
  });
  await screen.findByText('Rose · Jan 10');
  return result;
}

afterEach(() => jest.restoreAllMocks());

test('shows the progress and the status of each occurrence', async () => {
  await renderPlanner(
    createPlannerServer([
      buildOccurrence({ taskId: 'a', status: 'done', doneTime: '07:34' }),
      buildOccurrence({ taskId: 'b', status: 'missed', repeat: [0, 2, 4] }),
      buildOccurrence({ taskId: 'c', note: 'With food' }),
    ]),
  );

  expect(screen.getByText('1 of 3 done')).toBeVisible();
  expect(screen.getByText('1 missed')).toBeVisible();
  expect(screen.getByLabelText(/Done, .*Done at 7:34 AM/)).toBeVisible();
  expect(screen.getByLabelText(/Missed, .*Sun, Tue, Thu/)).toBeVisible();
  expect(screen.getByLabelText(/Pending, .*With food/)).toBeVisible();
});

test('a task:update event shows the new status', async () => {
  const { server } = await renderPlanner();
  respondWithDay(server, { items: [buildOccurrence({ status: 'done' })] });

  await emitServerFrame({
    type: 'task:update',
    payload: { wearerId: buildCircle().id },
  });

  expect(await screen.findByText('All done')).toBeVisible();
});

test('an occurrence becomes missed without an event', async () => {
  const { server } = await renderPlanner();
  respondWithDay(server, { items: [buildOccurrence({ status: 'missed' })] });

  await setServerTime('2027-01-10T10:00:01-06:00');

  expect(await screen.findByText('Missed')).toBeVisible();
});

test('offline, an occurrence past its missed time is neither pending nor missed', async () => {
  const { server } = await renderPlanner();
  await setServerReachable(server, false);

  await setServerTime('2027-01-10T10:00:01-06:00');

  expect(screen.getByText('No update')).toBeVisible();
});

test('moves to the next day at the midnight of the wearer', async () => {
  const { server } = await renderPlanner(createPlannerServer([]));
  respondWithDay(server, {
    today: '2027-01-11',
    items: [buildOccurrence({ missedAt: '2027-01-11T16:00:00Z' })],
  });

  await setServerTime('2027-01-11T00:00:01-06:00');

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
  expect(screen.getByText('Rose · Jan 11')).toBeVisible();
});

test('offline, the cached day is not shown as the next day', async () => {
  const { server } = await renderPlanner();
  await setServerReachable(server, false);

  await setServerTime('2027-01-11T08:00:00-06:00');

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.queryByText('Medication')).toBeNull();
});

test('the date strip requests another day', async () => {
  const { server } = await renderPlanner();

  await pressControl('Monday, January 11', 'radio');
  expect(await screen.findByText('1 task planned')).toBeVisible();
  expect(
    server.getRequests('get', '/circles/{id}/occurrences').at(-1)?.query,
  ).toEqual({ date: '2027-01-11' });
});

test('a button returns from another day to today', async () => {
  await renderPlanner();
  await pressControl('Monday, January 11', 'radio');
  await screen.findByText('1 task planned');

  await pressControl('Back to today');

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
});

test('the date picker reaches a day in another year', async () => {
  await renderPlanner(createPlannerServer([]));

  await pressControl('Choose a date');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2026-03-04');

  expect(await screen.findByText('Nothing was planned')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Wed, Mar 4, 2026' })).toBeChecked();
});

test('says whose time it shows when the phone has another offset', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);

  await renderPlanner();

  expect(screen.getByText('It’s 8:20 AM on Sunday in Chicago.')).toBeVisible();
});

test('has no time zone note when the phone has the same offset', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(360);

  await renderPlanner();

  expect(screen.queryByText('Shown in Rose’s time')).toBeNull();
});

test('an occurrence opens the editor of its task', async () => {
  const { navigationActions } = await renderPlanner();

  await pressControl(/^Medication/);

  expect(navigationActions).toMatchObject([
    {
      payload: {
        name: 'TaskEditor',
        params: { date: TODAY, taskId: 'task-medication' },
      },
    },
  ]);
});

test('an occurrence of a deleted task cannot be opened', async () => {
  await renderPlanner(
    createPlannerServer([buildOccurrence({ isTaskDeleted: true })]),
  );

  expect(screen.getByText('Task deleted')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Medication/ })).toBeNull();
});

test('is read-only without the planEdit right', async () => {
  await renderPlanner(
    createPlannerServer(),
    buildCircle({ role: 'member', rights: { ...ALL_RIGHTS, planEdit: false } }),
  );

  expect(screen.getByText(/^You can view the planner/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();
  expect(screen.queryByRole('button', { name: /^Medication/ })).toBeNull();
});

test('offline, adding is disabled with the reason', async () => {
  const { server } = await renderPlanner();

  await setServerReachable(server, false);

  expect(screen.getByRole('button', { name: 'Add task' })).toBeDisabled();
  expect(screen.getByText('Connect to add or change tasks.')).toBeVisible();
});

test('warns that a circle without a watch gets no reminders', async () => {
  await renderPlanner(createPlannerServer(), buildCircle({ hasWatch: false }));

  expect(screen.getByText(/^Rose gets no reminders/)).toBeVisible();
});
