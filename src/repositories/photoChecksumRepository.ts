import type { SqlExecutor } from '../database/database';

/** Returns the SHA-256 that a record or draft holds for photoId, or null when none references it. */
export async function loadPhotoChecksum(
  sql: SqlExecutor,
  photoId: string,
): Promise<string | null> {
  const [row] = await sql.execute<{ sha256: string }>(
    `SELECT sha256 FROM photos WHERE id = ?
    UNION ALL
    SELECT photo.value ->> 'sha256' FROM drafts, json_each(drafts.data, '$.photos') AS photo
    WHERE photo.value ->> 'id' = ?
    LIMIT 1`,
    [photoId, photoId],
  );
  return row?.sha256 ?? null;
}
