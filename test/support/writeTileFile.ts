import { Database } from 'node-sqlite3-wasm';

/** A green picture of one pixel. */
export const PNG_TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M/wHwAEBgIApD5fRAAAAABJRU5ErkJggg==',
  'base64',
);

const TILE_COLUMNS =
  'zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB';
const TILE_KEY = 'UNIQUE (zoom_level, tile_column, tile_row)';
const LAYOUTS = {
  table: `CREATE TABLE tiles (${TILE_COLUMNS}, ${TILE_KEY})`,
  unindexed: `CREATE TABLE tiles (${TILE_COLUMNS})`,
  view: `CREATE TABLE images (${TILE_COLUMNS}, ${TILE_KEY}); CREATE VIEW tiles AS SELECT * FROM images`,
};

/** Returns the tile that holds a point, without the app's projection. y counts from the north. */
export function locateTile({ lat, lng }, zoom) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return {
    zoom,
    x: Math.floor(((lng + 180) / 360) * 2 ** zoom),
    y: Math.floor(((1 - mercatorY) / 2) * 2 ** zoom),
  };
}

/** Writes an MBTiles file. A tile without data is PNG_TILE followed by its own `zoom/x/y`. */
export function writeTileFile(
  path,
  tiles,
  { layout = 'table', metadata = {} } = {},
) {
  const database = new Database(path);
  database.exec(
    `BEGIN; CREATE TABLE metadata (name TEXT, value TEXT); ${LAYOUTS[layout]}`,
  );
  for (const entry of Object.entries(metadata)) {
    database.run('INSERT INTO metadata VALUES (?, ?)', entry);
  }
  for (const { zoom, x, y, data } of tiles) {
    database.run(
      `INSERT INTO ${layout === 'view' ? 'images' : 'tiles'} VALUES (?, ?, ?, ?)`,
      [
        zoom,
        x,
        metadata.scheme === 'xyz' ? y : 2 ** zoom - 1 - y,
        data ?? Buffer.concat([PNG_TILE, Buffer.from(`${zoom}/${x}/${y}`)]),
      ],
    );
  }
  database.exec('COMMIT');
  database.close();
  return path;
}
