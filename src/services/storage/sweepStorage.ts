import type { FileSystem } from '../../adapters/files';
import type { Database } from '../../database/database';
import { countPhotosExcept } from '../../repositories/photoRepository';
import {
  deleteStoreRow,
  listStoreIds,
} from '../../repositories/storeRepository';
import {
  getStoreDirectory,
  getTemporaryRoot,
  getThumbnailDirectory,
  RESUMABLE_DIRECTORY_NAME,
} from './directories';
import type { PhotoStore } from './photoStore';
import { removeArchiveRows } from './removeArchiveRows';
import { listAbandonedTransfers } from './resumableTransfers';

/**
 * Lists what earlier launches left behind, and returns a function that deletes it. The list is
 * made before the UI starts, so the slow deletion can run later beside the user's work.
 */
export async function prepareStorageSweep(
  database: Database,
  files: FileSystem,
  photoStore: PhotoStore,
): Promise<() => Promise<void>> {
  const temporaryNames = await files.listDirectory(getTemporaryRoot(files));
  const abandonedTransfers = temporaryNames.includes(RESUMABLE_DIRECTORY_NAME)
    ? await listAbandonedTransfers(database, files)
    : [];
  const stagedStoreIds = await listStoreIds(database, 'staged');
  const retiredStoreIds = await listStoreIds(database, 'retired');

  async function deleteStores(storeIds: readonly string[]): Promise<void> {
    for (const storeId of storeIds) {
      await files.removePath(getThumbnailDirectory(files, storeId));
      await files.removePath(getStoreDirectory(files, storeId));
      await deleteStoreRow(database, storeId);
    }
  }

  return async function sweepStorage() {
    for (const name of temporaryNames.filter(
      entry => entry !== RESUMABLE_DIRECTORY_NAME,
    )) {
      await files.removePath(`${getTemporaryRoot(files)}/${name}`);
    }
    for (const directory of abandonedTransfers) {
      await files.removePath(directory);
    }
    await deleteStores(stagedStoreIds);
    await photoStore.runExclusive(() =>
      removeArchiveRows(
        files,
        getStoreDirectory(files, photoStore.getStoreId()),
      ),
    );
    const { allIds, earlierIds } = await photoStore.listPhotoIds();
    await photoStore.deleteUnreferencedPhotos(earlierIds);
    if (
      retiredStoreIds.length > 0 &&
      (await countPhotosExcept(database, allIds)) === 0
    ) {
      await deleteStores(retiredStoreIds);
    }
  };
}
