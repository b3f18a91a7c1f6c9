import type { SqlExecutor } from '../../database/database';
import { mergeBounds, type Bounds } from '../../domain/map/bounds';
import type { RecordCluster } from '../../domain/map/clusters';
import type { DateRange } from '../../domain/time/dateRange';
import { listMapOverlays } from './mapOverlayRepository';

/** A release point without a release time takes the date of its rescue. */
export const RELEASE_DATE = 'ifnull(release_date, local_date)';

/** Without dateRange, the limits also include the empty date of a damaged record. */
export function listDateLimits(dateRange: DateRange | undefined): string[] {
  return [dateRange?.startDate ?? '', dateRange?.endDate ?? '9999-12-31'];
}

// CROSS JOIN fixes the loop order, so each cell is one range scan of the index.
function buildPointQuery(
  indexName: string,
  lat: string,
  lng: string,
  date: string,
): string {
  return `SELECT row_id, ${lat} AS lat, ${lng} AS lng
  FROM json_each(?1) AS cell CROSS JOIN records INDEXED BY ${indexName}
  WHERE ${lat} >= cell.value ->> 'south' AND ${lat} < cell.value ->> 'north'
    AND ${lng} >= cell.value ->> 'west' AND ${lng} < cell.value ->> 'east'
    AND records.type IN (SELECT value FROM json_each(?2)) AND ${date} BETWEEN ?3 AND ?4`;
}

const CLUSTER_POINTS = `(${buildPointQuery('records_by_latitude', 'lat', 'lng', 'local_date')}
  UNION ALL ${buildPointQuery('releases_by_latitude', 'release_lat', 'release_lng', RELEASE_DATE)})`;

function listClusterParameters({
  cells,
  recordTypes,
  dateRange,
}: RecordCluster) {
  return [
    JSON.stringify(cells),
    JSON.stringify(recordTypes),
    ...listDateLimits(dateRange),
  ];
}

// SQLite reads only one index entry for a query with a single min or max.
const RECORD_BOUNDS_QUERY = `SELECT (SELECT min(lng) FROM records WHERE lng IS NOT NULL) AS west,
    (SELECT min(lat) FROM records WHERE lat IS NOT NULL) AS south,
    (SELECT max(lng) FROM records WHERE lng IS NOT NULL) AS east,
    (SELECT max(lat) FROM records WHERE lat IS NOT NULL) AS north
  WHERE west IS NOT NULL
  UNION ALL SELECT min(release_lng), min(release_lat), max(release_lng), max(release_lat)
  FROM records WHERE release_lat IS NOT NULL HAVING count(*) > 0`;

/** Returns the bounds of all records, or else of the visible overlays, or else null. */
export async function loadContentBounds(
  sql: SqlExecutor,
): Promise<Bounds | null> {
  let boundsList = await sql.execute<Bounds>(RECORD_BOUNDS_QUERY);
  if (boundsList.length === 0) {
    boundsList = (await listMapOverlays(sql))
      .filter(({ isVisible }) => isVisible)
      .map(({ bounds }) => bounds);
  }
  return boundsList.length > 0 ? mergeBounds(boundsList) : null;
}

/** Returns the bounds of the records of cluster, or null when they no longer exist. */
export async function loadClusterBounds(
  sql: SqlExecutor,
  cluster: RecordCluster,
): Promise<Bounds | null> {
  const [bounds] = await sql.execute<Bounds>(
    `SELECT min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
    FROM ${CLUSTER_POINTS} HAVING count(*) > 0`,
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
    `SELECT id FROM records WHERE row_id IN (SELECT row_id FROM ${CLUSTER_POINTS})
    ORDER BY local_date DESC, local_time DESC, row_id DESC LIMIT ? OFFSET ?`,
    [...listClusterParameters(cluster), limit, offset],
  );
  return rows.map(({ id }) => id);
}
