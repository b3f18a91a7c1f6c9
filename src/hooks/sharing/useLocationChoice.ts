import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import type { RecordType } from '../../domain/records/record';
import {
  createLocationChoices,
  isLocationIncluded,
  type LocationChoices,
  type ShareChannel,
} from '../../domain/sharing/locationChoices';
import { usePreferenceUpdater } from '../settings/usePreferenceUpdater';

const NO_CHOICES: LocationChoices = {};

export type LocationChoice = ReturnType<typeof useLocationChoice>;

/** The state of a LocationSwitch. A change is remembered for each of recordTypes in channel. */
export function useLocationChoice(
  channel: ShareChannel,
  recordTypes: readonly RecordType[],
) {
  const updatePreferences = usePreferenceUpdater();
  const storedChoices = usePreferences().locationChoices ?? NO_CHOICES;
  // A change applies at once, and holds until the stored choices change.
  const [change, setChange] = useState({
    base: storedChoices,
    choices: storedChoices,
  });
  const choices =
    change.base === storedChoices ? change.choices : storedChoices;
  return {
    includesLocation: isLocationIncluded(choices, channel, recordTypes),
    setIncludesLocation(isIncluded: boolean) {
      const locationChoices = {
        ...choices,
        ...createLocationChoices(channel, recordTypes, isIncluded),
      };
      setChange({ base: storedChoices, choices: locationChoices });
      updatePreferences({ locationChoices });
    },
  };
}
