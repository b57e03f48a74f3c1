import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { illustrationColors, shadows, useTheme } from '../theme';
import { Gradient } from './Gradient';

export function Logo({ size = 92 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Gradient
      aria-hidden
      name="logo"
      style={[
        styles.logo,
        { width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          cx={50}
          cy={51}
          r={34}
          fill="none"
          stroke={colors.onFill}
          strokeOpacity={0.42}
          strokeWidth={2.6}
        />
        <Circle cx={50} cy={17} r={5.4} fill={illustrationColors.highlight} />
        <Circle cx={20.6} cy={68} r={5.4} fill={illustrationColors.highlight} />
        <Circle cx={79.4} cy={68} r={5.4} fill={illustrationColors.highlight} />
        <Path
          d="M50 31c-8.6 0-14 6.4-14 15v6c0 3-1.6 5.2-3.6 7.6c-1 1.3-.2 3 1.4 3h32.4c1.6 0 2.4-1.7 1.4-3c-2-2.4-3.6-4.6-3.6-7.6v-6c0-8.6-5.4-15-14-15ZM44.4 65.6a5.6 5.6 0 0 0 11.2 0Z"
          fill={colors.onFill}
        />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  logo: { boxShadow: shadows.floating },
});
