import isPointInPolygon from 'geolib/es/isPointInPolygon';
import type { Coordinates } from '../geo/location';
import { calculateBounds, isInBounds } from './bounds';
import {
  convertPosition,
  type OverlayCollection,
  type OverlayFeature,
} from './mapOverlay';
import {
  createProjection,
  getViewportBounds,
  measureBounds,
  type MapPoint,
  type Viewport,
} from './viewport';

/** A polygon that is narrower on the screen has no room for its name. */
const MIN_NAMED_POLYGON_PX = 64;
const NAME_SPACING_PX = { x: 88, y: 32 };
const DOT_SPACING_PX = { x: 12, y: 12 };
/** The containment test for a name reads at most this many vertices of a ring. */
const MAX_SAMPLE_LENGTH = 200;

/** A point of an overlay, or the name of one of its polygons. */
export interface OverlayLabel {
  kind: 'point' | 'polygon';
  coordinates: Coordinates;
  name: string;
  minZoom: number;
}

function createLabel({
  geometry,
  properties: { name = '' },
}: OverlayFeature): OverlayLabel | null {
  if (geometry.type === 'Point') {
    return {
      kind: 'point',
      coordinates: convertPosition(geometry.coordinates),
      name,
      minZoom: 0,
    };
  }
  if (geometry.type !== 'Polygon' || !name) {
    return null;
  }
  const rings = geometry.coordinates.map(ring => {
    const step = Math.ceil(ring.length / MAX_SAMPLE_LENGTH);
    return ring.filter((_, index) => index % step === 0);
  });
  const { center, width } = measureBounds(
    calculateBounds(rings.flat().map(convertPosition)),
    0,
  );
  // The centre of a concave polygon can lie in its neighbour, where the name would mislead.
  const isInside = rings.every(
    (ring, index) =>
      isPointInPolygon([center.lng, center.lat], ring) === (index === 0),
  );
  return isInside
    ? {
        kind: 'polygon',
        coordinates: center,
        name,
        minZoom: Math.log2(MIN_NAMED_POLYGON_PX / width),
      }
    : null;
}

export function listOverlayLabels({
  features,
}: OverlayCollection): OverlayLabel[] {
  return features.flatMap(feature => createLabel(feature) ?? []);
}

function hasNeighbor(
  point: MapPoint,
  others: readonly MapPoint[],
  spacing: MapPoint,
): boolean {
  return others.some(
    ({ x, y }) =>
      Math.abs(x - point.x) < spacing.x && Math.abs(y - point.y) < spacing.y,
  );
}

/**
 * Returns at most maxCount labels in viewport, nearest to its centre first. A point whose name
 * would overlap another keeps only its dot.
 */
export function selectVisibleLabels(
  labels: readonly OverlayLabel[],
  viewport: Viewport,
  maxCount: number,
): OverlayLabel[] {
  const bounds = getViewportBounds(viewport);
  const { toPoint } = createProjection({ ...viewport, width: 0, height: 0 });
  const candidates = labels
    .filter(
      ({ coordinates, minZoom }) =>
        viewport.zoom >= minZoom && isInBounds(coordinates, bounds),
    )
    .map(label => {
      const { x, y } = toPoint(label.coordinates);
      return { label, x, y, distancePx: Math.hypot(x, y) };
    })
    .sort((first, second) => first.distancePx - second.distancePx);
  const selection: (MapPoint & { label: OverlayLabel })[] = [];
  for (const candidate of candidates) {
    if (selection.length >= maxCount) {
      break;
    }
    const { label } = candidate;
    if (!hasNeighbor(candidate, selection, DOT_SPACING_PX)) {
      const namedSelection = selection.filter(other => other.label.name);
      if (!hasNeighbor(candidate, namedSelection, NAME_SPACING_PX)) {
        selection.push(candidate);
      } else if (label.kind === 'point') {
        selection.push({ ...candidate, label: { ...label, name: '' } });
      }
    }
  }
  return selection.map(({ label }) => label);
}
