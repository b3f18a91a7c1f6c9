import { RECORD_TABLES } from '../../domain/backup/archiveLayout';
import { summarizeManifest } from '../../domain/backup/archiveManifest';
import type { BackupTask } from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';
import { MAX_PHOTO_COUNT } from '../../domain/photo';
import type { RecordType } from '../../domain/records/record';
import type { UnpackedArchive } from './unpackedArchive';

function assertConsistent(isConsistent: boolean, requirement: string): void {
  if (!isConsistent) {
    throw new AppError('archiveDamaged', requirement);
  }
}

function addUniqueId(ids: Set<string>, id: string): void {
  assertConsistent(!ids.has(id), 'A row id must be unique in its table');
  ids.add(id);
}

async function readRecordTypes(
  archive: UnpackedArchive,
  { onProgress }: BackupTask,
) {
  const { recordCount } = summarizeManifest(archive.manifest, 0);
  const recordTypes = new Map<string, RecordType>();
  for (const table of Object.values(RECORD_TABLES)) {
    await archive.readTable(table, records => {
      for (const { id, type } of records) {
        assertConsistent(!recordTypes.has(id), 'A record id must be unique');
        recordTypes.set(id, type);
      }
      onProgress?.({
        phase: 'preparing',
        fraction: recordTypes.size / Math.max(recordCount, 1),
      });
    });
  }
  return recordTypes;
}

/** Checks the row counts, every row's schema, every id and every reference. */
export async function verifyArchiveRows(
  archive: UnpackedArchive,
  task: BackupTask,
): Promise<void> {
  for (const table of ['profiles', 'preferences', 'backupMeta'] as const) {
    await archive.readTable(table, () =>
      assertConsistent(
        (archive.manifest.rowCounts[table] ?? 0) <= 1,
        `${table} must have at most 1 row`,
      ),
    );
  }
  for (const table of ['postings', 'mapOverlays'] as const) {
    const ids = new Set<string>();
    await archive.readTable(table, rows =>
      rows.forEach(({ id }) => addUniqueId(ids, id)),
    );
  }

  const recordTypes = await readRecordTypes(archive, task);
  const photoIds = new Set<string>();
  const photoCounts = new Map<string, number>();
  await archive.readTable('photos', photos => {
    for (const { id, recordId, recordType } of photos) {
      const photoCount = (photoCounts.get(recordId) ?? 0) + 1;
      photoCounts.set(recordId, photoCount);
      addUniqueId(photoIds, id);
      assertConsistent(
        recordTypes.get(recordId) === recordType,
        'photo.recordId must name a record of photo.recordType',
      );
      assertConsistent(
        photoCount <= MAX_PHOTO_COUNT,
        'A record must have at most MAX_PHOTO_COUNT photos',
      );
    }
  });

  const draftIds = new Set<string>();
  await archive.readTable('drafts', drafts => {
    for (const { recordId, recordType } of drafts) {
      addUniqueId(draftIds, recordId);
      assertConsistent(
        (recordTypes.get(recordId) ?? recordType) === recordType,
        'draft.recordType must equal the type of its saved record',
      );
    }
  });
}
