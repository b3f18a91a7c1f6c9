import type { FileSystem } from '../../../adapters/files';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { toAppError } from '../../../domain/errors';
import {
  getRelativeFilePath,
  parseFileId,
  type FileWithKind,
} from '../../../domain/storage/storedFile';
import { copyIntactFile, isFileIntact } from '../../storage/durableFiles';
import { requestAnswer } from '../backupTask';
import { checkFiles, findDamagedFiles } from '../damagedFiles';
import type { InspectedArchive } from './inspectArchive';
import { readPart, type StagedBackup } from './stageBackup';
import { getRootName } from './zipReader';

/** The library compares each entry with each selected path, so more are selected by directory. */
const MAX_SELECTED_PATH_COUNT = 500;

/** Returns whether extraction stopped at an unreadable entry. Rethrows any other failure. */
function detectDamage(extraction: Promise<void>): Promise<boolean> {
  return extraction.then(
    () => false,
    error =>
      toAppError(error).code === 'archiveDamaged' || Promise.reject(error),
  );
}

/**
 * Extracts every readable one of missingFiles, and returns those that archive holds. The caller
 * finds the unreadable ones by their size and hash.
 */
async function extractStoredFiles(
  { entries, extractEntries }: InspectedArchive,
  missingFiles: readonly FileWithKind[],
  stagedIds: ReadonlySet<string>,
  directory: string,
  { signal, onProgress }: BackupTask,
): Promise<FileWithKind[]> {
  const entryPaths = new Set(entries.map(({ path }) => path));
  const heldFiles = missingFiles.filter(file =>
    entryPaths.has(getRelativeFilePath(file)),
  );
  // Its copy of a staged file can be damaged, and extracting a directory would put that in its place.
  const holdsStagedFile = entries.some(({ path }) =>
    stagedIds.has(parseFileId(path) ?? ''),
  );

  // The library stops at the first entry with a wrong CRC, so bisection isolates each such entry.
  async function extractByBisection(paths: readonly string[]): Promise<void> {
    const isDamaged = await detectDamage(
      extractEntries(paths, directory, { signal, isRetry: true }),
    );
    if (isDamaged && paths.length > 1) {
      const middleIndex = Math.ceil(paths.length / 2);
      await extractByBisection(paths.slice(0, middleIndex));
      await extractByBisection(paths.slice(middleIndex));
    }
  }

  if (heldFiles.length > 0) {
    const paths = heldFiles.map(getRelativeFilePath);
    const selectedPaths =
      paths.length > MAX_SELECTED_PATH_COUNT && !holdsStagedFile
        ? paths.map(getRootName)
        : paths;
    onProgress?.({ phase: 'unpacking', fraction: 0 });
    const extraction = extractEntries(selectedPaths, directory, {
      signal,
      onProgress: fraction => onProgress?.({ phase: 'unpacking', fraction }),
    });
    if (await detectDamage(extraction)) {
      await extractByBisection(paths);
    }
  }
  return heldFiles;
}

/**
 * Puts requiredFiles beside the tables of backup, and opens no part once none is lacking. What no
 * part holds intact is copied from localDirectory, if given. The user must accept the rest as damaged.
 */
export async function stageFiles(
  files: FileSystem,
  { tables: { directory, readUserTables }, parts }: StagedBackup,
  requiredFiles: readonly FileWithKind[],
  task: BackupTask,
  localDirectory?: string,
) {
  const stagedIds = new Set<string>();
  const isStaged = (file: FileWithKind) => isFileIntact(files, directory, file);
  let missingFiles = requiredFiles;
  for (const part of parts) {
    const archive =
      missingFiles.length > 0 && (await readPart(part, part.openArchive));
    if (archive) {
      const heldFiles = await extractStoredFiles(
        archive,
        missingFiles,
        stagedIds,
        directory,
        task,
      );
      // Version 1 holds geometry in its tables, whose upgrade has written those files.
      const { intactFiles } = await checkFiles(
        archive.manifest.schemaVersion === 1 ? missingFiles : heldFiles,
        task,
        isStaged,
      );
      part.verifiedFileIds = intactFiles.map(({ id }) => id);
      part.verifiedFileIds.forEach(id => stagedIds.add(id));
      missingFiles = missingFiles.filter(({ id }) => !stagedIds.has(id));
    }
  }
  const copies = await checkFiles(missingFiles, task, async file =>
    localDirectory
      ? copyIntactFile(files, file, localDirectory, directory)
      : false,
  );
  const lostFiles = new Set(copies.failingFiles);
  const damagedFiles = await findDamagedFiles([...lostFiles], readUserTables);
  if (damagedFiles.fileCount > 0) {
    await requestAnswer(task, { kind: 'damagedArchiveFiles', damagedFiles });
  }
  return {
    stagedFiles: requiredFiles.filter(file => !lostFiles.has(file)),
    damagedFiles,
    usesLocalFiles: copies.intactFiles.length > 0,
  };
}
