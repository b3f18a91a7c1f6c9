import type { z } from 'zod';
import type { SqlValue } from '../adapters/sql';
import {
  forEachJsonBatch,
  MAX_BATCH_BYTES,
  MAX_BATCH_ROW_COUNT,
  parseJsonObject,
  type StoredRow,
} from '../domain/storage/storedRow';
import type { SqlExecutor } from './database';

/** Runs statement and parses its `data` column with schema. A damaged row is left out. */
export async function selectValidRows<Row extends object>(
  sql: SqlExecutor,
  schema: z.ZodType<Row>,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const rows = await sql.execute<{ data: string }>(statement, parameters);
  return rows.flatMap(
    ({ data }) => schema.safeParse(parseJsonObject(data)).data ?? [],
  );
}

interface WrittenRow {
  id: string;
  rowId: number;
}

/**
 * Inserts or updates rows, whose properties name the columns. A row with unchanged data is not
 * written. onBatch receives the rows that each batch wrote. More than one row needs a transaction.
 */
export async function upsertRows(
  sql: SqlExecutor,
  tableName: string,
  rows: readonly { id: string; data: object }[],
  onBatch?: (writtenRows: WrittenRow[]) => Promise<void>,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns
    .filter(column => column !== 'id' && column !== 'rowid')
    .map(column => `${column} = excluded.${column}`);

  function insertBatch(jsonRows: string[], conflictAction: string) {
    // MATERIALIZED parses each row once; json_each renders `value` again for every use.
    return sql.execute<WrittenRow>(
      `WITH input AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
      INSERT INTO ${tableName} (${columns.join()})
      SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM input WHERE true
      ON CONFLICT (id) DO ${conflictAction} RETURNING id, rowid AS rowId`,
      [`[${jsonRows.join()}]`],
    );
  }

  await forEachJsonBatch(rows.map(Object.values), async jsonRows => {
    // An upsert compiles the update triggers, which takes longer than inserting one row.
    const writtenRows =
      jsonRows.length === 1 ? await insertBatch(jsonRows, 'NOTHING') : [];
    if (writtenRows.length < jsonRows.length) {
      const update = `UPDATE SET ${assignments.join()} WHERE data <> excluded.data`;
      writtenRows.push(...(await insertBatch(jsonRows, update)));
    }
    await onBatch?.(writtenRows);
  });
}

interface BatchQuery {
  /** A table with the columns `id` and `data`. Expressions refer to it as `source`. */
  tableName: string;
  /** Further result columns, named as properties of StoredRow. */
  columns: string;
  condition: string;
  /** The values of the placeholders in condition. */
  parameters?: readonly SqlValue[];
}

/** Passes the rows to processRows in insertion order, in batches that are bounded by rows and bytes. */
export async function forEachRowBatch(
  sql: SqlExecutor,
  { tableName, columns, condition, parameters = [] }: BatchQuery,
  processRows: (rows: StoredRow[]) => unknown,
): Promise<void> {
  type BatchRow = Omit<StoredRow, 'data'> & { cursor: number; data: string };
  // NOT INDEXED keeps SQLite on the rowid; any other index would sort for each batch.
  const statement = `WITH sizes AS (
      SELECT rowid AS cursor, octet_length(data) AS size FROM ${tableName} AS source NOT INDEXED
      WHERE ${condition} AND rowid > ? ORDER BY rowid LIMIT ${MAX_BATCH_ROW_COUNT}
    ), offsets AS (SELECT cursor, sum(size) OVER (ORDER BY cursor) - size AS byte_offset FROM sizes)
    SELECT cursor, id, data, ${columns}
    FROM offsets CROSS JOIN ${tableName} AS source ON source.rowid = cursor
    WHERE byte_offset < ${MAX_BATCH_BYTES} ORDER BY cursor`;
  const loadBatch = (previousRow?: BatchRow) =>
    sql.execute<BatchRow>(statement, [
      ...parameters,
      previousRow?.cursor ?? Number.MIN_SAFE_INTEGER,
    ]);

  let rows = await loadBatch();
  while (rows.length > 0) {
    await processRows(
      rows.map(row => ({ ...row, data: parseJsonObject(row.data) })),
    );
    rows = await loadBatch(rows.at(-1));
  }
}

/** Deletes every row of tableNames without firing a trigger. Needs a transaction. */
export async function clearTables(
  sql: SqlExecutor,
  tableNames: readonly string[],
): Promise<void> {
  const triggers = await sql.execute<{ name: string; definition: string }>(
    `SELECT name, sql AS definition FROM sqlite_schema
    WHERE type = 'trigger' AND sql LIKE '% DELETE ON %' ORDER BY rowid`,
  );
  for (const statement of [
    ...triggers.map(({ name }) => `DROP TRIGGER ${name}`),
    ...tableNames.map(tableName => `DELETE FROM ${tableName}`),
    ...triggers.map(({ definition }) => definition),
  ]) {
    await sql.execute(statement);
  }
}

export async function deleteRows(
  sql: SqlExecutor,
  tableName: string,
  ids: readonly string[],
): Promise<void> {
  // Even a statement that deletes nothing compiles the triggers of its table.
  if (ids.length === 0) {
    return;
  }
  await sql.execute(
    `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Returns those of items whose id no row of tableName has, damaged or not. */
export async function excludeStoredRows<Item extends { id: string }>(
  sql: SqlExecutor,
  tableName: string,
  items: readonly Item[],
  getId = (item: Item) => item.id,
): Promise<Item[]> {
  const rows = await sql.execute<{ id: string }>(
    `SELECT id FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(items.map(getId))],
  );
  const storedIds = new Set(rows.map(({ id }) => id));
  return items.filter(item => !storedIds.has(getId(item)));
}

/** Returns the counter that every write to a table of user data advances. */
export async function loadCurrentRevision(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.execute<{ revision: number }>(
    'SELECT revision FROM revision_counter',
  );
  return row?.revision ?? 0;
}

export async function advanceRevision(sql: SqlExecutor): Promise<void> {
  await sql.execute('UPDATE revision_counter SET revision = revision + 1');
}
