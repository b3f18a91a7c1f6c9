import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGpsTracker } from '../../context/GpsContext';
import { useResultListener } from '../../context/ScreenResultContext';
import type { GpsFix } from '../../domain/geo/gpsFix';
import {
  createGpsLocation,
  isMoreAccurate,
} from '../../domain/geo/gpsLocation';
import {
  createLocationInput,
  roundCoordinates,
  type Coordinates,
  type Location,
  type LocationInput,
} from '../../domain/geo/location';
import { useNotices } from '../useNotices';
import { useAutomaticLocation } from './useAutomaticLocation';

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
  useAutomaticLocation(
    canFillAutomatically && !wasCleared && taskName === null,
    input,
    onChange,
  );

  function changeInput(newInput: LocationInput) {
    setTaskName(null);
    onChange(newInput);
  }

  function setPoint(point: Coordinates, source: Location['source']) {
    changeInput(
      createLocationInput({
        ...roundCoordinates(point),
        accuracyM: null,
        source,
      }),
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

  const resultId = useResultListener('coordinates', point =>
    setPoint(point, 'map'),
  );

  return {
    taskName,
    startTask: setTaskName,
    stopTask: () => setTaskName(null),
    setPoint,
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
    openMap: (center: Coordinates | null) =>
      navigation.navigate('Map', {
        resultId,
        center: center ? roundCoordinates(center) : undefined,
      }),
    /** Erasing the text restores the earlier location, unless the user never chose that one. */
    typeText: (typedText: string) =>
      changeInput({
        ...input,
        typedText,
        location: input.isAutomatic ? null : input.location,
        isAutomatic: false,
      }),
    clearLocation() {
      setWasCleared(true);
      changeInput(createLocationInput(null));
    },
  };
}
