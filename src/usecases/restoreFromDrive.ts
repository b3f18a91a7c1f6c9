import type { BackupResult, BackupTask } from '../domain/backup/backupTask';
import { restoreDriveArchive } from '../services/backup/restoreDriveArchive';
import type { RestoreTarget } from '../services/backup/restoreTarget';
import { runWithErrorCode } from '../services/backup/runWithErrorCode';
import { listDriveArchives } from '../services/drive/driveArchives';
import { connectToDrive } from '../services/drive/driveClient';

/** Replaces the local data with the archive on Drive, after a confirmation. */
export function restoreFromDrive(
  target: RestoreTarget,
  task: BackupTask,
): Promise<BackupResult> {
  return runWithErrorCode('restoreFailed', task, async () => {
    const drive = await connectToDrive(target.adapters, task);
    return restoreDriveArchive(
      target,
      drive,
      await listDriveArchives(drive),
      task,
    );
  });
}
