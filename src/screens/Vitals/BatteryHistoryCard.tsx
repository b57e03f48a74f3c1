import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useBatteryHistory } from '../../hooks/useVitals';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../theme';
import { BatteryChart } from './BatteryChart';
import { RANGE_LABELS } from './chartData';

const CHART_HEIGHT = 209;
const RANGE_OPTIONS = (['24h', '7d'] as const).map(value => ({
  value,
  label: RANGE_LABELS[value],
}));

export function BatteryHistoryCard({ wearerId }: { wearerId: string }) {
  const styles = useStyles();
  const [range, setRange] = useState<Schemas['HistoryRange']>('24h');
  const query = useBatteryHistory(wearerId, range);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          Battery
        </Text>
        <SegmentedControl
          label="Period"
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
      </View>
      <QueryView
        query={query}
        hasOfflineBar={false}
        skeleton={<Skeleton height={CHART_HEIGHT} />}
      >
        {history =>
          history.points.length > 0 ? (
            <BatteryChart history={history} range={range} />
          ) : (
            <View style={styles.empty}>
              <Icon name="chart-line" size={32} color="textSecondary" />
              <Text color="textSecondary" align="center">
                No reports in the last {RANGE_LABELS[range]}
              </Text>
            </View>
          )
        }
      </QueryView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { gap: spacing.md },
  header: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  ranges: isLargeText ? {} : { width: 180 },
  empty: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
