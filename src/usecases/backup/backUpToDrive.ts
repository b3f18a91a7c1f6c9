import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { hasChangedSince } from '../../repositories/backup/backupRepository';
import { writeKnownDriveFiles } from '../../repositories/backup/driveFileRepository';
import type { AppServices } from '../../services/appServices';
import {
  requestConfirmation,
  runWithErrorCode,
} from '../../services/backup/backupTask';
import { listDriveArchives } from '../../services/backup/drive/driveArchives';
import { connectToDrive } from '../../services/backup/drive/driveClient';
import { restoreDriveBackup } from '../../services/backup/restore/restoreDriveBackup';
import { createRestoreTarget } from '../../services/backup/restore/restoreTarget';
import { completeUpload } from '../../services/backup/upload/completeUpload';
import {
  createPendingUpload,
  discardPendingUpload,
  loadContinuableUpload,
} from '../../services/backup/upload/pendingUpload';
import {
  classifyBackups,
  planUpload,
  type UploadJob,
  type UploadOptions,
} from '../../services/backup/upload/planUpload';

/** Returns the unfinished upload when it is still current, or the user wants it all the same. */
async function choosePreviousUpload(job: UploadJob) {
  const { services, task, isContinuing } = job;
  const upload = await loadContinuableUpload(job);
  if (!upload) {
    return null;
  }
  const { archive, revision } = upload;
  const isOutdated = await hasChangedSince(services.database, revision);
  const isContinued =
    (isContinuing && !isOutdated) ||
    (await requestConfirmation(task, {
      kind: 'pendingUpload',
      archive,
      isOutdated,
    }));
  return isContinued ? upload : null;
}

/** Merges each backup of another phone, or remembers that the user keeps it beside their own. */
async function resolveForeignBackups(job: UploadJob): Promise<void> {
  const { services, task } = job;
  const { foreignBackups, knownFiles } = await classifyBackups(job);
  for (const backup of foreignBackups) {
    const isMerged = await requestConfirmation(task, {
      kind: 'foreignArchive',
      archive: backup.summary,
    });
    if (isMerged) {
      const target = createRestoreTarget(services);
      await runWithErrorCode('restoreFailed', task, () =>
        restoreDriveBackup(target, job, backup, { canReplace: false }),
      );
    } else {
      const keptFiles = backup.parts
        .filter(({ fileId }) => !knownFiles.has(fileId))
        .map(({ fileId: id }) => ({
          id,
          isReplaceable: false,
          storedFileIds: [],
        }));
      await services.database.runTransaction(sql =>
        writeKnownDriveFiles(sql, keptFiles),
      );
    }
  }
}

/** Sends a whole archive or a supplement to Drive, or nothing when Drive holds everything. */
export function backUpToDrive(
  services: AppServices,
  task: BackupTask,
  options: UploadOptions = {},
): Promise<BackupResult> {
  const { adapters, database, draftWriter } = services;
  return runWithErrorCode('backupFailed', task, async () => {
    const drive = await connectToDrive(adapters, task);
    const archives = await listDriveArchives(drive, database);
    const job = { ...options, services, drive, archives, task };
    await draftWriter.flushWrites();
    let upload = await choosePreviousUpload(job);
    if (!upload) {
      await discardPendingUpload(services);
      await resolveForeignBackups(job);
      const plan = await planUpload(job);
      if ('kind' in plan) {
        return plan;
      }
      upload = await createPendingUpload(job, plan);
    }
    return completeUpload(job, upload);
  });
}
