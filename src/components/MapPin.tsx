import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { getInitials } from '../utils/names';
import { Text } from './Text';

/** `alert` is for an open alert, `stale` for an old fix. */
export type MapPinTone = 'normal' | 'alert' | 'stale';

interface MapPinProps {
  name: string;
  tone?: MapPinTone;
}

/** The wearer's marker. Its tip, at the bottom center, is the position. */
export function MapPin({ name, tone = 'normal' }: MapPinProps) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={styles.tip} />
      <View style={[styles.head, styles[tone]]}>
        <Text variant="label" weight="bold" color="onFill" maxScale={1}>
          {getInitials(name)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  pin: { width: 48, height: 57, alignItems: 'center' },
  head: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
  },
  tip: {
    position: 'absolute',
    bottom: 3,
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.onFill,
    transform: [{ rotate: '45deg' }],
  },
  normal: { backgroundColor: colors.indigoFill },
  alert: { backgroundColor: colors.alertFill },
  stale: { backgroundColor: isDark ? colors.toast : colors.textSecondary },
}));
