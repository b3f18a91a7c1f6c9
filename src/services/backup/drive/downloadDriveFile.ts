import type { FileSystem } from '../../../adapters/files';
import { assertArchiveValid } from '../../../domain/backup/archiveManifest';
import type { DriveArchive } from '../../../domain/backup/driveArchive';
import { AppError } from '../../../domain/errors';
import { assertFreeSpace } from '../../storage/assertFreeSpace';
import { openDownloadDirectory } from '../../storage/resumableTransfers';
import { getDriveFileUrl, type DriveJob } from './driveArchives';
import { isNotFound } from './driveErrors';

/**
 * Downloads a file, or what is left of it, and returns its path. The size of that path is the only
 * state to resume from. followingBytes is the size of the downloads that may follow this one.
 */
export async function downloadDriveFile(
  { drive, task }: DriveJob,
  files: FileSystem,
  { fileId, md5, isIntact, summary }: DriveArchive,
  followingBytes: number,
): Promise<string> {
  assertArchiveValid(isIntact, `Drive file ${fileId} must have its own md5`);
  const totalBytes = summary.sizeBytes;
  const { directory, archivePath } = await openDownloadDirectory(files, md5);
  const getStoredBytes = async () =>
    (await files.getFileSize(archivePath)) ?? 0;

  function reportProgress(storedBytes: number) {
    const fraction = storedBytes / totalBytes;
    task.onProgress?.({ phase: 'downloading', fraction, totalBytes });
  }

  /** Returns false when no range is left. */
  async function appendNextRange(): Promise<boolean> {
    const startOffset = await getStoredBytes();
    if (startOffset >= totalBytes) {
      return false;
    }
    await drive.confirmMeteredTransfer(
      totalBytes - startOffset + followingBytes,
    );
    const endOffset = Math.min(startOffset + drive.chunkSizeBytes, totalBytes);
    reportProgress(startOffset);
    await drive.sendRequest({
      method: 'GET',
      url: `${getDriveFileUrl(drive, fileId)}?alt=media`,
      headers: { Range: `bytes=${startOffset}-${endOffset - 1}` },
      appendPath: archivePath,
      onProgress: receivedBytes => reportProgress(startOffset + receivedBytes),
    });
    if ((await getStoredBytes()) === startOffset) {
      throw new AppError(
        'driveUnreachable',
        `Drive sent nothing at startOffset ${startOffset}`,
      );
    }
    return true;
  }

  const remainingBytes = totalBytes - (await getStoredBytes());
  await assertFreeSpace(files, totalBytes, remainingBytes);
  try {
    let hasAppended = true;
    while (hasAppended) {
      hasAppended = await drive.runWithRetries(appendNextRange);
    }
  } catch (error) {
    throw isNotFound(error)
      ? new AppError('driveHasNoBackup', `File ${fileId} was deleted`)
      : error;
  }
  if ((await files.hashFile(archivePath, 'md5')) !== md5) {
    await files.removePath(directory);
    throw new AppError(
      'driveTransferCorrupted',
      `The download does not have md5 ${md5}`,
    );
  }
  return archivePath;
}
