export interface Coordinates {
  lat: number;
  lng: number;
}

/** Returns "41.87811, -87.62980". The hyphen-minus keeps the text valid when pasted into a map. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns "within 12 m" or "within 1.5 km". */
export function formatAccuracy(accuracyM: number): string {
  return accuracyM < 1000
    ? `within ${accuracyM} m`
    : `within ${(accuracyM / 1000).toFixed(1)} km`;
}

export function formatFixSource(source: 'gps' | 'wifi'): string {
  return source === 'gps' ? 'GPS' : 'Wi-Fi';
}
