import isDeepEqual from 'fast-deep-equal';
import type { Preferences } from '../../domain/settings/preferences';
import { recordExternalChange } from '../../repositories/backup/backupRepository';
import {
  loadPreferences,
  writePreferences,
} from '../../repositories/settings/preferencesRepository';
import type { AppServices } from '../../services/appServices';

export async function updatePreferences(
  { adapters, database }: AppServices,
  changes: Partial<Preferences>,
): Promise<void> {
  const previousPreferences = await loadPreferences(adapters.preferences);
  const preferences = { ...previousPreferences, ...changes };
  if (!isDeepEqual(preferences, previousPreferences)) {
    await writePreferences(adapters.preferences, preferences);
    // A damaged database must not keep the user from changing the language.
    await recordExternalChange(database).catch(() => undefined);
  }
}
