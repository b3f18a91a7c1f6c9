import type { Coordinates } from '../geo/location';
import { calculateBounds, type Bounds } from './bounds';
import { fitCamera, POINT_ZOOM } from './camera';
import type { MapCamera, MapSize } from './viewport';

const GUJARAT_CAMERA: MapCamera = { center: { lat: 22.4, lng: 71.3 }, zoom: 6 };

export interface MapSubject {
  center?: Coordinates;
  target?: Coordinates;
  isPicking?: boolean;
  /** The bounds of the records or, without any, of the visible overlays. */
  contentBounds?: Bounds | null;
}

/** Returns the camera that shows what the map was opened for. */
export function selectInitialCamera(
  { center, target, isPicking, contentBounds }: MapSubject,
  position: Coordinates | null,
  size: MapSize,
): MapCamera {
  if (target) {
    const camera = fitCamera(
      calculateBounds([target, position ?? target]),
      size,
    );
    return { ...camera, zoom: Math.min(camera.zoom, POINT_ZOOM + 2) };
  }
  if (center) {
    return { center, zoom: POINT_ZOOM };
  }
  if (position && (isPicking || !contentBounds)) {
    return { center: position, zoom: POINT_ZOOM };
  }
  return contentBounds ? fitCamera(contentBounds, size) : GUJARAT_CAMERA;
}
