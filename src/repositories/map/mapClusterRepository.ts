import type { SqlExecutor } from '../../database/database';
import {
  STORED_CELL_LEVELS,
  UNITS_PER_DEGREE,
} from '../../database/migrations/v1/map';
import { countDates } from '../../domain/diary/calendarDates';
import type { Bounds } from '../../domain/map/bounds';
import {
  getCellBounds,
  getCellRange,
  getCellSizeDeg,
} from '../../domain/map/cellGrid';
import { mergeCellGroups, type CellGroup } from '../../domain/map/cellGroups';
import {
  MAX_CLUSTER_COUNT,
  selectClusterLevel,
  type MapFilter,
  type RecordCluster,
} from '../../domain/map/clusters';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import { sumBy } from '../../domain/numbers';
import { RECORD_TYPES } from '../../domain/records/record';
import type { DateRange } from '../../domain/time/dateRange';
import { listDateLimits, RELEASE_DATE } from './mapRecordRepository';

/** With few records in view, cells are 8 times narrower, so only overlapping pins are merged. */
const SPARSE_LEVEL_OFFSET = 3;
/** Up to this length, the rows of a period are fewer to read than the index entries of a wide view. */
const MAX_SHORT_PERIOD_DAYS = 31;

interface ClusterRow {
  cell_x: number;
  cell_y: number;
  total_count: number;
  mean_lat: number;
  mean_lng: number;
  types: string;
  record_id: string | null;
  is_release: number;
  /** The cell of the rescues of release points. Null when they are outside the period. */
  origin_x: number | null;
  origin_y: number;
  lat: number;
  lng: number;
}

// In each query ?1 to ?4 are the cell range, ?5 the record types, ?6 the size of a cell in degrees,
// and ?7 and ?8 the first and last date.
function buildStoredCellQuery(storedLevel: number, level: number): string {
  const sideCount = 2 ** (storedLevel - level);
  return `SELECT x / ${sideCount}, y / ${sideCount}, sum(record_count),
    total(lat_sum) / sum(record_count) / ${UNITS_PER_DEGREE},
    total(lng_sum) / sum(record_count) / ${UNITS_PER_DEGREE},
    group_concat(DISTINCT type), sum(row_id_sum)
  FROM map_cells
  WHERE level = ${storedLevel} AND x >= ?1 * ${sideCount} AND x < (?2 + 1) * ${sideCount}
    AND y >= ?3 * ${sideCount} AND y < (?4 + 1) * ${sideCount}`;
}

function buildRecordQuery(dateRange: DateRange | undefined): string {
  const isShortPeriod =
    dateRange && countDates(dateRange) <= MAX_SHORT_PERIOD_DAYS;
  return `SELECT CAST((lng + 180) / ?6 AS INTEGER), CAST((lat + 90) / ?6 AS INTEGER),
    count(*), avg(lat), avg(lng), group_concat(DISTINCT type), sum(row_id)
  FROM records INDEXED BY ${isShortPeriod ? 'records_by_time' : 'records_by_latitude'}
  WHERE lng >= ?1 * ?6 - 180 AND lng < (?2 + 1) * ?6 - 180
    AND lat >= ?3 * ?6 - 90 AND lat < (?4 + 1) * ?6 - 90 AND local_date BETWEEN ?7 AND ?8`;
}

const RELEASE_QUERY = `SELECT CAST((release_lng + 180) / ?6 AS INTEGER), CAST((release_lat + 90) / ?6 AS INTEGER),
    count(*), avg(release_lat), avg(release_lng), type, sum(row_id), true,
    iif(local_date BETWEEN ?7 AND ?8, CAST((lng + 180) / ?6 AS INTEGER), NULL) AS origin_x,
    CAST((lat + 90) / ?6 AS INTEGER) AS origin_y, lat, lng
  FROM records INDEXED BY releases_by_latitude
  WHERE release_lng >= ?1 * ?6 - 180 AND release_lng < (?2 + 1) * ?6 - 180
    AND release_lat >= ?3 * ?6 - 90 AND release_lat < (?4 + 1) * ?6 - 90
    AND ${RELEASE_DATE} BETWEEN ?7 AND ?8`;

const TYPE_CONDITION = 'type IN (SELECT value FROM json_each(?5))';

/** Reads at most two index entries for each record type. */
async function hasRecordOutsidePeriod(
  sql: SqlExecutor,
  { recordTypes, dateRange }: MapFilter,
): Promise<boolean> {
  const query = `SELECT 1 FROM records INDEXED BY records_by_time
    WHERE type IN (SELECT value FROM json_each(?1)) AND local_date`;
  const rows = await sql.execute(
    `${query} < ?2 UNION ALL ${query} > ?3 LIMIT 1`,
    [JSON.stringify(recordTypes), ...listDateLimits(dateRange)],
  );
  return rows.length > 0;
}

async function loadCells(
  sql: SqlExecutor,
  bounds: Bounds,
  level: number,
  filter: MapFilter,
): Promise<CellGroup[]> {
  const { recordTypes, dateRange } = filter;
  const { minX, maxX, minY, maxY } = getCellRange(bounds, level);
  // The stored cells hold no dates, so they serve only a period that hides no record.
  const storedLevel =
    !(dateRange && (await hasRecordOutsidePeriod(sql, filter))) &&
    STORED_CELL_LEVELS.find(candidate => candidate >= level);
  // One statement, because the pins would wait for a render between two.
  const rows = await sql.execute<ClusterRow>(
    `WITH clusters (cell_x, cell_y, total_count, mean_lat, mean_lng, types, row_id_sum,
      is_release, origin_x, origin_y, lat, lng) AS (
      SELECT *, false, NULL, NULL, NULL, NULL FROM (
        ${storedLevel ? buildStoredCellQuery(storedLevel, level) : buildRecordQuery(dateRange)}
        AND ${TYPE_CONDITION} GROUP BY 2, 1
      ) UNION ALL ${RELEASE_QUERY} AND ${TYPE_CONDITION} GROUP BY 1, 2, origin_x, origin_y
    )
    SELECT *, (SELECT id FROM records WHERE total_count = 1 AND row_id = row_id_sum) AS record_id
    FROM clusters`,
    [
      minX,
      maxX,
      minY,
      maxY,
      JSON.stringify(recordTypes),
      getCellSizeDeg(level),
      ...listDateLimits(dateRange),
    ],
  );
  return rows.map(row => ({
    cluster: {
      coordinates: { lat: row.mean_lat, lng: row.mean_lng },
      recordCount: row.total_count,
      recordTypes: RECORD_TYPES.filter(type =>
        row.types.split(',').includes(type),
      ),
      dateRange,
      recordId: row.record_id,
      isRelease: Boolean(row.is_release),
      cells: [getCellBounds(row.cell_x, row.cell_y, level)],
    },
    ...(row.origin_x !== null && {
      origin: {
        cell: getCellBounds(row.origin_x, row.origin_y, level),
        coordinates: { lat: row.lat, lng: row.lng },
      },
    }),
  }));
}

/** Returns at most MAX_CLUSTER_COUNT clusters that hold every point of filter in viewport. */
export async function loadRecordClusters(
  sql: SqlExecutor,
  viewport: Viewport,
  filter: MapFilter,
): Promise<RecordCluster[]> {
  const bounds = getViewportBounds(viewport);
  const level = selectClusterLevel(viewport);
  let groups = await loadCells(sql, bounds, level, filter);
  const clusters = groups.map(({ cluster }) => cluster);
  if (
    clusters.some(cluster => cluster.recordCount > 1 || cluster.isRelease) &&
    sumBy(clusters, cluster => cluster.recordCount) <= MAX_CLUSTER_COUNT
  ) {
    groups = await loadCells(sql, bounds, level + SPARSE_LEVEL_OFFSET, filter);
  }
  return mergeCellGroups(groups, viewport);
}
