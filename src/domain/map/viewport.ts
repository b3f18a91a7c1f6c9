import { SphericalMercator } from '@mapbox/sphericalmercator';
import type { Coordinates } from '../location/location';
import type { Point, Size } from '../pixels';
import type { Bounds } from './bounds';

/** The world is 256 * 2^zoom pixels wide, as in the Google Maps SDK. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface Viewport extends MapCamera, Size {}

const WORLD_WIDTH_PX = 256;
const EQUATOR_LENGTH_M = 40075016.68557849;
/** The drawn layer exceeds the view, so a pan uncovers content that is already there. */
const LAYER_SCALE = 1.5;

export const mercator = new SphericalMercator();

/** Returns the Web Mercator metres in one pixel, which are ground metres only at the equator. */
function calculateResolution(zoom: number): number {
  return EQUATOR_LENGTH_M / (WORLD_WIDTH_PX * 2 ** zoom);
}

export function calculatePixelsPerDegree(zoom: number): number {
  return (WORLD_WIDTH_PX * 2 ** zoom) / 360;
}

export function createProjection({ center, zoom, width, height }: Viewport) {
  const resolution = calculateResolution(zoom);
  const [centerX, centerY] = mercator.forward([center.lng, center.lat]);
  return {
    toPoint({ lat, lng }: Coordinates): Point {
      const position = mercator.forward([lng, lat]);
      return {
        x: width / 2 + (position[0] - centerX) / resolution,
        y: height / 2 - (position[1] - centerY) / resolution,
      };
    },
    toCoordinates({ x, y }: Point): Coordinates {
      const position = mercator.inverse([
        centerX + (x - width / 2) * resolution,
        centerY - (y - height / 2) * resolution,
      ]);
      return { lng: position[0], lat: position[1] };
    },
  };
}

/** Returns the pixels from the centre of camera to point. */
export function calculateOffset(camera: MapCamera, point: Coordinates): Point {
  return createProjection({ ...camera, width: 0, height: 0 }).toPoint(point);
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
  const resolution = calculateResolution(zoom);
  const [left, bottom] = mercator.forward([west, south]);
  const [right, top] = mercator.forward([east, north]);
  const [lng, lat] = mercator.inverse([(left + right) / 2, (bottom + top) / 2]);
  return {
    center: { lat, lng },
    zoom,
    width: (right - left) / resolution,
    height: (top - bottom) / resolution,
  };
}

const MAX_WIDTH_PX = 110;

/** Returns the longest round distance that fits the scale bar at the centre of camera. */
export function calculateScaleBar({ center, zoom }: MapCamera) {
  const metersPerPixel =
    calculateResolution(zoom) * Math.cos((center.lat * Math.PI) / 180);
  const maxDistanceM = MAX_WIDTH_PX * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM =
    magnitude *
    ([5, 2].find(factor => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, widthPx: distanceM / metersPerPixel };
}
