import type { Coordinates } from '../location/location';
import { clampNumber } from '../numbers';
import type { Point, Size } from '../pixels';
import type { Bounds } from './bounds';
import {
  createProjection,
  measureBounds,
  type MapCamera,
  type Viewport,
} from './viewport';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;
/** Shows about 800 m across a phone. */
export const POINT_ZOOM = 16;
/** One pixel is 18 m here. Further out, a picked point is worse than a poor GPS fix. */
export const MIN_PICK_ZOOM = 13;
const MAX_LATITUDE = 85;
/** Keeps fitted pins clear of the buttons at the side and the badge at the top. */
const FIT_MARGIN_PX = { x: 84, y: 124 };
const MIN_FIT_FRACTION = 0.3;

const GUJARAT_CAMERA: MapCamera = { center: { lat: 22.4, lng: 71.3 }, zoom: 6 };

export interface MapSubject {
  center?: Coordinates;
  /** The route or file that the map was opened for. */
  bounds?: Bounds;
  isPicking?: boolean;
  /** The bounds of the records or, without any, of the visible overlays. */
  contentBounds?: Bounds | null;
  /** Applies even when bounds then overflows the view. */
  minZoom?: number;
}

export function clampZoom(zoom: number): number {
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the camera after the content of viewport is dragged by offset. */
export function panCamera(viewport: Viewport, offset: Point): MapCamera {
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
  focalPoint: Point,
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
export function fitCamera(
  bounds: Bounds,
  size: Size,
  marginPx = FIT_MARGIN_PX,
): MapCamera {
  const { center, width, height } = measureBounds(bounds, 0);
  const scale = Math.min(
    subtractMargins(size.width, marginPx.x) / width,
    subtractMargins(size.height, marginPx.y) / height,
  );
  return {
    center,
    zoom: Number.isFinite(scale) ? clampZoom(Math.log2(scale)) : POINT_ZOOM,
  };
}

/** Returns the camera that shows what the map was opened for. */
export function selectInitialCamera(
  { center, bounds, isPicking, contentBounds, minZoom = 0 }: MapSubject,
  position: Coordinates | null,
  size: Size,
): MapCamera {
  if (center) {
    return { center, zoom: POINT_ZOOM };
  }
  if (bounds) {
    const camera = fitCamera(bounds, size);
    return { ...camera, zoom: clampZoom(Math.max(camera.zoom, minZoom)) };
  }
  if (position && (isPicking || !contentBounds)) {
    return { center: position, zoom: POINT_ZOOM };
  }
  return contentBounds ? fitCamera(contentBounds, size) : GUJARAT_CAMERA;
}
