import type { FileSystem } from '../../adapters/files';
import {
  DATA_DIRECTORY_PATH,
  type ArchiveTable,
} from '../../domain/backup/archiveLayout';
import type { ArchiveManifest } from '../../domain/backup/archiveManifest';
import {
  parseArchiveRows,
  type ArchiveRow,
} from '../../domain/backup/archiveRows';
import { AppError } from '../../domain/errors';
import { throwIfCancelled } from '../tasks/cancellation';

/** A directory in the archive's layout. */
export interface UnpackedArchive {
  directory: string;
  manifest: ArchiveManifest;
  /** Calls processRows with the validated rows of each file in turn, and checks their count. */
  readTable<Table extends ArchiveTable>(
    table: Table,
    processRows: (rows: ArchiveRow<Table>[]) => unknown,
  ): Promise<void>;
}

export async function openUnpackedArchive(
  files: FileSystem,
  directory: string,
  manifest: ArchiveManifest,
  signal?: AbortSignal,
): Promise<UnpackedArchive> {
  const dataDirectory = `${directory}/${DATA_DIRECTORY_PATH}`;
  const fileNames = (await files.listDirectory(dataDirectory))
    .sort()
    // File 10000 follows file 9999.
    .sort((first, second) => first.length - second.length);
  return {
    directory,
    manifest,
    async readTable(table, processRows) {
      const expectedCount = manifest.rowCounts[table] ?? 0;
      let rowCount = 0;
      for (const fileName of fileNames.filter(name =>
        name.startsWith(`${table}-`),
      )) {
        const text = await files.readText(`${dataDirectory}/${fileName}`);
        throwIfCancelled(signal);
        const rows = parseArchiveRows(table, text);
        rowCount += rows.length;
        if (rowCount > expectedCount) {
          break;
        }
        await processRows(rows);
      }
      if (rowCount !== expectedCount) {
        throw new AppError(
          'archiveDamaged',
          `Expected ${expectedCount} rows in ${table}, found ${rowCount}`,
        );
      }
    },
  };
}

/** Calls processRow with each row of table, one at a time. */
export function readEachRow<Table extends ArchiveTable>(
  archive: UnpackedArchive,
  table: Table,
  processRow: (row: ArchiveRow<Table>) => unknown,
): Promise<void> {
  return archive.readTable(table, async rows => {
    for (const row of rows) {
      await processRow(row);
    }
  });
}
