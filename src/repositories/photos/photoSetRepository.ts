import type { SqlExecutor } from '../../database/database';
import { deleteRows, selectValidRows, upsertRows } from '../../database/tables';
import {
  photoSetSchema,
  type Photo,
  type PhotoSet,
} from '../../domain/photos/photo';

/** Returns at most limit sets, the newest first. */
export function listPhotoSets(
  sql: SqlExecutor,
  limit: number,
): Promise<PhotoSet[]> {
  return selectValidRows(
    sql,
    photoSetSchema,
    "SELECT data FROM photo_sets ORDER BY data ->> '$.photos[0].takenAt' DESC, rowid DESC LIMIT ?",
    [limit],
  );
}

/** Returns [] when there is no such set. */
export async function loadUnfiledPhotos(
  sql: SqlExecutor,
  photoSetId: string,
): Promise<Photo[]> {
  const [photoSet] = await selectValidRows(
    sql,
    photoSetSchema,
    'SELECT data FROM photo_sets WHERE id = ?',
    [photoSetId],
  );
  return photoSet?.photos ?? [];
}

/** Replaces the photos of the set. A set exists only while it has photos. */
export function writeUnfiledPhotos(
  sql: SqlExecutor,
  id: string,
  photos: readonly Photo[],
): Promise<void> {
  return photos.length > 0
    ? upsertRows(sql, 'photo_sets', [{ id, data: { id, photos } }])
    : deleteRows(sql, 'photo_sets', [id]);
}
