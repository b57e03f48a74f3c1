import { subDays } from 'date-fns';

import {
  captureLoadingAndError,
  captureScreen,
  captureWhenVisible,
  holdRequests,
} from '../support/captureScreen';
import { getServerTime } from '../support/devServer';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  test,
} from '../support/fixtures';
import {
  getMessageRow,
  postAudioRecord,
  postStatusRecord,
  postTextRecord,
  sendMessage,
} from '../support/messageSteps';
import {
  addTestMember,
  createTestCircle,
  disconnectWatch,
  LONG_WEARER_NAME,
  updateCircle,
} from '../support/testData';

const THREAD_ROUTE = '**/circles/*/messages*';
const LONG_TEXT =
  'The pharmacy called: your new tablets are ready. I’ll collect them after work and bring them over with the groceries, around six. Anything else you need today?';

test('conversation', async ({ openApp }) => {
  const circle = await createTestCircle();
  const yesterday = subDays(await getServerTime(), 1);
  await postTextRecord(circle, 'Good night, dear', yesterday);
  const page = await openApp({ user: circle.admin });
  const memberPage = await openApp({ user: await addTestMember(circle) });
  await openTab(page, 'Messages');
  await openTab(memberPage, 'Messages');

  await sendMessage(page, 'Good morning! Did you sleep well?');
  await postStatusRecord(circle, 'ack', 'Good morning! Did you sleep well?');
  await postAudioRecord(circle);
  await sendMessage(memberPage, 'I’ll bring lunch at noon.');
  await postStatusRecord(circle, 'delivered', 'I’ll bring lunch at noon.');
  await sendMessage(page, 'Drink water please');
  await expect(getMessageRow(page, 'Drink water please')).toContainText('Sent');
  await getButton(page, 'Play voice message').click();
  await expect(getVisibleText(page, '0:02')).toBeVisible();
  await getButton(page, 'Pause voice message').click();
  await getField(page, 'Message').fill('Love you');
  await captureScreen(page, 'messages');

  await page.context().setOffline(true);
  await sendMessage(page, 'See you tonight');
  await getField(page, 'Message').fill(LONG_TEXT.padEnd(160, '?'));
  await captureWhenVisible(page, 'Waiting to send', 'messages-offline');
});

test('failures', async ({ openApp }) => {
  const circle = await createTestCircle({
    name: LONG_WEARER_NAME,
  });
  await postAudioRecord(circle);
  const page = await openApp({
    user: circle.admin,
    prepare: async newPage => {
      await newPage.route('**/audio', route => route.abort());
      await newPage.routeWebSocket('**/ws', socket => {
        const server = socket.connectToServer();
        socket.onMessage(frame =>
          frame.includes('Call me') ? socket.close() : server.send(frame),
        );
      });
    },
  });
  await openTab(page, 'Messages');
  await sendMessage(page, 'Lunch at noon?');
  await expect(getMessageRow(page, 'Lunch at noon?')).toContainText('Sent');
  await getButton(page, 'Play voice message').click();
  await sendMessage(page, 'Call me when you can');
  await captureWhenVisible(page, 'Failed to send', 'messages-failed');

  await disconnectWatch(circle);
  await captureWhenVisible(page, 'Not delivered', 'messages-no-watch');
});

test('empty and turned off', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Messages');
  await captureWhenVisible(page, 'No messages yet', 'messages-empty');

  await postTextRecord(circle, 'Back from my walk');
  await updateCircle(circle, { watchRights: { receiveMessages: false } });
  await expect(getField(page, 'Message')).not.toBeEditable();
  await captureScreen(page, 'messages-turned-off');
});

test('loading and error', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  const failRequests = await holdRequests(page, THREAD_ROUTE);
  await openTab(page, 'Messages');
  await captureLoadingAndError(page, 'messages', failRequests);
});

test('not permitted', async ({ openApp }) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle, { rights: { message: false } });
  const page = await openApp({ user: member });
  await openTab(page, 'Messages');
  await captureWhenVisible(page, 'Not permitted', 'messages-not-permitted');
});
