import type { Adapters } from '../../../adapters';
import { getParentDirectory } from '../../../adapters/paths';
import {
  assertWithinLimits,
  DATA_DIRECTORY_PATH,
} from '../../../domain/backup/archiveLayout';
import {
  isContentDamage,
  summarizeManifest,
} from '../../../domain/backup/archiveManifest';
import type { CreatedArchive } from '../../../domain/backup/pendingOperations';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { AppError } from '../../../domain/errors';
import {
  countPhotos,
  getRelativeFilePath,
  getStoredFilePath,
  type FileWithKind,
} from '../../../domain/storage/storedFile';
import { measureLocalData } from '../../../repositories/storage/userRowRepository';
import type { AppServices } from '../../appServices';
import { assertFreeSpace } from '../../storage/assertFreeSpace';
import { removeArchiveRows } from '../../storage/directories';
import { throwIfCancelled } from '../../tasks/cancellation';
import { inspectLocalFiles } from '../damagedFiles';
import { inspectArchive } from '../restore/inspectArchive';
import { writeSnapshot } from './writeSnapshot';

/** Runs the checks with which a restore begins, and finds each data file and stored file. */
async function verifyArchive(
  adapters: Adapters,
  archivePath: string,
  storedFiles: readonly FileWithKind[],
) {
  const { entries, manifest } = await inspectArchive(
    adapters,
    archivePath,
  ).catch(error => {
    throw isContentDamage(error)
      ? new AppError('backupFailed', String(error), {}, error)
      : error;
  });
  const sizesByPath = new Map(
    entries.map(({ path, sizeBytes }) => [path, sizeBytes]),
  );
  const isComplete =
    Object.keys(manifest.dataHashes ?? {}).every(name =>
      sizesByPath.has(`${DATA_DIRECTORY_PATH}/${name}`),
    ) &&
    storedFiles.every(
      file => sizesByPath.get(getRelativeFilePath(file)) === file.sizeBytes,
    );
  if (!isComplete) {
    throw new AppError('backupFailed', `${archivePath} lacks an entry`);
  }
}

/**
 * Writes a consistent snapshot of all user data to archivePath, whose directory exists. With
 * heldFileIds it is a supplement, which neither reads nor holds those files.
 */
export async function createArchive(
  services: AppServices,
  archivePath: string,
  task: BackupTask,
  heldFileIds?: ReadonlySet<string>,
): Promise<CreatedArchive> {
  const { adapters, database, draftWriter, fileStore } = services;
  const { files } = adapters;
  const isSupplement = heldFileIds !== undefined;
  task.onProgress?.({ phase: 'preparing', fraction: 0 });
  await draftWriter.flushWrites();
  const { recordCount, sizeBytes } = await measureLocalData(database);
  assertWithinLimits(recordCount, sizeBytes);
  const estimatedBytes = isSupplement
    ? (await measureLocalData(database, heldFileIds)).sizeBytes
    : sizeBytes;
  await assertFreeSpace(files, estimatedBytes);

  async function packSnapshot(directory: string): Promise<CreatedArchive> {
    const { manifest, referencedFiles, ownerName, ...state } =
      await writeSnapshot(services, directory, recordCount, task);
    const newFiles = referencedFiles.filter(({ id }) => !heldFileIds?.has(id));
    const { intactFiles, damagedFiles } = await inspectLocalFiles(
      services,
      newFiles,
      task,
    );
    for (const file of isSupplement ? intactFiles : []) {
      const linkPath = getStoredFilePath(directory, file);
      await files.createDirectory(getParentDirectory(linkPath));
      await files.linkFile(fileStore.getFilePath(file.kind, file.id), linkPath);
    }
    const archiveBytes = await packDirectory(
      adapters,
      // Tables are a large share of a supplement. A whole archive is almost all JPEG.
      { directory, archivePath, estimatedBytes, isCompressed: isSupplement },
      task,
    );
    await verifyArchive(adapters, archivePath, intactFiles);
    return {
      ...state,
      archive: {
        ...summarizeManifest(manifest, archiveBytes),
        photoCount: countPhotos(referencedFiles),
        ownerName,
      },
      storedFileIds: intactFiles.map(({ id }) => id),
      damagedFiles,
    };
  }

  // The phone's zip library takes one directory, so the rows go beside the store's files or links to them.
  return fileStore.runExclusive(async () => {
    const directory = fileStore.getDirectory();
    try {
      await removeArchiveRows(files, directory);
      return await packSnapshot(
        isSupplement ? `${directory}/supplement` : directory,
      );
    } finally {
      // The next start-up removes what is left.
      await removeArchiveRows(files, directory).catch(() => undefined);
    }
  });
}

interface PackOptions {
  directory: string;
  archivePath: string;
  estimatedBytes: number;
  isCompressed?: boolean;
}

/** Zips directory with progress, and returns the size of the archive. */
export async function packDirectory(
  { files, zip }: Adapters,
  { directory, archivePath, estimatedBytes, isCompressed }: PackOptions,
  { signal, onProgress }: BackupTask,
): Promise<number> {
  onProgress?.({ phase: 'packing', fraction: 0 });
  await zip.createArchive(directory, archivePath, {
    signal,
    isCompressed,
    onProgress: writtenBytes =>
      onProgress?.({
        phase: 'packing',
        fraction: writtenBytes / Math.max(estimatedBytes, writtenBytes, 1),
      }),
  });
  throwIfCancelled(signal);
  return (await files.getFileSize(archivePath)) ?? 0;
}
