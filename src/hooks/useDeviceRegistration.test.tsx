import { act, waitFor } from '@testing-library/react-native';
import { createFakePlatformServices } from '../../dev/testing/fakePlatformServices';
import { FakeServer } from '../../dev/testing/FakeServer';
import { advanceFakeTime, installFakeTime } from '../../dev/testing/fakeTime';
import { renderWithProviders } from '../../dev/testing/renderScreen';
import { useDeviceRegistration } from './useDeviceRegistration';

function DeviceRegistration() {
  useDeviceRegistration();
  return null;
}

afterEach(() => jest.useRealTimers());

const getLastReport = (server: FakeServer) =>
  server.getRequests('put', '/me/device').at(-1)?.body;

it('reports the token and the permission at launch', async () => {
  const { server } = await renderWithProviders(<DeviceRegistration />);

  await waitFor(() =>
    expect(getLastReport(server)).toEqual({
      pushToken: 'push-token',
      platform: 'ios',
      notificationsEnabled: true,
      canBypassMute: true,
    }),
  );
});

it('reports a rotated token', async () => {
  const { server, platform } = await renderWithProviders(
    <DeviceRegistration />,
  );

  await act(async () =>
    platform.rotatePushToken({ platform: 'ios', value: 'rotated-token' }),
  );

  await waitFor(() =>
    expect(getLastReport(server)).toMatchObject({
      pushToken: 'rotated-token',
    }),
  );
});

it('reports the permission when the phone has no token', async () => {
  const platform = createFakePlatformServices();
  platform.notifications.getPushToken.mockRejectedValue(
    new Error('no push service'),
  );
  const { server } = await renderWithProviders(<DeviceRegistration />, {
    platform,
  });

  await waitFor(() =>
    expect(getLastReport(server)).toMatchObject({
      notificationsEnabled: true,
    }),
  );
  expect(getLastReport(server)).not.toHaveProperty('pushToken');
});

it('repeats a failed report until one succeeds', async () => {
  installFakeTime();
  const server = new FakeServer().refuse(
    'put',
    '/me/device',
    500,
    'internal_error',
  );
  const getReportCount = () => server.getRequests('put', '/me/device').length;
  await renderWithProviders(<DeviceRegistration />, { server });
  await waitFor(() => expect(getReportCount()).toBe(5), {
    timeout: 60_000,
    interval: 1_000,
  });

  server.respond('put', '/me/device');
  await waitFor(() => expect(getReportCount()).toBe(6), {
    timeout: 60_000,
    interval: 1_000,
  });
  await advanceFakeTime(15);
  await advanceFakeTime(15);

  expect(getReportCount()).toBe(6);
});
