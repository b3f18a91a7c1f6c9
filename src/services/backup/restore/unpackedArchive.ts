import { fromBase64 } from '@exodus/bytes/base64.js';
import { strFromU8 } from 'fflate';
import type { FileSystem } from '../../../adapters/files';
import { DATA_DIRECTORY_PATH } from '../../../domain/backup/archiveLayout';
import {
  assertArchiveValid,
  countArchiveRows,
  METADATA_SCHEMAS,
  METADATA_TABLE_NAMES,
  parseEntryJson,
  type ArchiveManifest,
  type MetadataRow,
  type MetadataTableName,
} from '../../../domain/backup/archiveManifest';
import { joinChunks } from '../../../domain/collections';
import { createRowParser } from '../../../domain/schemas';
import { ancestrySchema } from '../../../domain/storage/ancestry';
import {
  isJsonObject,
  MAX_BATCH_BYTES,
  type JsonObject,
  type StoredRow,
} from '../../../domain/storage/storedRow';
import {
  USER_TABLES,
  type UserTable,
} from '../../../repositories/storage/userTables';
import { throwIfCancelled } from '../../tasks/cancellation';

/** Only version 1 wrote larger files, because it ended them by their row count alone. */
const MAX_WHOLE_FILE_BYTES = 8e6;
const LINE_FEED = 10;
/** `[\n{`, with which the app begins a file that has one row on each line. */
const ROW_PER_LINE_PREFIX_BASE64 = 'Wwp7';

/** Passes the JSON array at path to processValue: whole, or in slices when the file is large. */
async function readDataFile(
  files: FileSystem,
  path: string,
  processValue: (value: unknown) => Promise<void>,
): Promise<void> {
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  if (
    sizeBytes <= MAX_WHOLE_FILE_BYTES ||
    (await files.readBase64(path, 3)) !== ROW_PER_LINE_PREFIX_BASE64
  ) {
    return processValue(parseEntryJson(await files.readText(path)));
  }
  const pendingChunks: Uint8Array[] = [];
  for (let offset = 1; offset < sizeBytes; offset += MAX_BATCH_BYTES) {
    const chunk = fromBase64(
      await files.readBase64(path, MAX_BATCH_BYTES, offset),
    );
    const isLastChunk = offset + MAX_BATCH_BYTES >= sizeBytes;
    const endIndex = isLastChunk ? chunk.length : chunk.lastIndexOf(LINE_FEED);
    if (endIndex >= 0) {
      pendingChunks.push(chunk.subarray(0, endIndex));
      const lines = strFromU8(joinChunks(pendingChunks.splice(0))).trim();
      await processValue(parseEntryJson(`[${lines.replace(/[,\]]$/, '')}]`));
    }
    pendingChunks.push(chunk.subarray(endIndex + 1));
  }
}

export function listArchiveTableNames({ schemaVersion }: ArchiveManifest) {
  return [
    ...USER_TABLES.map(({ archiveName }) => archiveName),
    ...METADATA_TABLE_NAMES,
    ...(schemaVersion === 1 ? ['photos'] : []),
  ];
}

/** A directory in the archive's layout. Each method passes on one file's rows at a time. */
export type UnpackedArchive = Awaited<ReturnType<typeof openUnpackedArchive>>;

const parseAncestry = createRowParser(ancestrySchema.optional());

/** Drops a damaged ancestry, so that a merge treats the row as diverged. */
function toStoredRow(
  { idProperty = 'id' }: UserTable,
  data: JsonObject,
): StoredRow {
  const { [idProperty]: id, ancestry } = data;
  delete data.ancestry;
  assertArchiveValid(typeof id === 'string', `${idProperty} must be a string`);
  return { id, data, ancestry: parseAncestry(ancestry).data };
}

export async function openUnpackedArchive(
  files: FileSystem,
  directory: string,
  manifest: ArchiveManifest,
  signal?: AbortSignal,
) {
  const dataDirectory = `${directory}/${DATA_DIRECTORY_PATH}`;
  const fileNames = (await files.listDirectory(dataDirectory))
    .sort()
    // File 10000 follows file 9999.
    .sort((first, second) => first.length - second.length);

  /** Checks only that the rows are objects, and their count. */
  async function readTable(
    archiveName: string,
    processRows: (rows: JsonObject[]) => unknown,
  ) {
    const expectedCount = manifest.rowCounts[archiveName] ?? 0;
    let rowCount = 0;
    for (const fileName of fileNames.filter(name =>
      name.startsWith(`${archiveName}-`),
    )) {
      await readDataFile(files, `${dataDirectory}/${fileName}`, async rows => {
        throwIfCancelled(signal);
        assertArchiveValid(
          Array.isArray(rows) && rows.every(isJsonObject),
          `${fileName} must hold an array of objects`,
        );
        rowCount += rows.length;
        if (rowCount <= expectedCount) {
          await processRows(rows);
        }
      });
    }
    assertArchiveValid(
      rowCount === expectedCount,
      `Expected ${expectedCount} rows in ${archiveName}, found ${rowCount}`,
    );
  }

  /** A row's id and data can be damaged. fraction is the share of the archive's rows that has been read. */
  async function readUserTables(
    onRows: (table: UserTable, rows: StoredRow[], fraction: number) => unknown,
    tables = USER_TABLES,
  ) {
    const totalCount = Math.max(countArchiveRows(manifest), 1);
    let readCount = 0;
    for (const table of tables) {
      await readTable(table.archiveName, rows => {
        readCount += rows.length;
        const storedRows = rows.map(row => toStoredRow(table, row));
        return onRows(table, storedRows, readCount / totalCount);
      });
    }
  }

  function readMetadataTable<Name extends MetadataTableName>(
    archiveName: Name,
    processRows: (rows: MetadataRow<Name>[]) => unknown,
  ) {
    return readTable(archiveName, rows => {
      const { success, data } = METADATA_SCHEMAS[archiveName]
        .array()
        .safeParse(rows);
      assertArchiveValid(success, `Each row of ${archiveName} must be valid`);
      return processRows(data as MetadataRow<Name>[]);
    });
  }

  return { directory, manifest, readTable, readUserTables, readMetadataTable };
}
