import type { Adapters } from '../../../adapters';
import type { FileSystem } from '../../../adapters/files';
import { createDatabase, type Database } from '../../../database/database';
import { listTileCandidates, type BaseMap } from '../../../domain/map/baseMap';
import { formatTile, type Tile } from '../../../domain/map/tiles';
import type { Viewport } from '../../../domain/map/viewport';
import {
  disableTrustedSchema,
  disableWrites,
  loadTileData,
} from '../../../repositories/map/mbtilesRepository';
import { encodeTileImage } from './inspectTileFile';

/** About six views, or 10 MB of satellite tiles. */
const MAX_CACHED_TILE_COUNT = 150;

interface TileImage {
  key: string;
  tile: Tile;
  uri: string;
}

export function getBaseMapRoot(files: FileSystem): string {
  return `${files.dataDirectory}/maps`;
}

export function getBaseMapPath(files: FileSystem, baseMapId: string): string {
  return `${getBaseMapRoot(files)}/${baseMapId}.mbtiles`;
}

export function createTileReader({ files, openTileDatabase }: Adapters) {
  /** In the order of last use. */
  const images = new Map<string, Promise<TileImage | null>>();

  // A closed connection stays cached, so that a late read cannot create a removed file again.
  const databases = new Map<string, Promise<Database>>();

  async function openDatabase(baseMapId: string) {
    const database = createDatabase(
      await openTileDatabase(getBaseMapPath(files, baseMapId)),
    );
    await disableTrustedSchema(database);
    await disableWrites(database);
    return database;
  }

  function getDatabase(baseMapId: string) {
    const database =
      databases.get(baseMapId) ??
      openDatabase(baseMapId).catch(error => {
        databases.delete(baseMapId);
        throw error;
      });
    databases.set(baseMapId, database);
    return database;
  }

  async function readImage({ id, scheme }: BaseMap, tile: Tile, key: string) {
    const tileData = await loadTileData(await getDatabase(id), scheme, tile);
    const uri = tileData && encodeTileImage(tileData);
    return uri ? { key, tile, uri } : null;
  }

  function loadImage(baseMap: BaseMap, tile: Tile): Promise<TileImage | null> {
    const key = `${baseMap.id}/${formatTile(tile)}`;
    const image =
      images.get(key) ??
      readImage(baseMap, tile, key).catch(() => {
        images.delete(key);
        return null;
      });
    images.delete(key);
    images.set(key, image);
    if (images.size > MAX_CACHED_TILE_COUNT) {
      const [oldestKey = ''] = images.keys();
      images.delete(oldestKey);
    }
    return image;
  }

  async function loadFirstImage(baseMap: BaseMap, candidates: Tile[]) {
    for (const tile of candidates) {
      const image = await loadImage(baseMap, tile);
      if (image) {
        return [[image.key, image] as const];
      }
    }
    return [];
  }

  return {
    /** Returns the images that cover viewport, in drawing order. An unreadable tile is left out. */
    async loadTileImages(baseMap: BaseMap, viewport: Viewport) {
      const entries = await Promise.all(
        listTileCandidates(baseMap, viewport).map(candidates =>
          loadFirstImage(baseMap, candidates),
        ),
      );
      return [...new Map(entries.flat()).values()].sort(
        (first, second) => first.tile.zoom - second.tile.zoom,
      );
    },
    async closeBaseMap(baseMapId: string) {
      const database = await getDatabase(baseMapId).catch(() => null);
      await database?.close();
    },
  };
}
