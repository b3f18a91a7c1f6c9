import type { Database } from '../../database/database';
import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { groupDriveBackups } from '../../domain/backup/driveBackups';
import { AppError } from '../../domain/errors';
import { hasUserData } from '../../repositories/backup/mergeRepository';
import {
  requestAnswer,
  runWithErrorCode,
} from '../../services/backup/backupTask';
import {
  deleteDriveBackup,
  listDriveArchives,
} from '../../services/backup/drive/driveArchives';
import {
  connectToDrive,
  type DriveClient,
} from '../../services/backup/drive/driveClient';
import { restoreDriveBackup } from '../../services/backup/restore/restoreDriveBackup';
import type { RestoreTarget } from '../../services/backup/restore/restoreTarget';

/** Shows the list, from which the user can also delete backups, until they choose one to restore. */
async function chooseBackup(
  drive: DriveClient,
  database: Database | undefined,
  task: BackupTask,
) {
  const hasData = database && (await hasUserData(database));
  for (let isFirstList = true; ; isFirstList = false) {
    const archives = await listDriveArchives(drive, database);
    const backups = groupDriveBackups(archives);
    if (!backups[0]) {
      throw new AppError(
        isFirstList ? 'driveHasNoBackup' : 'cancelled',
        'appDataFolder holds no archive',
      );
    }
    if (isFirstList && !hasData && backups.length === 1) {
      return { archives, backup: backups[0] };
    }
    const { choice, backupIndex = 0 } = await requestAnswer(task, {
      kind: 'chooseBackup',
      backups: backups.map(({ summary }) => summary),
    });
    const backup = backups[backupIndex] ?? backups[0];
    if (choice === 'confirm') {
      return { archives, backup };
    }
    const answer = await task.askUser({
      kind: 'deleteBackup',
      archive: backup.summary,
      isOnlyBackup: backups.length === 1,
    });
    if (answer === 'confirm') {
      await deleteDriveBackup(drive, backup, database);
    }
  }
}

/** Merges a backup on Drive into the local data, or replaces that with it, as the user chooses. */
export function restoreFromDrive(
  target: RestoreTarget,
  task: BackupTask,
): Promise<BackupResult> {
  const database = target.services?.database;
  return runWithErrorCode('restoreFailed', task, async () => {
    const drive = await connectToDrive(target.adapters, task);
    const { archives, backup } = await chooseBackup(drive, database, task);
    return restoreDriveBackup(target, { drive, archives, task }, backup);
  });
}
