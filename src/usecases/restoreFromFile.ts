import type { BackupResult, BackupTask } from '../domain/backup/backupTask';
import { AppError } from '../domain/errors';
import { inspectArchive } from '../services/backup/inspectArchive';
import { requestAnswer } from '../services/backup/requestAnswer';
import { restoreArchive } from '../services/backup/restoreArchive';
import type { RestoreTarget } from '../services/backup/restoreTarget';
import { runWithErrorCode } from '../services/backup/runWithErrorCode';
import { runInTemporaryDirectory } from '../services/storage/directories';

/** Lets the user pick an archive, and replaces the local data with it after a confirmation. */
export function restoreFromFile(
  target: RestoreTarget,
  task: BackupTask,
): Promise<BackupResult> {
  const { adapters } = target;
  return runWithErrorCode('restoreFailed', task, () =>
    runInTemporaryDirectory(adapters.files, async outputDirectory => {
      task.onProgress?.({ phase: 'preparing', fraction: 0 });
      const [file] = await adapters.documents.pickFiles({
        kind: 'any',
        allowsMultiple: false,
        outputDirectory,
      });
      if (!file) {
        throw new AppError('cancelled', 'No file was picked');
      }
      if (file.path === null) {
        throw new AppError(
          'archiveUnreadable',
          'The picked file could not be copied',
        );
      }
      const archive = await inspectArchive(adapters, file.path);
      await requestAnswer(task, {
        kind: 'restore',
        archive: archive.summary,
        local: await target.countLocalData(),
        hasEarlierArchive: false,
      });
      return restoreArchive(
        target,
        archive,
        { destination: 'file', driveFileId: null },
        task,
      );
    }),
  );
}
