import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import type { ClientFrame } from './frames';
import { RealtimeClient } from './RealtimeClient';

const REQUEST: ClientFrame = {
  type: 'locate:request',
  id: 'request-1',
  payload: { wearerId: 'wearer-rose' },
};

let client: RealtimeClient;

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  client = new RealtimeClient(
    'ws://server.test/ws',
    async () => 'access-token',
  );
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

async function connect(): Promise<FakeWebSocket> {
  client.start();
  await jest.advanceTimersByTimeAsync(0);
  const socket = FakeWebSocket.getOpenSocket();
  socket.acceptConnection();
  return socket;
}

it('sends the access token as a subprotocol, not in the URL', async () => {
  expect(await connect()).toMatchObject({
    url: 'ws://server.test/ws',
    protocols: ['kinbell.v1', 'access-token'],
  });
});

it('delivers an event only to the listeners of its type', async () => {
  const fixListener = jest.fn();
  const taskListener = jest.fn();
  client.subscribeToEvent('fix:new', fixListener);
  client.subscribeToEvent('task:update', taskListener);

  (await connect()).emitFrame({
    type: 'fix:new',
    payload: { wearerId: 'wearer-rose' },
  });

  expect(fixListener.mock.calls).toEqual([[{ wearerId: 'wearer-rose' }]]);
  expect(taskListener).not.toHaveBeenCalled();
});

it('reconnects within half a second of a close', async () => {
  (await connect()).close();
  await jest.advanceTimersByTimeAsync(500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('closes a socket that opens after it was abandoned', async () => {
  client.start();
  await jest.advanceTimersByTimeAsync(0);
  const socket = FakeWebSocket.getOpenSocket();
  client.stop();

  socket.isClosed = false;
  socket.onopen?.();

  expect(socket.isClosed).toBe(true);
});

it('replaces a socket that misses two heartbeats', async () => {
  const socket = await connect();

  await jest.advanceTimersByTimeAsync(54_000);
  expect(socket.isClosed).toBe(false);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(FakeWebSocket.getOpenSocket()).not.toBe(socket);
});

it('opens no socket when stopped while waiting for the token', async () => {
  client.start();
  client.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toEqual([]);
});

describe('sendRequest', () => {
  it('resolves with its ack', async () => {
    const socket = await connect();
    const result = client.sendRequest(REQUEST);

    socket.emitFrame({
      type: 'request:ack',
      id: 'request-1',
      payload: { ok: true },
    });

    await expect(result).resolves.toEqual({ ok: true });
    expect(socket.sentFrames).toEqual([REQUEST]);
  });

  it('rejects with the refusal of the server', async () => {
    const socket = await connect();
    const result = client.sendRequest(REQUEST);

    socket.emitFrame({
      type: 'request:ack',
      id: 'request-1',
      payload: { ok: false, error: { code: 'not_permitted', message: '' } },
    });

    await expect(result).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('rejects at once without a connection', async () => {
    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      code: 'not_connected',
    });
  });

  it('rejects when the socket closes before the ack', async () => {
    const socket = await connect();
    const result = client.sendRequest(REQUEST);

    socket.close();

    await expect(result).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects and closes the socket after 10 seconds without an ack', async () => {
    const socket = await connect();
    const error = client.sendRequest(REQUEST).catch(reason => reason);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await error).toMatchObject({ code: 'ack_timeout' });
    expect(socket.isClosed).toBe(true);
  });
});
