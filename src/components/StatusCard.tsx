import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  createThemedStyles,
  gradients,
  radii,
  spacing,
  useTheme,
  type ColorName,
  type GradientName,
} from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';
import { WatchIllustration, type WatchFace } from './WatchIllustration';

const TOP_OFFSET = 8;
const SLOPE_DROP = 44;

function buildOutlinePath(width: number, height: number): string {
  const radius = radii.tile;
  const cornerDrop = (SLOPE_DROP * radius) / width;
  const rightTop = TOP_OFFSET + SLOPE_DROP;
  return [
    `M0 ${TOP_OFFSET + radius}`,
    `Q0 ${TOP_OFFSET} ${radius} ${TOP_OFFSET + cornerDrop}`,
    `L${width - radius} ${rightTop - cornerDrop}`,
    `Q${width} ${rightTop} ${width} ${rightTop + radius}`,
    `V${height - radius}`,
    `a${radius} ${radius} 0 0 1 ${-radius} ${radius}`,
    `H${radius}`,
    `a${radius} ${radius} 0 0 1 ${-radius} ${-radius}Z`,
  ].join('');
}

export interface StatusCardProps {
  badge: string;
  badgeDotColor?: ColorName;
  title: string;
  subtitle: string;
  face: WatchFace;
  gradient?: Extract<GradientName, 'status' | 'warning' | 'inactive'>;
}

/** The sloped card with the watch over its edge. */
export function StatusCard({
  badge,
  badgeDotColor = 'signalGood',
  title,
  subtitle,
  face,
  gradient = 'status',
}: StatusCardProps) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useTheme();
  const id = useId();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [startColor, endColor] = gradients[gradient];
  const regularWatchHeight = isNarrow ? 136 : 168;

  return (
    <View
      style={styles.card}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <View style={[styles.base, { backgroundColor: startColor }]} />
      {size && size.width > 0 && (
        <Svg
          width={size.width}
          height={size.height}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0.3">
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Path
            d={buildOutlinePath(size.width, size.height)}
            fill={`url(#${id})`}
          />
        </Svg>
      )}
      <View style={styles.watch}>
        <WatchIllustration
          face={face}
          isTilted
          height={isLargeText ? 104 : regularWatchHeight}
        />
      </View>
      <View style={styles.badge}>
        <Badge tone="onFill" label={badge} dotColor={badgeDotColor} />
      </View>
      <Text variant={isNarrow ? 'value' : 'headline'} color="onFill">
        {title}
      </Text>
      <Text variant="secondary" color="onFill">
        {subtitle}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow }) => {
  const watchClearance = isNarrow ? 96 : 120;
  return {
    card: {
      minHeight: 164,
      justifyContent: 'flex-end',
      gap: spacing.xs,
      paddingTop: 42,
      paddingBottom: spacing.xl,
      paddingLeft: isNarrow ? spacing.lg : spacing.screen,
      paddingRight: isLargeText ? spacing.lg : watchClearance,
    },
    // Keeps the white text readable in the frame before the outline is measured.
    base: {
      position: 'absolute',
      top: TOP_OFFSET + SLOPE_DROP + 2,
      left: 1,
      right: 1,
      bottom: 1,
      borderRadius: radii.tile,
    },
    watch: { position: 'absolute', top: isNarrow ? 4 : -6, right: 2 },
    badge: {
      flexDirection: 'row',
      marginBottom: isLargeText ? spacing.lg : spacing.xs + 2,
      marginRight: isLargeText ? 60 : 0,
    },
  };
});
