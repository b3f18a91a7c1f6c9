import { clipPolygon, clipPolyline } from 'lineclip';
import type { Coordinates } from '../location/location';
import { convertPosition, type OverlayPosition } from './mapOverlay';
import type { IndexedOverlay, OverlayShape } from './overlayIndex';
import { listPathPositions, selectDetailZoom } from './overlayPaths';
import {
  calculatePixelsPerDegree,
  getViewportBounds,
  type Viewport,
} from './viewport';

/** Beyond the corners that each shape always keeps. A denser view is simplified further. */
const MAX_DETAIL_VERTEX_COUNT = 10_000;
/** The stroke covers a shape of this size, so a dash looks the same. */
const DASH_SIZE_PX = 2;
/** A view with more shapes keeps one small shape in each cell of the finest grid that suffices. */
const MAX_SHAPE_COUNT = 8000;
const THINNING_CELLS_PX = [3, 6, 12];

export interface MapGeometry {
  /** Each polygon is its outer ring and then its holes, which wind the other way. */
  polygons: Coordinates[][][];
  /** Includes the outlines of the polygons. */
  lines: Coordinates[][];
}

export function getSpanDeg({ bounds }: OverlayShape): number {
  return Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
}

/** Of the shapes that are smaller than cellDeg, keeps the first in each grid cell. */
export function thinShapes(
  shapes: readonly OverlayShape[],
  cellDeg: number,
): OverlayShape[] {
  const columnCount = Math.ceil(360 / cellDeg);
  const cells = new Set<number>();
  return shapes.filter(shape => {
    const { west, south } = shape.bounds;
    const cell =
      Math.floor(south / cellDeg) * columnCount + Math.floor(west / cellDeg);
    return getSpanDeg(shape) > cellDeg || (!cells.has(cell) && cells.add(cell));
  });
}

/** Overlapping polygons that wind differently would cancel each other's fill. */
function orientRing(ring: Coordinates[], ringIndex: number): Coordinates[] {
  const signedArea = ring.reduce((sum, end, index) => {
    const start = ring[(index || ring.length) - 1]!;
    return sum + (end.lng - start.lng) * (end.lat + start.lat);
  }, 0);
  return signedArea > 0 === (ringIndex === 0) ? ring : ring.reverse();
}

function convertLine(line: OverlayPosition[]): Coordinates[] {
  return line.map(convertPosition);
}

/** Returns the lines and polygons in viewport, clipped and simplified. */
export function queryOverlayGeometry(
  overlays: readonly Pick<IndexedOverlay, 'index'>[],
  viewport: Viewport,
): MapGeometry {
  const bounds = getViewportBounds(viewport);
  const { west, south, east, north } = bounds;
  const box = [west, south, east, north] as const;
  const pixelDeg = 1 / calculatePixelsPerDegree(viewport.zoom);
  let shapes = overlays
    .flatMap(({ index }) => index.listShapes(bounds))
    .filter(({ type }) => type !== 'Point');
  for (const cellPx of THINNING_CELLS_PX) {
    if (shapes.length > MAX_SHAPE_COUNT) {
      shapes = thinShapes(shapes, cellPx * pixelDeg);
    }
  }
  const zoom = selectDetailZoom(
    shapes.flatMap(({ paths }) => paths),
    bounds,
    viewport.zoom,
    MAX_DETAIL_VERTEX_COUNT,
  );
  const { polygons, lines }: MapGeometry = { polygons: [], lines: [] };
  for (const shape of shapes) {
    const extent = shape.bounds;
    if (getSpanDeg(shape) < DASH_SIZE_PX * pixelDeg) {
      lines.push([
        { lng: extent.west, lat: extent.south },
        { lng: extent.east, lat: extent.north },
      ]);
      continue;
    }
    const paths = shape.paths.map(path =>
      listPathPositions(path, zoom, bounds),
    );
    const isWhole =
      extent.west >= west &&
      extent.east <= east &&
      extent.south >= south &&
      extent.north <= north;
    const outlines = (
      isWhole ? paths : paths.flatMap(path => clipPolyline(path, box))
    ).map(convertLine);
    outlines.forEach(outline => lines.push(outline));
    if (shape.type === 'Polygon') {
      const rings = isWhole
        ? outlines
        : paths.map(path => convertLine(clipPolygon(path, box)));
      if (rings[0]?.length) {
        polygons.push(rings.filter(({ length }) => length > 0).map(orientRing));
      }
    }
  }
  return { polygons, lines };
}
