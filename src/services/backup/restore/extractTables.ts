import type { FileSystem } from '../../../adapters/files';
import { DATA_DIRECTORY_PATH } from '../../../domain/backup/archiveLayout';
import { METADATA_TABLE_NAMES } from '../../../domain/backup/archiveManifest';
import { runInTemporaryDirectory } from '../../storage/directories';
import { writeStoredFile } from '../../storage/durableFiles';
import { prepareRowUpgrader } from '../../storage/upgradeVersion1';
import { openTableWriter } from '../archive/tableWriter';
import type { InspectedArchive } from './inspectArchive';
import { openUnpackedArchive } from './unpackedArchive';

/** Empties storeDirectory, extracts the data files into it, and converts those of version 1 to the current format. */
export async function extractTables(
  files: FileSystem,
  { manifest, extractEntries }: InspectedArchive,
  storeDirectory: string,
  signal?: AbortSignal,
) {
  async function upgradeVersion1(directory: string) {
    await extractEntries([DATA_DIRECTORY_PATH], directory, { signal });
    const { readTable, readUserTables } = await openUnpackedArchive(
      files,
      directory,
      manifest,
      signal,
    );
    const store = { files, storeDirectory };
    const upgradeRows = await prepareRowUpgrader({
      readTable,
      writeGeometryFile: (id, text) =>
        writeStoredFile(store, { kind: 'geometry', id }, path =>
          files.writeText(path, text),
        ),
    });
    const writer = await openTableWriter(files, storeDirectory, signal);
    for (const name of METADATA_TABLE_NAMES) {
      await readTable(name, rows => writer.appendRows(name, rows));
    }
    await readUserTables(async (table, rows) =>
      writer.appendUserRows(table, await upgradeRows(table, rows)),
    );
  }

  await files.removePath(storeDirectory);
  await files.createDirectory(storeDirectory);
  await (manifest.schemaVersion === 1
    ? runInTemporaryDirectory(files, upgradeVersion1)
    : extractEntries([DATA_DIRECTORY_PATH], storeDirectory, { signal }));
  return openUnpackedArchive(files, storeDirectory, manifest, signal);
}
