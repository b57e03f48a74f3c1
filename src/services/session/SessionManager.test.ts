import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeSecureStorage } from '../../../dev/testing/fakePlatformServices';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  buildAccessToken,
  buildSession,
  buildUser,
} from '../../../dev/testing/fixtures';
import { getAccountStorageKey } from '../accountStorage';
import { ApiError } from '../api/ApiError';
import { createHttpClient } from '../api/httpClient';
import { SessionManager } from './SessionManager';
import { TOKENS_KEY } from './storageKeys';

const CREDENTIALS = { email: 'anna@example.com', password: 'password' };
const DRAFT_KEY = getAccountStorageKey('user-anna', 'draft');
const CACHE_KEY = getAccountStorageKey('user-anna', 'queryCache');

let server: FakeServer;
let secureStorage: ReturnType<typeof createFakeSecureStorage>;

beforeEach(async () => {
  await AsyncStorage.clear();
  secureStorage = createFakeSecureStorage();
  server = new FakeServer()
    .install()
    .respond('get', '/me', buildUser())
    .respond('post', '/auth/logout')
    .respond('post', '/auth/refresh', () => buildSession());
});

async function launchApp(): Promise<SessionManager> {
  const session = new SessionManager(
    createHttpClient('http://server.test'),
    secureStorage,
  );
  await session.restoreSession();
  return session;
}

async function signIn(
  accessToken = buildAccessToken(),
): Promise<SessionManager> {
  server.respond('post', '/auth/login', {
    accessToken,
    refreshToken: 'first-refresh',
    user: buildUser(),
  });
  const session = await launchApp();
  await session.signIn(CREDENTIALS);
  return session;
}

const signInWithExpiredToken = () => signIn(buildAccessToken(-1));
const getRefreshBodies = () =>
  server.getRequests('post', '/auth/refresh').map(request => request.body);

describe('refresh', () => {
  it('shares one refresh among five parallel requests with an expired token', async () => {
    const session = await signInWithExpiredToken();

    await Promise.all(Array.from({ length: 5 }, () => session.api.get('/me')));

    expect(getRefreshBodies()).toHaveLength(1);
    expect(session.getState().user?.id).toBe('user-anna');
  });

  it('shares one refresh among five parallel requests that get a 401', async () => {
    const refusedToken = buildAccessToken();
    const session = await signIn(refusedToken);
    server.respond('get', '/me', ({ accessToken }) => {
      if (accessToken === refusedToken) {
        throw new ApiError({ code: 'unauthorized', message: 'expired' }, 401);
      }
      return buildUser();
    });

    const users = await Promise.all(
      Array.from({ length: 5 }, () => session.api.get('/me')),
    );

    expect(users).toEqual(Array(5).fill(buildUser()));
    expect(getRefreshBodies()).toHaveLength(1);
  });

  it('stays signed in after a lost reply and retries with the same token', async () => {
    const session = await signInWithExpiredToken();
    server.respond('post', '/auth/refresh', () =>
      Promise.reject(new Error('timeout')),
    );
    await expect(session.api.get('/me')).rejects.toMatchObject({
      code: 'network_error',
    });

    server.respond('post', '/auth/refresh', buildSession());

    await expect(session.api.get('/me')).resolves.toEqual(buildUser());
    expect(getRefreshBodies()).toEqual([
      { refreshToken: 'first-refresh' },
      { refreshToken: 'first-refresh' },
    ]);
  });

  it('stays signed in after a 503', async () => {
    const session = await signInWithExpiredToken();
    server.refuse('post', '/auth/refresh', 503, 'unavailable');

    await expect(session.api.get('/me')).rejects.toMatchObject({ status: 503 });

    expect(session.getState().user?.id).toBe('user-anna');
  });

  it('stays signed in while the keychain is locked', async () => {
    await signIn();
    const session = await launchApp();
    secureStorage.getItem.mockRejectedValueOnce(
      new Error('keychain is locked'),
    );
    await expect(session.api.get('/me')).rejects.toThrow('keychain is locked');

    await expect(session.api.get('/me')).resolves.toEqual(buildUser());
    expect(session.getState().user?.id).toBe('user-anna');
  });

  it('uses the rotated tokens after a restart', async () => {
    const rotatedSession = buildSession();
    server.respond('post', '/auth/refresh', rotatedSession);
    await (await signInWithExpiredToken()).api.get('/me');

    await expect((await launchApp()).getAccessToken()).resolves.toBe(
      rotatedSession.accessToken,
    );
  });

  it('ends the session on a refusal, dropping the cache and keeping the draft', async () => {
    const session = await signInWithExpiredToken();
    await AsyncStorage.multiSet([
      [DRAFT_KEY, 'See you'],
      [CACHE_KEY, '{}'],
    ]);
    server.refuse('post', '/auth/refresh', 401, 'invalid_refresh_token');

    await expect(session.api.get('/me')).rejects.toMatchObject({
      code: 'invalid_refresh_token',
    });

    expect(session.getState()).toMatchObject({ user: null, hasExpired: true });
    expect(await AsyncStorage.getAllKeys()).toEqual([DRAFT_KEY]);
  });

  it('discards a refresh that finishes after a sign-out', async () => {
    const session = await signInWithExpiredToken();
    server.respond('post', '/auth/refresh', async () => {
      await session.signOut();
      return buildSession();
    });

    await session.api.get('/me');

    expect(secureStorage.values.has(TOKENS_KEY)).toBe(false);
  });
});

describe('launch', () => {
  it('restores the user while the server is unreachable', async () => {
    await signIn();
    server.isReachable = false;

    expect((await launchApp()).getState()).toMatchObject({
      isRestoring: false,
      user: buildUser(),
    });
  });

  it('keeps the session for the next launch when the disk cannot be read', async () => {
    await signIn();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('EIO'));
    await launchApp();

    const session = await launchApp();

    await expect(session.api.get('/me')).resolves.toEqual(buildUser());
  });

  it('wipes tokens that outlived a reinstall', async () => {
    await signIn();
    await AsyncStorage.clear();

    expect((await launchApp()).getState().user).toBeNull();
    expect(secureStorage.values.has(TOKENS_KEY)).toBe(false);
  });
});

describe('sign-out', () => {
  it('removes everything that the account stored', async () => {
    const session = await signIn();
    await AsyncStorage.setItem(DRAFT_KEY, 'See you');

    await session.signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(secureStorage.values.has(TOKENS_KEY)).toBe(false);
  });

  it('works when the keychain cannot be read', async () => {
    await signIn();
    const session = await launchApp();
    secureStorage.getItem.mockRejectedValue(new Error('cannot decrypt'));

    await session.signOut();

    expect(session.getState().user).toBeNull();
  });

  it('is sent once after a restart when it was made offline', async () => {
    const session = await signIn();
    server.isReachable = false;
    await session.signOut();
    await session.signOutQueue.flush();

    server.isReachable = true;
    const { signOutQueue } = await launchApp();
    await signOutQueue.flush();
    await signOutQueue.flush();

    expect(
      server.getRequests('post', '/auth/logout').map(request => request.body),
    ).toEqual([{ refreshToken: 'first-refresh' }]);
  });
});

it('requires the terms again when a request is refused for them', async () => {
  const session = await signIn();
  server.refuse('get', '/circles', 403, 'terms_required');

  await expect(session.api.get('/circles')).rejects.toMatchObject({
    status: 403,
  });

  expect(session.getState().user?.hasAcceptedCurrentTerms).toBe(false);
});
