import type { KeyValueStore } from '../../adapters/platform';
import type { SqlExecutor } from '../../database/database';
import {
  preferencesSchema,
  type Preferences,
} from '../../domain/settings/preferences';
import {
  deletePendingOperation,
  loadPendingOperation,
} from '../backup/backupRepository';

const PREFERENCES_KEY = 'preferences';

/** Returns the defaults when the store is unreadable: no record depends on a preference. */
export async function loadPreferences(
  store: KeyValueStore,
): Promise<Preferences> {
  try {
    return preferencesSchema.parse(
      JSON.parse((await store.getItem(PREFERENCES_KEY)) ?? '{}'),
    );
  } catch {
    return preferencesSchema.parse({});
  }
}

export function writePreferences(
  store: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  return store.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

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
