import { v4 as createUuid } from 'uuid';
import type { PendingUpload } from '../../../domain/backup/pendingOperations';
import { findChain } from '../../../domain/backup/driveBackups';
import {
  deletePendingOperation,
  loadPendingOperation,
  writePendingOperation,
} from '../../../repositories/backup/backupRepository';
import type { AppServices } from '../../appServices';
import { discardPath } from '../../storage/directories';
import { getTransferPaths } from '../../storage/resumableTransfers';
import { createArchive } from '../archive/createArchive';
import { requestConfirmation } from '../backupTask';
import type { UploadJob, UploadPlan } from './planUpload';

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

/** Returns null unless the archive is intact, and Drive still has the parts that it depends on. */
export async function loadContinuableUpload({ services, archives }: UploadJob) {
  const { files } = services.adapters;
  const upload = await loadPendingOperation(services.database, 'upload');
  if (
    !upload ||
    (upload.link && !findChain(archives, upload.link.previousFileId))
  ) {
    return null;
  }
  const { archivePath } = getTransferPaths(files, upload.directoryName);
  const isIntact =
    (await files.getFileSize(archivePath)) === upload.archive.sizeBytes &&
    (await files.hashFile(archivePath, 'md5')) === upload.md5;
  return isIntact ? upload : null;
}

/** Creates the whole archive or supplement of a plan, and records it. */
export async function createPendingUpload(
  { services, task }: UploadJob,
  { replacedFileIds, supplement }: UploadPlan,
): Promise<PendingUpload> {
  const { files } = services.adapters;
  const directoryName = `upload-${createUuid()}`;
  const { directory, archivePath } = getTransferPaths(files, directoryName);
  try {
    await files.createDirectory(directory);
    const createdArchive = await createArchive(
      services,
      archivePath,
      task,
      supplement?.heldFileIds,
    );
    const { damagedFiles } = createdArchive;
    const keepsPreviousFiles =
      replacedFileIds.length > 0 &&
      damagedFiles.fileCount > 0 &&
      (await requestConfirmation(task, {
        kind: 'damagedLocalFiles',
        damagedFiles,
      }));
    const upload: PendingUpload = {
      ...createdArchive,
      directoryName,
      md5: await files.hashFile(archivePath, 'md5'),
      replacedFileIds: keepsPreviousFiles ? [] : replacedFileIds,
      link: supplement?.link ?? null,
      session: null,
    };
    await writePendingOperation(services.database, 'upload', upload);
    return upload;
  } catch (error) {
    await discardPath(files, directory);
    throw error;
  }
}
