import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { nativeAudio } from './nativeAudio';

const mockSubscription = { remove: jest.fn() };
const mockPlayer = {
  addListener: jest.fn(
    (_name: string, _listener: (status: object) => void) => mockSubscription,
  ),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => mockPlayer),
}));

const source = {
  uri: 'https://kinbell.example/messages/1/audio',
  headers: { Authorization: 'Bearer token' },
};

beforeEach(() => jest.clearAllMocks());

it('streams with the headers and plays under the silent switch', async () => {
  await nativeAudio.createPlayer(source, jest.fn());

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(createAudioPlayer).toHaveBeenCalledWith(source, {
    updateInterval: 200,
  });
});

it.each([
  [{ playing: false, currentTime: 0 }, []],
  [{ playing: false, currentTime: 2, isBuffering: true }, []],
  [{ playing: true, currentTime: 2 }, [{ phase: 'playing', positionSec: 2 }]],
  [{ playing: false, currentTime: 2 }, [{ phase: 'paused', positionSec: 2 }]],
  [
    { didJustFinish: true, currentTime: 9 },
    [{ phase: 'finished', positionSec: 9 }],
  ],
  [{ error: 'Source error' }, [{ phase: 'failed', positionSec: 0 }]],
])('reports the status %j as %j', async (status, expected) => {
  const onStatus = jest.fn();
  await nativeAudio.createPlayer(source, onStatus);

  mockPlayer.addListener.mock.calls[0]?.[1](status);

  expect(onStatus.mock.calls.flat()).toEqual(expected);
});

it('frees the native player and its listener on release', async () => {
  const player = await nativeAudio.createPlayer(source, jest.fn());

  player.release();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
