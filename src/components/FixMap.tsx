import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlatform } from '../contexts/PlatformContext';
import { useTheme } from '../theme';
import type { Coordinates } from '../utils/location';
import { MapPin, type MapPinTone } from './MapPin';
import { MapUnavailable } from './MapUnavailable';

const circleColors = {
  normal: 'accentFill',
  alert: 'alertFill',
  stale: 'signalUnknown',
} as const;

interface FixMapProps {
  fix: Coordinates & { accuracyM?: number | null };
  wearerName: string;
  tone?: MapPinTone;
  isInteractive?: boolean;
  recenterKey?: number;
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** The satellite map with the wearer's pin, or MapUnavailable in a build that has no map key. */
export function FixMap({
  fix,
  wearerName,
  tone = 'normal',
  isInteractive = false,
  recenterKey,
  bottomInset,
  style,
}: FixMapProps) {
  const { MapView } = usePlatform();
  const { colors } = useTheme();

  if (!MapView) {
    return (
      <View style={style}>
        <MapUnavailable style={{ paddingBottom: bottomInset }} />
      </View>
    );
  }
  return (
    <MapView
      center={{ lat: fix.lat, lng: fix.lng }}
      accuracyM={fix.accuracyM ?? null}
      pin={<MapPin name={wearerName} tone={tone} />}
      circleColor={colors[circleColors[tone]]}
      isInteractive={isInteractive}
      recenterKey={recenterKey}
      bottomInset={bottomInset}
      accessibilityLabel={`Satellite map with the position of ${wearerName}`}
      style={style}
    />
  );
}
