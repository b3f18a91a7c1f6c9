import type { FileSystem } from '../../adapters/files';
import { AppError } from '../../domain/errors';
import { getDriveFileUrl } from './driveArchives';
import type { DriveClient } from './driveClient';
import { isNotFound } from './driveErrors';

interface DownloadOptions {
  fileId: string;
  sizeBytes: number;
  path: string;
  onProgress(receivedBytes: number): void;
}

/** Appends ranges to path until it is complete. The size of path is the only state to resume from. */
export async function downloadDriveFile(
  drive: DriveClient,
  files: FileSystem,
  { fileId, sizeBytes, path, onProgress }: DownloadOptions,
): Promise<void> {
  const getStoredBytes = async () => (await files.getFileSize(path)) ?? 0;

  /** Returns false when no range is left. */
  async function appendNextRange(): Promise<boolean> {
    const startOffset = await getStoredBytes();
    if (startOffset >= sizeBytes) {
      return false;
    }
    const endOffset = Math.min(startOffset + drive.chunkSizeBytes, sizeBytes);
    onProgress(startOffset);
    await drive.sendRequest({
      method: 'GET',
      url: `${getDriveFileUrl(drive, fileId)}?alt=media`,
      headers: { Range: `bytes=${startOffset}-${endOffset - 1}` },
      appendPath: path,
      onProgress: receivedBytes => onProgress(startOffset + receivedBytes),
    });
    if ((await getStoredBytes()) === startOffset) {
      throw new AppError(
        'driveUnreachable',
        `Drive sent nothing at startOffset ${startOffset}`,
      );
    }
    return true;
  }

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
}
