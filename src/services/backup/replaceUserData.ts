import type { SqlExecutor } from '../../database/database';
import {
  MAX_ROWS_PER_FILE,
  RECORD_TABLES,
} from '../../domain/backup/archiveLayout';
import { summarizeManifest } from '../../domain/backup/archiveManifest';
import {
  BACKUP_DESTINATIONS,
  type LastBackup,
} from '../../domain/backup/backupStatus';
import type { BackupTask } from '../../domain/backup/backupTask';
import { postingSchema } from '../../domain/profile';
import { deleteAllUserData } from '../../repositories/archiveRepository';
import {
  loadCurrentRevision,
  writeLastBackup,
  writePendingOperation,
} from '../../repositories/backupRepository';
import { writeDraft } from '../../repositories/draftRepository';
import { writeMapOverlay } from '../../repositories/mapOverlayRepository';
import { insertPhotoRows } from '../../repositories/photoRepository';
import {
  writePosting,
  writeProfile,
} from '../../repositories/profileRepository';
import { writeRecords } from '../../repositories/recordRepository';
import { readEachRow, type UnpackedArchive } from './unpackedArchive';

export type ArchiveSource = Pick<LastBackup, 'destination' | 'driveFileId'>;

async function insertProfile(sql: SqlExecutor, archive: UnpackedArchive) {
  await readEachRow(archive, 'postings', posting => writePosting(sql, posting));
  await readEachRow(archive, 'profiles', async profile => {
    await writeProfile(sql, profile);
    // Reports print under a posting, so an archive without one gets the profile's.
    if (!archive.manifest.rowCounts.postings) {
      await writePosting(sql, postingSchema.parse(profile));
    }
  });
}

function insertPhotos(sql: SqlExecutor, archive: UnpackedArchive) {
  const photoCounts = new Map<string, number>();
  return archive.readTable('photos', async photos => {
    const rows = photos.map(photo => {
      const sortIndex = photoCounts.get(photo.recordId) ?? 0;
      photoCounts.set(photo.recordId, sortIndex + 1);
      return { ...photo, sortIndex };
    });
    while (rows.length > 0) {
      await insertPhotoRows(sql, rows.splice(0, MAX_ROWS_PER_FILE));
    }
  });
}

async function insertLastBackups(
  sql: SqlExecutor,
  archive: UnpackedArchive,
  source: ArchiveSource,
) {
  await readEachRow(archive, 'backupMeta', async meta => {
    const times = { drive: meta.lastBackupAt, file: meta.lastFileBackupAt };
    for (const destination of BACKUP_DESTINATIONS) {
      const createdAt = times[destination];
      if (createdAt) {
        // This install neither wrote nor restored that archive, so it takes over only its time.
        await writeLastBackup(sql, {
          destination,
          createdAt,
          revision: 0,
          driveFileId: null,
        });
      }
    }
  });
  await writeLastBackup(sql, {
    ...source,
    createdAt: archive.manifest.createdAt,
    revision: await loadCurrentRevision(sql),
  });
}

/** Replaces every row of user data with those of a verified archive. Needs a transaction. */
export async function replaceUserData(
  sql: SqlExecutor,
  archive: UnpackedArchive,
  source: ArchiveSource,
  { onProgress }: BackupTask,
): Promise<void> {
  const { recordCount } = summarizeManifest(archive.manifest, 0);
  let writtenCount = 0;
  onProgress?.({ phase: 'restoring', fraction: 0 });
  await deleteAllUserData(sql);
  await insertProfile(sql, archive);
  for (const table of Object.values(RECORD_TABLES)) {
    await archive.readTable(table, async records => {
      await writeRecords(sql, records);
      writtenCount += records.length;
      onProgress?.({
        phase: 'restoring',
        fraction: writtenCount / Math.max(recordCount, 1),
      });
    });
  }
  await insertPhotos(sql, archive);
  await readEachRow(archive, 'drafts', draft => writeDraft(sql, draft));
  await readEachRow(archive, 'mapOverlays', overlay =>
    writeMapOverlay(sql, overlay),
  );
  await readEachRow(archive, 'preferences', preferences =>
    writePendingOperation(sql, 'preferences', preferences),
  );
  await insertLastBackups(sql, archive, source);
}
