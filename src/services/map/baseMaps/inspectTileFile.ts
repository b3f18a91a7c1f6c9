import { toBase64 } from '@exodus/bytes/base64.js';
import type { Adapters } from '../../../adapters';
import { createDatabase, type SqlExecutor } from '../../../database/database';
import { AppError, toAppError } from '../../../domain/errors';
import { baseMapSchema, type BaseMap } from '../../../domain/map/baseMap';
import {
  disableTrustedSchema,
  ensureTileIndex,
  loadMetadataValue,
  loadSampleTileData,
  loadTileLevels,
} from '../../../repositories/map/mbtilesRepository';

/** The first bytes of each image format, in base64. One file can mix formats. */
const IMAGE_SIGNATURES = { png: 'iVBORw0K', jpeg: '/9j/', webp: 'UklGR' };
const FOREIGN_FILE_PATTERN = /not a database|no such (table|column)/i;

type TileFileDetails = Pick<BaseMap, 'attribution' | 'scheme' | 'levels'>;

/** Returns tileData as a data URI, or null when it is no image. */
export function encodeTileImage(tileData: Uint8Array): string | null {
  const base64 = toBase64(tileData);
  const [format] =
    Object.entries(IMAGE_SIGNATURES).find(([, signature]) =>
      base64.startsWith(signature),
    ) ?? [];
  return format ? `data:image/${format};base64,${base64}` : null;
}

async function readDetails(sql: SqlExecutor): Promise<TileFileDetails> {
  await disableTrustedSchema(sql);
  const sampleData = await loadSampleTileData(sql);
  if (!sampleData) {
    throw new AppError('baseMapDamaged', 'The tiles table is empty');
  }
  if (!encodeTileImage(sampleData)) {
    throw new AppError(
      'baseMapNotRaster',
      'tile_data is not PNG, JPEG or WebP',
    );
  }
  await ensureTileIndex(sql);
  const scheme =
    (await loadMetadataValue(sql, 'scheme')) === 'xyz' ? 'xyz' : 'tms';
  const attributionHtml = await loadMetadataValue(sql, 'attribution');
  return {
    scheme,
    attribution: attributionHtml
      .replace(/<[^<>]*>/g, '')
      .replace(/&copy;/g, '©'),
    levels: baseMapSchema.shape.levels.parse(await loadTileLevels(sql, scheme)),
  };
}

/** Checks that path is an MBTiles file of images, indexes it if necessary, and describes it. */
export async function inspectTileFile(
  { openTileDatabase }: Adapters,
  path: string,
): Promise<TileFileDetails> {
  try {
    const database = createDatabase(await openTileDatabase(path));
    return await readDetails(database).finally(database.close);
  } catch (error) {
    if (error instanceof AppError || toAppError(error).code === 'storageFull') {
      throw error;
    }
    // toAppError would report a damaged file as damage to the app's own database.
    const message = String(error);
    throw new AppError(
      FOREIGN_FILE_PATTERN.test(message)
        ? 'baseMapUnsupported'
        : 'baseMapDamaged',
      message,
    );
  }
}
