import type { KeyValueStore } from '../adapters/platform';
import { preferencesSchema, type Preferences } from '../domain/preferences';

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
