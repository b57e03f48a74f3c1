import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapViewProps } from './PlatformServices';

const METERS_PER_DEGREE = 111_320;
const MIN_SPAN_M = 200;
const SPAN_PER_ACCURACY_RADIUS = 4;
const CAMERA_ANIMATION_MS = 400;
const CIRCLE_FILL_ALPHA = '33';
const PIN_ANCHOR = { x: 0.5, y: 1 };

/** Google's satellite map with a pin and an accuracy circle. */
export function NativeMapView({
  center: { lat, lng },
  accuracyM,
  pin,
  circleColor,
  isInteractive,
  recenterKey,
  bottomInset = 0,
  accessibilityLabel,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const coordinate = { latitude: lat, longitude: lng };

  const region = useMemo(() => {
    const spanM = Math.max(
      MIN_SPAN_M,
      (accuracyM ?? 0) * SPAN_PER_ACCURACY_RADIUS,
    );
    const delta = spanM / METERS_PER_DEGREE;
    return {
      latitude: lat,
      longitude: lng,
      latitudeDelta: delta,
      longitudeDelta: delta,
    };
  }, [lat, lng, accuracyM]);

  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion(region, CAMERA_ANIMATION_MS);
    }
  }, [isMapReady, region, recenterKey, bottomInset]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={style}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        mapType="satellite"
        initialRegion={region}
        // Android applies padding to the Google map object, which exists only once ready.
        mapPadding={
          isMapReady
            ? { top: 0, right: 0, bottom: bottomInset, left: 0 }
            : undefined
        }
        onMapReady={() => setIsMapReady(true)}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
      >
        {accuracyM !== null && (
          <Circle
            center={coordinate}
            radius={accuracyM}
            strokeColor={circleColor}
            strokeWidth={2}
            fillColor={`${circleColor}${CIRCLE_FILL_ALPHA}`}
          />
        )}
        <Marker coordinate={coordinate} anchor={PIN_ANCHOR}>
          {pin}
        </Marker>
      </MapView>
    </View>
  );
}
