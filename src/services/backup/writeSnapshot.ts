import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import {
  DATA_DIRECTORY_PATH,
  getDataEntryPath,
  getPhotoEntryPath,
  MANIFEST_PATH,
  MAX_ROWS_PER_FILE,
  RECORD_TABLES,
  type ArchiveTable,
} from '../../domain/backup/archiveLayout';
import {
  ARCHIVE_APPLICATION,
  ARCHIVE_SCHEMA_VERSION,
  type ArchiveManifest,
} from '../../domain/backup/archiveManifest';
import type { ArchiveRow } from '../../domain/backup/archiveRows';
import { findLastBackup } from '../../domain/backup/backupStatus';
import { RECORD_TYPES } from '../../domain/records/record';
import { toDateTime } from '../../domain/time/dateTime';
import {
  listPhotoRows,
  listRecordJson,
} from '../../repositories/archiveRepository';
import {
  listLastBackups,
  loadCurrentRevision,
} from '../../repositories/backupRepository';
import { listDrafts } from '../../repositories/draftRepository';
import {
  listMapOverlays,
  loadMapOverlay,
} from '../../repositories/mapOverlayRepository';
import { loadPreferences } from '../../repositories/preferencesRepository';
import {
  listPostings,
  loadProfile,
} from '../../repositories/profileRepository';
import type { AppServices } from '../appServices';
import { throwIfCancelled } from '../tasks/cancellation';

type TableWriter = ReturnType<typeof createTableWriter>;

function createTableWriter(
  files: FileSystem,
  directory: string,
  signal?: AbortSignal,
) {
  const rowCounts: ArchiveManifest['rowCounts'] = {};
  const fileCounts: ArchiveManifest['rowCounts'] = {};

  async function appendJsonRows(
    table: ArchiveTable,
    jsonRows: readonly string[],
  ) {
    for (let index = 0; index < jsonRows.length; index += MAX_ROWS_PER_FILE) {
      throwIfCancelled(signal);
      fileCounts[table] = (fileCounts[table] ?? 0) + 1;
      await files.writeText(
        `${directory}/${getDataEntryPath(table, fileCounts[table])}`,
        `[\n${jsonRows.slice(index, index + MAX_ROWS_PER_FILE).join(',\n')}\n]\n`,
      );
    }
    rowCounts[table] = (rowCounts[table] ?? 0) + jsonRows.length;
  }

  return {
    rowCounts,
    appendJsonRows,
    appendRows: (table: ArchiveTable, rows: readonly (object | null)[]) =>
      appendJsonRows(
        table,
        rows.filter(Boolean).map(row => JSON.stringify(row)),
      ),
  };
}

async function writeRecordTables(sql: SqlExecutor, writer: TableWriter) {
  for (const type of RECORD_TYPES) {
    let lastRowId: number | undefined = 0;
    while (lastRowId !== undefined) {
      const rows = await listRecordJson(
        sql,
        type,
        lastRowId,
        MAX_ROWS_PER_FILE,
      );
      await writer.appendJsonRows(
        RECORD_TABLES[type],
        rows.map(({ json }) => json),
      );
      lastRowId = rows[MAX_ROWS_PER_FILE - 1]?.rowId;
    }
  }
}

async function writePhotoTable(sql: SqlExecutor, writer: TableWriter) {
  let lastRow;
  do {
    const rows = await listPhotoRows(sql, lastRow, MAX_ROWS_PER_FILE);
    await writer.appendRows(
      'photos',
      rows.map(row => ({
        ...row,
        sortIndex: undefined,
        fileUri: getPhotoEntryPath(row.id),
      })),
    );
    lastRow = rows[MAX_ROWS_PER_FILE - 1];
  } while (lastRow);
}

async function loadBackupMeta(
  sql: SqlExecutor,
): Promise<ArchiveRow<'backupMeta'>> {
  const lastBackups = await listLastBackups(sql);
  const driveBackup = findLastBackup(lastBackups, 'drive');
  return {
    lastBackupAt: driveBackup?.createdAt ?? null,
    lastFileBackupAt: findLastBackup(lastBackups, 'file')?.createdAt ?? null,
    driveFileId: driveBackup?.driveFileId ?? null,
    schemaVersion: ARCHIVE_SCHEMA_VERSION,
  };
}

/** Writes `manifest.json` and `data/` into directory, from one transaction. */
export async function writeSnapshot(
  { database, adapters: { files, preferences } }: AppServices,
  directory: string,
  signal?: AbortSignal,
): Promise<{ manifest: ArchiveManifest; revision: number }> {
  await files.createDirectory(`${directory}/${DATA_DIRECTORY_PATH}`);
  const writer = createTableWriter(files, directory, signal);
  const revision = await database.runTransaction(async sql => {
    await writer.appendRows('profiles', [await loadProfile(sql)]);
    await writer.appendRows('postings', await listPostings(sql));
    await writeRecordTables(sql, writer);
    await writePhotoTable(sql, writer);
    await writer.appendRows('drafts', (await listDrafts(sql)).reverse());
    // One overlay can take 20 MB, so each gets its own file.
    for (const { id } of await listMapOverlays(sql)) {
      await writer.appendRows('mapOverlays', [await loadMapOverlay(sql, id)]);
    }
    await writer.appendRows('backupMeta', [await loadBackupMeta(sql)]);
    return loadCurrentRevision(sql);
  });
  await writer.appendRows('preferences', [await loadPreferences(preferences)]);
  const manifest: ArchiveManifest = {
    application: ARCHIVE_APPLICATION,
    schemaVersion: ARCHIVE_SCHEMA_VERSION,
    createdAt: toDateTime(new Date()),
    rowCounts: writer.rowCounts,
  };
  await files.writeText(
    `${directory}/${MANIFEST_PATH}`,
    JSON.stringify(manifest, null, 2),
  );
  return { manifest, revision };
}
