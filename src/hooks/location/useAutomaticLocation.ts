import { useRef, useState } from 'react';
import type { GpsFix } from '../../domain/geo/gpsFix';
import {
  canRefineLocation,
  createGpsLocation,
} from '../../domain/geo/gpsLocation';
import type { LocationInput } from '../../domain/geo/location';
import { createDeadline } from '../../services/location/createDeadline';
import { useFixListener } from './useFixListener';

/** After this time the user may have left the point at which the form was opened. */
const AUTOMATIC_FILL_DURATION_MS = 120000;

/** Fills an empty input from GPS, and refines only the location that it filled in. */
export function useAutomaticLocation(
  isEnabled: boolean,
  input: LocationInput,
  onChange: (input: LocationInput) => void,
): void {
  const [hasExpired] = useState(() =>
    createDeadline(AUTOMATIC_FILL_DURATION_MS),
  );
  const firstFixRef = useRef<GpsFix>(null);
  useFixListener(isEnabled && input.typedText === '', fix => {
    if (fix.isMocked || hasExpired()) {
      return;
    }
    const firstFix = firstFixRef.current;
    if (!input.location) {
      firstFixRef.current = fix;
    } else if (
      !input.isAutomatic ||
      !firstFix ||
      !canRefineLocation(firstFix, input.location, fix)
    ) {
      return;
    }
    onChange({ ...input, location: createGpsLocation(fix), isAutomatic: true });
  });
}
