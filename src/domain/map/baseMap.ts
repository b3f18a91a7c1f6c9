import { z } from 'zod';
import type { Size } from '../pixels';
import { idSchema } from '../schemas';
import type { Bounds } from './bounds';
import { clampZoom, fitCamera } from './camera';
import {
  getRangeBounds,
  getVisibleRange,
  listTiles,
  tileRangeSchema,
  type Tile,
  type TileRange,
} from './tiles';
import type { MapCamera, Viewport } from './viewport';

export const MAX_BASE_MAP_BYTES = 2 ** 31;
/** At 64 times its size a tile shows nothing but colour. */
const MAX_OVERZOOM = 6;
/** Further out than its first level, a map is drawn only while it needs no more tiles than this. */
const MAX_REDUCED_TILE_COUNT = 64;

/** An imported MBTiles file of raster tiles. */
export const baseMapSchema = z.object({
  id: idSchema,
  name: z.string(),
  isVisible: z.boolean(),
  sizeBytes: z.int(),
  attribution: z.string(),
  /** `tms`, the standard, counts the file's rows from the south. */
  scheme: z.enum(['tms', 'xyz']),
  /** The extent of each zoom level that has tiles, in ascending zoom. */
  levels: z.tuple([tileRangeSchema], tileRangeSchema),
});

export type BaseMap = z.infer<typeof baseMapSchema>;

/** Returns the extent of the most detailed level. */
export function getBaseMapBounds({ levels }: BaseMap): Bounds {
  return getRangeBounds(levels[levels.length - 1] ?? levels[0]);
}

/** Returns a camera on baseMap that is close enough for its tiles to be drawn. */
export function getBaseMapCamera(baseMap: BaseMap, size: Size): MapCamera {
  const { center, zoom } = fitCamera(getBaseMapBounds(baseMap), size);
  return { center, zoom: clampZoom(Math.max(zoom, baseMap.levels[0].zoom)) };
}

function listReducedTiles(level: TileRange, viewport: Viewport): Tile[] {
  const visibleRange = getVisibleRange(viewport, level.zoom);
  const minX = Math.max(visibleRange.minX, level.minX);
  const maxX = Math.min(visibleRange.maxX, level.maxX);
  const minY = Math.max(visibleRange.minY, level.minY);
  const maxY = Math.min(visibleRange.maxY, level.maxY);
  return (maxX - minX + 1) * (maxY - minY + 1) > MAX_REDUCED_TILE_COUNT
    ? []
    : listTiles({ zoom: level.zoom, minX, maxX, minY, maxY });
}

/** Returns the tile of level that contains tile, or null outside its extent. */
function findAncestor(
  tile: Tile,
  { zoom, minX, maxX, minY, maxY }: TileRange,
): Tile | null {
  const x = Math.floor(tile.x / 2 ** (tile.zoom - zoom));
  const y = Math.floor(tile.y / 2 ** (tile.zoom - zoom));
  return x >= minX && x <= maxX && y >= minY && y <= maxY
    ? { zoom, x, y }
    : null;
}

/** For each part of viewport, lists the tiles that could show it, the sharpest first. */
export function listTileCandidates(
  { levels }: BaseMap,
  viewport: Viewport,
): Tile[][] {
  const viewZoom = Math.round(viewport.zoom);
  if (viewZoom < levels[0].zoom) {
    return listReducedTiles(levels[0], viewport).map(tile => [tile]);
  }
  const usableLevels = levels
    .filter(({ zoom }) => zoom <= viewZoom && zoom >= viewZoom - MAX_OVERZOOM)
    .reverse();
  return listTiles(getVisibleRange(viewport, viewZoom)).map(tile =>
    usableLevels.flatMap(level => findAncestor(tile, level) ?? []),
  );
}
