import type { FileSystem } from '../../adapters/files';
import type { Database } from '../../database/database';
import { listUnusedStoreIds } from '../../repositories/storage/storeRepository';
import { deleteUndoRows } from '../../repositories/storage/undoRepository';
import { deleteStores } from './deleteStores';
import { getTemporaryRoot, removeArchiveRows } from './directories';
import type { FileStore } from './fileStore';
import { listAbandonedTransfers } from './resumableTransfers';

/**
 * Lists what previous launches left behind, and returns a function that deletes it. The list is
 * made before the UI starts, so the slow deletion can run later beside the user's work.
 */
export async function prepareStorageSweep(
  database: Database,
  files: FileSystem,
  fileStore: FileStore,
): Promise<() => Promise<void>> {
  const [temporaryNames, abandonedTransfers, unusedStoreIds] =
    await Promise.all([
      files.listDirectory(getTemporaryRoot(files)),
      listAbandonedTransfers(database, files),
      listUnusedStoreIds(database),
      // On a full disk this write fails, and the app must open all the same.
      deleteUndoRows(database, null).catch(() => undefined),
    ]);

  return async function sweepStorage() {
    for (const name of temporaryNames) {
      await files.removePath(`${getTemporaryRoot(files)}/${name}`);
    }
    for (const directory of abandonedTransfers) {
      await files.removePath(directory);
    }
    await fileStore.runExclusive(() =>
      removeArchiveRows(files, fileStore.getDirectory()),
    );
    const previousIds = await fileStore.listPreviousFileIds();
    await fileStore.deleteUnreferencedFiles(previousIds);
    await deleteStores(database, files, fileStore, unusedStoreIds);
  };
}
