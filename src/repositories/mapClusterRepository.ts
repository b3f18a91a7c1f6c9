import type { SqlExecutor } from '../database/database';
import {
  STORED_CELL_LEVELS,
  UNITS_PER_DEGREE,
} from '../database/migrations/v1/map';
import type { Bounds } from '../domain/map/bounds';
import {
  getCellBounds,
  getCellRange,
  getCellSizeDeg,
} from '../domain/map/cellGrid';
import {
  MAX_CLUSTER_COUNT,
  mergeOverlappingClusters,
  selectClusterLevel,
  type RecordCluster,
} from '../domain/map/clusters';
import { getViewportBounds, type Viewport } from '../domain/map/viewport';
import { RECORD_TYPES, type RecordType } from '../domain/records/record';

/** With few records in view, cells are 8 times narrower, so only overlapping pins are merged. */
const SPARSE_LEVEL_OFFSET = 3;

interface ClusterRow {
  cell_x: number;
  cell_y: number;
  total_count: number;
  mean_lat: number;
  mean_lng: number;
  types: string;
  record_id: string | null;
}

// In both queries ?1 to ?4 are the cell range and ?5 the record types.
// Here ?6 is the number of stored cells along one side of a requested cell.
const STORED_CELL_QUERY = `SELECT CAST(x / ?6 AS INTEGER), CAST(y / ?6 AS INTEGER), sum(record_count),
    total(lat_sum) / sum(record_count) / ${UNITS_PER_DEGREE},
    total(lng_sum) / sum(record_count) / ${UNITS_PER_DEGREE},
    group_concat(DISTINCT type), sum(row_id_sum)
  FROM map_cells
  WHERE level = ?7 AND x >= ?1 * ?6 AND x < (?2 + 1) * ?6 AND y >= ?3 * ?6 AND y < (?4 + 1) * ?6`;

// Here ?6 is the size of a cell in degrees.
const RECORD_QUERY = `SELECT CAST((lng + 180) / ?6 AS INTEGER), CAST((lat + 90) / ?6 AS INTEGER),
    count(*), avg(lat), avg(lng), group_concat(DISTINCT type), sum(row_id)
  FROM records INDEXED BY records_by_latitude
  WHERE lng >= ?1 * ?6 - 180 AND lng < (?2 + 1) * ?6 - 180
    AND lat >= ?3 * ?6 - 90 AND lat < (?4 + 1) * ?6 - 90`;

async function loadCellClusters(
  sql: SqlExecutor,
  bounds: Bounds,
  level: number,
  recordTypes: readonly RecordType[],
): Promise<RecordCluster[]> {
  const { minX, maxX, minY, maxY } = getCellRange(bounds, level);
  const storedLevel = STORED_CELL_LEVELS.find(candidate => candidate >= level);
  const source = storedLevel
    ? {
        query: STORED_CELL_QUERY,
        parameters: [2 ** (storedLevel - level), storedLevel],
      }
    : { query: RECORD_QUERY, parameters: [getCellSizeDeg(level)] };
  const rows = await sql.execute<ClusterRow>(
    `WITH clusters (cell_x, cell_y, total_count, mean_lat, mean_lng, types, row_id_sum) AS (
      ${source.query} AND type IN (SELECT value FROM json_each(?5)) GROUP BY 2, 1
    )
    SELECT *, (SELECT id FROM records WHERE total_count = 1 AND row_id = row_id_sum) AS record_id
    FROM clusters`,
    [minX, maxX, minY, maxY, JSON.stringify(recordTypes), ...source.parameters],
  );
  return rows.map(row => ({
    coordinates: { lat: row.mean_lat, lng: row.mean_lng },
    recordCount: row.total_count,
    recordTypes: RECORD_TYPES.filter(type =>
      row.types.split(',').includes(type),
    ),
    recordId: row.record_id,
    cells: [getCellBounds(row.cell_x, row.cell_y, level)],
  }));
}

/** Returns at most MAX_CLUSTER_COUNT clusters that hold every record of recordTypes in viewport. */
export async function loadRecordClusters(
  sql: SqlExecutor,
  viewport: Viewport,
  recordTypes: readonly RecordType[],
): Promise<RecordCluster[]> {
  const bounds = getViewportBounds(viewport);
  const level = selectClusterLevel(viewport);
  const clusters = await loadCellClusters(sql, bounds, level, recordTypes);
  const recordCount = clusters.reduce(
    (sum, cluster) => sum + cluster.recordCount,
    0,
  );
  const isSparse =
    recordCount > clusters.length && recordCount <= MAX_CLUSTER_COUNT;
  return mergeOverlappingClusters(
    isSparse
      ? await loadCellClusters(
          sql,
          bounds,
          level + SPARSE_LEVEL_OFFSET,
          recordTypes,
        )
      : clusters,
    viewport.zoom,
  );
}
