import { Platform } from 'react-native';

import { buildCallUrl, buildDirectionsUrl } from './externalLinks';

test('buildCallUrl keeps only dialable characters', () => {
  expect(buildCallUrl('+1 (312) 555-0142')).toBe('tel:+13125550142');
});

test('buildDirectionsUrl targets the map app of the platform', () => {
  const expected = Platform.select({
    ios: 'https://maps.apple.com/?daddr=41.87811,-87.6298',
    android:
      'https://www.google.com/maps/dir/?api=1&destination=41.87811,-87.6298',
  });
  expect(buildDirectionsUrl({ lat: 41.87811, lng: -87.6298 })).toBe(expected);
});
