import type { Coordinates } from '../location/location';
import type { MapGeometry } from './overlayGeometry';
import { createProjection, type Viewport } from './viewport';

/** Path data is in tenths of a pixel, because whole numbers are much faster to format. */
export const PATH_UNITS_PER_PX = 10;

/** Returns SVG path data for viewport and the frame it covers, or null when none is in view. */
export function createShapePaths(
  { polygons, lines }: MapGeometry,
  viewport: Viewport,
  marginPx: number,
) {
  const { toPoint } = createProjection(viewport);
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  // An outline is usually the same array as its ring.
  const texts = new Map<Coordinates[], string>();

  function formatVertex(vertex: Coordinates): string {
    const { x, y } = toPoint(vertex);
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
    return `${Math.round(x * PATH_UNITS_PER_PX)} ${Math.round(y * PATH_UNITS_PER_PX)}`;
  }

  function formatLine(line: Coordinates[]): string {
    const text = texts.get(line) ?? `M${line.map(formatVertex).join('L')}`;
    texts.set(line, text);
    return text;
  }

  const fillPath = polygons.flat().map(formatLine).join('');
  const strokePath = lines.map(formatLine).join('');
  const left = Math.floor(Math.max(minX - marginPx, 0));
  const top = Math.floor(Math.max(minY - marginPx, 0));
  const width = Math.ceil(Math.min(maxX + marginPx, viewport.width)) - left;
  const height = Math.ceil(Math.min(maxY + marginPx, viewport.height)) - top;
  return width > 0 && height > 0
    ? { frame: { left, top, width, height }, fillPath, strokePath }
    : null;
}
