import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NativeMapView } from './NativeMapView';
import type { MapViewProps } from './PlatformServices';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createView = (testID: string) => (props: object) =>
    createElement('View', { ...props, testID });
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createView('map')(props);
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: createView('circle'),
    Marker: createView('marker'),
    PROVIDER_GOOGLE: 'google',
  };
});

const COORDINATE = { latitude: 41.87811, longitude: -87.6298 };

function buildMap(overrides: Partial<MapViewProps> = {}) {
  return (
    <NativeMapView
      center={{ lat: 41.87811, lng: -87.6298 }}
      accuracyM={12}
      pin={<Text>RW</Text>}
      circleColor="#1E40AF"
      isInteractive
      accessibilityLabel="Map"
      {...overrides}
    />
  );
}

it('shows the Google satellite map with a pin at the fix', () => {
  render(buildMap());

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    initialRegion: COORDINATE,
  });
  expect(screen.getByTestId('marker').props.coordinate).toEqual(COORDINATE);
});

it('draws the accuracy as a radius in meters', () => {
  render(buildMap());

  expect(screen.getByTestId('circle').props).toMatchObject({
    center: COORDINATE,
    radius: 12,
  });
});

it('draws no circle for an unknown accuracy', () => {
  render(buildMap({ accuracyM: null }));

  expect(screen.queryByTestId('circle')).toBeNull();
});

it('disables gestures when it is not interactive', () => {
  render(buildMap({ isInteractive: false }));

  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

it('moves the camera when recenterKey changes, and not on other renders', () => {
  render(buildMap({ recenterKey: 0 }));
  fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();

  screen.rerender(buildMap({ recenterKey: 0 }));
  screen.rerender(buildMap({ recenterKey: 1 }));

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining(COORDINATE), 400],
  ]);
});
