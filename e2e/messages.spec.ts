import type { Page } from '@playwright/test';
import { SECURE_STORAGE_PREFIX } from '../dev/preview/previewSettings';
import type { Schemas } from '../src/services/api/types';
import { TOKENS_KEY } from '../src/services/session/storageKeys';
import { submitSignIn } from './support/accountSteps';
import { getPushes } from './support/devServer';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  test,
} from './support/fixtures';
import {
  getMessageCommands,
  getMessageRow,
  postAudioRecord,
  postStatusRecord,
  postTextRecord,
  sendMessage,
} from './support/messageSteps';
import {
  addTestMember,
  createTestCircle,
  publicApi,
  type TestCircle,
  type TestUser,
} from './support/testData';

async function getCommandTexts(circle: TestCircle): Promise<string[]> {
  return (await getMessageCommands(circle)).map(({ text }) => text);
}

/** Returns an array that gets one entry each time an audio element starts to sound. */
async function recordPlaybackStarts(page: Page): Promise<string[]> {
  const sources: string[] = [];
  await page.exposeFunction('reportPlaybackStart', (source: string) =>
    sources.push(source),
  );
  await page.evaluate(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => reportPlaybackStart(this.src));
    };
  }`);
  return sources;
}

/** Ends the session on the server only, so that the app's next refresh is refused. */
async function revokeSession(page: Page): Promise<void> {
  const { refreshToken }: Schemas['Session'] = await page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? '{}'),
    SECURE_STORAGE_PREFIX + TOKENS_KEY,
  );
  await publicApi.post('/auth/logout', { body: { refreshToken } });
}

async function signInAndOpenThread(page: Page, user: TestUser): Promise<void> {
  await submitSignIn(page, user);
  await openTab(page, 'Messages');
}

test('acceptance check 3: the ticks progress to acknowledged and a push arrives', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');
  const row = getMessageRow(page, 'Drink water please');

  await sendMessage(page, 'Drink water please');
  await expect(row).toContainText('Sent');
  await postStatusRecord(circle, 'delivered', 'Drink water please');
  await expect(row).toContainText('Delivered');
  await postStatusRecord(circle, 'ack', 'Drink water please');

  await expect(row).toContainText('Acknowledged');
  await expect
    .poll(() => getPushes(circle.admin, 'message_acknowledged'))
    .toMatchObject([{ title: 'Rose acknowledged your message' }]);
});

test('acceptance check 4: a message written offline waits, then is sent', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');
  await expect(getVisibleText(page, 'No messages yet').last()).toBeVisible();
  await page.context().setOffline(true);
  const row = getMessageRow(page, 'See you tonight');

  await sendMessage(page, 'See you tonight');
  await expect(row).toContainText('Waiting to send');
  await page.context().setOffline(false);

  await expect(row).toContainText('Sent');
  await expect.poll(() => getCommandTexts(circle)).toEqual(['See you tonight']);
});

test('acceptance check 5: input stops at 160 characters', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');

  await getField(page, 'Message').pressSequentially('a'.repeat(161));

  await expect(getField(page, 'Message')).toHaveValue('a'.repeat(160));
  await expect(getVisibleText(page, '160/160')).toBeVisible();
});

test('acceptance check 11: ten quick taps play one clip', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  await postAudioRecord(circle);
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');
  const playbackStarts = await recordPlaybackStarts(page);

  await getButton(page, 'Play voice message').click({ clickCount: 10 });

  await expect(getButton(page, 'Pause voice message')).toBeVisible();
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await expect(getVisibleText(page, '0:03')).toBeVisible();
  expect(playbackStarts).toHaveLength(1);
});

test('the server accepts a full input of accented, CJK and emoji text', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');

  await getField(page, 'Message').focus();
  await page.keyboard.insertText(`é水a${'😀'.repeat(100)}`);
  await getButton(page, 'Send').click();

  await expect
    .poll(() => getCommandTexts(circle))
    .toEqual([`é水a${'😀'.repeat(78)}`]);
});

test('five queued messages reach the watch once each and in order, across a restart and a cut socket', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  let isSocketBlocked = true;
  let wasSocketCut = false;
  const page = await openApp({
    user: circle.admin,
    prepare: newPage =>
      newPage.routeWebSocket('**/ws', socket => {
        if (isSocketBlocked) return socket.close();
        const server = socket.connectToServer();
        return server.onMessage(frame => {
          // The server has stored the third message, and the app never hears so.
          if (!wasSocketCut && frame.includes('"Three"')) {
            wasSocketCut = true;
            server.onMessage(() => undefined);
            return socket.close();
          }
          return socket.send(frame);
        });
      }),
  });
  await openTab(page, 'Messages');
  for (const text of texts) await sendMessage(page, text);
  await expect(getMessageRow(page, 'Five')).toContainText('Waiting to send');

  await page.goto('about:blank');
  isSocketBlocked = false;
  await page.goBack();
  await openTab(page, 'Messages');

  await expect(getMessageRow(page, 'Five')).toContainText('Sent');
  await expect(page.getByTestId('message-row')).toHaveCount(5);
  await expect.poll(() => getCommandTexts(circle)).toEqual(texts);
  expect(wasSocketCut).toBe(true);
});

test('the unread badge counts new messages until the thread is opened', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  const tab = page.getByRole('tab', { name: /^Messages/ });

  await postTextRecord(circle, 'Good morning');
  await postTextRecord(circle, 'Back from my walk');
  await expect(tab).toContainText('2');
  await tab.click();
  await expect(getMessageRow(page, 'Back from my walk')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(tab).not.toContainText(/\d/);
});

test('a tapped push opens the thread', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin, showsPushes: true });

  await postTextRecord(circle, 'Back from my walk');
  await getButton(page, 'Notification: Rose Whitfield').click();

  await expect(getMessageRow(page, 'Back from my walk')).toBeVisible();
});

test('scrolling back loads earlier pages', async ({ openApp }) => {
  const circle = await createTestCircle();
  for (let number = 1; number <= 70; number++) {
    await postTextRecord(circle, `Note ${number}`);
  }
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');
  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getMessageRow(page, 'Note 1')).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 30_000 });

  await getButton(page, 'Go to the latest message').click();
  await expect(getMessageRow(page, 'Note 70')).toBeInViewport();
});

test('the draft survives a refused refresh, and another account sees none of it', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');
  await getField(page, 'Message').fill('About your appointment');

  await revokeSession(page);
  await signInAndOpenThread(page, member);
  await expect(getField(page, 'Message')).toHaveValue('');

  await revokeSession(page);
  await signInAndOpenThread(page, circle.admin);
  await expect(getField(page, 'Message')).toHaveValue('About your appointment');
});
