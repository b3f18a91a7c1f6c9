import type { SqlExecutor } from '../database/database';
import { mergeBounds, type Bounds } from '../domain/map/bounds';
import type { RecordCluster } from '../domain/map/clusters';
import { listMapOverlays } from './mapOverlayRepository';

// CROSS JOIN fixes the loop order, so each cell is one range scan of the index.
const CLUSTER_RECORDS = `json_each(?) AS cell CROSS JOIN records INDEXED BY records_by_latitude
  WHERE lat >= cell.value ->> 'south' AND lat < cell.value ->> 'north'
    AND lng >= cell.value ->> 'west' AND lng < cell.value ->> 'east'
    AND records.type IN (SELECT value FROM json_each(?))`;

function listClusterParameters({ cells, recordTypes }: RecordCluster) {
  return [JSON.stringify(cells), JSON.stringify(recordTypes)];
}

async function loadRecordBounds(sql: SqlExecutor): Promise<Bounds | null> {
  // SQLite reads only one index entry for a query with a single min or max.
  const [bounds] = await sql.execute<Bounds>(
    `SELECT (SELECT min(lng) FROM records WHERE lng IS NOT NULL) AS west,
      (SELECT min(lat) FROM records WHERE lat IS NOT NULL) AS south,
      (SELECT max(lng) FROM records WHERE lng IS NOT NULL) AS east,
      (SELECT max(lat) FROM records WHERE lat IS NOT NULL) AS north
    WHERE west IS NOT NULL`,
  );
  return bounds ?? null;
}

/** Returns the bounds of all records, or else of the visible overlays, or else null. */
export async function loadContentBounds(
  sql: SqlExecutor,
): Promise<Bounds | null> {
  const recordBounds = await loadRecordBounds(sql);
  if (recordBounds) {
    return recordBounds;
  }
  const overlays = (await listMapOverlays(sql)).filter(
    ({ isVisible }) => isVisible,
  );
  return overlays.length > 0
    ? mergeBounds(overlays.map(({ bounds }) => bounds))
    : null;
}

/** Returns the bounds of the records of cluster, or null when they no longer exist. */
export async function loadClusterBounds(
  sql: SqlExecutor,
  cluster: RecordCluster,
): Promise<Bounds | null> {
  const [bounds] = await sql.execute<Bounds>(
    `SELECT min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
    FROM ${CLUSTER_RECORDS} HAVING count(*) > 0`,
    listClusterParameters(cluster),
  );
  return bounds ?? null;
}

/** Lists one page of the ids of the records of cluster, newest first. */
export async function listClusterRecordIds(
  sql: SqlExecutor,
  cluster: RecordCluster,
  { limit, offset }: { limit: number; offset: number },
): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    `SELECT records.id FROM ${CLUSTER_RECORDS}
    ORDER BY local_date DESC, local_time DESC, row_id DESC LIMIT ? OFFSET ?`,
    [...listClusterParameters(cluster), limit, offset],
  );
  return rows.map(({ id }) => id);
}
