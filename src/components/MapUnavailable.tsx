import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Stands where the map would be when it cannot load. The screen still shows the fix as text. */
export function MapUnavailable({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.area, style]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 400 400"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 90L400 10M0 200L400 120M0 310L400 230M0 420L400 340M50 0L130 400M180 0L260 400M310 0L390 400"
          stroke={colors.surface}
          strokeOpacity={0.6}
          strokeWidth={12}
        />
      </Svg>
      <View style={styles.emblem}>
        <Icon name="map-marker-off-outline" size={24} color="primary" />
      </View>
      <Text variant="bodyStrong" align="center" maxScale={1.3}>
        Map unavailable
      </Text>
      <Text
        variant="secondary"
        color="textSecondary"
        align="center"
        maxScale={1.3}
      >
        Directions still work.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  emblem: {
    width: 48,
    height: 48,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
