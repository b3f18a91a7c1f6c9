import { SphericalMercator } from '@mapbox/sphericalmercator';
import type { Coordinates } from '../geo/location';
import type { Bounds } from './bounds';

export interface MapSize {
  width: number;
  height: number;
}

/** Pixels from the top left corner of a viewport. */
export interface MapPoint {
  x: number;
  y: number;
}

/** The world is 256 * 2^zoom pixels wide, as in the Google Maps SDK. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface Viewport extends MapCamera, MapSize {}

export const WORLD_WIDTH_PX = 256;
const EQUATOR_LENGTH_M = 40075016.68557849;
/** The drawn layer exceeds the view, so a pan uncovers content that is already there. */
const LAYER_SCALE = 1.5;

const mercator = new SphericalMercator();

/** Returns the Web Mercator metres in one pixel, which are ground metres only at the equator. */
export function calculateResolution(zoom: number): number {
  return EQUATOR_LENGTH_M / (WORLD_WIDTH_PX * 2 ** zoom);
}

export function createProjection({ center, zoom, width, height }: Viewport) {
  const resolution = calculateResolution(zoom);
  const [centerX, centerY] = mercator.forward([center.lng, center.lat]);
  return {
    toPoint({ lat, lng }: Coordinates): MapPoint {
      const position = mercator.forward([lng, lat]);
      return {
        x: width / 2 + (position[0] - centerX) / resolution,
        y: height / 2 - (position[1] - centerY) / resolution,
      };
    },
    toCoordinates({ x, y }: MapPoint): Coordinates {
      const position = mercator.inverse([
        centerX + (x - width / 2) * resolution,
        centerY - (y - height / 2) * resolution,
      ]);
      return { lng: position[0], lat: position[1] };
    },
  };
}

/** Returns a projection whose origin is the north-west corner of the world. */
export function createWorldProjection(zoom: number) {
  const width = WORLD_WIDTH_PX * 2 ** zoom;
  return createProjection({
    center: { lat: 0, lng: 0 },
    zoom,
    width,
    height: width,
  });
}

export function getViewportBounds(viewport: Viewport): Bounds {
  const { toCoordinates } = createProjection(viewport);
  const { lat: north, lng: west } = toCoordinates({ x: 0, y: 0 });
  const { lat: south, lng: east } = toCoordinates({
    x: viewport.width,
    y: viewport.height,
  });
  return { west, south, east, north };
}

export function expandViewport(
  viewport: Viewport,
  scale = LAYER_SCALE,
): Viewport {
  return {
    ...viewport,
    width: viewport.width * scale,
    height: viewport.height * scale,
  };
}

/** Returns the size of bounds in pixels at zoom, and their centre on the screen. */
export function measureBounds(
  { west, south, east, north }: Bounds,
  zoom: number,
): Viewport {
  const { toPoint, toCoordinates } = createWorldProjection(zoom);
  const start = toPoint({ lat: north, lng: west });
  const end = toPoint({ lat: south, lng: east });
  return {
    center: toCoordinates({
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
    }),
    zoom,
    width: end.x - start.x,
    height: end.y - start.y,
  };
}
