import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAlertStats } from '../../hooks/useAlerts';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { formatDuration } from '../../utils/time';

export function AlertStatsCard({ wearerId }: { wearerId: string }) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useTheme();
  const { data: stats, isError } = useAlertStats(wearerId);

  if (!stats) {
    // The list under the card reports a failure, and pull to refresh retries both.
    return isError ? null : (
      <SkeletonGroup>
        <Skeleton height={79} />
      </SkeletonGroup>
    );
  }

  const figures = [
    { value: String(stats.alertCount), label: 'Last 30 days' },
    {
      value:
        stats.medianAcknowledgeSec === null
          ? '–'
          : formatDuration(stats.medianAcknowledgeSec),
      label: 'Typical answer',
    },
    {
      value: String(stats.falseAlarmCount),
      label: stats.falseAlarmCount === 1 ? 'False alarm' : 'False alarms',
    },
  ];
  return (
    <Card style={styles.card}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text
            variant={isNarrow ? 'value' : 'headline'}
            color="primary"
            style={styles.value}
          >
            {value}
          </Text>
          <Text
            variant={isNarrow ? 'caption' : 'secondary'}
            color="textSecondary"
            align={isLargeText ? undefined : 'center'}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: isLargeText
    ? { gap: spacing.sm }
    : { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  figure: isLargeText
    ? {
        flexDirection: 'row-reverse',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
      }
    : {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        paddingHorizontal: 2,
      },
  divided: isLargeText
    ? {}
    : { borderLeftWidth: 1, borderLeftColor: colors.border },
  value: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
