import type { SqlExecutor } from '../database/database';

/** A restore unpacks into a `staged` store; its commit makes that `current` and the old one `retired`. */
export type StoreState = 'staged' | 'current' | 'retired';

export async function listStoreIds(
  sql: SqlExecutor,
  state: StoreState,
): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    'SELECT id FROM stores WHERE state = ?',
    [state],
  );
  return rows.map(({ id }) => id);
}

export async function insertStore(
  sql: SqlExecutor,
  storeId: string,
  state: StoreState,
): Promise<void> {
  await sql.execute('INSERT INTO stores (id, state) VALUES (?, ?)', [
    storeId,
    state,
  ]);
}

/** Retires the current store in favour of storeId. Needs a transaction. */
export async function activateStore(
  sql: SqlExecutor,
  storeId: string,
): Promise<void> {
  await sql.execute(
    "UPDATE stores SET state = 'retired' WHERE state = 'current'",
  );
  await sql.execute("UPDATE stores SET state = 'current' WHERE id = ?", [
    storeId,
  ]);
}

export async function deleteStoreRow(
  sql: SqlExecutor,
  storeId: string,
): Promise<void> {
  await sql.execute('DELETE FROM stores WHERE id = ?', [storeId]);
}
