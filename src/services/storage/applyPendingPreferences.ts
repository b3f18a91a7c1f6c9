import type { KeyValueStore } from '../../adapters/platform';
import type { SqlExecutor } from '../../database/database';
import {
  deletePendingOperation,
  loadPendingOperation,
} from '../../repositories/backupRepository';
import { writePreferences } from '../../repositories/preferencesRepository';

/** Copies the preferences that a restore committed to store, which no transaction covers. */
export async function applyPendingPreferences(
  sql: SqlExecutor,
  store: KeyValueStore,
): Promise<void> {
  try {
    const preferences = await loadPendingOperation(sql, 'preferences');
    if (preferences) {
      await writePreferences(store, preferences);
      await deletePendingOperation(sql, 'preferences');
    }
  } catch {
    // The row stays, so the next launch repeats the copy.
  }
}
