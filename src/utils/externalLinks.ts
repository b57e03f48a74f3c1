import { Platform } from 'react-native';

import type { Coordinates } from './location';

export function buildCallUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
