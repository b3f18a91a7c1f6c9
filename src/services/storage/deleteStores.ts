import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import { deleteRows } from '../../database/tables';
import { recordExternalChange } from '../../repositories/backup/backupRepository';
import { listReferencedFiles } from '../../repositories/storage/fileRepository';
import {
  getStoreDirectory,
  getThumbnailDirectory,
  listStoreFileIds,
} from './directories';
import { copyIntactFile, isFileIntact } from './durableFiles';
import type { FileStore } from './fileStore';

/** Copies each referenced file that the current store holds damaged or lacks from storeDirectory. */
async function recoverReferencedFiles(
  sql: SqlExecutor,
  files: FileSystem,
  fileStore: FileStore,
  storeDirectory: string,
): Promise<void> {
  const fileIds = new Set(await listStoreFileIds(files, storeDirectory));
  for (const file of fileIds.size > 0 ? await listReferencedFiles(sql) : []) {
    const isRepaired =
      fileIds.has(file.id) &&
      !(await isFileIntact(files, fileStore.getDirectory(), file)) &&
      (await fileStore.runExclusive(() =>
        copyIntactFile(files, file, storeDirectory, fileStore.getDirectory()),
      ));
    if (isRepaired) {
      await recordExternalChange(sql);
    }
  }
}

/** Deletes stores other than the current one, after taking from them each file that a row needs. */
export async function deleteStores(
  sql: SqlExecutor,
  files: FileSystem,
  fileStore: FileStore,
  storeIds: readonly string[],
): Promise<void> {
  for (const storeId of storeIds) {
    const storeDirectory = getStoreDirectory(files, storeId);
    await recoverReferencedFiles(sql, files, fileStore, storeDirectory);
    await files.removePath(getThumbnailDirectory(files, storeId));
    await files.removePath(storeDirectory);
    await deleteRows(sql, 'stores', [storeId]);
  }
}
