import type { Coordinates, Location } from '../location/location';
import { clampNumber } from '../numbers';
import type { Bounds } from './bounds';
import { getSpanDeg } from './overlayGeometry';
import { type IndexedOverlay, type OverlayShape } from './overlayIndex';
import { calculateFitZoom, listPathPositions } from './overlayPaths';
import { calculateMetresPerDegree } from './shapeSize';
import { calculatePixelsPerDegree } from './viewport';

const TAP_RADIUS_PX = 24;
/** Bounds the shapes that one tap tests on a view of the whole state. */
const MAX_TAP_RADIUS_M = 10_000;
/** A location without an accuracy still gets both sides of a line that it lies on. */
const MIN_RADIUS_M = 1;
/** Outlines are simplified to 1% of the search radius, so a wide search reads few vertices. */
const RADIUS_RESOLUTION_PX = 100;
/** A coarser fix spans many compartments, so only a place that holds all of it is named. */
const MAX_EDGE_ACCURACY_M = 500;
const TAP_ORDER = ['Point', 'LineString', 'Polygon'];

export const PLACE_FIELD_NAMES = ['compartment', 'village'] as const;
export type PlaceFieldName = (typeof PLACE_FIELD_NAMES)[number];
export type PlaceQuery = Pick<Location, 'lat' | 'lng' | 'accuracyM'>;

export interface ShapeMatch {
  overlay: IndexedOverlay;
  shape: OverlayShape;
  isInside: boolean;
  /** True when the point, the line or the outline is within the search radius. */
  isNear: boolean;
}

export function getSearchBounds({ lat, lng, accuracyM }: PlaceQuery): Bounds {
  const radiusM = Math.max(accuracyM ?? 0, MIN_RADIUS_M);
  const { x, y } = calculateMetresPerDegree(lat);
  return {
    west: lng - radiusM / x,
    south: lat - radiusM / y,
    east: lng + radiusM / x,
    north: lat + radiusM / y,
  };
}

/** Works in units of the search radius, with the query at the origin. */
function matchShape(shape: OverlayShape, query: Coordinates, bounds: Bounds) {
  const convertPoint = (lng: number, lat: number) => ({
    x: (lng - query.lng) / (bounds.east - query.lng),
    y: (lat - query.lat) / (bounds.north - query.lat),
  });
  const corner = convertPoint(shape.bounds.west, shape.bounds.south);
  let isNear = shape.type === 'Point' && Math.hypot(corner.x, corner.y) <= 1;
  let crossingCount = 0;
  const zoom = calculateFitZoom(bounds.east - query.lng, RADIUS_RESOLUTION_PX);
  for (const path of shape.paths) {
    const points = listPathPositions(path, zoom, bounds).map(position =>
      convertPoint(position[0], position[1]),
    );
    points.forEach((end, index) => {
      const { x, y } = points[index - 1] ?? end;
      const chordX = end.x - x;
      const chordY = end.y - y;
      if (y > 0 !== end.y > 0 && x - (y * chordX) / chordY > 0) {
        crossingCount++;
      }
      const fraction = clampNumber(
        -(x * chordX + y * chordY) / (chordX ** 2 + chordY ** 2 || 1),
        0,
        1,
      );
      isNear ||= Math.hypot(x + chordX * fraction, y + chordY * fraction) <= 1;
    });
  }
  return {
    isNear,
    isInside: shape.type === 'Polygon' && crossingCount % 2 === 1,
  };
}

/** Returns the shapes that contain query and then those within its accuracy, smallest first. */
function listMatches(
  overlays: readonly IndexedOverlay[],
  query: PlaceQuery,
): ShapeMatch[] {
  const bounds = getSearchBounds(query);
  return overlays
    .flatMap(overlay =>
      overlay.index.listShapes(bounds).map(shape => ({
        overlay,
        shape,
        ...matchShape(shape, query, bounds),
      })),
    )
    .filter(({ isInside, isNear }) => isInside || isNear)
    .sort(
      (first, second) =>
        Number(second.isInside) - Number(first.isInside) ||
        getSpanDeg(first.shape) - getSpanDeg(second.shape),
    );
}

/** Returns the shapes under a finger, the most probable one first. */
export function findTappedShapes(
  overlays: readonly IndexedOverlay[],
  point: Coordinates,
  zoom: number,
): ShapeMatch[] {
  const accuracyM =
    (TAP_RADIUS_PX * calculateMetresPerDegree(point.lat).x) /
    calculatePixelsPerDegree(zoom);
  return listMatches(overlays, {
    ...point,
    accuracyM: Math.min(accuracyM, MAX_TAP_RADIUS_M),
  }).sort(
    (first, second) =>
      TAP_ORDER.indexOf(first.shape.type) -
      TAP_ORDER.indexOf(second.shape.type),
  );
}

/** Returns the polygons that query may lie in, given its accuracy. */
export function findPlaces(
  overlays: readonly IndexedOverlay[],
  query: PlaceQuery,
): ShapeMatch[] {
  const canFindEdges = (query.accuracyM ?? 0) <= MAX_EDGE_ACCURACY_M;
  return listMatches(overlays, query).filter(
    ({ shape, isNear }) =>
      shape.type === 'Polygon' && (canFindEdges || !isNear),
  );
}
