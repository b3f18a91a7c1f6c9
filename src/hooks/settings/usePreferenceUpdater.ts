import type { Preferences } from '../../domain/settings/preferences';
import { updatePreferences } from '../../usecases/settings/updatePreferences';
import { useNotices } from '../ui/useNotices';
import { useAction } from '../useAction';

export function usePreferenceUpdater() {
  const { mutate } = useAction(updatePreferences);
  const { showError } = useNotices();
  return (changes: Partial<Preferences>) =>
    mutate(changes, { onError: showError });
}
