import type { Preferences } from '../../domain/settings/preferences';
import { updatePreferences } from '../../usecases/settings/updatePreferences';
import { useNotices } from '../ui/useNotices';
import { useAction } from '../useAction';

export function usePreferenceUpdater() {
  const { mutate, isSuccess } = useAction(updatePreferences, 'preferences');
  const { showError } = useNotices();
  return {
    isSaved: isSuccess,
    changePreferences: (changes: Partial<Preferences>) =>
      mutate(changes, { onError: showError }),
  };
}
