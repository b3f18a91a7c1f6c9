import type { Rect, Size } from '../pixels';

/** rotationDegrees is a multiple of 90. */
export function rotateSize(
  { width, height }: Size,
  rotationDegrees: number,
): Size {
  return rotationDegrees % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Returns size in whole pixels, scaled down so that its long edge is at most maxEdgePx. */
export function limitLongEdge(
  { width, height }: Size,
  maxEdgePx: number,
): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest rectangle centred in bounds that has the aspect ratio of size. */
export function calculateContainedRect(size: Size, bounds: Size): Rect {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: (bounds.width - width) / 2,
    y: (bounds.height - height) / 2,
    width,
    height,
  };
}
