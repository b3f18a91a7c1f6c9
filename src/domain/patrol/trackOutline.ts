import simplify from 'simplify-js';
import type { Coordinates } from '../location/location';
import { splitSegments, type TrackPoint } from './track';

/** An outline's unit is about 11 m. */
const UNITS_PER_DEGREE = 10000;
/** Beyond the ends of the segments. A year of outlines is then about 100 kB. */
const MAX_OUTLINE_VERTEX_COUNT = 40;
/** A long route skips the tolerances that are certainly too fine for it. */
const POINTS_PER_TOLERANCE = 1000;

/** The unbroken runs of one route. */
export type RouteSegments = Coordinates[][];

/**
 * Returns a rough copy of the route, with which the map shows a year without opening a file.
 * Semicolons separate the segments. Each lists lng,lat pairs, as differences from the previous pair.
 */
export function encodeOutline(points: readonly TrackPoint[]): string {
  const segments = splitSegments(points).map(segment =>
    segment.map(({ lat, lng }) => ({
      x: Math.round(lng * UNITS_PER_DEGREE),
      y: Math.round(lat * UNITS_PER_DEGREE),
    })),
  );
  const maxVertexCount = MAX_OUTLINE_VERTEX_COUNT + 2 * segments.length;
  let lines = segments;
  for (
    let tolerance = Math.max(1, points.length / POINTS_PER_TOLERANCE);
    lines.flat().length > maxVertexCount;
    tolerance *= 1.5
  ) {
    lines = lines.map(line => simplify(line, tolerance));
  }
  return lines
    .map(line =>
      line.map(({ x, y }, index) => {
        const previous = line[index - 1] ?? { x: 0, y: 0 };
        return `${x - previous.x},${y - previous.y}`;
      }),
    )
    .join(';');
}

export function decodeOutline(outline: string): RouteSegments {
  const segments: RouteSegments = [];
  for (const segmentText of outline.split(';')) {
    const values = segmentText.split(',');
    const segment: Coordinates[] = [];
    let x = 0;
    let y = 0;
    for (let index = 1; index < values.length; index += 2) {
      x += Number(values[index - 1]);
      y += Number(values[index]);
      segment.push({ lat: y / UNITS_PER_DEGREE, lng: x / UNITS_PER_DEGREE });
    }
    if (segment.length > 0 && Number.isFinite(x + y)) {
      segments.push(segment);
    }
  }
  return segments;
}
