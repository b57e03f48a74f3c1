import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import type { Schemas } from '../../services/api/types';
import { spacing, useTheme } from '../../theme';
import {
  formatAccuracy,
  formatCoordinates,
  formatFixSource,
} from '../../utils/location';
import { capitalize } from '../../utils/text';
import { formatRelativeTime } from '../../utils/time';
import { isFixStale } from '../../utils/watchState';

interface FixDetailsProps {
  fix: Schemas['Fix'];
  wearerName: string;
  now: Date;
}

/** The fix as text, which is all that remains when the map cannot load. */
export function FixDetails({ fix, wearerName, now }: FixDetailsProps) {
  const { isLargeText } = useTheme();
  return (
    <>
      <View style={styles.heading}>
        {!isLargeText && <Avatar name={wearerName} size={48} isWearer />}
        <View style={styles.texts}>
          <Text role="heading" variant="header">
            Located {formatRelativeTime(fix.takenAt, now)}
          </Text>
          <Text selectable variant="secondary" color="textSecondary">
            {formatCoordinates(fix)}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        {isFixStale(fix, now) && (
          <Badge tone="warning" icon="clock-alert-outline" label="stale" />
        )}
        {fix.source ? (
          <Badge
            tone="primary"
            icon={fix.source === 'gps' ? 'satellite-variant' : 'wifi'}
            label={formatFixSource(fix.source)}
          />
        ) : (
          <Badge icon="bell-outline" label="Sent with an alert" />
        )}
        <Badge
          tone={fix.accuracyM === null ? 'neutral' : 'primary'}
          icon="crosshairs"
          label={
            fix.accuracyM === null
              ? 'Accuracy unknown'
              : capitalize(formatAccuracy(fix.accuracyM))
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
