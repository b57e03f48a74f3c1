import { differenceInSeconds, isBefore } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { FixMap } from '../../components/FixMap';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { formatCoordinates } from '../../utils/location';
import { joinDetails } from '../../utils/text';
import { formatDuration, formatRelativeTime } from '../../utils/time';
import { describeFixQuality } from './describeAlert';

function describeMissingFix({
  locationAccess,
  status,
}: Schemas['Alert']): ComponentProps<typeof Row> {
  switch (locationAccess) {
    case 'not_permitted':
      return {
        icon: 'lock-outline',
        title: 'Location not permitted',
        subtitle: 'An admin can give you access.',
      };
    case 'sharing_off':
      return {
        icon: 'map-marker-off-outline',
        title: 'Location sharing off',
        subtitle: 'The watch doesn’t send its position.',
      };
    case 'allowed':
      return status === 'resolved'
        ? {
            icon: 'map-marker-off-outline',
            title: 'No location',
            subtitle: 'The watch sent none around the press.',
          }
        : {
            icon: 'crosshairs-question',
            title: 'No location yet',
            subtitle: 'We’ve asked the watch. It shows here when it arrives.',
          };
  }
}

function describeFixTime(fix: Schemas['Fix'], pressedAt: string): string {
  const offsetSec = differenceInSeconds(fix.takenAt, pressedAt);
  if (Math.abs(offsetSec) < secondsInMinute) return 'at the time of the press';
  return `${formatDuration(Math.abs(offsetSec))} ${offsetSec < 0 ? 'before' : 'after'} the press`;
}

export function AlertLocationCard({ alert }: { alert: Schemas['Alert'] }) {
  const now = useNow();
  const { fix, newerFix } = alert;
  const latestFix = newerFix ?? fix;

  if (!latestFix) {
    return (
      <RowGroup>
        <Row iconTone="neutral" {...describeMissingFix(alert)} />
      </RowGroup>
    );
  }
  // Without a fix near the press, the server sends the last one that it has, however old.
  const isLastKnown = !fix && isBefore(latestFix.takenAt, alert.pressedAt);
  const currentTone = alert.status === 'open' ? 'alert' : 'normal';
  return (
    <RowGroup>
      <FixMap
        fix={latestFix}
        wearerName={alert.wearerName}
        tone={isLastKnown ? 'stale' : currentTone}
        style={styles.map}
      />
      {newerFix && (
        <Row
          title={formatCoordinates(newerFix)}
          subtitle={joinDetails(
            describeFixQuality(newerFix),
            isLastKnown
              ? describeFixTime(newerFix, alert.pressedAt)
              : formatRelativeTime(newerFix.takenAt, now),
          )}
          detail={
            isLastKnown ? (
              <Badge tone="warning" label="Last known" />
            ) : (
              <Badge tone="primary" label="Newer" />
            )
          }
        />
      )}
      {fix && (
        <Row
          title={formatCoordinates(fix)}
          titleColor={newerFix ? 'textSecondary' : 'text'}
          subtitle={joinDetails(
            describeFixQuality(fix),
            describeFixTime(fix, alert.pressedAt),
          )}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 148 },
});
