import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatTimer } from '../../utils/time';
import type { ClipPlayback, PlaybackState } from './ClipPlayback';

const BUTTONS: Record<
  PlaybackState['phase'],
  { icon: IconName; label: string }
> = {
  idle: { icon: 'play', label: 'Play voice message' },
  loading: { icon: 'play', label: 'Loading voice message' },
  playing: { icon: 'pause', label: 'Pause voice message' },
  paused: { icon: 'play', label: 'Play voice message' },
  failed: { icon: 'refresh', label: 'Retry voice message' },
};

interface AudioClipProps {
  audioUrl: string;
  durationSec: number;
  playback: ClipPlayback;
}

export function AudioClip({ audioUrl, durationSec, playback }: AudioClipProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { phase, positionSec } = useSyncExternalStore(playback.subscribe, () =>
    playback.getState(audioUrl),
  );
  const progressPct = Math.min(100, (100 * positionSec) / durationSec);
  const failureText = isOffline
    ? 'Can’t play this while offline.'
    : 'Couldn’t play this. Try again.';
  useAnnouncement(phase === 'failed' ? failureText : undefined);

  return (
    <View style={styles.clip}>
      <View style={styles.controls}>
        <IconButton
          variant="indigo"
          {...BUTTONS[phase]}
          isBusy={phase === 'loading'}
          onPress={() => playback.toggleClip(audioUrl)}
        />
        <View
          accessible
          role="progressbar"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progressPct)}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${progressPct}%` }]} />
        </View>
        <Text variant="secondary" color="textSecondary" style={styles.time}>
          {formatTimer(Math.ceil(durationSec - positionSec))}
        </Text>
      </View>
      {phase === 'failed' && (
        <Text variant="caption" color="danger">
          {failureText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clip: { width: 212, maxWidth: '100%', gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  track: {
    flex: 1,
    height: 5,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: `${colors.inputBorder}80`,
  },
  progress: { height: '100%', backgroundColor: colors.primary },
  time: { fontVariant: ['tabular-nums'] },
}));
