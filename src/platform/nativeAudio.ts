import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioStatus,
} from 'expo-audio';
import type { AudioService, ClipStatus } from './AudioService';

const STATUS_INTERVAL_MS = 200;

function getPhase(status: AudioStatus): ClipStatus['phase'] | undefined {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (status.playing) return 'playing';
  // A player that waits for data is not playing either.
  return status.currentTime > 0 && !status.isBuffering ? 'paused' : undefined;
}

export const nativeAudio: AudioService = {
  async createPlayer(source, onStatus) {
    // iOS mutes playback under the silent switch unless this is set.
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
    });
    // `downloadFirst` would drop the headers, so the clip is streamed.
    const player = createAudioPlayer(source, {
      updateInterval: STATUS_INTERVAL_MS,
    });
    const subscription = player.addListener('playbackStatusUpdate', status => {
      const phase = getPhase(status);
      if (phase) {
        // An Android error report has no other field.
        onStatus({
          phase,
          positionSec: phase === 'failed' ? 0 : status.currentTime,
        });
      }
    });
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      release() {
        subscription.remove();
        // `remove` only unregisters the player; `release` stops and frees it.
        player.remove();
        player.release();
      },
    };
  },
};
