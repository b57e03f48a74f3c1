import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';

const washes = [
  { name: 'center', cx: 60, cy: 36, rx: 75, ry: 30 },
  { name: 'topLeft', cx: 0, cy: 0, rx: 85, ry: 42 },
  { name: 'topRight', cx: 100, cy: 0, rx: 75, ry: 36 },
  { name: 'bottomLeft', cx: 0, cy: 100, rx: 75, ry: 32 },
] as const;

/** Fills its parent with soft radial washes. */
export const Backdrop = memo(function Backdrop() {
  const { backdrop } = useTheme();
  const id = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop.base }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          {washes.map(({ name, cx, cy, rx, ry }) => (
            <RadialGradient
              key={name}
              id={id + name}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              r={1}
              gradientTransform={`matrix(${rx} 0 0 ${ry} ${cx} ${cy})`}
            >
              <Stop offset={0} stopColor={backdrop[name]} />
              <Stop offset={1} stopColor={backdrop[name]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {washes.map(({ name }) => (
          <Rect
            key={name}
            width={100}
            height={100}
            fill={`url(#${id}${name})`}
          />
        ))}
      </Svg>
    </View>
  );
});
