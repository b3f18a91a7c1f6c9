import { deleteRows } from '../../database/tables';
import {
  mapOverlaySchema,
  type MapOverlayChanges,
} from '../../domain/map/mapOverlay';
import { updateMapOverlayRow } from '../../repositories/map/mapOverlayRepository';
import type { AppServices } from '../../services/appServices';
import { runUndoableTransaction } from '../../services/storage/undo';

/** Of columns, it changes only the given members. null clears one. */
export async function updateMapOverlay(
  { database }: AppServices,
  { id, ...changes }: MapOverlayChanges & { id: string },
): Promise<void> {
  const nameSchema = mapOverlaySchema.shape.name.optional();
  const name = nameSchema.parse(changes.name?.trim());
  await updateMapOverlayRow(database, id, { ...changes, name });
}

/** Returns the id of the Undo. */
export function removeMapOverlay(
  { database }: AppServices,
  overlayId: string,
): Promise<string> {
  return runUndoableTransaction(database, sql =>
    deleteRows(sql, 'map_overlays', [overlayId]),
  );
}
