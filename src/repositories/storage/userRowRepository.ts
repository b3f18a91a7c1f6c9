import type { SqlExecutor } from '../../database/database';
import { RECORD_TYPE_EXPRESSION } from '../../database/recordTypeExpression';
import {
  clearTables,
  forEachRowBatch,
  upsertRows,
} from '../../database/tables';
import { MAX_FILE_BYTES } from '../../domain/backup/archiveLayout';
import type { DeletedRow } from '../../domain/backup/archiveManifest';
import type { DataCounts } from '../../domain/backup/backupTask';
import { idSchema } from '../../domain/schemas';
import type { RowLabel, StoredRow } from '../../domain/storage/storedRow';
import {
  DERIVED_TABLE_NAMES,
  LOCAL_TABLES,
  USER_TABLE_NAMES,
  USER_TABLES,
  type UserTable,
} from './userTables';

export type UserRowHandler = (table: UserTable, rows: StoredRow[]) => unknown;

/** Passes every row of tables to onRows in batches, unchecked and with its ancestry. */
export async function readUserTables(
  sql: SqlExecutor,
  onRows: UserRowHandler,
  tables = USER_TABLES,
): Promise<void> {
  for (const table of tables) {
    const { tableName, recordType } = table;
    const query = {
      tableName,
      columns: `(SELECT ancestry FROM row_states WHERE table_name = '${tableName}' AND id = source.id) AS ancestry`,
      condition: recordType
        ? `${RECORD_TYPE_EXPRESSION} = '${recordType}'`
        : 'true',
    };
    await forEachRowBatch(sql, query, rows => onRows(table, rows));
  }
}

/** Inserts or updates rows as they are, damaged ones too. Needs a transaction. */
export async function writeUserRows(
  sql: SqlExecutor,
  { tableName, writeRows }: UserTable,
  rows: readonly StoredRow[],
): Promise<void> {
  await (writeRows?.(sql, rows) ??
    upsertRows(
      sql,
      tableName,
      rows.map(({ id, data, rowId }) => ({ id, data, rowid: rowId })),
    ));
  const states = rows
    .filter(({ ancestry, revision }) => ancestry || revision)
    .map(({ id, ancestry, revision }) => [id, ancestry || null, revision]);
  if (states.length > 0) {
    await sql.execute(
      `INSERT INTO row_states
      SELECT table_name, state.id, ifnull(value ->> 2, created_revision), ifnull(value ->> 2, revision),
        false, ifnull(value ->> 1, ancestry)
      FROM json_each(?) CROSS JOIN row_states AS state WHERE table_name = ? AND state.id = value ->> 0
      ON CONFLICT DO UPDATE SET (created_revision, revision, ancestry) =
        (excluded.created_revision, excluded.revision, excluded.ancestry)`,
      [JSON.stringify(states), tableName],
    );
  }
}

export function getRowLabel(
  { rowName }: UserTable,
  { data: { name } }: StoredRow,
): RowLabel {
  return { rowName, title: typeof name === 'string' ? name : '' };
}

export function isRowValid({ schema }: UserTable, { id, data }: StoredRow) {
  return idSchema.safeParse(id).success && schema.safeParse(data).success;
}

export interface DamagedRow extends RowLabel {
  tableName: string;
  id: string;
}

/** The default is the tables whose rows no list shows, which is all but those of records. */
export async function listDamagedRows(
  sql: SqlExecutor,
  tables = USER_TABLES.filter(
    ({ rowName }) => rowName !== 'record' && rowName !== 'staffRecord',
  ),
): Promise<DamagedRow[]> {
  const damagedRows: DamagedRow[] = [];
  function collectRows(table: UserTable, rows: StoredRow[]) {
    const { tableName } = table;
    for (const row of rows) {
      if (!isRowValid(table, row)) {
        damagedRows.push({ tableName, id: row.id, ...getRowLabel(table, row) });
      }
    }
  }
  await readUserTables(sql, collectRows, tables);
  return damagedRows;
}

/** Returns the rows that were deleted from the tables that merge by ancestry. */
export function listDeletedRows(sql: SqlExecutor): Promise<DeletedRow[]> {
  const tableNames = USER_TABLES.filter(
    ({ merge }) => merge === 'byAncestry',
  ).map(({ tableName }) => tableName);
  return sql.execute<DeletedRow>(
    `SELECT table_name AS tableName, id, ancestry FROM row_states
    WHERE is_deleted AND table_name IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(tableNames)],
  );
}

/** Remembers deletedRows, apart from those whose id this phone already knows. */
export async function insertDeletedRows(
  sql: SqlExecutor,
  deletedRows: readonly DeletedRow[],
): Promise<void> {
  await sql.execute(
    `INSERT OR IGNORE INTO row_states
    SELECT value ->> 'tableName', value ->> 'id', 0, 0, true, value ->> 'ancestry' FROM json_each(?)`,
    [JSON.stringify(deletedRows)],
  );
}

/** Also ends every pending Undo. Needs a transaction. */
export function deleteAllUserData(sql: SqlExecutor): Promise<void> {
  return clearTables(sql, [
    ...DERIVED_TABLE_NAMES,
    ...Object.keys(LOCAL_TABLES).filter(name => LOCAL_TABLES[name] === 'clear'),
    ...USER_TABLE_NAMES,
  ]);
}

/** sizeBytes estimates an archive that leaves out excludedFileIds, before compression. */
export async function measureLocalData(
  sql: SqlExecutor,
  excludedFileIds: Iterable<string> = [],
) {
  const tableSizes = USER_TABLE_NAMES.map(
    name => `(SELECT total(octet_length(data)) FROM ${name})`,
  );
  // The two zip headers of a file take about 250 bytes. Only a damaged row exceeds MAX_FILE_BYTES.
  const [row] = await sql.execute<DataCounts & { sizeBytes: number }>(
    `SELECT (SELECT count(*) FROM records) AS recordCount,
      (SELECT count(DISTINCT file_id) FROM file_references WHERE table_name <> 'undo_rows' AND kind = 'photo') AS photoCount,
      (SELECT total(size_bytes + 250) FROM (SELECT DISTINCT file_id, size_bytes FROM file_references
        WHERE size_bytes <= ${MAX_FILE_BYTES} AND file_id NOT IN (SELECT value FROM json_each(?))))
      + ${tableSizes.join(' + ')} AS sizeBytes`,
    [JSON.stringify([...excludedFileIds])],
  );
  return row ?? { recordCount: 0, photoCount: 0, sizeBytes: 0 };
}
