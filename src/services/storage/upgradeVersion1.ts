import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import type {
  RowUpgrades,
  Version1Source,
} from '../../database/migrations/migration';
import { VERSION_2_FEATURES } from '../../database/migrations/v2';
import { forEachRowBatch } from '../../database/tables';
import { deriveVersionId } from '../../domain/storage/ancestry';
import type { JsonObject, StoredRow } from '../../domain/storage/storedRow';
import { ensureCurrentStore } from '../../repositories/storage/storeRepository';
import { writeUserRows } from '../../repositories/storage/userRowRepository';
import {
  USER_TABLES,
  type UserTable,
} from '../../repositories/storage/userTables';
import { getStoreDirectory } from './directories';
import { writeDurableFile } from './durableFiles';

/** What only the database or only the archive of version 1 has, and geometry, which never changed. */
const UNVERSIONED_PROPERTIES = {
  type: undefined,
  bounds: undefined,
  vertexCount: undefined,
  geoJson: undefined,
};

/** Equal rows of version 1 get the same first version, whether from a database or an archive. */
function deriveAncestry(data: JsonObject): string {
  return deriveVersionId(
    JSON.stringify({ ...data, ...UNVERSIONED_PROPERTIES }),
  );
}

/** Returns a function that converts rows of source to version 2 with every feature's upgrades. */
export async function prepareRowUpgrader(source: Version1Source) {
  const featureUpgrades: RowUpgrades[] = [];
  for (const feature of VERSION_2_FEATURES) {
    featureUpgrades.push((await feature.prepareUpgrades?.(source)) ?? {});
  }
  return async function upgradeRows(
    { archiveName, merge, idProperty = 'id' }: UserTable,
    rows: readonly StoredRow[],
  ): Promise<StoredRow[]> {
    const upgrades = featureUpgrades.flatMap(
      byTable => byTable[archiveName] ?? [],
    );
    const upgradedRows = [];
    for (const row of rows) {
      let data = { ...row.data, [idProperty]: row.id };
      const ancestry = merge === 'byAncestry' ? deriveAncestry(data) : null;
      for (const upgradeRow of upgrades) {
        data = await upgradeRow(data);
      }
      upgradedRows.push({ ...row, data, ancestry });
    }
    return upgradedRows;
  };
}

/** Moves version1_rows into the current tables, which must have their triggers. */
export async function upgradeVersion1Rows(
  sql: SqlExecutor,
  files: FileSystem,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const storeDirectory = getStoreDirectory(
    files,
    await ensureCurrentStore(sql),
  );
  const store = { sql, files, storeDirectory };
  const readRows = (
    archiveName: string,
    processRows: (rows: StoredRow[]) => unknown,
  ) =>
    forEachRowBatch(
      sql,
      {
        tableName: 'version1_rows',
        columns: 'revision, source.rowid AS rowId',
        condition: 'archive_name = ?',
        parameters: [archiveName],
      },
      processRows,
    );
  const upgradeRows = await prepareRowUpgrader({
    readTable: (archiveName, processRows) =>
      readRows(archiveName, rows => processRows(rows.map(({ data }) => data))),
    writeGeometryFile: (id, text) =>
      writeDurableFile(store, { kind: 'geometry', id }, path =>
        files.writeText(path, text),
      ),
  });
  const [total] = await sql.execute<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM version1_rows WHERE archive_name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(USER_TABLES.map(({ archiveName }) => archiveName))],
  );
  let writtenCount = 0;
  for (const table of USER_TABLES) {
    await readRows(table.archiveName, async rows => {
      await writeUserRows(sql, table, await upgradeRows(table, rows));
      writtenCount += rows.length;
      onProgress?.(writtenCount / (total?.rowCount ?? writtenCount));
    });
  }
  await sql.execute('DROP TABLE version1_rows');
}
