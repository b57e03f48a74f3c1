import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { FakeServer } from '../../dev/testing/FakeServer';
import { createApiClient } from './api/apiClient';
import { createHttpClient } from './api/httpClient';
import { startConnectivityMonitor } from './connectivity';

let stopMonitor: () => void;

function reportNoNetwork(): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected: false } as NetInfoState);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  new FakeServer().install().respond('get', '/readyz');
  stopMonitor = startConnectivityMonitor(
    createApiClient(createHttpClient('http://server.test')),
  );
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

it('goes offline at once when the phone has no network', () => {
  reportNoNetwork();

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes online when the server answers although NetInfo reports no network', async () => {
  reportNoNetwork();

  await jest.advanceTimersByTimeAsync(3_000);

  expect(onlineManager.isOnline()).toBe(true);
});
