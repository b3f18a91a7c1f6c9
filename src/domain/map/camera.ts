import { clampNumber } from '../numbers';
import type { Bounds } from './bounds';
import {
  createProjection,
  measureBounds,
  type MapCamera,
  type MapPoint,
  type MapSize,
  type Viewport,
} from './viewport';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;
/** Shows about 800 m across a phone. */
export const POINT_ZOOM = 16;
const MAX_LATITUDE = 85;
/** Keeps fitted pins clear of the buttons at the side and the badge at the top. */
const FIT_MARGIN_PX = { x: 84, y: 124 };
const MIN_FIT_FRACTION = 0.3;

export function clampZoom(zoom: number): number {
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the camera after the content of viewport is dragged by offset. */
export function panCamera(viewport: Viewport, offset: MapPoint): MapCamera {
  const { lat, lng } = createProjection(viewport).toCoordinates({
    x: viewport.width / 2 - offset.x,
    y: viewport.height / 2 - offset.y,
  });
  return {
    center: {
      lat: clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE),
      lng: clampNumber(lng, -180, 180),
    },
    zoom: viewport.zoom,
  };
}

/** Returns the camera magnified by scale, with the same coordinates under focalPoint. */
export function scaleCamera(
  viewport: Viewport,
  scale: number,
  focalPoint: MapPoint,
): MapCamera {
  const zoom = clampZoom(viewport.zoom + Math.log2(scale));
  const growth = 2 ** (zoom - viewport.zoom) - 1;
  return panCamera(
    { ...viewport, zoom },
    {
      x: (viewport.width / 2 - focalPoint.x) * growth,
      y: (viewport.height / 2 - focalPoint.y) * growth,
    },
  );
}

function subtractMargins(lengthPx: number, marginPx: number): number {
  return Math.max(lengthPx - 2 * marginPx, lengthPx * MIN_FIT_FRACTION);
}

/** Returns the closest camera that shows all of bounds, or POINT_ZOOM for a single point. */
export function fitCamera(bounds: Bounds, size: MapSize): MapCamera {
  const { center, width, height } = measureBounds(bounds, 0);
  const scale = Math.min(
    subtractMargins(size.width, FIT_MARGIN_PX.x) / width,
    subtractMargins(size.height, FIT_MARGIN_PX.y) / height,
  );
  return {
    center,
    zoom: Number.isFinite(scale) ? clampZoom(Math.log2(scale)) : POINT_ZOOM,
  };
}
