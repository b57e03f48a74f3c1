import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  type ApiClient,
} from '../../src/services/api/apiClient';
import { getErrorCode } from '../../src/services/api/ApiError';
import type { Schemas } from '../../src/services/api/types';
import { createUnpairedWatch, sendRequest } from './devServer';

export const TEST_PASSWORD = 'correct horse battery';

/** Names of about 40 characters. */
export const LONG_WEARER_NAME = 'Maximiliana-Josephine Featherstonehaugh';
export const LONG_MEMBER_NAME = 'Bartholomew-Alexander Wolfeschlegelstein';

export const publicApi = createApiClient(sendRequest);

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  /** The token that this user's browser registers. */
  pushToken: string;
  /** Calls the API as this user, in a session apart from the browser's. */
  api: ApiClient;
}

export interface TestCircle {
  id: string;
  imei: string;
  admin: TestUser;
}

export function createRandomEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

function createUserApi(initialSession: Schemas['Session']): ApiClient {
  let session = initialSession;
  return createApiClient(async request => {
    try {
      return await sendRequest({
        ...request,
        accessToken: session.accessToken,
      });
    } catch (error) {
      // Advancing the clock expires the access token.
      if (getErrorCode(error) !== 'unauthorized') {
        throw error;
      }
      session = await publicApi.post('/auth/refresh', {
        body: { refreshToken: session.refreshToken },
      });
      return sendRequest({ ...request, accessToken: session.accessToken });
    }
  });
}

export async function createTestUser({
  name = 'Anna Whitfield',
  acceptsTerms = true,
} = {}): Promise<TestUser> {
  const credentials = { email: createRandomEmail(), password: TEST_PASSWORD };
  const session = await publicApi.post('/auth/signup', {
    body: { ...credentials, name, phone: '+13125550142' },
  });
  const api = createUserApi(session);
  if (acceptsTerms) {
    const { version } = await publicApi.get('/terms');
    await api.post('/terms/accept', { body: { version } });
  }
  return {
    ...credentials,
    id: session.user.id,
    name,
    pushToken: `e2e-${randomUUID()}`,
    api,
  };
}

/** Pairs a new watch. Without `admin`, a new user becomes the admin. */
export async function createTestCircle({
  admin,
  ...wearer
}: { admin?: TestUser } & Partial<
  Schemas['CreateCircleRequest']
> = {}): Promise<TestCircle> {
  const owner = admin ?? (await createTestUser());
  const watch = await createUnpairedWatch();
  const { id } = await owner.api.post('/circles', {
    body: {
      ...watch,
      name: 'Rose Whitfield',
      birthYear: 1941,
      phone: '+13125550188',
      timeZone: 'America/Chicago',
      ...wearer,
    },
  });
  return { id, imei: watch.imei, admin: owner };
}

/** Creates a user and has them join `circle` through an invite. */
export async function addTestMember(
  circle: TestCircle,
  {
    name = 'Daniel Whitfield',
    rights,
  }: { name?: string; rights?: Schemas['RightsPatch'] } = {},
): Promise<TestUser> {
  const user = await createTestUser({ name });
  const { code } = await circle.admin.api.post('/circles/{id}/invites', {
    path: { id: circle.id },
    body: { target: user.email, rights },
  });
  await user.api.post('/invites/accept', { body: { code } });
  return user;
}

/** Gives a user a device without opening a browser for them. */
export async function registerTestDevice(
  user: TestUser,
  overrides: Partial<Schemas['RegisterDeviceRequest']> = {},
): Promise<void> {
  await user.api.put('/me/device', {
    body: {
      pushToken: user.pushToken,
      platform: 'ios',
      notificationsEnabled: true,
      canBypassMute: true,
      ...overrides,
    },
  });
}

export async function updateCircle(
  circle: TestCircle,
  body: Schemas['UpdateCircleRequest'],
): Promise<void> {
  await circle.admin.api.patch('/circles/{id}', {
    path: { id: circle.id },
    body,
  });
}

export async function updateMember(
  circle: TestCircle,
  member: TestUser,
  body: Schemas['UpdateMemberRequest'],
): Promise<void> {
  await circle.admin.api.patch('/circles/{id}/members/{userId}', {
    path: { id: circle.id, userId: member.id },
    body,
  });
}

export async function disconnectWatch(circle: TestCircle): Promise<void> {
  await circle.admin.api.delete('/circles/{id}/watch', {
    path: { id: circle.id },
  });
}
