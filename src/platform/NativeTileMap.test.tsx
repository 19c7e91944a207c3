import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle } from 'react-native-maps';
import type { MapCamera } from '../lib/geo/map/camera';
import { NativeTileMap } from './NativeTileMap';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MockMapView extends Component {
    getCamera() {}
    render() {
      return <View {...this.props} />;
    }
  }
  return { __esModule: true, default: MockMapView, Circle: () => null, Marker: () => null };
});

/** One degree of longitude across the width of the map. */
const CAMERA = { center: { lat: 0, lon: 179 }, kmPerPoint: 1.112 };
const onCameraChange = jest.fn();

function createMap(camera: MapCamera) {
  return (
    <NativeTileMap
      camera={camera}
      size={{ width: 100, height: 100 }}
      area={{ center: camera.center, radiusKm: 2 }}
      color="#FF6467"
      userLocations={{ home: null, live: null }}
      onCameraChange={onCameraChange}
    />
  );
}

async function finishMove(longitude: number, longitudeDelta = 1) {
  const center = { latitude: 0, longitude };
  jest.spyOn(MapView.prototype, 'getCamera').mockResolvedValue({ center, heading: 0, pitch: 0 });
  await act(async () =>
    fireEvent(screen.getByTestId('tile-map'), 'regionChangeComplete', { longitudeDelta }),
  );
}

function touchMap() {
  fireEvent(screen.getByTestId('tile-map'), 'touchStart');
}

beforeEach(() => {
  onCameraChange.mockClear();
  render(createMap(CAMERA));
});

it('converts the camera to a region', () => {
  expect(screen.getByTestId('tile-map').props.region).toEqual({
    latitude: expect.closeTo(0),
    longitude: 179,
    latitudeDelta: expect.closeTo(1),
    longitudeDelta: expect.closeTo(1),
  });
});

it('gives the radius of the circle in metres', () => {
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(2000);
});

it('reports a pan across longitude 180°', async () => {
  touchMap();

  await finishMove(-179.9, -359);

  expect(onCameraChange).toHaveBeenCalledWith({
    center: { lat: 0, lon: -179.9 },
    kmPerPoint: expect.closeTo(1.112),
  });
});

it('ignores a move that no touch caused', async () => {
  await finishMove(0);

  expect(onCameraChange).not.toHaveBeenCalled();
});

it('ignores the rounding of an applied camera', async () => {
  touchMap();

  await finishMove(179.001, 1.01);

  expect(onCameraChange).not.toHaveBeenCalled();
});

it('ignores a late event once a search has moved the camera', async () => {
  touchMap();
  screen.rerender(createMap({ ...CAMERA, center: { lat: 0, lon: 10 } }));

  await finishMove(178);

  expect(onCameraChange).not.toHaveBeenCalled();
});
