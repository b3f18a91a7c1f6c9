import isEqual from 'fast-deep-equal';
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

export type LocationChoice = ReturnType<typeof useLocationChoice>;

/** The state of a LocationSwitch. A change is remembered for each of recordTypes in channel. */
export function useLocationChoice(
  channel: ShareChannel,
  recordTypes: readonly RecordType[],
) {
  const { changePreferences, isSaved } = usePreferenceUpdater();
  const { locationChoices: storedChoices = {} } = usePreferences();
  // A change applies at once, and holds until it is stored: an earlier write can land after it.
  const [pendingChoices, setPendingChoices] = useState<LocationChoices>();
  if (isSaved && isEqual(pendingChoices, storedChoices)) {
    setPendingChoices(undefined);
  }
  const choices = pendingChoices ?? storedChoices;
  return {
    includesLocation: isLocationIncluded(choices, channel, recordTypes),
    setIncludesLocation(isIncluded: boolean) {
      const locationChoices = {
        ...choices,
        ...createLocationChoices(channel, recordTypes, isIncluded),
      };
      setPendingChoices(locationChoices);
      changePreferences({ locationChoices });
    },
  };
}
