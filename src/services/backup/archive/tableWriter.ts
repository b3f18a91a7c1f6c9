import type { FileSystem } from '../../../adapters/files';
import { getBaseName } from '../../../adapters/paths';
import {
  DATA_DIRECTORY_PATH,
  getDataEntryPath,
} from '../../../domain/backup/archiveLayout';
import {
  forEachJsonBatch,
  type StoredRow,
} from '../../../domain/storage/storedRow';
import type { UserTable } from '../../../repositories/storage/userTables';
import { throwIfCancelled } from '../../tasks/cancellation';

/** Writes the data files of an archive below directory, counts their rows and hashes them. */
export async function openTableWriter(
  files: FileSystem,
  directory: string,
  signal?: AbortSignal,
) {
  const rowCounts: Record<string, number> = {};
  const fileCounts: Record<string, number> = {};
  const dataHashes: Record<string, string> = {};
  await files.createDirectory(`${directory}/${DATA_DIRECTORY_PATH}`);

  function appendRows(archiveName: string, rows: readonly object[]) {
    rowCounts[archiveName] = (rowCounts[archiveName] ?? 0) + rows.length;
    return forEachJsonBatch(rows, async jsonRows => {
      throwIfCancelled(signal);
      fileCounts[archiveName] = (fileCounts[archiveName] ?? 0) + 1;
      const path = `${directory}/${getDataEntryPath(archiveName, fileCounts[archiveName])}`;
      const text = `[\n${jsonRows.join(',\n')}\n]\n`;
      await files.writeText(path, text);
      // An archive that a restore would refuse must never replace a good one.
      if ((await files.readText(path)) !== text) {
        throw new Error(`${path} differs from the text that was written`);
      }
      dataHashes[getBaseName(path)] = await files.hashFile(path, 'sha256');
    });
  }

  function appendUserRows(
    { archiveName, idProperty = 'id' }: UserTable,
    rows: readonly StoredRow[],
  ) {
    return appendRows(
      archiveName,
      rows.map(({ id, data, ancestry }) => ({
        ...data,
        [idProperty]: id,
        ancestry: ancestry || undefined,
      })),
    );
  }

  return { rowCounts, dataHashes, appendRows, appendUserRows };
}
