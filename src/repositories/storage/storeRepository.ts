import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '../../database/database';

/** A restore unpacks into a `staged` store; its commit makes that `current` and the old one `retired`. */
export type StoreState = 'staged' | 'current' | 'retired';

export async function listUnusedStoreIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    "SELECT id FROM stores WHERE state <> 'current'",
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

export async function ensureCurrentStore(sql: SqlExecutor): Promise<string> {
  const [currentStore] = await sql.execute<{ id: string }>(
    "SELECT id FROM stores WHERE state = 'current'",
  );
  if (currentStore) {
    return currentStore.id;
  }
  const newStoreId = createUuid();
  await insertStore(sql, newStoreId, 'current');
  return newStoreId;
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
