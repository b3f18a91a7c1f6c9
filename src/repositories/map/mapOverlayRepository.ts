import type { SqlExecutor } from '../../database/database';
import { selectValidRows } from '../../database/tables';
import {
  mapOverlaySchema,
  type MapOverlay,
  type MapOverlayChanges,
} from '../../domain/map/mapOverlay';

/** Lists the overlays in import order. */
export function listMapOverlays(sql: SqlExecutor): Promise<MapOverlay[]> {
  return selectValidRows(
    sql,
    mapOverlaySchema,
    'SELECT data FROM map_overlays ORDER BY rowid',
  );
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
