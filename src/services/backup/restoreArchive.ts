import { v4 as createUuid } from 'uuid';
import {
  DATA_DIRECTORY_PATH,
  getPhotoEntryPath,
  PHOTO_DIRECTORY_PATH,
} from '../../domain/backup/archiveLayout';
import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import type { Photo } from '../../domain/photo';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { discardPath, getStoreDirectory } from '../storage/directories';
import { throwIfCancelled } from '../tasks/cancellation';
import { extractPhotos, extractRequiredEntries } from './extractArchive';
import { findDamagedPhotos, isPhotoFileIntact } from './findDamagedPhotos';
import type { InspectedArchive } from './inspectArchive';
import { replaceUserData, type ArchiveSource } from './replaceUserData';
import { requestAnswer } from './requestAnswer';
import type { RestoreTarget } from './restoreTarget';
import { openUnpackedArchive } from './unpackedArchive';
import { verifyArchiveRows } from './verifyArchiveRows';

/** Returns whether directory holds photo intact, after replacing a bad file with the phone's own copy. */
async function ensurePhotoFile(
  target: RestoreTarget,
  directory: string,
  photo: Photo,
): Promise<boolean> {
  const { files } = target.adapters;
  const path = `${directory}/${getPhotoEntryPath(photo.id)}`;
  if (await isPhotoFileIntact(files, path, photo)) {
    return true;
  }
  const localPath = target.getLocalPhotoPath(photo.id);
  if (!localPath || !(await isPhotoFileIntact(files, localPath, photo))) {
    return false;
  }
  await files.removePath(path);
  await files.copyFile(localPath, path);
  return true;
}

/** Unpacks and checks the archive, and returns the damaged photos that the user has accepted. */
async function stageArchive(
  target: RestoreTarget,
  { archivePath, manifest, rootNames }: InspectedArchive,
  directory: string,
  task: BackupTask,
) {
  const { adapters } = target;
  const { signal } = task;
  task.onProgress?.({ phase: 'preparing', fraction: 0 });
  await adapters.files.createDirectory(`${directory}/${PHOTO_DIRECTORY_PATH}`);
  if (rootNames.has(DATA_DIRECTORY_PATH)) {
    await extractRequiredEntries(
      adapters,
      archivePath,
      [DATA_DIRECTORY_PATH],
      directory,
      { signal },
    );
  }
  const unpackedArchive = await openUnpackedArchive(
    adapters.files,
    directory,
    manifest,
    signal,
  );
  await verifyArchiveRows(unpackedArchive, task);
  task.onProgress?.({ phase: 'unpacking', fraction: 0 });
  if (rootNames.has(PHOTO_DIRECTORY_PATH)) {
    await extractPhotos(adapters, archivePath, directory, task);
  }
  const damagedPhotos = await findDamagedPhotos(
    unpackedArchive,
    photo => ensurePhotoFile(target, directory, photo),
    task,
  );
  if (damagedPhotos.photoCount > 0) {
    await requestAnswer(task, { kind: 'damagedArchivePhotos', damagedPhotos });
  }
  return damagedPhotos;
}

/** Unpacks archive into a new store, checks everything, and switches to it in one transaction. */
export async function restoreArchive(
  target: RestoreTarget,
  archive: InspectedArchive,
  source: ArchiveSource,
  task: BackupTask,
): Promise<BackupResult> {
  const { files } = target.adapters;
  await assertFreeSpace(files, archive.summary.sizeBytes);
  const storeId = createUuid();
  const directory = getStoreDirectory(files, storeId);
  await target.registerStore(storeId);
  let areRowsWritten = false;
  try {
    const damagedPhotos = await stageArchive(target, archive, directory, task);
    const unpackedArchive = await openUnpackedArchive(
      files,
      directory,
      archive.manifest,
      target.isCommitReversible ? task.signal : undefined,
    );
    throwIfCancelled(task.signal);
    await target.commitStore(storeId, async sql => {
      await replaceUserData(sql, unpackedArchive, source, task);
      areRowsWritten = true;
    });
    return { kind: 'restored', archive: archive.summary, damagedPhotos };
  } finally {
    // A COMMIT that reports an I/O error can still be on disk, so then only start-up may remove the photos.
    await discardPath(
      files,
      areRowsWritten ? `${directory}/${DATA_DIRECTORY_PATH}` : directory,
    );
  }
}
