import type { PendingUpload } from '../../domain/backup/backupStatus';
import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';
import {
  writeLastBackup,
  writePendingOperation,
} from '../../repositories/backupRepository';
import type { AppServices } from '../appServices';
import {
  buildArchiveMetadata,
  deleteDriveFile,
  type DriveArchive,
} from '../drive/driveArchives';
import type { DriveClient } from '../drive/driveClient';
import { uploadDriveFile } from '../drive/uploadDriveFile';
import { getTransferPaths } from '../storage/resumableTransfers';
import { discardPendingUpload } from './pendingUpload';

function isCopyOf(
  upload: PendingUpload,
  { md5, summary }: DriveArchive,
): boolean {
  return md5 === upload.md5 && summary.sizeBytes === upload.archive.sizeBytes;
}

async function sendArchive(
  services: AppServices,
  drive: DriveClient,
  upload: PendingUpload,
  { onProgress }: BackupTask,
): Promise<DriveArchive> {
  const { adapters, database, photoStore } = services;
  const { accountEmail } = drive;
  const totalBytes = upload.archive.sizeBytes;
  const driveArchive = await uploadDriveFile(drive, {
    path: getTransferPaths(adapters.files, upload.directoryName).archivePath,
    sizeBytes: totalBytes,
    metadata: buildArchiveMetadata(
      upload.archive,
      photoStore.getStoreId(),
      upload.md5,
    ),
    sessionUrl:
      upload.session?.accountEmail === accountEmail ? upload.session.url : null,
    onSessionStart: url =>
      writePendingOperation(database, 'upload', {
        ...upload,
        session: { url, accountEmail },
      }),
    onProgress: sentBytes =>
      onProgress?.({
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

/** Uploads to a new Drive file, verifies it, and only then records it and deletes the earlier files. */
export async function completeUpload(
  services: AppServices,
  drive: DriveClient,
  upload: PendingUpload,
  driveArchives: readonly DriveArchive[],
  task: BackupTask,
): Promise<BackupResult> {
  const { archive, damagedPhotos, revision } = upload;
  // Drive already has the file when the app was killed after the last chunk.
  const { fileId } =
    driveArchives.find(driveArchive => isCopyOf(upload, driveArchive)) ??
    (await sendArchive(services, drive, upload, task));
  await writeLastBackup(services.database, {
    destination: 'drive',
    createdAt: archive.createdAt,
    revision,
    driveFileId: fileId,
  });
  try {
    await discardPendingUpload(services);
    for (const replacedFileId of upload.replacedFileIds.filter(
      id => id !== fileId,
    )) {
      await deleteDriveFile(drive, replacedFileId);
    }
  } catch {
    // The backup is complete, and the next one replaces what is left.
  }
  return { kind: 'uploaded', archive, damagedPhotos };
}
