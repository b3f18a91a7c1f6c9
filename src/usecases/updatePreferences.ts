import type { Preferences } from '../domain/preferences';
import {
  loadPreferences,
  writePreferences,
} from '../repositories/preferencesRepository';
import type { AppServices } from '../services/appServices';

export async function updatePreferences(
  { adapters }: AppServices,
  changes: Partial<Preferences>,
): Promise<void> {
  await writePreferences(adapters.preferences, {
    ...(await loadPreferences(adapters.preferences)),
    ...changes,
  });
}
