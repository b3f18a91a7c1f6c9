import type { Steps } from '../tasks/task';
import { hasIntersection, type Bounds } from './bounds';
import { calculateLineBounds, type OverlayPosition } from './mapOverlay';
import { calculatePixelsPerDegree } from './viewport';

/** Bounds the work of one step, and the part of a long line that a small view must read. */
const SECTION_SEGMENT_COUNT = 256;
const TOLERANCE_PX = 0.5;
/** Every vertex is kept at this zoom. */
export const FULL_DETAIL_ZOOM = 24;
/** Two splits leave a ring four corners at any zoom. */
const ALWAYS_KEPT_DEPTH = 2;
const STRIDE = 4;
/** Room for eight full sections. Sections share blocks, because a typed array outweighs a short ring. */
const BLOCK_LENGTH = 8 * (SECTION_SEGMENT_COUNT + 2) * STRIDE;

/** Consecutive vertices of a line. It starts with the last vertex of the previous section. */
interface PathSection {
  bounds: Bounds;
  /**
   * For each vertex: lng, lat, the lowest zoom that needs it, and the offset of the next vertex
   * that a lower zoom may need.
   */
  values: Float64Array;
  /** The offsets in values of the first and the last vertex. */
  start: number;
  end: number;
  /** At countOffset + zoom, the number of inner vertices, at most 255, that the zoom adds. */
  counts: Uint8Array;
  countOffset: number;
}

export type OverlayPath = PathSection[];

/** Returns the zoom at which spanDeg of longitude is sizePx wide. */
export function calculateFitZoom(spanDeg: number, sizePx: number): number {
  return Math.max(Math.log2(sizePx / spanDeg / calculatePixelsPerDegree(0)), 0);
}

/** For each zoom, the squared distance in degrees that is too small to see. */
const SQUARED_TOLERANCES = Array.from(
  { length: FULL_DETAIL_ZOOM },
  (_, zoom) => (TOLERANCE_PX / calculatePixelsPerDegree(zoom)) ** 2,
);

/**
 * Runs Douglas-Peucker between the offsets start and end once for all zooms, so that a redraw
 * only filters. aspectRatio is the height of a degree on the screen over its width.
 */
function assignMinZooms(
  section: PathSection,
  aspectRatio: number,
  start: number,
  end: number,
  depth: number,
): void {
  const { values } = section;
  const startLng = values[start]!;
  const startLat = values[start + 1]!;
  const chordX = values[end]! - startLng;
  const chordY = (values[end + 1]! - startLat) * aspectRatio;
  const chordSquared = chordX * chordX + chordY * chordY;
  let farthest = start;
  let maxSquared = 0;
  for (let offset = start + STRIDE; offset < end; offset += STRIDE) {
    const x = values[offset]! - startLng;
    const y = (values[offset + 1]! - startLat) * aspectRatio;
    const dot = x * chordX + y * chordY;
    let squared = x * x + y * y;
    if (dot > chordSquared) {
      squared += chordSquared - 2 * dot;
    } else if (dot > 0) {
      squared -= (dot * dot) / chordSquared;
    }
    if (squared > maxSquared) {
      maxSquared = squared;
      farthest = offset;
    }
  }
  if (farthest === start) {
    return;
  }
  let minZoom = Math.max(values[start + 2]!, values[end + 2]!, 1);
  while (maxSquared < (SQUARED_TOLERANCES[minZoom] ?? 0)) {
    minZoom++;
  }
  minZoom = depth < ALWAYS_KEPT_DEPTH ? 0 : minZoom;
  values[farthest + 2] = minZoom;
  values[farthest + 3] = end;
  section.counts[section.countOffset + minZoom]!++;
  if (farthest - start > STRIDE) {
    assignMinZooms(section, aspectRatio, start, farthest, depth + 1);
  }
  if (end - farthest > STRIDE) {
    assignMinZooms(section, aspectRatio, farthest, end, depth + 1);
  }
}

/** Returns a function that creates the paths of one overlay. */
export function createPathFactory() {
  let values = new Float64Array();
  let counts = new Uint8Array();
  let freeOffset = 0;

  function createSection(positions: OverlayPosition[]): PathSection {
    const length = (positions.length + 1) * STRIDE;
    if (freeOffset + length > values.length) {
      values = new Float64Array(BLOCK_LENGTH);
      counts = new Uint8Array(values.buffer);
      freeOffset = 0;
    }
    const start = freeOffset;
    const end = start + (positions.length - 1) * STRIDE;
    freeOffset += length;
    // Sets the zoom of each vertex; the loop overwrites the rest.
    values.fill(FULL_DETAIL_ZOOM, start, end);
    for (let index = 0; index < positions.length; index++) {
      const offset = start + index * STRIDE;
      const position = positions[index]!;
      values[offset] = position[0];
      values[offset + 1] = position[1];
      values[offset + 3] = offset + STRIDE;
    }
    values[start + 2] = 0;
    values[end + 2] = 0;
    return {
      bounds: calculateLineBounds([positions]),
      values,
      start,
      end,
      counts,
      // The counts are the bytes of the STRIDE values after the last vertex.
      countOffset: (end + STRIDE) * values.BYTES_PER_ELEMENT,
    };
  }

  return function* createPath(line: OverlayPosition[]): Steps<OverlayPath> {
    const path: OverlayPath = [];
    for (
      let index = 0;
      index < line.length - 1;
      index += SECTION_SEGMENT_COUNT
    ) {
      const section = createSection(
        line.slice(index, index + SECTION_SEGMENT_COUNT + 1),
      );
      const aspectRatio = 1 / Math.cos((line[index]![1] * Math.PI) / 180);
      const depth = index === 0 ? 0 : ALWAYS_KEPT_DEPTH;
      assignMinZooms(section, aspectRatio, section.start, section.end, depth);
      path.push(section);
      yield;
    }
    // A copy has no spare capacity.
    return path.slice();
  };
}

/**
 * Returns path simplified for zoom. A section outside bounds becomes a straight segment, which
 * changes neither the outline nor the interior within bounds.
 */
export function listPathPositions(
  path: OverlayPath,
  zoom: number,
  bounds?: Bounds,
): OverlayPosition[] {
  const positions: OverlayPosition[] = [];
  for (const section of path) {
    const { values, start, end } = section;
    const isNeeded = !bounds || hasIntersection(section.bounds, bounds);
    const step = isNeeded ? STRIDE : end - start;
    let offset = positions.length === 0 ? start : start + step;
    while (offset <= end) {
      if (values[offset + 2]! <= zoom) {
        positions.push([values[offset]!, values[offset + 1]!]);
        offset += step;
      } else {
        offset = values[offset + 3]!;
      }
    }
  }
  return positions;
}

/** Returns the highest zoom up to maxZoom that adds at most vertexLimit vertices within bounds. */
export function selectDetailZoom(
  paths: readonly OverlayPath[],
  bounds: Bounds,
  maxZoom: number,
  vertexLimit: number,
): number {
  const sections = paths
    .flat()
    .filter(section => hasIntersection(section.bounds, bounds));
  let vertexCount = 0;
  for (let zoom = 1; zoom <= maxZoom; zoom++) {
    for (const section of sections) {
      vertexCount += section.counts[section.countOffset + zoom]!;
    }
    if (vertexCount > vertexLimit) {
      return zoom - 1;
    }
  }
  return maxZoom;
}
