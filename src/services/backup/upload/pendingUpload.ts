import { v4 as createUuid } from 'uuid';
import type { PendingUpload } from '../../../domain/backup/pendingOperations';
import type {
  BackupQuestion,
  DamagedFiles,
} from '../../../domain/backup/backupTask';
import { findChain } from '../../../domain/backup/driveBackups';
import {
  deletePendingOperation,
  loadPendingOperation,
  writePendingOperation,
} from '../../../repositories/backup/backupRepository';
import { listDamagedRows } from '../../../repositories/storage/userRowRepository';
import { USER_TABLES } from '../../../repositories/storage/userTables';
import type { AppServices } from '../../appServices';
import { discardPath } from '../../storage/directories';
import { getTransferPaths } from '../../storage/resumableTransfers';
import { createArchive } from '../archive/createArchive';
import { requestAnswer } from '../backupTask';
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

/** Returns what to ask before deleting a backup that can hold the only intact copy of a file or record. */
async function findDamageQuestion(
  { database }: AppServices,
  damagedFiles: DamagedFiles,
): Promise<BackupQuestion | null> {
  if (damagedFiles.fileCount > 0) {
    return { kind: 'damagedLocalFiles', damagedFiles };
  }
  const recordTables = USER_TABLES.filter(({ recordType }) => recordType);
  const damagedRows = await listDamagedRows(database, recordTables);
  return damagedRows.length > 0 ? { kind: 'damagedLocalRecords' } : null;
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
    const question =
      replacedFileIds.length > 0 &&
      (await findDamageQuestion(services, createdArchive.damagedFiles));
    const keepsPreviousFiles =
      question && (await requestAnswer(task, question)).choice === 'confirm';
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
