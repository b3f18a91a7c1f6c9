import type { Bounds } from './bounds';

/**
 * Level n divides the world into squares of 360 / 2^n degrees, counted from 180° W and 90° S.
 * The grid is in degrees because the phone's SQLite has no logarithm for Web Mercator.
 */
export function getCellSizeDeg(level: number): number {
  return 360 / 2 ** level;
}

/** Returns the inclusive indexes of the cells that intersect bounds. */
export function getCellRange(bounds: Bounds, level: number) {
  const sizeDeg = getCellSizeDeg(level);
  return {
    minX: Math.floor((bounds.west + 180) / sizeDeg),
    maxX: Math.floor((bounds.east + 180) / sizeDeg),
    minY: Math.floor((bounds.south + 90) / sizeDeg),
    maxY: Math.floor((bounds.north + 90) / sizeDeg),
  };
}

/** A cell includes its west and south edges only. */
export function getCellBounds(x: number, y: number, level: number): Bounds {
  const sizeDeg = getCellSizeDeg(level);
  const west = x * sizeDeg - 180;
  const south = y * sizeDeg - 90;
  return { west, south, east: west + sizeDeg, north: south + sizeDeg };
}

export function countCells(bounds: Bounds, level: number): number {
  const { minX, maxX, minY, maxY } = getCellRange(bounds, level);
  return (maxX - minX + 1) * (maxY - minY + 1);
}
