import { findLastBackup } from '../domain/backup/backupStatus';
import type { BackupResult, BackupTask } from '../domain/backup/backupTask';
import { measureLocalData } from '../repositories/archiveRepository';
import {
  listLastBackups,
  loadCurrentRevision,
} from '../repositories/backupRepository';
import type { AppServices } from '../services/appServices';
import { completeUpload } from '../services/backup/completeUpload';
import {
  createPendingUpload,
  loadContinuableUpload,
} from '../services/backup/pendingUpload';
import {
  confirmMeteredTransfer,
  requestAnswer,
} from '../services/backup/requestAnswer';
import { restoreDriveArchive } from '../services/backup/restoreDriveArchive';
import { createRestoreTarget } from '../services/backup/restoreTarget';
import { runWithErrorCode } from '../services/backup/runWithErrorCode';
import {
  listDriveArchives,
  type DriveArchive,
} from '../services/drive/driveArchives';
import { connectToDrive } from '../services/drive/driveClient';

/** Returns the archives that the present local data was neither written to nor restored from. */
async function selectForeignArchives(
  { database, photoStore }: AppServices,
  driveArchives: readonly DriveArchive[],
): Promise<DriveArchive[]> {
  const lastBackup = findLastBackup(await listLastBackups(database), 'drive');
  return driveArchives.filter(
    ({ fileId, storeId, isIntact }) =>
      isIntact &&
      storeId !== photoStore.getStoreId() &&
      fileId !== lastBackup?.driveFileId,
  );
}

/**
 * Backs up to Drive, or restores instead when Drive holds another install's archive and the
 * user chooses so. isContinuing resumes an unfinished upload without asking, unless records
 * have changed since.
 */
export function backUpToDrive(
  services: AppServices,
  task: BackupTask,
  { isContinuing = false } = {},
): Promise<BackupResult> {
  const { adapters, database } = services;
  return runWithErrorCode('backupFailed', task, async () => {
    const drive = await connectToDrive(adapters, task);
    const driveArchives = await listDriveArchives(drive);

    const earlierUpload = await loadContinuableUpload(services);
    if (earlierUpload) {
      const { archive, revision } = earlierUpload;
      const isCurrent = revision === (await loadCurrentRevision(database));
      if (
        (isContinuing && isCurrent) ||
        (await requestAnswer(task, { kind: 'pendingUpload', archive })) ===
          'confirm'
      ) {
        await confirmMeteredTransfer(
          adapters.connectivity,
          task,
          archive.sizeBytes,
        );
        return completeUpload(
          services,
          drive,
          earlierUpload,
          driveArchives,
          task,
        );
      }
    }

    const local = await measureLocalData(database);
    for (const foreignArchive of await selectForeignArchives(
      services,
      driveArchives,
    )) {
      const archive = foreignArchive.summary;
      if (
        (await requestAnswer(task, { kind: 'foreignArchive', archive })) ===
        'confirm'
      ) {
        return runWithErrorCode('restoreFailed', task, () =>
          restoreDriveArchive(
            createRestoreTarget(services),
            drive,
            [foreignArchive],
            task,
          ),
        );
      }
      await requestAnswer(task, { kind: 'replaceArchive', archive, local });
    }

    await confirmMeteredTransfer(adapters.connectivity, task, local.sizeBytes);
    const upload = await createPendingUpload(
      services,
      driveArchives.map(({ fileId }) => fileId),
      task,
    );
    return completeUpload(services, drive, upload, driveArchives, task);
  });
}
