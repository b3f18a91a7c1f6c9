import type { TFunction } from 'i18next';
import { clipPolyline } from 'lineclip';
import type { Coordinates } from '../location/location';
import {
  calculateBounds,
  isInBounds,
  mergeBounds,
  type Bounds,
} from '../map/bounds';
import { fitCamera, POINT_ZOOM } from '../map/camera';
import { convertPosition } from '../map/mapOverlay';
import type { OverlayLabel } from '../map/overlayLabels';
import {
  getViewportBounds,
  type MapCamera,
  type Viewport,
} from '../map/viewport';
import type { Size } from '../pixels';
import type { RouteSegments } from './trackOutline';

const MIN_STEP_PX = 2.5;
const DASH_PERIOD_PX = 10;
const FIT_MARGIN_PX = { x: 32, y: 36 };

/** A route that is ready to draw. */
export interface Route {
  segments: RouteSegments;
  bounds: Bounds;
  isMocked: boolean;
}

export function createRoute(segments: RouteSegments, isMocked: boolean): Route {
  return { segments, bounds: calculateBounds(segments.flat()), isMocked };
}

/** Returns the camera for a picture of routes, which must each have a segment. */
export function fitRouteCamera(
  routes: readonly Route[],
  size: Size,
): MapCamera {
  const bounds = mergeBounds(routes.map(route => route.bounds));
  const { center, zoom } = fitCamera(bounds, size, FIT_MARGIN_PX);
  return { center, zoom: Math.min(zoom, POINT_ZOOM) };
}

/** Drops vertices within minStepDeg of the previous one, and more of them far outside bounds. */
function thinSegment(
  segment: readonly Coordinates[],
  { west, south, east, north }: Bounds,
  minStepDeg: number,
): Coordinates[] {
  let previous: Coordinates | undefined;
  let stepDeg = 0;
  return segment.filter((vertex, index) => {
    const { lat, lng } = vertex;
    if (
      previous &&
      index < segment.length - 1 &&
      Math.abs(lat - previous.lat) + Math.abs(lng - previous.lng) < stepDeg
    ) {
      return false;
    }
    const outsideDeg = Math.max(
      west - lng,
      lng - east,
      south - lat,
      lat - north,
    );
    stepDeg = Math.max(minStepDeg, outsideDeg / 4);
    previous = vertex;
    return true;
  });
}

/** Dashes are separate lines, because the Google Maps SDKs measure a dash pattern in different units. */
function listDashes(
  line: readonly Coordinates[],
  { west, south, east, north }: Bounds,
  periodDeg: number,
): Coordinates[][] {
  const [start, end] = clipPolyline(
    line.map(({ lat, lng }) => [lng, lat]),
    [west, south, east, north],
  )
    .flat()
    .map(convertPosition);
  if (!start || !end) {
    return [];
  }
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const dashCount = Math.round(Math.hypot(latSpan, lngSpan) / periodDeg);
  return Array.from({ length: dashCount }, (_, index) =>
    [0.3, 0.7].map(offset => ({
      lat: start.lat + (latSpan * (index + offset)) / dashCount,
      lng: start.lng + (lngSpan * (index + offset)) / dashCount,
    })),
  );
}

/** Returns the recorded lines of routes, and dashes across their gaps and pauses. */
export function createRouteLines(routes: readonly Route[], viewport: Viewport) {
  const bounds = getViewportBounds(viewport);
  const pixelDeg = (bounds.east - bounds.west) / viewport.width;
  const lines: Coordinates[][] = [];
  const dashes: Coordinates[][] = [];
  for (const { segments } of routes) {
    segments.forEach((segment, index) => {
      if (segment.length > 1) {
        lines.push(thinSegment(segment, bounds, MIN_STEP_PX * pixelDeg));
      }
      const previousSegment = segments[index - 1];
      if (previousSegment) {
        const line = [...previousSegment.slice(-1), ...segment.slice(0, 1)];
        dashes.push(...listDashes(line, bounds, DASH_PERIOD_PX * pixelDeg));
      }
    });
  }
  return { lines, dashes };
}

/** Labels each mocked route at the middle of its part in viewport, because most routes share their start. */
export function listMockLabels(
  routes: readonly Route[],
  viewport: Viewport,
  t: TFunction,
): OverlayLabel[] {
  const bounds = getViewportBounds(viewport);
  return routes.flatMap(({ segments, isMocked }) => {
    const vertices = isMocked
      ? segments.flat().filter(vertex => isInBounds(vertex, bounds))
      : [];
    const coordinates = vertices[Math.floor(vertices.length / 2)];
    return coordinates
      ? { hasDot: true, coordinates, name: t('location.mockSource') }
      : [];
  });
}
