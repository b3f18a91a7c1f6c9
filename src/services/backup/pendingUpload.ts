import { v4 as createUuid } from 'uuid';
import type { PendingUpload } from '../../domain/backup/backupStatus';
import type { BackupTask } from '../../domain/backup/backupTask';
import {
  deletePendingOperation,
  loadPendingOperation,
  writePendingOperation,
} from '../../repositories/backupRepository';
import type { AppServices } from '../appServices';
import { discardPath } from '../storage/directories';
import { getTransferPaths } from '../storage/resumableTransfers';
import { createArchive } from './createArchive';
import { requestAnswer } from './requestAnswer';

export async function discardPendingUpload({
  database,
  adapters: { files },
}: AppServices): Promise<void> {
  const upload = await loadPendingOperation(database, 'upload');
  if (upload) {
    await deletePendingOperation(database, 'upload');
    await discardPath(
      files,
      getTransferPaths(files, upload.directoryName).directory,
    );
  }
}

/** Returns null unless the archive is intact: the system can empty the cache at any time. */
export async function loadContinuableUpload({
  database,
  adapters: { files },
}: AppServices): Promise<PendingUpload | null> {
  const upload = await loadPendingOperation(database, 'upload');
  if (!upload) {
    return null;
  }
  const { archivePath } = getTransferPaths(files, upload.directoryName);
  const isIntact =
    (await files.getFileSize(archivePath)) === upload.archive.sizeBytes &&
    (await files.hashFile(archivePath, 'md5')) === upload.md5;
  return isIntact ? upload : null;
}

/** Creates an archive that is to replace the Drive files earlierFileIds, and records it. */
export async function createPendingUpload(
  services: AppServices,
  earlierFileIds: string[],
  task: BackupTask,
): Promise<PendingUpload> {
  const { files } = services.adapters;
  await discardPendingUpload(services);
  const directoryName = `upload-${createUuid()}`;
  const { directory, archivePath } = getTransferPaths(files, directoryName);
  try {
    await files.createDirectory(directory);
    const createdArchive = await createArchive(services, archivePath, task);
    const { damagedPhotos } = createdArchive;
    const keepsEarlierFiles =
      damagedPhotos.photoCount > 0 &&
      earlierFileIds.length > 0 &&
      (await requestAnswer(task, {
        kind: 'damagedLocalPhotos',
        damagedPhotos,
      })) === 'confirm';
    const upload: PendingUpload = {
      ...createdArchive,
      directoryName,
      md5: await files.hashFile(archivePath, 'md5'),
      replacedFileIds: keepsEarlierFiles ? [] : earlierFileIds,
      session: null,
    };
    await writePendingOperation(services.database, 'upload', upload);
    return upload;
  } catch (error) {
    await discardPath(files, directory);
    throw error;
  }
}
