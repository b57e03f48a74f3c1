import { Animated, StyleSheet, View } from 'react-native';

import type { Schemas } from '../services/api/types';
import { createThemedStyles, radii } from '../theme';
import { getAlertStatusIcon } from '../utils/alerts';
import { Icon } from './Icon';
import { usePulse } from './usePulse';

function Halo() {
  const styles = useStyles();
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.disc, { opacity: usePulse(0.1) }]}
    />
  );
}

interface AlertBeaconProps {
  alert: Schemas['AlertSummary'];
  size: number;
}

/** An alert's icon for a gradient. It pulses while the alert is open. */
export function AlertBeacon({ alert, size }: AlertBeaconProps) {
  const styles = useStyles();
  const isOpen = alert.status === 'open';
  const discSize = isOpen ? size * 0.8 : size;
  return (
    <View style={[styles.center, { width: size, height: size }]}>
      {isOpen && <Halo />}
      <View
        style={[
          styles.center,
          styles.disc,
          { width: discSize, height: discSize },
        ]}
      >
        <Icon
          name={getAlertStatusIcon(alert)}
          size={Math.round(size * 0.46)}
          color="onFill"
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.pill, backgroundColor: colors.fillHighlight },
}));
