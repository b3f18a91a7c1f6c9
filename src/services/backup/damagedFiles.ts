import type { BackupTask, DamagedFiles } from '../../domain/backup/backupTask';
import { countRows, createRowSummary } from '../../domain/backup/merge';
import type { FileWithKind } from '../../domain/storage/storedFile';
import {
  readUserTables,
  type UserRowHandler,
} from '../../repositories/storage/userRowRepository';
import type { AppServices } from '../appServices';
import { isFileIntact } from '../storage/durableFiles';
import { throwIfCancelled } from '../tasks/cancellation';
import { addToSummary } from './namedRows';
import { listRowFiles } from './restore/verifyArchiveRows';

/** Splits storedFiles by the result of verifyFile. */
export async function checkFiles(
  storedFiles: readonly FileWithKind[],
  { signal, onProgress }: BackupTask,
  verifyFile: (file: FileWithKind) => Promise<boolean>,
) {
  const intactFiles: FileWithKind[] = [];
  const failingFiles: FileWithKind[] = [];
  for (const [index, file] of storedFiles.entries()) {
    throwIfCancelled(signal);
    const isIntact = await verifyFile(file);
    (isIntact ? intactFiles : failingFiles).push(file);
    const fraction = (index + 1) / storedFiles.length;
    onProgress?.({ phase: 'checking', fraction });
  }
  return { intactFiles, failingFiles };
}

/** Splits storedFiles by whether the current store holds them intact. */
export function checkLocalFiles(
  { adapters, fileStore }: AppServices,
  storedFiles: readonly FileWithKind[],
  task: BackupTask,
) {
  return checkFiles(storedFiles, task, file =>
    isFileIntact(adapters.files, fileStore.getDirectory(), file),
  );
}

/** Finds the rows that hold failingFiles, among those that readTables passes on. */
export async function findDamagedFiles(
  failingFiles: readonly FileWithKind[],
  readTables: (onRows: UserRowHandler) => Promise<void>,
): Promise<DamagedFiles> {
  const fileIds = new Set(failingFiles.map(({ id }) => id));
  const owners = createRowSummary();
  if (fileIds.size > 0) {
    await readTables(async (table, rows) => {
      for (const row of rows) {
        if (listRowFiles(table, row).some(({ id }) => fileIds.has(id))) {
          await addToSummary(owners, table, () => row);
        }
      }
    });
  }
  return {
    fileCount: fileIds.size,
    areAllPhotos: failingFiles.every(({ kind }) => kind === 'photo'),
    owners: owners.namedRows,
    ownerCount: countRows(owners),
  };
}

/** Returns those of storedFiles that the current store holds intact, and describes the others. */
export async function inspectLocalFiles(
  services: AppServices,
  storedFiles: readonly FileWithKind[],
  task: BackupTask,
) {
  const { intactFiles, failingFiles } = await checkLocalFiles(
    services,
    storedFiles,
    task,
  );
  const damagedFiles = await findDamagedFiles(failingFiles, onRows =>
    readUserTables(services.database, onRows),
  );
  return { intactFiles, damagedFiles };
}
