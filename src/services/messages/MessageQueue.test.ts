import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import { buildMessage } from '../../../dev/testing/messageFixtures';
import { clearAccountStorage } from '../accountStorage';
import type { Schemas } from '../api/types';
import { RealtimeClient } from '../realtime/RealtimeClient';
import { MessageQueue } from './MessageQueue';
import { OutgoingStore } from './OutgoingStore';

const WEARER_ID = 'wearer-rose';
const RECONNECT_DELAY_MS = 500;

const advanceTime = (delayMs = 0) => jest.advanceTimersByTimeAsync(delayMs);

/** Starts the queue of one app launch, offline. */
async function launchApp(userId = 'user-anna') {
  const realtime = new RealtimeClient('ws://localhost/ws', async () => 'token');
  const onStorageError = jest.fn();
  const store = new OutgoingStore(userId, onStorageError);
  const queue = new MessageQueue(store, realtime, jest.fn());
  const stopQueue = queue.start();
  await advanceTime();

  return {
    queue,
    onStorageError,
    getState: store.getState,
    getStatuses: () => store.getState().messages.map(({ status }) => status),
    async sendTexts(...texts: string[]) {
      texts.forEach(text => queue.enqueueMessage(WEARER_ID, text));
      await advanceTime();
    },
    async connect() {
      realtime.start();
      await advanceTime(RECONNECT_DELAY_MS);
      FakeWebSocket.getOpenSocket().acceptConnection();
      await advanceTime();
    },
    async goOffline() {
      realtime.stop();
      await advanceTime();
    },
    async quit() {
      stopQueue();
      realtime.stop();
      await advanceTime();
    },
  };
}

function getSentFrames() {
  return FakeWebSocket.instances
    .flatMap(socket => socket.sentFrames)
    .filter(frame => frame.type === 'message:send');
}

const getSentTexts = () => getSentFrames().map(frame => frame.payload.text);

async function answerLastFrame(error?: Omit<Schemas['Error'], 'message'>) {
  const id = getSentFrames().at(-1)?.id ?? '';
  FakeWebSocket.getOpenSocket().emitFrame({
    type: 'request:ack',
    id,
    payload: error
      ? { ok: false, error: { ...error, message: error.code } }
      : { ok: true, message: buildMessage({ id }) },
  });
  await advanceTime();
}

async function cutSocket() {
  FakeWebSocket.getOpenSocket().close();
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('sends five offline messages in order, under one id each, across a restart and a cut socket', async () => {
  const firstLaunch = await launchApp();
  await firstLaunch.sendTexts('1', '2', '3', '4', '5');
  await firstLaunch.quit();

  const app = await launchApp();
  await app.connect();
  await answerLastFrame();
  await answerLastFrame();
  await cutSocket();
  await app.connect();
  await answerLastFrame();
  await answerLastFrame();
  await answerLastFrame();

  expect(getSentTexts()).toEqual(['1', '2', '3', '3', '4', '5']);
  expect(new Set(getSentFrames().map(frame => frame.id)).size).toBe(5);
  expect(app.getStatuses()).toEqual([]);
});

it('fails a message after three tries and goes on with the next', async () => {
  const app = await launchApp();
  await app.sendTexts('1', '2');
  await app.connect();

  await answerLastFrame({ code: 'internal_error' });
  await advanceTime(2_000);
  await cutSocket();
  await app.connect();
  await advanceTime(10_000);
  await app.connect();

  expect(getSentTexts()).toEqual(['1', '1', '1', '2']);
  expect(app.getStatuses()).toEqual(['failed', 'queued']);
});

it('counts no try when the phone goes offline before the acknowledgement', async () => {
  const app = await launchApp();
  await app.sendTexts('1');

  for (let round = 0; round < 5; round++) {
    await app.connect();
    await app.goOffline();
    await advanceTime(3_600_000);
  }

  expect(app.getState().messages).toMatchObject([
    { status: 'queued', failureCount: 0 },
  ]);
});

it('waits out a rate limit without counting a try', async () => {
  const app = await launchApp();
  await app.sendTexts('1', '2');
  await app.connect();

  await answerLastFrame({ code: 'rate_limited', retryAfterSec: 30 });
  await advanceTime(29_000);
  expect(getSentTexts()).toEqual(['1']);
  await advanceTime(1_000);

  expect(getSentTexts()).toEqual(['1', '1']);
  expect(app.getState().messages[0]?.failureCount).toBe(0);
});

it('fails at once on a refusal that a retry would repeat', async () => {
  const app = await launchApp();
  await app.sendTexts('1');
  await app.connect();

  await answerLastFrame({ code: 'messages_disabled' });

  expect(app.getStatuses()).toEqual(['failed']);
});

it('keeps the draft and the queue from another account', async () => {
  const app = await launchApp('user-anna');
  app.queue.setDraft(WEARER_ID, 'Private');
  await app.sendTexts('1');
  await app.quit();

  const otherApp = await launchApp('user-daniel');
  await otherApp.connect();

  expect(otherApp.getState()).toEqual({ messages: [], drafts: {} });
  expect(getSentTexts()).toEqual([]);
});

it('stores nothing after a sign-out', async () => {
  const app = await launchApp();
  await app.sendTexts('1');
  await app.connect();

  await app.quit();
  await clearAccountStorage('user-anna');
  app.queue.setDraft(WEARER_ID, 'Late');
  await advanceTime();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('drops the messages and the draft of a circle that was left', async () => {
  const app = await launchApp();
  app.queue.setDraft(WEARER_ID, 'Left');
  app.queue.setDraft('wearer-walter', 'Kept');
  await app.sendTexts('1');

  app.queue.retainCircles(['wearer-walter']);

  expect(app.getState()).toEqual({
    messages: [],
    drafts: { 'wearer-walter': 'Kept' },
  });
});

it('reports a failed save and still sends the message', async () => {
  const app = await launchApp();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));

  await app.sendTexts('1');
  await app.connect();

  expect(app.onStorageError).toHaveBeenCalledTimes(1);
  expect(getSentTexts()).toEqual(['1']);
});
