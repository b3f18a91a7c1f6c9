import type { Adapters } from '../adapters';
import type { FileSystem } from '../adapters/files';
import { DATABASE_NAME } from '../database/openDatabase';
import type { BackupTask } from '../domain/backup/backupTask';
import { deliverArchive } from '../services/backup/deliverArchive';
import { packDirectory } from '../services/backup/packDirectory';
import { runWithErrorCode } from '../services/backup/runWithErrorCode';
import { assertFreeSpace } from '../services/storage/assertFreeSpace';
import { discardPath, getStoreRoot } from '../services/storage/directories';
import { throwIfCancelled } from '../services/tasks/cancellation';

/** Below the store root, the name of every file has a dot, and that of no directory. */
async function measureDirectory(
  files: FileSystem,
  directory: string,
  signal?: AbortSignal,
): Promise<number> {
  let totalBytes = 0;
  for (const name of await files.listDirectory(directory)) {
    throwIfCancelled(signal);
    const path = `${directory}/${name}`;
    totalBytes += name.includes('.')
      ? ((await files.getFileSize(path)) ?? 0)
      : await measureDirectory(files, path, signal);
  }
  return totalBytes;
}

/**
 * Saves or shares one zip of all photo stores and kept databases, byte for byte. With
 * isDatabaseClosed, it also holds the app's own database.
 */
export function exportRecoveryFiles(
  adapters: Adapters,
  task: BackupTask,
  { isDatabaseClosed }: { isDatabaseClosed: boolean },
): Promise<void> {
  const { files, sql } = adapters;
  const directory = getStoreRoot(files);
  const databaseCopyDirectory = `${directory}/database`;
  return runWithErrorCode('recoveryExportFailed', task, () =>
    deliverArchive(adapters, 'van-nondh-recovery', task, async archivePath => {
      task.onProgress?.({ phase: 'preparing', fraction: 0 });
      await files.removePath(databaseCopyDirectory);
      try {
        if (isDatabaseClosed) {
          await files.createDirectory(databaseCopyDirectory);
          await sql.copyDatabaseFiles(DATABASE_NAME, databaseCopyDirectory);
        }
        const estimatedBytes = await measureDirectory(
          files,
          directory,
          task.signal,
        );
        await assertFreeSpace(files, estimatedBytes);
        await packDirectory(
          adapters,
          { directory, archivePath, estimatedBytes },
          task,
        );
      } finally {
        await discardPath(files, databaseCopyDirectory);
      }
    }),
  );
}
