import type { Coordinates } from '../geo/location';
import { calculateBounds } from './bounds';
import type { MapGeometry } from './overlayIndex';
import { createProjection, type Viewport } from './viewport';

/** Returns SVG path data in the pixels of viewport and the frame it covers, or null when none is in view. */
export function createShapePaths(
  { polygons, lines }: MapGeometry,
  viewport: Viewport,
  marginPx: number,
) {
  const { toPoint } = createProjection(viewport);
  const rings = polygons.flat();
  const vertices = [...rings, ...lines].flat();
  if (vertices.length === 0) {
    return null;
  }
  const { west, south, east, north } = calculateBounds(vertices);
  const start = toPoint({ lat: north, lng: west });
  const end = toPoint({ lat: south, lng: east });
  const left = Math.floor(Math.max(start.x - marginPx, 0));
  const top = Math.floor(Math.max(start.y - marginPx, 0));
  const width = Math.ceil(Math.min(end.x + marginPx, viewport.width)) - left;
  const height = Math.ceil(Math.min(end.y + marginPx, viewport.height)) - top;
  if (width <= 0 || height <= 0) {
    return null;
  }

  function formatVertex(vertex: Coordinates): string {
    const { x, y } = toPoint(vertex);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  }
  const formatLine = (line: Coordinates[]) =>
    `M${line.map(formatVertex).join('L')}`;
  return {
    frame: { left, top, width, height },
    fillPath: rings.map(formatLine).join(''),
    strokePath: lines.map(formatLine).join(''),
  };
}
