import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { radii, spacing, useTheme, type ColorName } from '../../theme';
import type { DisplayStatus } from '../../utils/planner';
import { formatCount } from '../../utils/text';

const segmentColors: Record<DisplayStatus, ColorName> = {
  done: 'success',
  missed: 'warning',
  pending: 'skeleton',
  unknown: 'inputBorder',
};

/** Above this count, the gaps narrow so that each segment keeps some width. */
const MAX_SPACED_SEGMENTS = 16;

interface DayProgressProps {
  /** One status for each occurrence, in the order of the day. */
  statuses: DisplayStatus[];
  isFutureDay: boolean;
}

export function DayProgress({ statuses, isFutureDay }: DayProgressProps) {
  const { colors } = useTheme();
  const doneCount = statuses.filter(status => status === 'done').length;
  const missedCount = statuses.filter(status => status === 'missed').length;

  return (
    <Card accessible aria-live="polite">
      <View style={styles.summary}>
        <Text variant="bodyStrong">
          {isFutureDay && doneCount === 0
            ? `${formatCount(statuses.length, 'task')} planned`
            : `${doneCount} of ${statuses.length} done`}
        </Text>
        {missedCount > 0 && (
          <Text variant="label" color="warning">
            {`${missedCount} missed`}
          </Text>
        )}
        {doneCount === statuses.length && (
          <Text variant="label" color="success">
            All done
          </Text>
        )}
      </View>
      <View
        style={[
          styles.segments,
          statuses.length > MAX_SPACED_SEGMENTS && styles.denseSegments,
        ]}
      >
        {statuses.map((status, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: colors[segmentColors[status]] },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  segments: { flexDirection: 'row', gap: spacing.xs },
  denseSegments: { gap: 1 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill },
});
