import { createFakeAudio } from '../../../dev/testing/fakeAudio';
import { ClipPlayback } from './ClipPlayback';

function createPlayback() {
  const audio = createFakeAudio();
  const playback = new ClipPlayback((uri, onStatus) =>
    audio.createPlayer({ uri, headers: {} }, onStatus),
  );
  async function tapClip(audioUrl: string, delayAfterMs = 1_000) {
    playback.toggleClip(audioUrl);
    await jest.advanceTimersByTimeAsync(delayAfterMs);
  }
  return { ...audio, playback, tapClip };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ignores taps while the clip loads', async () => {
  const { players, playback, tapClip } = createPlayback();

  for (let count = 0; count < 10; count++) await tapClip('a');

  expect(players).toHaveLength(1);
  expect(players[0]?.play).toHaveBeenCalledTimes(1);
  expect(playback.getState('a').phase).toBe('loading');
});

it('keeps playing through a burst of taps that outlasts the loading', async () => {
  const { players, tapClip } = createPlayback();
  await tapClip('a', 150);
  players[0]?.emitStatus({ phase: 'playing', positionSec: 0 });

  for (let count = 0; count < 9; count++) await tapClip('a', 150);

  expect(players[0]?.pause).not.toHaveBeenCalled();
});

it('pauses and resumes the same player', async () => {
  const { players, tapClip } = createPlayback();
  await tapClip('a');

  players[0]?.emitStatus({ phase: 'playing', positionSec: 1 });
  await tapClip('a');
  players[0]?.emitStatus({ phase: 'paused', positionSec: 1 });
  await tapClip('a');

  expect(players[0]?.pause).toHaveBeenCalledTimes(1);
  expect(players[0]?.play).toHaveBeenCalledTimes(2);
});

it('releases the playing clip when another starts', async () => {
  const { players, playback, tapClip } = createPlayback();
  await tapClip('a');
  players[0]?.emitStatus({ phase: 'playing', positionSec: 1 });

  await tapClip('b');

  expect(players[0]?.release).toHaveBeenCalledTimes(1);
  expect(playback.getState('a').phase).toBe('idle');
});

it('never plays a clip that was replaced before its player existed', async () => {
  const { players, playback, tapClip } = createPlayback();

  playback.toggleClip('a');
  await tapClip('b');

  expect(players[0]?.play).not.toHaveBeenCalled();
  expect(players[0]?.release).toHaveBeenCalledTimes(1);
  expect(players[1]?.play).toHaveBeenCalledTimes(1);
});

it('fails a clip that has not started after 20 seconds', async () => {
  const { playback, tapClip } = createPlayback();

  await tapClip('a', 20_000);

  expect(playback.getState('a').phase).toBe('failed');
});
