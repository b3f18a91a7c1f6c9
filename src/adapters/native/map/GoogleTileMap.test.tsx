import { act, render, screen } from '@testing-library/react-native';
import { nativeMap } from 'react-native-maps';
import { getViewportBounds } from '../../../domain/map/viewport';
import { GoogleTileMap } from './GoogleTileMap';

jest.mock('react-native-maps', () => {
  const React = require('react');
  const handle = { setCamera: jest.fn(), getCamera: jest.fn() };
  function MapView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => handle);
    return React.createElement('MapView', { ...props, testID: 'native-map' });
  }
  return {
    __esModule: true,
    default: MapView,
    nativeMap: handle,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const viewport = {
  center: { lat: 21.1243, lng: 70.8242 },
  zoom: 8,
  width: 360,
  height: 640,
};
const movedViewport = { ...viewport, center: { lat: 22, lng: 71 }, zoom: 9 };
const movedCamera = {
  center: { latitude: 22, longitude: 71 },
  zoom: 9,
  heading: 0,
  pitch: 0,
};

/** The SDK reports the arithmetic centre of the visible bounds. */
function createRegion(visibleViewport) {
  const { west, south, east, north } = getViewportBounds(visibleViewport);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function renderMap(groups = []) {
  const props = {
    viewport,
    groups,
    layer: 'road',
    colorScheme: 'light',
    onCameraMove: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onReady: jest.fn(),
    onTilesLoaded: jest.fn(),
  };
  render(<GoogleTileMap {...props} />);
  return props;
}

const emitEvent = (name, payload) =>
  act(async () => screen.getByTestId('native-map').props[name](payload));

beforeEach(() => jest.resetAllMocks());

it('reports the point under the crosshair, not the centre of the region', async () => {
  const props = renderMap();
  await emitEvent('onMapReady');
  await emitEvent('onRegionChange', createRegion(movedViewport));
  expect(props.onCameraMove).toHaveBeenCalledWith({
    center: { lat: expect.closeTo(22, 8), lng: expect.closeTo(71, 8) },
    zoom: expect.closeTo(9, 8),
  });
});

it('settles on the native camera, and does not send it back', async () => {
  const props = renderMap();
  nativeMap.getCamera.mockResolvedValue(movedCamera);
  await emitEvent('onMapReady');
  await emitEvent(
    'onRegionChangeComplete',
    createRegion({ ...movedViewport, zoom: 9.001 }),
  );
  const [[camera]] = props.onCameraIdle.mock.calls;
  expect(camera).toEqual({ center: movedViewport.center, zoom: 9 });
  screen.rerender(
    <GoogleTileMap {...props} viewport={{ ...viewport, ...camera }} />,
  );
  expect(nativeMap.setCamera).not.toHaveBeenCalled();
});

it('ignores the events of the first layout', async () => {
  const props = renderMap();
  await emitEvent('onMapReady');
  await emitEvent('onRegionChange', {
    latitude: 0,
    longitude: 0,
    latitudeDelta: 0,
    longitudeDelta: 0,
  });
  await emitEvent('onRegionChangeComplete', createRegion(viewport));
  expect(props.onCameraMove).not.toHaveBeenCalled();
  expect(props.onCameraIdle).not.toHaveBeenCalled();
});

it('applies a camera that was set before the map was ready', async () => {
  const props = renderMap();
  screen.rerender(<GoogleTileMap {...props} viewport={movedViewport} />);
  expect(nativeMap.setCamera).not.toHaveBeenCalled();
  await emitEvent('onMapReady');
  expect(nativeMap.setCamera).toHaveBeenCalledWith(movedCamera);
});

it('draws holes, lines and markers, and forwards presses', async () => {
  const ring = [movedViewport.center];
  const button = { onPress: jest.fn() };
  const props = renderMap([
    {
      key: 'overlays',
      shapes: { polygons: [[ring, ring]], lines: [ring] },
      markers: [{ key: 'pin', coordinates: ring[0], anchorY: 1, button }],
    },
  ]);
  await emitEvent('onMapReady');
  expect(screen.UNSAFE_getByType('Polygon').props.holes).toEqual([
    [movedCamera.center],
  ]);
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    movedCamera.center,
  ]);
  screen.UNSAFE_getByType('Marker').props.onPress();
  expect(button.onPress).toHaveBeenCalled();
  await emitEvent('onLongPress', {
    nativeEvent: { coordinate: movedCamera.center },
  });
  expect(props.onLongPress).toHaveBeenCalledWith(movedViewport.center);
});

it('reports a tap on the map, on a label and on a point of interest once each', async () => {
  const props = renderMap();
  const coordinate = movedCamera.center;
  const markerEvent = { nativeEvent: { coordinate, action: 'marker-press' } };
  await emitEvent('onPress', { nativeEvent: { coordinate, action: 'press' } });
  await emitEvent('onPress', markerEvent);
  await emitEvent('onMarkerPress', markerEvent);
  await emitEvent('onPoiClick', { nativeEvent: { coordinate } });
  expect(props.onPress.mock.calls).toEqual(
    Array(3).fill([movedViewport.center]),
  );
});

it('creates its shapes again each time the map becomes ready', async () => {
  const shapes = { polygons: [], lines: [[movedViewport.center]] };
  const props = renderMap([{ key: 'overlays', shapes, markers: [] }]);
  await emitEvent('onMapReady');
  const firstLine = screen.UNSAFE_getByType('Polyline');
  await emitEvent('onMapReady');
  expect(screen.UNSAFE_getByType('Polyline') === firstLine).toBe(false);
  expect(props.onReady).toHaveBeenCalled();
});
