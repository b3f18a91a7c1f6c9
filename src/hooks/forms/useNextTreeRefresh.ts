import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useGpsTracker } from '../../context/GpsContext';
import { createGpsLocation } from '../../domain/geo/gpsLocation';
import type { LocationInput } from '../../domain/geo/location';
import type { FormValues } from '../../domain/records/definition';
import { toDateTime } from '../../domain/time/dateTime';

/**
 * A tally's next form opens while the user still stands at the previous tree. Its first input is
 * made at the new one, so the time and the automatic location are taken again at that moment.
 */
export function useNextTreeRefresh(
  form: Pick<UseFormReturn<FormValues>, 'getValues' | 'setValue'>,
  isNextTree: boolean,
) {
  const tracker = useGpsTracker();
  const isStale = useRef({ time: isNextTree, location: isNextTree }).current;
  const [locationKey, setLocationKey] = useState(0);

  function getCurrentLocation() {
    const fix = tracker.getCurrentFix();
    return fix && !fix.isMocked ? createGpsLocation(fix) : null;
  }

  function refreshLocation() {
    const input = form.getValues('location') as LocationInput;
    const location = getCurrentLocation();
    form.setValue('location', {
      ...input,
      location,
      isAutomatic: location !== null,
    });
    if (!location) {
      setLocationKey(locationKey + 1);
    }
  }

  return {
    /** Changes to remount the location field, which waits for a fix only for a while after mounting. */
    locationKey,
    /** A location other than the current fix was typed, picked or averaged, so it is kept. */
    recordLocationChange({ location, isAutomatic }: LocationInput) {
      const { lat, lng } = getCurrentLocation() ?? {};
      isStale.location &&=
        isAutomatic && location?.lat === lat && location?.lng === lng;
    },
    refreshStaleValues() {
      if (isStale.time) {
        form.setValue('observedAt', toDateTime(new Date()));
      }
      if (isStale.location) {
        refreshLocation();
      }
      isStale.time = false;
      isStale.location = false;
    },
  };
}
