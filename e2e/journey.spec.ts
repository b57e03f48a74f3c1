import { submitSignUp } from './support/accountSteps';
import { fillWearer, submitWatch } from './support/circleSteps';
import { createUnpairedWatch, postSosRecord } from './support/devServer';
import {
  expect,
  getButton,
  getVisibleText,
  pressDialogButton,
  test,
} from './support/fixtures';
import { createRandomEmail, TEST_PASSWORD } from './support/testData';

test('a new user signs up, pairs a watch and answers its first alert', async ({
  openApp,
}) => {
  const page = await openApp({ permission: 'undetermined', showsPushes: true });
  const watch = await createUnpairedWatch();

  await test.step('sign up', async () => {
    await submitSignUp(page, {
      email: createRandomEmail(),
      password: TEST_PASSWORD,
    });
    await getButton(page, 'Accept').click();
  });

  await test.step('pair the watch', async () => {
    await getButton(page, 'Pair a watch').click();
    await submitWatch(page, watch);
    await fillWearer(page);
    await getButton(page, 'Pair watch').click();
  });

  await test.step('allow notifications and test them', async () => {
    await getButton(page, 'Allow notifications').click();
    await pressDialogButton(page, 'Allow');
    await getButton(page, 'Send me a test alert').click();
    await getButton(page, 'Dismiss notification').click();
    await getButton(page, 'Done').click();
    await expect(getVisibleText(page, 'No open alerts')).toBeVisible();
  });

  await test.step('answer the alert in two taps', async () => {
    await postSosRecord(watch.imei);
    await expect(
      getVisibleText(page, 'Nobody is handling this yet.'),
    ).toBeVisible();
    await getButton(page, /^Notification: /).click();
    await getButton(page, /^I.m handling this$/).click();
    await expect(getVisibleText(page, 'You’re handling this')).toBeVisible();
  });

  await test.step('resolve it', async () => {
    await getButton(page, 'Mark resolved').click();
    await page.getByRole('radio', { name: 'Rose got help' }).click();
    await getButton(page.getByRole('dialog'), 'Mark resolved').click();
    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, 'No open alerts')).toBeVisible();
  });
});
