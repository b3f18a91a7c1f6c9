import { z } from 'zod';
import type { FileSystem } from '../../../adapters/files';
import { DATA_DIRECTORY_PATH } from '../../../domain/backup/archiveLayout';
import {
  assertArchiveValid,
  METADATA_TABLE_NAMES,
  summarizeManifest,
} from '../../../domain/backup/archiveManifest';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { createRowParser, idSchema } from '../../../domain/schemas';
import { ancestrySchema } from '../../../domain/storage/ancestry';
import {
  storedFileSchema,
  type FileKind,
  type FileWithKind,
} from '../../../domain/storage/storedFile';
import type { StoredRow } from '../../../domain/storage/storedRow';
import { type UserTable } from '../../../repositories/storage/userTables';
import type { UnpackedArchive } from './unpackedArchive';

const parseStoredFile = createRowParser(storedFileSchema);
const parseRowIdentity = createRowParser(
  z.object({ id: idSchema, ancestry: ancestrySchema.nullish() }),
);

/** Returns the files that row describes validly. */
export function listRowFiles(
  { files }: UserTable,
  { data }: StoredRow,
): FileWithKind[] {
  const rowFiles: FileWithKind[] = [];
  for (const property in files) {
    if (data[property]) {
      for (const value of [data[property]].flat()) {
        const file = parseStoredFile(value).data;
        if (file) {
          rowFiles.push({ ...file, kind: files[property] as FileKind });
        }
      }
    }
  }
  return rowFiles;
}

/** Checks the ids of an archive's rows as they are written or read, and collects their files. */
export function createRowScanner() {
  const idsByTable = new Map<string, Set<string>>();
  const recordPhotoIds = new Set<string>();
  const filesById = new Map<string, FileWithKind>();

  function scanRows(table: UserTable, rows: readonly StoredRow[]) {
    const { tableName, merge } = table;
    const ids = idsByTable.get(tableName) ?? new Set();
    idsByTable.set(tableName, ids);
    for (const row of rows) {
      assertArchiveValid(
        !ids.has(row.id) && parseRowIdentity(row).success,
        'Each row must have a valid, unique id and a valid ancestry',
      );
      ids.add(row.id);
      for (const file of listRowFiles(table, row)) {
        filesById.set(file.id, file);
        if (tableName === 'records' && file.kind === 'photo') {
          recordPhotoIds.add(file.id);
        }
      }
    }
    assertArchiveValid(
      merge !== 'singleRow' || ids.size <= 1,
      `${tableName} must have at most 1 row`,
    );
  }

  return {
    scanRows,
    countPhotos: () => recordPhotoIds.size,
    listFiles: () => [...filesById.values()],
  };
}

/** Returns whether the data files are exactly those that the app wrote. */
async function areTablesUnchanged(
  files: FileSystem,
  { directory, manifest }: UnpackedArchive,
): Promise<boolean> {
  const dataDirectory = `${directory}/${DATA_DIRECTORY_PATH}`;
  for (const name of await files.listDirectory(dataDirectory)) {
    const expectedHash = manifest.dataHashes?.[name];
    if (
      !expectedHash ||
      (await files.hashFile(`${dataDirectory}/${name}`, 'sha256')) !==
        expectedHash
    ) {
      return false;
    }
  }
  return true;
}

/**
 * Checks the rows against the manifest, and returns the files that they reference. A damaged row
 * is accepted only in unchanged tables, where it was already damaged on the phone.
 */
export async function verifyArchiveRows(
  files: FileSystem,
  archive: UnpackedArchive,
  { onProgress }: BackupTask,
): Promise<FileWithKind[]> {
  const { manifest } = archive;
  for (const archiveName of METADATA_TABLE_NAMES) {
    assertArchiveValid(
      archiveName === 'deletedRows' ||
        (manifest.rowCounts[archiveName] ?? 0) <= 1,
      `${archiveName} must have at most 1 row`,
    );
    await archive.readMetadataTable(archiveName, () => undefined);
  }
  const acceptsDamagedRows = await areTablesUnchanged(files, archive);
  const scanner = createRowScanner();
  await archive.readUserTables((table, rows, fraction) => {
    scanner.scanRows(table, rows);
    assertArchiveValid(
      acceptsDamagedRows ||
        rows.every(({ data }) => table.schema.safeParse(data).success),
      `Each row of ${table.archiveName} must be valid`,
    );
    onProgress?.({ phase: 'preparing', fraction });
  });
  assertArchiveValid(
    scanner.countPhotos() === summarizeManifest(manifest, 0).photoCount,
    `photoCount ${scanner.countPhotos()} differs from that of the manifest`,
  );
  return scanner.listFiles();
}
