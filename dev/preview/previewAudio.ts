import type { AudioService } from '../../src/platform/AudioService';
import { nativeAudio } from '../../src/platform/nativeAudio';

/** An `<audio>` element sends no headers, so expo-audio gets a downloaded copy. */
export const previewAudio: AudioService = {
  async createPlayer({ uri, headers }, onStatus) {
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new Error(`audio request failed with status ${response.status}`);
    }
    const blobUrl = URL.createObjectURL(await response.blob());
    const player = await nativeAudio.createPlayer(
      { uri: blobUrl, headers: {} },
      onStatus,
    );
    return {
      ...player,
      release() {
        player.release();
        URL.revokeObjectURL(blobUrl);
      },
    };
  },
};
