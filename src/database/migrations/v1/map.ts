/** The grid levels of src/domain/map/cellGrid.ts that map_cells holds, from 78 km to 150 m. */
export const STORED_CELL_LEVELS = [9, 12, 15, 18];
/** Coordinates are summed as integers, so a deletion leaves no rounding error. */
export const UNITS_PER_DEGREE = 10_000_000;

type TriggerRow = 'new' | 'old';

/** One statement serves all levels, because SQLite compiles a trigger again for every save. */
function createCellStatements(row: TriggerRow): string {
  const sign = row === 'new' ? '+' : '-';
  const levels = `json_each('${JSON.stringify(STORED_CELL_LEVELS)}')`;
  const sizeDeg = '(360.0 / (1 << value))';
  const key = `value, CAST((${row}.lat + 90) / ${sizeDeg} AS INTEGER),
    CAST((${row}.lng + 180) / ${sizeDeg} AS INTEGER), ${row}.type`;
  return `INSERT INTO map_cells SELECT ${key}, ${sign}1, ${sign}${row}.row_id,
      ${sign}round(${row}.lat * ${UNITS_PER_DEGREE}), ${sign}round(${row}.lng * ${UNITS_PER_DEGREE})
    FROM ${levels} WHERE true
    ON CONFLICT DO UPDATE SET
      record_count = record_count + excluded.record_count, row_id_sum = row_id_sum + excluded.row_id_sum,
      lat_sum = lat_sum + excluded.lat_sum, lng_sum = lng_sum + excluded.lng_sum;`;
}

/** Returns a trigger that adds the new row to its cells, or subtracts the old one. */
function createCellTrigger(
  name: string,
  event: string,
  row: TriggerRow,
  condition = 'true',
): string {
  return `CREATE TRIGGER ${name} AFTER ${event} ON records
  WHEN ${row}.lat IS NOT NULL AND ${condition} BEGIN
    ${createCellStatements(row)}
  END`;
}

const IS_MOVED = '(old.lat, old.lng) IS NOT (new.lat, new.lng)';

export const MAP_SCHEMA = [
  'CREATE INDEX records_by_latitude ON records (lat, lng, type) WHERE lat IS NOT NULL',
  'CREATE INDEX records_by_longitude ON records (lng) WHERE lng IS NOT NULL',

  // Makes a zoomed-out view independent of the number of records.
  // In a cell with one record, row_id_sum is that record's row_id.
  `CREATE TABLE map_cells (
    level INTEGER NOT NULL,
    y INTEGER NOT NULL,
    x INTEGER NOT NULL,
    type TEXT NOT NULL,
    record_count INTEGER NOT NULL,
    row_id_sum INTEGER NOT NULL,
    lat_sum INTEGER NOT NULL,
    lng_sum INTEGER NOT NULL,
    PRIMARY KEY (level, y, x, type)
  ) STRICT, WITHOUT ROWID`,
  createCellTrigger('add_inserted_location', 'INSERT', 'new'),
  createCellTrigger('subtract_deleted_location', 'DELETE', 'old'),
  createCellTrigger(
    'add_updated_location',
    'UPDATE OF lat, lng',
    'new',
    IS_MOVED,
  ),
  createCellTrigger(
    'subtract_updated_location',
    'UPDATE OF lat, lng',
    'old',
    IS_MOVED,
  ),
  `CREATE TRIGGER delete_empty_cell AFTER UPDATE OF record_count ON map_cells
  WHEN new.record_count = 0 BEGIN
    DELETE FROM map_cells WHERE (level, y, x, type) = (new.level, new.y, new.x, new.type);
  END`,

  'CREATE TABLE map_overlays (id TEXT PRIMARY KEY, data TEXT NOT NULL CHECK (json_valid(data))) STRICT',
  // A separate table, so that renaming or hiding an overlay does not rewrite megabytes.
  `CREATE TABLE map_overlay_geometries (
    overlay_id TEXT PRIMARY KEY REFERENCES map_overlays (id) ON DELETE CASCADE,
    geo_json TEXT NOT NULL
  ) STRICT`,
];
