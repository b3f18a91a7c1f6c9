import { clampNumber } from '../numbers';
import type { Point, Size } from '../pixels';

export const MAX_ZOOM_SCALE = 6;

/** A scale about the centre of the view, followed by a translation by x and y. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by factor. The content under focalPoint, in view coordinates, stays there. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  viewSize: Size,
): Zoom {
  const scale = clampNumber(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const scaleOffset = (offset: number, focalOffset: number) =>
    focalOffset - ((focalOffset - offset) * scale) / zoom.scale;
  return {
    scale,
    x: scaleOffset(zoom.x, focalPoint.x - viewSize.width / 2),
    y: scaleOffset(zoom.y, focalPoint.y - viewSize.height / 2),
  };
}

/** Limits the translation, so that no edge of the centred content is dragged into the view. */
export function clampTranslation(
  zoom: Zoom,
  contentSize: Size,
  viewSize: Size,
): Zoom {
  function clampOffset(offset: number, dimension: keyof Size) {
    const overflow = contentSize[dimension] * zoom.scale - viewSize[dimension];
    return overflow > 0 ? clampNumber(offset, -overflow / 2, overflow / 2) : 0;
  }
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x, 'width'),
    y: clampOffset(zoom.y, 'height'),
  };
}
