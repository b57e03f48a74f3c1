import { addCalendarDays } from '../../src/utils/calendarDate';
import {
  captureLoadingAndError,
  captureScreen,
  captureWhenVisible,
  holdRequests,
} from '../support/captureScreen';
import {
  expect,
  getButton,
  getField,
  openTab,
  pressDialogButton,
  test,
} from '../support/fixtures';
import {
  advanceClockTo,
  createTestTask,
  getCurrentDay,
  postTaskDoneRecord,
} from '../support/plannerData';
import {
  addTestMember,
  createTestCircle,
  disconnectWatch,
  LONG_WEARER_NAME,
} from '../support/testData';

const OCCURRENCES_URL = /\/occurrences/;
const TASK_URL = /\/tasks\/[^/]+$/;

/** A circle at 09:41 with two tasks done, one missed and two pending. */
async function createPlannedCircle() {
  const circle = await createTestCircle();
  await advanceClockTo(circle, '07:00');
  const tasks: Parameters<typeof createTestTask>[1][] = [
    { title: 'Medication', time: '07:30' },
    { title: 'Drink water', category: 'water', time: '08:00' },
    { title: 'Short walk', category: 'walk', time: '09:00' },
    {
      title: 'Water the roses',
      category: 'other',
      time: '12:30',
      repeat: 'none',
      date: (await getCurrentDay(circle)).today,
    },
    { title: 'Evening pills', time: '19:00', note: 'With food' },
  ];
  for (const task of tasks) {
    await createTestTask(circle, task);
  }
  await advanceClockTo(circle, '07:34');
  await postTaskDoneRecord(circle, 'Medication');
  await advanceClockTo(circle, '09:41');
  await postTaskDoneRecord(circle, 'Short walk');
  return circle;
}

test('planner and task editor', async ({ openApp }) => {
  const circle = await createPlannedCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Planner');
  await captureWhenVisible(page, '2 of 5 done', 'planner');

  await getButton(page, /^Short walk/).click();
  await page.getByRole('radio', { name: 'Chosen days' }).click();
  await page.getByRole('checkbox', { checked: true }).click();
  await getButton(page, 'Save').click();
  await captureWhenVisible(
    page,
    'Choose at least one day',
    'task-editor-no-days',
  );
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Discard');

  await getButton(page, /^Evening pills/).click();
  await page.getByRole('radio', { name: 'Chosen days' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(page, 'task-editor');
  await getButton(page, 'Delete task').click();
  await captureWhenVisible(page, 'Delete', 'task-editor-delete');
  await pressDialogButton(page, 'Cancel');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureScreen(page, 'task-editor-offline');
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Discard');
  await captureWhenVisible(page, '2 of 5 done', 'planner-offline');
  await page.context().setOffline(false);

  const { today } = await getCurrentDay(circle);
  await getButton(page, 'Choose a date').click();
  await page.getByTestId('picker-input').fill(addCalendarDays(today, 45));
  await getButton(page, 'Done').click();
  await captureWhenVisible(page, '4 tasks planned', 'planner-later-day');

  await getButton(page, 'Add task').click();
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, 'Enter a title', 'task-editor-invalid');
  await getField(page, 'Title').fill('Doctor Okafor');
  await page.route(/\/tasks$/, route =>
    route.fulfill({ status: 409, json: { code: 'task_limit_reached' } }),
  );
  await getButton(page, 'Save').click();
  await captureWhenVisible(
    page,
    'The planner is full. Delete a task to add another.',
    'task-editor-refused',
  );
});

test('planner of a member in another zone, with long texts', async ({
  openApp,
}) => {
  const circle = await createTestCircle({
    name: LONG_WEARER_NAME,
  });
  await advanceClockTo(circle, '20:00');
  await createTestTask(circle, {
    title: 'Hydrochlorothiazide and the small white one for cholesterol',
    time: '22:30',
    note: 'They are in the blue box by the kettle. Take both with a full glass of water.',
  });
  const page = await openApp({
    user: await addTestMember(circle),
    timezoneId: 'Asia/Tokyo',
  });
  await openTab(page, 'Planner');
  await captureWhenVisible(page, '0 of 1 done', 'planner-read-only');
});

test('planner and task editor without data', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  const failRequests = await holdRequests(page, OCCURRENCES_URL);
  await openTab(page, 'Planner');
  await captureLoadingAndError(page, 'planner', failRequests);

  await page.unroute(OCCURRENCES_URL);
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page, 'Nothing planned yet', 'planner-empty');

  await disconnectWatch(circle);
  await createTestTask(circle);
  await captureWhenVisible(page, '0 of 1 done', 'planner-no-watch');

  await page.route(TASK_URL, route =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await getButton(page, /^Medication/).click();
  await captureWhenVisible(
    page,
    'This task was deleted',
    'task-editor-deleted',
  );
  await getButton(page, 'Back to planner').click();

  const failTaskRequests = await holdRequests(page, TASK_URL);
  await getButton(page, /^Medication/).click();
  await captureLoadingAndError(page, 'task-editor', failTaskRequests);
});
