import { z } from 'zod';
import type { Bounds } from './bounds';
import {
  createProjection,
  getViewportBounds,
  mercator,
  type Viewport,
} from './viewport';

/** A Web Mercator tile. y counts from the north. */
export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** A rectangle of tiles. Both ends are included. */
export const tileRangeSchema = z.object({
  zoom: z.int(),
  minX: z.int(),
  maxX: z.int(),
  minY: z.int(),
  maxY: z.int(),
});

export type TileRange = z.infer<typeof tileRangeSchema>;

export function formatTile({ zoom, x, y }: Tile): string {
  return `${zoom}/${x}/${y}`;
}

export function getVisibleRange(viewport: Viewport, zoom: number): TileRange {
  const { west, south, east, north } = getViewportBounds(viewport);
  return { zoom, ...mercator.xyz([west, south, east, north], zoom) };
}

export function listTiles({ zoom, minX, maxX, minY, maxY }: TileRange): Tile[] {
  const tiles = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

export function getRangeBounds({
  zoom,
  minX,
  maxX,
  minY,
  maxY,
}: TileRange): Bounds {
  const [west, , , north] = mercator.bbox(minX, minY, zoom);
  const [, south, east] = mercator.bbox(maxX, maxY, zoom);
  return { west, south, east, north };
}

/** Returns the pixels of bounds in viewport. Edges are rounded, so adjacent tiles leave no seam. */
export function getBoundsFrame(
  { west, south, east, north }: Bounds,
  viewport: Viewport,
) {
  const { toPoint } = createProjection(viewport);
  const start = toPoint({ lat: north, lng: west });
  const end = toPoint({ lat: south, lng: east });
  const left = Math.round(start.x);
  const top = Math.round(start.y);
  return {
    left,
    top,
    width: Math.round(end.x) - left,
    height: Math.round(end.y) - top,
  };
}

export function getTileFrame({ zoom, x, y }: Tile, viewport: Viewport) {
  return getBoundsFrame(
    getRangeBounds({ zoom, minX: x, maxX: x, minY: y, maxY: y }),
    viewport,
  );
}
