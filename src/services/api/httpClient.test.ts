import { onlineManager } from '@tanstack/react-query';
import { setImmediate } from 'node:timers/promises';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { getServerNow } from '../serverClock';
import { createApiClient, type ApiClient } from './apiClient';
import { ApiError, createApiError } from './ApiError';
import { getErrorMessage } from './errorMessages';
import { createHttpClient } from './httpClient';

let server: FakeServer;
let api: ApiClient;

beforeEach(() => {
  onlineManager.setOnline(true);
  server = new FakeServer().install().respond('get', '/healthz');
  api = createApiClient(createHttpClient('http://server.test'));
});

it('encodes path parameters', async () => {
  server.respond('delete', '/invites/{id}');

  await api.delete('/invites/{id}', { path: { id: '../me?x' } });

  expect(server.getRequests('delete', '/invites/{id}')[0]?.url).toBe(
    '/invites/..%2Fme%3Fx',
  );
});

it('follows the clock of the server', async () => {
  server.responseHeaders['x-server-time'] = '2031-05-04T03:02:01Z';

  await api.get('/healthz');

  expect(getServerNow().toISOString()).toMatch(/^2031-05-04T03:02/);
});

describe('the online state', () => {
  /** Sends a request that is expected to fail, and lets its probe finish. */
  async function sendFailingRequest(): Promise<void> {
    await expect(api.get('/faq')).rejects.toBeInstanceOf(ApiError);
    await setImmediate();
  }

  it('goes offline when the server does not answer', async () => {
    server.isReachable = false;

    await sendFailingRequest();

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes offline when the server answers only with 503', async () => {
    server.refuse('get', '/faq', 503, 'unavailable');
    server.refuse('get', '/readyz', 503, 'unavailable');

    await sendFailingRequest();

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('stays online when one request loses its reply', async () => {
    server.respond('get', '/faq', () => Promise.reject(new Error('reset')));
    server.respond('get', '/readyz');

    await sendFailingRequest();

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays online when a request succeeds during a failing probe', async () => {
    server.refuse('get', '/faq', 503, 'unavailable');
    server.respond('get', '/readyz', async () => {
      await api.get('/healthz');
      throw new Error('timeout');
    });

    await sendFailingRequest();

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('goes online with the next response', async () => {
    onlineManager.setOnline(false);

    await api.get('/healthz');

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays offline when a request sent before the outage succeeds', async () => {
    server.respond(
      'get',
      '/healthz',
      () => void onlineManager.setOnline(false),
    );

    await api.get('/healthz');

    expect(onlineManager.isOnline()).toBe(false);
  });
});

it.each([
  [
    createApiError(502, '<html>Bad gateway</html>'),
    'Kinbell is unavailable right now. Try again in a moment.',
  ],
  [
    createApiError(409, { code: 'code_from_a_newer_server' }),
    'Something went wrong. Please try again.',
  ],
  [new TypeError('x is undefined'), 'Something went wrong. Please try again.'],
  [
    new ApiError({ code: 'rate_limited', message: '', retryAfterSec: 61 }),
    'Too many tries. Try again in 2 min.',
  ],
])('has text for users for failure %#', (error, expected) => {
  expect(getErrorMessage(error)).toBe(expected);
});
