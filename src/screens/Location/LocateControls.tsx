import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useRequestLocation } from '../../hooks/useWearerLocation';
import type { Schemas } from '../../services/api/types';
import { spacing, useTheme } from '../../theme';
import { formatTimer } from '../../utils/time';
import { getLocateStatus, type LocateStatus } from './locateStatus';

const WAITING_TEXT = 'Waiting for the watch…';
const TIMEOUT_TEXT = 'Watch did not respond';
const ANNOUNCEMENTS = {
  idle: undefined,
  waiting: WAITING_TEXT,
  timedOut: TIMEOUT_TEXT,
};

/** Updates each second only while something counts down. */
function useLocateStatus(request: Schemas['LocateRequest'] | null) {
  const { phase, cooldownSec } = getLocateStatus(request, useNow());
  const isCounting = phase === 'waiting' || cooldownSec > 0;
  return getLocateStatus(request, useNow(isCounting ? 1000 : undefined));
}

function LocateProgress({ phase }: Pick<LocateStatus, 'phase'>) {
  const { colors, isLargeText } = useTheme();
  useAnnouncement(ANNOUNCEMENTS[phase]);
  if (phase === 'idle') return null;
  if (phase === 'timedOut') {
    return (
      <Notice
        tone="warning"
        title={TIMEOUT_TEXT}
        message={isLargeText ? undefined : 'It may be off or out of signal.'}
      />
    );
  }
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label" color="primary" style={styles.progressText}>
        {WAITING_TEXT}
      </Text>
    </View>
  );
}

interface LocateControlsProps {
  circle: Schemas['Circle'];
  request: Schemas['LocateRequest'] | null;
  /** The main action, which makes "Locate now" the secondary one beside it. */
  primaryButton?: ReactNode;
}

/** "Locate now", with the progress and the countdown that all members share. */
export function LocateControls({
  circle,
  request,
  primaryButton,
}: LocateControlsProps) {
  const { isNarrow } = useTheme();
  const { phase, cooldownSec } = useLocateStatus(request);
  const requestLocation = useRequestLocation(circle.id);
  const runAction = useAction();
  const isOffline = useIsOffline();
  const blockedReason = !circle.hasWatch
    ? 'No watch is paired, so this position can’t be updated.'
    : isOffline && 'Reconnect to locate.';
  const icon = cooldownSec > 0 ? 'timer-sand' : 'refresh';

  return (
    <>
      {blockedReason ? (
        <Text variant="secondary" color="textSecondary">
          {blockedReason}
        </Text>
      ) : (
        <LocateProgress phase={phase} />
      )}
      <ButtonRow>
        <Button
          label={
            cooldownSec > 0 ? `Wait ${formatTimer(cooldownSec)}` : 'Locate now'
          }
          accessibilityLabel={
            cooldownSec > 0
              ? `Locate now, available in ${cooldownSec} seconds`
              : undefined
          }
          icon={isNarrow ? undefined : icon}
          variant={primaryButton ? 'secondary' : 'primary'}
          isBusy={requestLocation.isPending}
          isDisabled={Boolean(blockedReason) || cooldownSec > 0}
          onPress={() => runAction(() => requestLocation.mutateAsync())}
        />
        {primaryButton}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressText: { flex: 1 },
});
