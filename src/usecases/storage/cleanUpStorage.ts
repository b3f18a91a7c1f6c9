import { deleteRows } from '../../database/tables';
import type { DamagedRow } from '../../repositories/storage/userRowRepository';
import type { AppServices } from '../../services/appServices';
import { deleteStores } from '../../services/storage/deleteStores';
import {
  listRemovableFiles,
  type RemovableCategory,
} from '../../services/storage/measureStorage';
import { runUndoableTransaction } from '../../services/storage/undo';

/** Deletes the files of category. A photo that a record lacks is taken from them first. */
export async function deleteRemovableFiles(
  services: AppServices,
  category: RemovableCategory,
): Promise<void> {
  const { adapters, database, fileStore } = services;
  const removableFiles = await listRemovableFiles(services);
  const { storeIds, directories } = removableFiles[category];
  await deleteStores(database, adapters.files, fileStore, storeIds);
  for (const directory of directories) {
    await adapters.files.removePath(directory);
  }
}

/** Returns the id of the Undo. */
export function deleteDamagedRows(
  { database }: AppServices,
  rows: readonly DamagedRow[],
): Promise<string> {
  return runUndoableTransaction(database, async sql => {
    for (const { tableName, id } of rows) {
      await deleteRows(sql, tableName, [id]);
    }
  });
}
