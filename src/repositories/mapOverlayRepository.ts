import type { SqlExecutor } from '../database/database';
import { calculateBounds } from '../domain/map/bounds';
import {
  listVertices,
  type MapOverlay,
  type MapOverlayChanges,
  type MapOverlaySummary,
} from '../domain/map/mapOverlay';
import { selectJsonRows } from './selectJsonRows';

/** Lists the overlays in import order, without reading their geometry. */
export function listMapOverlays(
  sql: SqlExecutor,
): Promise<MapOverlaySummary[]> {
  return selectJsonRows(sql, 'SELECT data FROM map_overlays ORDER BY rowid');
}

export async function loadMapOverlay(
  sql: SqlExecutor,
  overlayId: string,
): Promise<MapOverlay | null> {
  const [row] = await sql.execute<{ data: string; geo_json: string }>(
    `SELECT data, geo_json FROM map_overlays
    JOIN map_overlay_geometries ON overlay_id = id WHERE id = ?`,
    [overlayId],
  );
  if (!row) {
    return null;
  }
  const { id, name, isVisible, createdAt } = JSON.parse(row.data);
  return { id, name, isVisible, createdAt, geoJson: JSON.parse(row.geo_json) };
}

/** Inserts a validated overlay. Needs a transaction. */
export async function writeMapOverlay(
  sql: SqlExecutor,
  { geoJson, ...details }: MapOverlay,
): Promise<MapOverlaySummary> {
  const vertices = listVertices(geoJson);
  const summary: MapOverlaySummary = {
    ...details,
    bounds: calculateBounds(vertices),
    vertexCount: vertices.length,
  };
  await sql.execute('INSERT INTO map_overlays (id, data) VALUES (?, ?)', [
    details.id,
    JSON.stringify(summary),
  ]);
  await sql.execute(
    'INSERT INTO map_overlay_geometries (overlay_id, geo_json) VALUES (?, ?)',
    [details.id, JSON.stringify(geoJson)],
  );
  return summary;
}

export async function updateMapOverlayRow(
  sql: SqlExecutor,
  overlayId: string,
  changes: MapOverlayChanges,
): Promise<void> {
  await sql.execute(
    'UPDATE map_overlays SET data = json_patch(data, ?) WHERE id = ?',
    [JSON.stringify(changes), overlayId],
  );
}

/** Deletes the overlay; its geometry follows by cascade. */
export async function deleteMapOverlayRow(
  sql: SqlExecutor,
  overlayId: string,
): Promise<void> {
  await sql.execute('DELETE FROM map_overlays WHERE id = ?', [overlayId]);
}
