import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../hooks/useSession';
import { API_URL } from '../../services/config';
import { ClipPlayback } from './ClipPlayback';

/** The screen's one playback. It stops when the screen is left. */
export function useClipPlayback(): ClipPlayback {
  const { audio } = usePlatform();
  const { getAccessToken } = useSession();
  const [playback] = useState(
    () =>
      new ClipPlayback(async (audioUrl, onStatus) => {
        const headers = { Authorization: `Bearer ${await getAccessToken()}` };
        return audio.createPlayer(
          { uri: API_URL + audioUrl, headers },
          onStatus,
        );
      }),
  );
  useFocusEffect(useCallback(() => () => playback.stop(), [playback]));
  return playback;
}
