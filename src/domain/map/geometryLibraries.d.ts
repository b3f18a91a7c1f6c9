declare module 'lineclip' {
  type Position = [x: number, y: number];
  type Box = readonly [minX: number, minY: number, maxX: number, maxY: number];

  export function clipPolyline(line: Position[], box: Box): Position[][];
  export function clipPolygon(ring: Position[], box: Box): Position[];
}

declare module 'polylabel' {
  type Position = [x: number, y: number];

  /** distance is that of the result from the outline, and positive inside the polygon. */
  export default function findLabelPosition(
    rings: Position[][],
    precision: number,
  ): Position & { distance: number };
}
