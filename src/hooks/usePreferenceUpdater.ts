import type { Preferences } from '../domain/preferences';
import { updatePreferences } from '../usecases/updatePreferences';
import { useAction } from './useAction';
import { useNotices } from './useNotices';

export function usePreferenceUpdater() {
  const { mutate } = useAction(updatePreferences);
  const { showError } = useNotices();
  return (changes: Partial<Preferences>) =>
    mutate(changes, { onError: showError });
}
