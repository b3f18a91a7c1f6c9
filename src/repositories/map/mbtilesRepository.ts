import type { SqlExecutor } from '../../database/database';
import type { BaseMap } from '../../domain/map/baseMap';
import type { Tile, TileRange } from '../../domain/map/tiles';

const MAX_TILE_ZOOM = 24;
const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

/** Converts y to the file's tile_row, or back. */
function convertRow(
  scheme: BaseMap['scheme'],
  zoom: number,
  row: number,
): number {
  return scheme === 'tms' ? 2 ** zoom - 1 - row : row;
}

async function selectTileData(
  sql: SqlExecutor,
  query: string,
  parameters: number[] = [],
) {
  const [row] = await sql.execute<{ tile_data: ArrayBuffer | null }>(
    query,
    parameters,
  );
  return row?.tile_data ? new Uint8Array(row.tile_data) : null;
}

/** The file comes from outside the app, so its schema may call no function with side effects. */
export async function disableTrustedSchema(sql: SqlExecutor): Promise<void> {
  await sql.execute('PRAGMA trusted_schema = OFF');
}

/** The phone's SQLite library cannot open a file read-only. */
export async function disableWrites(sql: SqlExecutor): Promise<void> {
  await sql.execute('PRAGMA query_only = ON');
}

/** The format makes the index optional, and without one each tile costs a scan of the file. */
export async function ensureTileIndex(sql: SqlExecutor): Promise<void> {
  const entries = await sql.execute<{ type: string }>(
    "SELECT type FROM sqlite_schema WHERE tbl_name = 'tiles'",
  );
  if (entries.length === 1 && entries[0]?.type === 'table') {
    await sql.execute(
      'CREATE INDEX tiles_by_position ON tiles (zoom_level, tile_column, tile_row)',
    );
  }
}

/** Returns an empty string when the file has no such entry. */
export async function loadMetadataValue(
  sql: SqlExecutor,
  name: string,
): Promise<string> {
  const [row] = await sql.execute<{ text: string | null }>(
    'SELECT CAST(value AS TEXT) AS text FROM metadata WHERE name = ?',
    [name],
  );
  return row?.text ?? '';
}

/** Reads the extents from the tiles, because the metadata often omits or overstates them. */
export async function loadTileLevels(
  sql: SqlExecutor,
  scheme: BaseMap['scheme'],
): Promise<TileRange[]> {
  const levels = await sql.execute<TileRange>(
    `SELECT zoom_level AS zoom, min(tile_column) AS minX, max(tile_column) AS maxX,
      min(tile_row) AS minY, max(tile_row) AS maxY
    FROM tiles WHERE zoom_level BETWEEN 0 AND ? GROUP BY 1 ORDER BY 1`,
    [MAX_TILE_ZOOM],
  );
  return levels.map(level => {
    const edges = [level.minY, level.maxY].map(row =>
      convertRow(scheme, level.zoom, row),
    );
    return { ...level, minY: Math.min(...edges), maxY: Math.max(...edges) };
  });
}

export function loadSampleTileData(
  sql: SqlExecutor,
): Promise<Uint8Array | null> {
  return selectTileData(
    sql,
    'SELECT tile_data FROM tiles WHERE length(tile_data) > 0 LIMIT 1',
  );
}

export function loadTileData(
  sql: SqlExecutor,
  scheme: BaseMap['scheme'],
  { zoom, x, y }: Tile,
): Promise<Uint8Array | null> {
  return selectTileData(sql, TILE_QUERY, [
    zoom,
    x,
    convertRow(scheme, zoom, y),
  ]);
}
