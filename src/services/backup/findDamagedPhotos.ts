import type { FileSystem } from '../../adapters/files';
import { RECORD_TABLES } from '../../domain/backup/archiveLayout';
import type { BackupTask, DamagedPhotos } from '../../domain/backup/backupTask';
import type { Photo } from '../../domain/photo';
import { throwIfCancelled } from '../tasks/cancellation';
import { readEachRow, type UnpackedArchive } from './unpackedArchive';

export async function isPhotoFileIntact(
  files: FileSystem,
  path: string,
  { sizeBytes, sha256 }: Photo,
): Promise<boolean> {
  return (
    (await files.getFileSize(path)) === sizeBytes &&
    (await files.hashFile(path, 'sha256')) === sha256
  );
}

/** Runs verifyPhoto on the photos of every record and draft, and returns those that fail it. */
export async function findDamagedPhotos(
  archive: UnpackedArchive,
  verifyPhoto: (photo: Photo) => Promise<boolean>,
  { signal, onProgress }: BackupTask,
): Promise<DamagedPhotos> {
  const photoIds = new Set<string>();
  const recordIds = new Set<string>();
  const owners: DamagedPhotos['owners'] = [];
  const totalCount = archive.manifest.rowCounts.photos ?? 0;
  let checkedCount = 0;

  await readEachRow(archive, 'photos', async photo => {
    throwIfCancelled(signal);
    if (!(await verifyPhoto(photo))) {
      photoIds.add(photo.id);
      recordIds.add(photo.recordId);
    }
    onProgress?.({ phase: 'checking', fraction: ++checkedCount / totalCount });
  });
  if (recordIds.size > 0) {
    for (const table of Object.values(RECORD_TABLES)) {
      await archive.readTable(table, records =>
        owners.push(...records.filter(({ id }) => recordIds.has(id))),
      );
    }
  }

  await readEachRow(archive, 'drafts', async draft => {
    const earlierCount = photoIds.size;
    for (const photo of draft.photos) {
      if (!(await verifyPhoto(photo))) {
        photoIds.add(photo.id);
      }
    }
    if (photoIds.size > earlierCount) {
      owners.push(draft);
    }
  });
  return { photoCount: photoIds.size, owners };
}
