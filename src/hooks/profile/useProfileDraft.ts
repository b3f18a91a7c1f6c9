import { useEffect, useEffectEvent } from 'react';
import { PROFILE_TEXT_FIELDS } from '../../domain/profile/profileForm';
import { createTextDraftEntry } from '../../repositories/settings/deviceStateRepository';
import { useDeviceState } from '../settings/useDeviceState';
import type { ProfileFormState } from './useProfileForm';

const DRAFT_ENTRY = createTextDraftEntry('profile');

/**
 * Keeps the first profile as it is typed: Android can end the process while the user looks up a
 * staff ID in another app. Returns a function that deletes the draft.
 */
export function useProfileDraft(
  { values, setValue, isDirty }: ProfileFormState,
  isEnabled: boolean,
): () => void {
  const [draft, storeDraft] = useDeviceState(DRAFT_ENTRY);
  const isActive = isEnabled && draft !== undefined;

  const resumeDraft = useEffectEvent(() => {
    for (const name of PROFILE_TEXT_FIELDS) {
      if (draft?.[name] && !values[name]) {
        setValue(name, draft[name], { shouldDirty: true });
      }
    }
  });
  useEffect(() => {
    if (isActive) {
      resumeDraft();
    }
  }, [isActive]);

  const writeDraft = useEffectEvent(() =>
    storeDraft(
      Object.fromEntries(PROFILE_TEXT_FIELDS.map(name => [name, values[name]])),
    ),
  );
  useEffect(() => {
    if (isActive && isDirty) {
      writeDraft();
    }
  }, [isActive, isDirty, values]);

  return () => storeDraft({});
}
