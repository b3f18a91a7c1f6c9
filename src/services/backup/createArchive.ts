import type { Adapters } from '../../adapters';
import {
  assertArchiveLayout,
  assertWithinLimits,
  DATA_DIRECTORY_PATH,
  MANIFEST_PATH,
  PHOTO_DIRECTORY_PATH,
} from '../../domain/backup/archiveLayout';
import { summarizeManifest } from '../../domain/backup/archiveManifest';
import type {
  ArchiveSummary,
  BackupTask,
  DamagedPhotos,
} from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';
import { measureLocalData } from '../../repositories/archiveRepository';
import type { AppServices } from '../appServices';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { getStoreDirectory } from '../storage/directories';
import { removeArchiveRows } from '../storage/removeArchiveRows';
import { findDamagedPhotos, isPhotoFileIntact } from './findDamagedPhotos';
import { packDirectory } from './packDirectory';
import { openUnpackedArchive, type UnpackedArchive } from './unpackedArchive';
import { verifyArchiveRows } from './verifyArchiveRows';
import { writeSnapshot } from './writeSnapshot';

export interface CreatedArchive {
  archive: ArchiveSummary;
  /** The value of the revision counter in the snapshot. */
  revision: number;
  damagedPhotos: DamagedPhotos;
}

/** Runs the checks of a restore, so that an archive which would fail them never replaces a good one. */
async function verifySnapshot(
  snapshot: UnpackedArchive,
  task: BackupTask,
): Promise<void> {
  try {
    await verifyArchiveRows(snapshot, task);
  } catch (error) {
    throw error instanceof AppError && error.code === 'archiveDamaged'
      ? new AppError('databaseDamaged', error.message)
      : error;
  }
}

async function verifyEntryList(
  { files, zip }: Adapters,
  directory: string,
  archivePath: string,
) {
  const entries = await zip.listEntries(archivePath);
  assertArchiveLayout(entries);
  const entryPaths = new Set(entries.map(({ path }) => path));
  let isComplete = entryPaths.has(MANIFEST_PATH);
  for (const subdirectory of [DATA_DIRECTORY_PATH, PHOTO_DIRECTORY_PATH]) {
    const names = await files.listDirectory(`${directory}/${subdirectory}`);
    isComplete &&= names.every(name =>
      entryPaths.has(`${subdirectory}/${name}`),
    );
  }
  if (!isComplete) {
    throw new AppError(
      'backupFailed',
      `${archivePath} lacks files of ${directory}`,
    );
  }
}

/** Writes a consistent snapshot of all user data to archivePath, whose directory exists. */
export async function createArchive(
  services: AppServices,
  archivePath: string,
  task: BackupTask,
): Promise<CreatedArchive> {
  const { adapters, database, draftWriter, photoStore } = services;
  const { files } = adapters;
  task.onProgress?.({ phase: 'preparing', fraction: 0 });
  await draftWriter.flushWrites();
  const { recordCount, sizeBytes: estimatedBytes } =
    await measureLocalData(database);
  assertWithinLimits(recordCount, estimatedBytes);
  await assertFreeSpace(files, estimatedBytes);

  // The rows go beside the store's photos, because the phone's zip library takes one directory.
  return photoStore.runExclusive(async () => {
    const directory = getStoreDirectory(files, photoStore.getStoreId());
    try {
      await removeArchiveRows(files, directory);
      const { manifest, revision } = await writeSnapshot(
        services,
        directory,
        task.signal,
      );
      const snapshot = await openUnpackedArchive(
        files,
        directory,
        manifest,
        task.signal,
      );
      await verifySnapshot(snapshot, task);
      const damagedPhotos = await findDamagedPhotos(
        snapshot,
        photo =>
          isPhotoFileIntact(files, photoStore.getPhotoPath(photo.id), photo),
        task,
      );
      const sizeBytes = await packDirectory(
        adapters,
        { directory, archivePath, estimatedBytes },
        task,
      );
      await verifyEntryList(adapters, directory, archivePath);
      return {
        archive: summarizeManifest(manifest, sizeBytes),
        revision,
        damagedPhotos,
      };
    } finally {
      // The next start-up removes what is left.
      await removeArchiveRows(files, directory).catch(() => undefined);
    }
  });
}
