import type {
  AudioService,
  ClipSource,
  ClipStatus,
} from '../../src/platform/AudioService';

function createFakePlayer(
  source: ClipSource,
  emitStatus: (status: ClipStatus) => void,
) {
  return {
    source,
    emitStatus,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  };
}

/** Each player loads until the test calls its `emitStatus`. */
export function createFakeAudio() {
  const players: ReturnType<typeof createFakePlayer>[] = [];
  const createPlayer: AudioService['createPlayer'] = async (
    source,
    onStatus,
  ) => {
    const player = createFakePlayer(source, onStatus);
    players.push(player);
    return player;
  };
  return { players, createPlayer: jest.fn(createPlayer) };
}
