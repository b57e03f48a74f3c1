import { formatFullDate } from '../src/utils/calendarDate';
import { getPushes } from './support/devServer';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressDialogButton,
  test,
} from './support/fixtures';
import {
  advanceClockTo,
  createTestTask,
  getCurrentDay,
  postTaskDoneRecord,
} from './support/plannerData';
import { addTestMember, createTestCircle } from './support/testData';

/** A zone without clock changes keeps the shared clock's date from mattering. */
async function createCircleAt(time: string) {
  const circle = await createTestCircle({ timeZone: 'America/Phoenix' });
  await advanceClockTo(circle, time);
  return circle;
}

test('acceptance check 10: a daily task is pending, then missed, then done', async ({
  openApp,
}) => {
  const circle = await createCircleAt('08:00');
  const page = await openApp({
    user: circle.admin,
    timezoneId: 'America/Phoenix',
  });
  await openTab(page, 'Planner');
  await expect(getVisibleText(page, 'Nothing planned yet')).toBeVisible();

  await getButton(page, 'Add a task').click();
  await getField(page, 'Title').fill('Medication');
  await page.getByRole('radio', { name: 'Medication' }).click();
  await getButton(page, /^Time, /).click();
  await page.getByTestId('picker-input').fill('09:00');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Every day' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Medication, 9:00 AM, Pending/)).toBeVisible();

  await advanceClockTo(circle, '10:00');
  await expect(getButton(page, /^Medication, 9:00 AM, Missed/)).toBeVisible();
  await expect
    .poll(() => getPushes(circle.admin, 'task_missed'))
    .toMatchObject([
      { body: expect.stringContaining('not confirmed on the watch') },
    ]);

  await postTaskDoneRecord(circle, 'Medication');
  await expect(getButton(page, /^Medication, 9:00 AM, Done/)).toBeVisible();
  await expect(getVisibleText(page, '1 of 1 done')).toBeVisible();
});

test('a viewer in Tokyo sees the date and the times of the wearer', async ({
  openApp,
}) => {
  // It is noon of the next day in Tokyo.
  const circle = await createCircleAt('20:00');
  await createTestTask(circle, { title: 'Evening pills', time: '21:00' });
  const { today } = await getCurrentDay(circle);
  const page = await openApp({
    user: await addTestMember(circle),
    timezoneId: 'Asia/Tokyo',
  });

  await openTab(page, 'Planner');

  await expect(
    page.getByRole('radio', { name: `Today, ${formatFullDate(today, today)}` }),
  ).toBeChecked();
  await expect(getVisibleText(page, 'Shown in Rose’s time')).toBeVisible();
  await expect(
    getVisibleText(page, /^It’s 8:0\d PM on \w+ in Phoenix\.$/),
  ).toBeVisible();
  await expect(
    page.getByLabel(/^Evening pills, 9:00 PM, Pending/),
  ).toBeVisible();
  await expect(getButton(page, 'Add task')).toHaveCount(0);
});

test('an edit and a deletion leave yesterday as it was', async ({
  openApp,
}) => {
  const circle = await createCircleAt('08:00');
  await createTestTask(circle, { title: 'Short walk', category: 'walk' });
  await advanceClockTo(circle, '07:00');
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Planner');

  await getButton(page, /^Short walk, 9:00 AM, Pending/).click();
  await getField(page, 'Title').fill('Long walk');
  await getButton(page, 'Save').click();
  await getButton(page, /^Long walk, 9:00 AM, Pending/).click();
  await getButton(page, 'Delete task').click();
  await pressDialogButton(page, 'Delete');
  await expect(getVisibleText(page, 'Nothing planned yet')).toBeVisible();

  await page
    .getByRole('radio', { name: /^Today, / })
    .locator('xpath=preceding-sibling::*[1]')
    .click();
  await expect(getVisibleText(page, 'Yesterday')).toBeVisible();
  await expect(page.getByLabel(/^Short walk, 9:00 AM, Missed/)).toBeVisible();
});
