import { deleteRows, upsertRows } from '../../database/tables';
import { toDateTime } from '../../domain/time/dateTime';
import {
  volumeSettingsSchema,
  volumeTableSchema,
  type VolumeTable,
} from '../../domain/trees/volume';
import {
  loadPinnedMethods,
  pinCurrentMethods,
} from '../../repositories/trees/volumeRepository';
import type { AppServices } from '../../services/appServices';
import { runUndoableTransaction } from '../../services/storage/undo';

export async function saveVolumeTable(
  { database }: AppServices,
  table: Omit<VolumeTable, 'updatedAt'>,
): Promise<void> {
  const updatedAt = toDateTime(new Date());
  const data = volumeTableSchema.parse({ ...table, updatedAt });
  await upsertRows(database, 'volume_tables', [{ id: data.id, data }]);
}

/** Returns the id of the Undo. */
export function deleteVolumeTable(
  { database }: AppServices,
  tableId: string,
): Promise<string> {
  return runUndoableTransaction(database, sql =>
    deleteRows(sql, 'volume_tables', [tableId]),
  );
}

export async function saveFormFactor(
  { database }: AppServices,
  formFactor: number,
): Promise<void> {
  const data = volumeSettingsSchema.parse({ id: 'volume', formFactor });
  await upsertRows(database, 'volume_settings', [{ id: data.id, data }]);
}

/** Makes the first statement of a tally keep its methods, so that a reprint equals the signed page. */
export function ensurePinnedMethods(
  { database }: AppServices,
  tallyId: string,
): Promise<void> {
  return database.runTransaction(async sql => {
    if (!(await loadPinnedMethods(sql, tallyId))) {
      await pinCurrentMethods(sql, tallyId);
    }
  });
}

/** Replaces the methods that a tally has kept, and returns the id of the Undo. */
export function applyCurrentMethods(
  { database }: AppServices,
  tallyId: string,
): Promise<string> {
  return runUndoableTransaction(database, sql =>
    pinCurrentMethods(sql, tallyId),
  );
}
