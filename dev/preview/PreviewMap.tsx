import { useId, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { Text } from '../../src/components/Text';
import type { MapViewProps } from '../../src/platform/PlatformServices';
import { AerialPattern, PATTERN_HEIGHT, PATTERN_WIDTH } from './AerialPattern';

const METERS_PER_DEGREE = 111_320;
const MAX_PIXELS_PER_METER = 3;
const SPAN_PER_ACCURACY_RADIUS = 2.6;
const STREET_ANGLE = -14;

interface Point {
  x: number;
  y: number;
}

function getPagePoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

function MapCanvas({
  center,
  accuracyM,
  pin,
  circleColor,
  isInteractive,
  bottomInset = 0,
  accessibilityLabel,
  style,
}: MapViewProps) {
  const patternId = useId();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [panOffset, setPanOffset] = useState<Point>({ x: 0, y: 0 });
  const [dragOrigin, setDragOrigin] = useState<Point>({ x: 0, y: 0 });

  const visibleHeight = Math.max(1, size.height - bottomInset);
  const pixelsPerMeter = Math.min(
    MAX_PIXELS_PER_METER,
    Math.max(1, Math.min(size.width, visibleHeight)) /
      ((accuracyM ?? 0) * SPAN_PER_ACCURACY_RADIUS),
  );
  const pinX = size.width / 2 + panOffset.x;
  const pinY = visibleHeight / 2 + panOffset.y;
  // The picture is tied to the coordinates, so a new fix visibly moves it.
  const eastM = (center.lng * METERS_PER_DEGREE) % PATTERN_WIDTH;
  const northM = (center.lat * METERS_PER_DEGREE) % PATTERN_HEIGHT;

  const subtractFromEvent = (event: GestureResponderEvent, origin: Point) => {
    const point = getPagePoint(event);
    return { x: point.x - origin.x, y: point.y - origin.y };
  };

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => isInteractive}
      onResponderGrant={event =>
        setDragOrigin(subtractFromEvent(event, panOffset))
      }
      onResponderMove={event =>
        setPanOffset(subtractFromEvent(event, dragOrigin))
      }
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={PATTERN_WIDTH}
            height={PATTERN_HEIGHT}
            patternTransform={`translate(${pinX} ${pinY}) scale(${pixelsPerMeter}) rotate(${STREET_ANGLE}) translate(${-eastM} ${northM})`}
          >
            <AerialPattern />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        {accuracyM !== null && (
          <Circle
            cx={pinX}
            cy={pinY}
            r={accuracyM * pixelsPerMeter}
            fill={circleColor}
            fillOpacity={0.3}
            stroke="#FFFFFF"
            strokeWidth={1.5}
          />
        )}
      </Svg>
      <View style={[styles.pin, { left: pinX, bottom: size.height - pinY }]}>
        {pin}
      </View>
      <Text
        variant="tab"
        color="onFill"
        style={[styles.caption, { bottom: bottomInset + 8 }]}
      >
        Preview map
      </Text>
    </View>
  );
}

/** A drawn aerial picture with a true-to-scale accuracy circle. It fetches no tiles. */
export function PreviewMap(props: MapViewProps) {
  // Remounting discards the pan offset, which recenters the map.
  return (
    <MapCanvas
      key={`${props.recenterKey}:${props.center.lat}:${props.center.lng}`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: '#4A6337', userSelect: 'none' },
  pin: { position: 'absolute', width: 0, alignItems: 'center' },
  caption: {
    position: 'absolute',
    left: 16,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: '#0F172ACC',
  },
});
