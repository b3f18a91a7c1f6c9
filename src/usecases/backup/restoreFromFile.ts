import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';
import { writeLastBackup } from '../../repositories/backup/backupRepository';
import { runWithErrorCode } from '../../services/backup/backupTask';
import { inspectArchive } from '../../services/backup/restore/inspectArchive';
import { restoreArchive } from '../../services/backup/restore/restoreArchive';
import type { RestoreTarget } from '../../services/backup/restore/restoreTarget';
import type { RestoreSource } from '../../services/backup/restore/stageBackup';
import { runWithPickedFile } from '../../services/tasks/runWithPickedFile';

/**
 * Merges the archive at archivePath into the local data, or replaces that with it, as the user
 * chooses. The caller removes the file.
 */
export function restoreFromPath(
  target: RestoreTarget,
  archivePath: string,
  task: BackupTask,
): Promise<BackupResult> {
  return runWithErrorCode('restoreFailed', task, async () => {
    task.onProgress?.({ phase: 'preparing', fraction: 0 });
    const archive = await inspectArchive(target.adapters, archivePath);
    const source: RestoreSource = {
      parts: [{ openArchive: async () => archive }],
      async recordRestore(sql, { createdAt, revision }) {
        if (revision !== undefined) {
          await writeLastBackup(sql, {
            destination: 'file',
            createdAt,
            revision,
            driveFileId: null,
          });
        }
      },
    };
    return restoreArchive(target, source, task);
  });
}

/** Lets the user pick an archive, and restores it. */
export function restoreFromFile(
  target: RestoreTarget,
  task: BackupTask,
): Promise<BackupResult> {
  return runWithErrorCode('restoreFailed', task, async () => {
    task.onProgress?.({ phase: 'preparing', fraction: 0 });
    const result = await runWithPickedFile(target.adapters, {
      unreadableCode: 'archiveUnreadable',
      processFile: ({ path }) => restoreFromPath(target, path, task),
    });
    if (!result) {
      throw new AppError('cancelled', 'No file was picked');
    }
    return result;
  });
}
