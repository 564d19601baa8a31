import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle } from 'react-native-maps';

import { NativeZoneMap } from './NativeZoneMap';

// The library cannot be imported without its native module.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class FakeMapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: FakeMapView, Circle: () => null };
});

const zone = { lat: 60, lng: 10, radiusM: 200 };
const viewport = { ...zone, radiusM: 556 };

const renderMap = (props = {}) => {
  render(<NativeZoneMap viewport={viewport} zone={zone} position={null} {...props} />);
  return screen.UNSAFE_getByType(MapView);
};

test('the region spans the viewport’s diameter in degrees', () => {
  const { latitudeDelta, longitudeDelta } = renderMap().props.initialRegion;

  expect(latitudeDelta).toBeCloseTo(0.01, 4);
  expect(longitudeDelta).toBeCloseTo(0.02, 4);
});

test('the zone is a circle with its radius in metres', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 60, longitude: 10 },
    radius: 200,
  });
});

test.each([
  [null, false],
  [{ lat: 60, lng: 10, accuracyM: 12 }, true],
])('position=%j sets showsUserLocation=%s', (position, expectedValue) => {
  expect(renderMap({ position }).props.showsUserLocation).toBe(expectedValue);
});

test('the camera moves only after the map is ready', () => {
  const map = renderMap();
  const movedViewport = { ...viewport, lat: 61 };
  screen.rerender(<NativeZoneMap viewport={movedViewport} zone={zone} position={null} />);

  act(() => map.props.onMapReady());

  expect(map.instance.animateToRegion.mock.calls).toMatchObject([[{ latitude: 61 }]]);
});

test.each(['press', 'poiClick'])('the %s event reports its coordinates', eventName => {
  const onPress = jest.fn();
  const nativeEvent = { coordinate: { latitude: 13.7, longitude: 100.5 } };

  fireEvent(renderMap({ onPress }), eventName, { nativeEvent });

  expect(onPress).toHaveBeenCalledWith({ lat: 13.7, lng: 100.5 });
});
