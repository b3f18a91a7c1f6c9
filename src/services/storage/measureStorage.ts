import { loadPendingOperation } from '../../repositories/backup/backupRepository';
import { measureStoredData } from '../../repositories/storage/fileRepository';
import { listUnusedStoreIds } from '../../repositories/storage/storeRepository';
import type { AppServices } from '../appServices';
import { getBaseMapRoot } from '../map/baseMaps/tileReader';
import {
  getKeptDatabaseRoot,
  hasKeptDatabase,
} from '../recovery/keptDatabases';
import {
  getStoreDirectory,
  getStoreRoot,
  getThumbnailDirectory,
  measureDirectory,
} from './directories';
import { listDownloadDirectories } from './resumableTransfers';

export const REMOVABLE_CATEGORIES = ['leftovers', 'recoveryFiles'] as const;
export const STORAGE_CATEGORIES = [
  'photos',
  'records',
  'geometry',
  'baseMaps',
  'thumbnails',
  'pendingUpload',
  ...REMOVABLE_CATEGORIES,
] as const;
export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];
export type RemovableCategory = (typeof REMOVABLE_CATEGORIES)[number];

interface RemovableFiles {
  storeIds: string[];
  directories: string[];
}

/** A store that the database does not name belongs to a kept database, as long as there is one. */
export async function listRemovableFiles({
  adapters: { files },
  database,
  fileStore,
}: AppServices): Promise<Record<RemovableCategory, RemovableFiles>> {
  const keptRoot = getKeptDatabaseRoot(files);
  const storeIds = (await files.listDirectory(getStoreRoot(files))).filter(
    id =>
      id !== fileStore.getStoreId() &&
      getStoreDirectory(files, id) !== keptRoot,
  );
  const leftoverIds = (await hasKeptDatabase(files))
    ? await listUnusedStoreIds(database)
    : storeIds;
  return {
    leftovers: {
      storeIds: leftoverIds,
      directories: await listDownloadDirectories(files),
    },
    recoveryFiles: {
      storeIds: storeIds.filter(id => !leftoverIds.includes(id)),
      directories: [keptRoot],
    },
  };
}

/** Returns the bytes that each category takes, and those that the phone has free. */
export async function measureStorage(services: AppServices) {
  const { adapters, database, fileStore } = services;
  const { files } = adapters;
  const { leftovers, recoveryFiles } = await listRemovableFiles(services);
  const upload = await loadPendingOperation(database, 'upload');

  async function measureRemovable({ storeIds, directories }: RemovableFiles) {
    let totalBytes = 0;
    for (const directory of [
      ...storeIds.map(id => getStoreDirectory(files, id)),
      ...directories,
    ]) {
      totalBytes += await measureDirectory(files, directory);
    }
    return totalBytes;
  }

  const bytesByCategory: Record<StorageCategory, number> = {
    ...(await measureStoredData(database)),
    baseMaps: await measureDirectory(files, getBaseMapRoot(files)),
    thumbnails: await measureDirectory(
      files,
      getThumbnailDirectory(files, fileStore.getStoreId()),
    ),
    pendingUpload: upload?.archive.sizeBytes ?? 0,
    leftovers: await measureRemovable(leftovers),
    recoveryFiles: await measureRemovable(recoveryFiles),
  };
  return { bytesByCategory, freeBytes: await files.getFreeBytes() };
}
