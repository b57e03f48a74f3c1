import { Fragment, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Schemas } from '../../services/api/types';
import { useTheme, type ColorName } from '../../theme';
import { LOW_BATTERY_PCT } from '../../utils/watchState';
import { getTimeFraction, splitAtGaps } from './chartData';

export const PLOT_HEIGHT = 164;
/** Room around the plot area for the dot on the latest level. */
export const PLOT_PADDING = 7;
export const GRID_LEVELS = [100, 50, 0];
export const CHART_COLORS = {
  charging: 'successSurface',
  gap: 'neutralSurface',
  lowLevel: 'warning',
} satisfies Record<string, ColorName>;

const MIN_BAND_WIDTH = 2;

export function getLevelY(batteryPct: number): number {
  return (
    PLOT_PADDING + (1 - batteryPct / 100) * (PLOT_HEIGHT - 2 * PLOT_PADDING)
  );
}

interface BatteryPlotProps {
  history: Schemas['BatteryHistory'];
  width: number;
}

export function BatteryPlot({ history, width }: BatteryPlotProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const right = width - PLOT_PADDING;
  const getX = (instant: string) => getTimeFraction(history, instant) * right;
  const latestPoint = history.points.at(-1);

  const renderBands = (periods: Schemas['Period'][], color: ColorName) =>
    periods.map(({ from, to }) => (
      <Rect
        key={from}
        x={getX(from)}
        y={getLevelY(100)}
        width={Math.max(MIN_BAND_WIDTH, getX(to) - getX(from))}
        height={getLevelY(0) - getLevelY(100)}
        fill={colors[color]}
      />
    ));

  const renderSegment = (points: Schemas['BatteryPoint'][]) => {
    const xs = points.map(point => getX(point.at));
    // The first coordinate occurs twice, so that a single point is drawn as a dot.
    const coordinates = points.map(
      (point, index) => `${xs[index]} ${getLevelY(point.batteryPct)}`,
    );
    const line = `M${coordinates[0]}L${coordinates.join('L')}`;
    return (
      <Fragment key={xs[0]}>
        <Path
          d={`${line}V${getLevelY(0)}H${xs[0]}Z`}
          fill={`url(#${gradientId})`}
        />
        <Path
          d={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={points.length === 1 ? 5 : 2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Fragment>
    );
  };

  const getLineEnds = (batteryPct: number) => {
    const y = getLevelY(batteryPct);
    return { x1: 0, x2: right, y1: y, y2: y };
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={PLOT_HEIGHT}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {renderBands(history.gaps, CHART_COLORS.gap)}
      {renderBands(history.chargingPeriods, CHART_COLORS.charging)}
      {GRID_LEVELS.map(level => (
        <Line key={level} {...getLineEnds(level)} stroke={colors.border} />
      ))}
      <Line
        {...getLineEnds(LOW_BATTERY_PCT)}
        stroke={colors[CHART_COLORS.lowLevel]}
        strokeDasharray="4 4"
      />
      {splitAtGaps(history).map(renderSegment)}
      {latestPoint && (
        <Circle
          cx={getX(latestPoint.at)}
          cy={getLevelY(latestPoint.batteryPct)}
          r={5.5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
