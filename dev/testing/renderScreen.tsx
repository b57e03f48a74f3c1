import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppProviders } from '../../src/AppProviders';
import { MessageQueueProvider } from '../../src/contexts/MessageQueueContext';
import { SelectedCircleProvider } from '../../src/contexts/SelectedCircleContext';
import { useCircles } from '../../src/hooks/useCircles';
import { useRealtimeSync } from '../../src/hooks/useRealtimeSync';
import { useSession } from '../../src/hooks/useSession';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { Schemas } from '../../src/services/api/types';
import type { ServerFrame } from '../../src/services/realtime/frames';
import { TOKENS_KEY, USER_KEY } from '../../src/services/session/storageKeys';
import { createFakePlatformServices } from './fakePlatformServices';
import { FakeServer } from './FakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { buildCircle, buildSession, buildUser } from './fixtures';
import { getRenderError, RenderErrorRecorder } from './RenderErrorRecorder';

const RENDER_TIMEOUT_MS = 20_000;

export interface RenderOptions {
  server?: FakeServer;
  platform?: ReturnType<typeof createFakePlatformServices>;
  /** Null renders signed out. */
  user?: Schemas['User'] | null;
  /** The result of `GET /circles`, unless `server` has that route. */
  circles?: Schemas['Circle'][];
  /** True keeps AsyncStorage from the previous render, as after a restart. */
  keepsStorage?: boolean;
}

/** Also applies the state updates that the mount itself starts, and throws its render error. */
async function waitForMount(testId: string): Promise<void> {
  await act(async () => undefined);
  await waitFor(() => getRenderError() ?? screen.getByTestId(testId), {
    timeout: RENDER_TIMEOUT_MS,
  });
  await act(async () => undefined);
  if (getRenderError()) {
    throw getRenderError();
  }
}

/** Renders `element` inside the app's providers, over a fake server and phone. */
export async function renderWithProviders(
  element: ReactElement,
  {
    server = new FakeServer(),
    platform = createFakePlatformServices(),
    user = buildUser(),
    circles = [buildCircle()],
    keepsStorage = false,
  }: RenderOptions = {},
) {
  if (!keepsStorage) {
    await AsyncStorage.clear();
  }
  if (!server.hasRoute('get', '/circles')) {
    server.respond('get', '/circles', { items: circles, nextCursor: null });
  }
  if (!server.hasRoute('put', '/me/device')) {
    server.respond('put', '/me/device');
  }
  if (user) {
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    platform.secureStorage.values.set(
      TOKENS_KEY,
      JSON.stringify(buildSession(user)),
    );
  }
  onlineManager.setOnline(true);
  server.install();
  FakeWebSocket.install();

  render(
    <AppProviders platformServices={platform}>
      <RenderErrorRecorder>
        <View testID="app-root">{element}</View>
      </RenderErrorRecorder>
    </AppProviders>,
  );
  await waitForMount('app-root');
  return { server, platform };
}

function SignedInScope({ children }: PropsWithChildren) {
  useRealtimeSync();
  return useCircles().data ? (
    <MessageQueueProvider>{children}</MessageQueueProvider>
  ) : null;
}

function SessionScope({ children }: PropsWithChildren) {
  return useSession().user ? (
    <SelectedCircleProvider>
      <SignedInScope>{children}</SignedInScope>
    </SelectedCircleProvider>
  ) : (
    children
  );
}

const Stack = createNativeStackNavigator<ParamListBase>();
const PreviousScreen = () => <View testID="previous-screen" />;

/**
 * Renders one screen, pushed over a blank one with the test id
 * `previous-screen`. `navigationActions` collects navigation to other screens.
 */
export async function renderScreen<Props extends object>(
  Screen: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const navigationActions: NavigationAction[] = [];
  const result = await renderWithProviders(
    <SessionScope>
      <View testID="screen-root" />
      <NavigationContainer
        ref={navigationRef}
        initialState={{
          routes: [{ name: 'Previous' }, { name: 'Subject', params }],
        }}
        onUnhandledAction={action => navigationActions.push(action)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={Screen as ComponentType} />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionScope>,
    options,
  );
  await waitForMount('screen-root');
  return { ...result, navigationActions };
}

/** Waits for the app's socket, accepts it and returns it. */
export async function connectSocket(): Promise<FakeWebSocket> {
  const socket = await waitFor(() => FakeWebSocket.getOpenSocket());
  await act(async () => socket.acceptConnection());
  return socket;
}

export async function emitServerFrame(frame: ServerFrame): Promise<void> {
  const socket = await waitFor(() => FakeWebSocket.getOpenSocket());
  await act(async () => socket.emitFrame(frame));
}

export async function setServerReachable(
  server: FakeServer,
  isReachable: boolean,
): Promise<void> {
  server.isReachable = isReachable;
  await act(async () => onlineManager.setOnline(isReachable));
}
