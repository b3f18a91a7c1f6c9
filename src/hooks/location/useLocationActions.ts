import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useResultListener } from '../../context/ScreenResultContext';
import { calculateDistanceM } from '../../domain/location/distance';
import type { GpsFix } from '../../domain/location/gpsFix';
import {
  canRefineLocation,
  createGpsLocation,
  isMoreAccurate,
} from '../../domain/location/gpsLocation';
import {
  createLocationInput,
  createMapLocation,
  roundCoordinates,
  type Coordinates,
  type Location,
  type LocationInput,
} from '../../domain/location/location';
import { createDeadline } from '../../services/location/clock';
import { useNotices } from '../ui/useNotices';
import { useFixListener, useGpsTracker } from './useGps';

/** After this time the user may have left the point at which the form was opened. */
const AUTOMATIC_FILL_DURATION_MS = 120000;
const MIN_MAP_MOVE_M = 1;

/**
 * Fills an empty input from GPS, and refines only the location that it filled in.
 * Returns false while disabled, and once a fix is mocked or too late, so that it is only offered.
 */
function useAutomaticLocation(
  isEnabled: boolean,
  input: LocationInput,
  onChange: (input: LocationInput) => void,
): boolean {
  const [hasExpired] = useState(() =>
    createDeadline(AUTOMATIC_FILL_DURATION_MS),
  );
  const [isFixRefused, setIsFixRefused] = useState(false);
  const firstFixRef = useRef<GpsFix>(null);
  useFixListener(isEnabled && input.typedText === '', fix => {
    const isRefused = fix.isMocked || hasExpired();
    if (isRefused !== isFixRefused) {
      setIsFixRefused(isRefused);
    }
    if (isRefused) {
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
  return isEnabled && !isFixRefused;
}

type GpsTaskName = 'firstFix' | 'betterFix' | 'average';

export type LocationActions = ReturnType<typeof useLocationActions>;

/** The changes that a location field can make. Each new value ends the GPS task in progress. */
export function useLocationActions(
  input: LocationInput,
  onChange: (input: LocationInput) => void,
  canFillAutomatically: boolean,
) {
  const navigation = useNavigation();
  const tracker = useGpsTracker();
  const { showError } = useNotices();
  const [taskName, setTaskName] = useState<GpsTaskName | null>(null);
  const [wasCleared, setWasCleared] = useState(false);
  // GPS can refine input.location while the map is open.
  const mapStartRef = useRef<Location>(null);
  const isFillingAutomatically = useAutomaticLocation(
    canFillAutomatically && !wasCleared && taskName === null,
    input,
    onChange,
  );

  function changeInput(newInput: LocationInput) {
    setTaskName(null);
    onChange(newInput);
  }

  function takeMapPoint(point: Coordinates) {
    // A crosshair that was not moved must not turn a poor or mock fix into a picked point.
    const isUnmoved = [mapStartRef.current, input.location].some(
      start => start && calculateDistanceM(start, point) < MIN_MAP_MOVE_M,
    );
    changeInput(
      isUnmoved
        ? { ...input, typedText: '', isAutomatic: false }
        : createLocationInput(createMapLocation(point)),
    );
  }

  function takeFix(fix: GpsFix) {
    const location = createGpsLocation(fix);
    const isWorse = input.location && isMoreAccurate(input.location, location);
    changeInput({
      ...createLocationInput(location),
      isAccuracyAccepted: input.isAccuracyAccepted && !isWorse,
    });
  }

  const resultId = useResultListener('coordinates', takeMapPoint);

  return {
    taskName,
    /** True when an empty input takes the next fix without a tap. */
    isAwaitingFix: isFillingAutomatically || taskName === 'firstFix',
    startTask: setTaskName,
    stopTask: () => setTaskName(null),
    takeFix,
    requestFix() {
      const fix = tracker.getCurrentFix();
      if (fix) {
        takeFix(fix);
        return;
      }
      setTaskName('firstFix');
      if (tracker.getState().status === 'denied') {
        tracker.requestAccess().catch(showError);
      }
    },
    /** Keeps isAutomatic: a better measurement does not confirm that the event happened here. */
    refineLocation: (location: Location) => onChange({ ...input, location }),
    /** An average is the user's own measurement, so no later fix replaces it. */
    takeAverage: (location: Location) =>
      changeInput({ ...input, location, isAutomatic: false }),
    acceptAccuracy: () => changeInput({ ...input, isAccuracyAccepted: true }),
    openMap(center: Coordinates | null) {
      mapStartRef.current = input.location;
      navigation.navigate('Map', {
        resultId,
        center: center ? roundCoordinates(center) : undefined,
      });
    },
    /** Erasing the text restores the previous location. */
    typeText: (typedText: string) => changeInput({ ...input, typedText }),
    clearLocation() {
      setWasCleared(true);
      changeInput(createLocationInput(null));
    },
  };
}
