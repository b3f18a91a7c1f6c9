import type { Preferences } from '../../domain/settings/preferences';
import {
  loadPreferences,
  writePreferences,
} from '../../repositories/settings/preferencesRepository';
import type { AppServices } from '../../services/appServices';

export async function updatePreferences(
  { adapters }: AppServices,
  changes: Partial<Preferences>,
): Promise<void> {
  await writePreferences(adapters.preferences, {
    ...(await loadPreferences(adapters.preferences)),
    ...changes,
  });
}
