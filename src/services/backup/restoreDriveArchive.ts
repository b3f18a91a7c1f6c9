import { assertWithinLimits } from '../../domain/backup/archiveLayout';
import { assertSupportedVersion } from '../../domain/backup/archiveManifest';
import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';
import { downloadDriveFile } from '../drive/downloadDriveFile';
import type { DriveArchive } from '../drive/driveArchives';
import type { DriveClient } from '../drive/driveClient';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { discardPath } from '../storage/directories';
import { openDownloadDirectory } from '../storage/resumableTransfers';
import { inspectArchive } from './inspectArchive';
import { confirmMeteredTransfer, requestAnswer } from './requestAnswer';
import { restoreArchive } from './restoreArchive';
import type { RestoreTarget } from './restoreTarget';

async function chooseArchive(
  target: RestoreTarget,
  driveArchives: readonly DriveArchive[],
  task: BackupTask,
): Promise<DriveArchive> {
  const local = await target.countLocalData();
  for (const driveArchive of driveArchives) {
    const { summary: archive, schemaVersion } = driveArchive;
    assertSupportedVersion(schemaVersion);
    assertWithinLimits(archive.recordCount, archive.sizeBytes);
    const hasEarlierArchive = driveArchive !== driveArchives.at(-1);
    const answer = await requestAnswer(task, {
      kind: 'restore',
      archive,
      local,
      hasEarlierArchive,
    });
    if (answer === 'confirm') {
      return driveArchive;
    }
  }
  throw new AppError('driveHasNoBackup', 'appDataFolder holds no archive');
}

/** Offers driveArchives in turn, and downloads and restores the one that the user confirms. */
export async function restoreDriveArchive(
  target: RestoreTarget,
  drive: DriveClient,
  driveArchives: readonly DriveArchive[],
  task: BackupTask,
): Promise<BackupResult> {
  const { files, connectivity } = target.adapters;
  const { fileId, md5, summary } = await chooseArchive(
    target,
    driveArchives.filter(({ isIntact }) => isIntact),
    task,
  );
  const totalBytes = summary.sizeBytes;
  const { directory, archivePath } = await openDownloadDirectory(files, md5);
  const remainingBytes =
    totalBytes - ((await files.getFileSize(archivePath)) ?? 0);
  await assertFreeSpace(files, totalBytes, remainingBytes);
  await confirmMeteredTransfer(connectivity, task, remainingBytes);
  await downloadDriveFile(drive, files, {
    fileId,
    sizeBytes: totalBytes,
    path: archivePath,
    onProgress: receivedBytes =>
      task.onProgress?.({
        phase: 'downloading',
        fraction: receivedBytes / totalBytes,
        totalBytes,
      }),
  });
  if ((await files.hashFile(archivePath, 'md5')) !== md5) {
    await files.removePath(directory);
    throw new AppError(
      'driveTransferCorrupted',
      `The download does not have md5 ${md5}`,
    );
  }
  // After a failure the download stays, so that a retry does not pay for it again.
  const result = await restoreArchive(
    target,
    await inspectArchive(target.adapters, archivePath),
    { destination: 'drive', driveFileId: fileId },
    task,
  );
  await discardPath(files, directory);
  return result;
}
