import type { PendingUpload } from '../../../domain/backup/pendingOperations';
import type { BackupResult } from '../../../domain/backup/backupTask';
import type { DriveArchive } from '../../../domain/backup/driveArchive';
import { buildArchiveMetadata } from '../../../domain/backup/driveArchive';
import {
  findChain,
  groupDriveBackups,
} from '../../../domain/backup/driveBackups';
import { AppError } from '../../../domain/errors';
import { writePendingOperation } from '../../../repositories/backup/backupRepository';
import {
  correctDriveStatus,
  writeKnownDriveFiles,
} from '../../../repositories/backup/driveFileRepository';
import { getTransferPaths } from '../../storage/resumableTransfers';
import {
  deleteDriveBackup,
  deleteDriveFile,
  listDriveArchives,
} from '../drive/driveArchives';
import { uploadDriveFile } from '../drive/uploadDriveFile';
import { discardPendingUpload } from './pendingUpload';
import type { UploadJob } from './planUpload';

function isCopyOf(
  upload: PendingUpload,
  { md5, summary }: DriveArchive,
): boolean {
  return md5 === upload.md5 && summary.sizeBytes === upload.archive.sizeBytes;
}

async function sendArchive(
  { services, drive, task }: UploadJob,
  upload: PendingUpload,
): Promise<DriveArchive> {
  const { adapters, database, fileStore } = services;
  const { accountEmail } = drive;
  const totalBytes = upload.archive.sizeBytes;
  const driveArchive = await uploadDriveFile(drive, {
    path: getTransferPaths(adapters.files, upload.directoryName).archivePath,
    sizeBytes: totalBytes,
    metadata: buildArchiveMetadata(upload, fileStore.getStoreId()),
    sessionUrl:
      upload.session?.accountEmail === accountEmail ? upload.session.url : null,
    onSessionChange: url =>
      writePendingOperation(database, 'upload', {
        ...upload,
        session: url ? { url, accountEmail } : null,
      }),
    onProgress: sentBytes =>
      task.onProgress?.({
        phase: 'uploading',
        fraction: sentBytes / totalBytes,
        totalBytes,
      }),
  });
  if (!isCopyOf(upload, driveArchive)) {
    await deleteDriveFile(drive, driveArchive.fileId);
    await discardPendingUpload(services);
    throw new AppError(
      'driveTransferCorrupted',
      `Expected md5 ${upload.md5}, Drive stored ${driveArchive.md5}`,
    );
  }
  return driveArchive;
}

/** Uploads to a new Drive file, verifies it, and only then records it and deletes the previous files. */
export async function completeUpload(
  job: UploadJob,
  upload: PendingUpload,
): Promise<BackupResult> {
  const { services, drive } = job;
  const { database } = services;
  const { archive, damagedFiles, revision, storedFileIds } = upload;
  // Drive already has the file when the app was killed after the last chunk.
  const uploadedPart =
    job.archives.find(driveArchive => isCopyOf(upload, driveArchive)) ??
    (await sendArchive(job, upload));
  const { fileId } = uploadedPart;
  // Another phone can have added or deleted parts meanwhile, and the list can lag behind the upload.
  const archives = (await listDriveArchives(drive, database))
    .filter(part => part.fileId !== fileId)
    .concat(uploadedPart);
  if (!findChain(archives, fileId)) {
    await discardPendingUpload(services);
    throw new AppError(
      'driveBackupChanged',
      `A part that supplement ${fileId} depends on is missing`,
    );
  }
  await database.runTransaction(async sql => {
    await writeKnownDriveFiles(sql, [
      { id: fileId, isReplaceable: true, revision, storedFileIds },
    ]);
    await correctDriveStatus(sql, archives);
  });
  try {
    await discardPendingUpload(services);
    for (const backup of groupDriveBackups(archives)) {
      if (
        backup.parts.every(
          part =>
            part !== uploadedPart &&
            upload.replacedFileIds.includes(part.fileId),
        )
      ) {
        await deleteDriveBackup(drive, backup, database);
      }
    }
  } catch {
    // The backup is complete, and the next one replaces what is left.
  }
  return { kind: 'uploaded', archive, damagedFiles };
}
