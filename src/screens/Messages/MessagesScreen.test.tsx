import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { buildCircleSummary } from '../../../dev/testing/alertFixtures';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import {
  buildAudioMessage,
  buildMessage,
  buildWearerMessage,
} from '../../../dev/testing/messageFixtures';
import {
  connectSocket,
  emitServerFrame,
  renderScreen,
  setServerReachable,
  type RenderOptions,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { MessagesScreen } from './MessagesScreen';

const THREAD_PATH = '/circles/{id}/messages';

function createServer(items: Schemas['Message'][] = []) {
  return new FakeServer()
    .respond('get', '/circles/{id}/summary', buildCircleSummary())
    .respond('get', THREAD_PATH, { items, nextCursor: null });
}

const renderThread = (server = createServer(), options?: RenderOptions) =>
  renderScreen(MessagesScreen, { server, ...options });

async function sendText(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

/** Sends a message that the server refuses, and returns its socket and id. */
async function createFailedMessage() {
  const socket = await connectSocket();
  await sendText('Hello');
  const id = socket.sentFrames[0]?.id ?? '';
  await emitServerFrame({
    type: 'request:ack',
    id,
    payload: { ok: false, error: { code: 'messages_disabled', message: '' } },
  });
  await screen.findByText('Failed to send');
  return { socket, id };
}

describe('thread', () => {
  it('separates days and names each sender but the viewer', async () => {
    const yesterday = subDays(new Date(), 1).toISOString();
    await renderThread(
      createServer([
        buildMessage({ id: '4' }),
        buildMessage({
          id: '3',
          senderUserId: 'user-daniel',
          senderName: 'Daniel Whitfield',
        }),
        buildMessage({
          id: '2',
          senderUserId: null,
          senderName: 'Former member',
        }),
        buildWearerMessage({ id: '1', createdAt: yesterday }),
      ]),
    );

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(
      screen
        .getAllByText(/ · /)
        .map(text => String(text.props.children).split(' · ')[0]),
    ).toEqual(['Daniel', 'Former member', 'Rose']);
  });

  it('applies a status event', async () => {
    const message = buildMessage();
    await renderThread(createServer([message]));
    await connectSocket();
    await screen.findByText('Sent');

    await emitServerFrame({
      type: 'message:status',
      payload: { ...message, status: 'acknowledged' },
    });

    expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
  });

  it('loads the earlier page at the end of the list', async () => {
    await renderThread(
      createServer().respond('get', THREAD_PATH, ({ query }) =>
        query.cursor === 'earlier'
          ? { items: [buildWearerMessage({ id: '1' })], nextCursor: null }
          : { items: [buildMessage({ id: '2' })], nextCursor: 'earlier' },
      ),
    );

    fireEvent(await screen.findByTestId('message-list'), 'endReached');

    expect(await screen.findByText('Back from my walk')).toBeOnTheScreen();
  });

  it('loads the earlier page when the end was reached during a refetch', async () => {
    const firstPage = {
      items: [buildMessage({ id: '2' })],
      nextCursor: 'earlier',
    };
    const server = createServer().respond('get', THREAD_PATH, firstPage);
    await renderThread(server);
    const list = await screen.findByTestId('message-list');
    let finishRefetch: (page: Schemas['MessagePage']) => void = jest.fn();
    server.respond('get', THREAD_PATH, ({ query }) =>
      query.cursor === 'earlier'
        ? { items: [buildWearerMessage({ id: '1' })], nextCursor: null }
        : new Promise(resolve => (finishRefetch = resolve)),
    );
    await connectSocket();
    await waitFor(() =>
      expect(server.getRequests('get', THREAD_PATH)).toHaveLength(2),
    );

    fireEvent(list, 'endReached');
    await act(async () => finishRefetch(firstPage));

    expect(await screen.findByText('Back from my walk')).toBeOnTheScreen();
  });

  it('marks the newest message as read', async () => {
    const server = createServer([buildWearerMessage({ id: 'newest' })])
      .respond(
        'get',
        '/circles/{id}/summary',
        buildCircleSummary({ unreadMessageCount: 1 }),
      )
      .respond('post', '/circles/{id}/messages/read');

    await renderThread(server);

    await waitFor(() =>
      expect(
        server.getRequests('post', '/circles/{id}/messages/read'),
      ).toMatchObject([{ body: { messageId: 'newest' } }]),
    );
  });

  it('shows neither thread nor send box without the message right', async () => {
    const server = createServer([buildMessage()]);
    await renderThread(server, {
      circles: [buildCircle({ rights: { ...ALL_RIGHTS, message: false } })],
    });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(server.getRequests('get', THREAD_PATH)).toEqual([]);
  });
});

describe('send box', () => {
  it('limits the input to 160 and has a Done key', async () => {
    await renderThread();

    await fillField('Message', 'a'.repeat(161));

    expect(screen.getByText('160/160')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message').props).toMatchObject({
      maxLength: 160,
      returnKeyType: 'done',
      submitBehavior: 'blurAndSubmit',
    });
  });

  it('disables Send for blank text', async () => {
    await renderThread();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('is disabled with the reason while the watch may not receive messages', async () => {
    const watchRights = {
      ...buildCircle().watchRights,
      receiveMessages: false,
    };
    await renderThread(createServer(), {
      circles: [buildCircle({ watchRights })],
    });

    expect(
      await screen.findByText(/^Messages are turned off/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  it('leads an admin to the watch rights while messages are turned off', async () => {
    const watchRights = {
      ...buildCircle().watchRights,
      receiveMessages: false,
    };
    const { navigationActions } = await renderThread(createServer(), {
      circles: [buildCircle({ watchRights })],
    });

    await pressControl('Turn on');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'WearerDetails' } },
    ]);
  });

  it('restores the draft and a waiting message after a restart', async () => {
    const { server } = await renderThread();
    await setServerReachable(server, false);
    await sendText('See you tonight');
    await fillField('Message', 'Love you');
    screen.unmount();

    await renderThread(createServer(), { keepsStorage: true });

    expect(await screen.findByDisplayValue('Love you')).toBeOnTheScreen();
    expect(screen.getByText('See you tonight')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });
});

describe('failed message', () => {
  it('gives the reason and is retried under the same id', async () => {
    await renderThread();
    const { socket, id } = await createFailedMessage();
    expect(
      screen.getByText('Messages are turned off for this watch.'),
    ).toBeOnTheScreen();

    await pressControl('Retry');

    expect(socket.sentFrames.map(frame => frame.id)).toEqual([id, id]);
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { platform } = await renderThread();
    await createFailedMessage();

    await pressControl('Delete');

    expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('shows as sent once the server turns out to have it', async () => {
    await renderThread();
    const { id } = await createFailedMessage();

    await emitServerFrame({
      type: 'message:new',
      payload: buildMessage({ id, body: 'Hello' }),
    });

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.queryByText('Failed to send')).toBeNull();
  });

  it('that the watch never got is offered again once', async () => {
    await renderThread(createServer([buildMessage({ status: 'failed' })]));
    await screen.findByText('Not delivered');

    await pressControl('Send again');

    expect(screen.getAllByText('Drink water please')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });
});

describe('voice message', () => {
  async function startClip() {
    const { platform } = await renderThread(
      createServer([buildAudioMessage('clip')]),
    );
    await pressControl('Play voice message');
    return platform.audio.players;
  }

  it('is requested with the access token and shows its progress', async () => {
    const [player] = await startClip();

    act(() => player?.emitStatus({ phase: 'playing', positionSec: 4 }));

    expect(player?.source).toEqual({
      uri: expect.stringMatching(/\/messages\/clip\/audio$/),
      headers: { Authorization: expect.stringMatching(/^Bearer \S+$/) },
    });
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
    expect(screen.getByText('0:06')).toBeOnTheScreen();
  });

  it('shows a playback error and retries with a new player', async () => {
    const players = await startClip();
    act(() => players[0]?.emitStatus({ phase: 'failed', positionSec: 0 }));
    expect(
      screen.getByText('Couldn’t play this. Try again.'),
    ).toBeOnTheScreen();

    await pressControl('Retry voice message');

    expect(players).toHaveLength(2);
  });

  it('stops when the screen is left', async () => {
    const [player] = await startClip();

    await pressControl('Back');

    expect(player?.release).toHaveBeenCalledTimes(1);
  });
});
