import { differenceInMinutes } from 'date-fns';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../theme';
import { formatClockTime } from '../../utils/time';
import { LOW_BATTERY_PCT } from '../../utils/watchState';
import {
  BatteryPlot,
  CHART_COLORS,
  getLevelY,
  GRID_LEVELS,
  PLOT_HEIGHT,
  PLOT_PADDING,
} from './BatteryPlot';
import { listTimeTicks, summarizeHistory } from './chartData';

const CURRENT_MINUTES = 10;
const LABEL_HEIGHT = 20;
const LEVEL_LABEL_WIDTH = 44;
const TICK_LABEL_WIDTH = 56;
/** A tick this close to the end is dropped: it would leave the card, or touch the end label. */
const END_CLEARANCE = { '24h': 76, '7d': 12 };

function AxisLabel({
  label,
  style,
}: {
  label: string;
  style: StyleProp<ViewStyle>;
}) {
  return (
    <View style={style}>
      <Text variant="caption" color="textSecondary" maxScale={1}>
        {label}
      </Text>
    </View>
  );
}

function Legend() {
  const styles = useStyles();
  const entries = [
    { label: 'Charging', style: styles.chargingSwatch },
    { label: 'No reports', style: styles.gapSwatch },
    { label: `Low (${LOW_BATTERY_PCT}%)`, style: styles.lowSwatch },
  ];
  return (
    <View style={styles.legend}>
      {entries.map(({ label, style }) => (
        <View key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, style]} />
          <Text variant="caption" color="textSecondary" maxScale={1.6}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface BatteryChartProps {
  history: Schemas['BatteryHistory'];
  range: Schemas['HistoryRange'];
}

/** The plot with its axes and legend. Screen readers get one summary in place of all three. */
export function BatteryChart({ history, range }: BatteryChartProps) {
  const styles = useStyles();
  const isCurrent = differenceInMinutes(useNow(), history.to) < CURRENT_MINUTES;
  const [width, setWidth] = useState(0);
  const ticks = listTimeTicks(history, range)
    .map(tick => ({ ...tick, x: tick.fraction * (width - PLOT_PADDING) }))
    .filter(({ x }) => x < width - END_CLEARANCE[range]);

  return (
    <View accessible role="img" aria-label={summarizeHistory(history, range)}>
      {GRID_LEVELS.map(level => (
        <AxisLabel
          key={level}
          label={`${level}%`}
          style={[styles.label, { top: getLevelY(level) - LABEL_HEIGHT / 2 }]}
        />
      ))}
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <BatteryPlot history={history} width={width} />}
        {ticks.map(({ x, label }) => (
          <AxisLabel
            key={x}
            label={label}
            style={[styles.label, styles.tick, { left: x }]}
          />
        ))}
        {range === '24h' && (
          <AxisLabel
            label={isCurrent ? 'Now' : formatClockTime(history.to)}
            style={[styles.label, styles.endLabel]}
          />
        )}
      </View>
      <Legend />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginLeft: LEVEL_LABEL_WIDTH },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  tick: {
    top: PLOT_HEIGHT,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  endLabel: { top: PLOT_HEIGHT, right: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
  chargingSwatch: {
    backgroundColor: colors[CHART_COLORS.charging],
    borderColor: colors.success,
  },
  gapSwatch: {
    backgroundColor: colors[CHART_COLORS.gap],
    borderColor: colors.inputBorder,
  },
  lowSwatch: { height: 2, borderColor: colors[CHART_COLORS.lowLevel] },
}));
