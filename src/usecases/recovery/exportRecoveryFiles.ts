import type { Adapters } from '../../adapters';
import { DATABASE_NAME } from '../../database/openDatabase';
import type { BackupTask } from '../../domain/backup/backupTask';
import { packDirectory } from '../../services/backup/archive/createArchive';
import { deliverArchive } from '../../services/backup/archive/deliverArchive';
import { runWithErrorCode } from '../../services/backup/backupTask';
import { assertFreeSpace } from '../../services/storage/assertFreeSpace';
import {
  discardPath,
  getStoreRoot,
  measureDirectory,
} from '../../services/storage/directories';

/**
 * Saves or shares one zip of all file stores and kept databases, byte for byte. With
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
