import { useRef } from 'react';
import { parseTextInput } from '../../domain/fields/textCodecs';
import type { GpsFix } from '../../domain/location/gpsFix';
import {
  canBeSamePoint,
  canRefineLocation,
  createGpsLocation,
} from '../../domain/location/gpsLocation';
import {
  createLocationInput,
  type LocationInput,
} from '../../domain/location/location';
import type { FormValues } from '../../domain/records/definition';
import { toDateTime } from '../../domain/time/dateTime';
import {
  isAccuracyCovered,
  type TallyState,
} from '../../domain/trees/tallyDraft';
import { createDeadline } from '../../services/location/clock';
import { useGpsTracker } from '../location/useGps';

/** For this long after entering the girth, the user is taken to be still at the tree. */
const CAPTURE_DURATION_MS = 20_000;

interface Capture {
  hasExpired(): boolean;
  firstFix: GpsFix | null;
}

function readText(values: FormValues, name: 'girthCm' | 'heightM'): string {
  return parseTextInput(String(values[name] ?? '')) ?? '';
}

/** Typing over a selection empties and fills the input in one change. */
function isNewEntry(oldText: string, newText: string): boolean {
  return oldText === '' || (newText.length === 1 && !oldText.includes(newText));
}

function isChosenByUser({ typedText, location, isAutomatic }: LocationInput) {
  return Boolean(parseTextInput(typedText) || (location && !isAutomatic));
}

/**
 * A tally's next form opens while the user still stands at the previous tree, so a tree takes
 * its time and position when its girth goes from empty to filled.
 */
export function useTreeCapture(
  updateState: (changes: Partial<TallyState>) => void,
) {
  const tracker = useGpsTracker();
  // A resumed draft's girth was entered at an unknown time.
  const captureRef = useRef<Capture>({
    hasExpired: () => true,
    firstFix: null,
  });

  function createInput(fix: GpsFix, state: TallyState): LocationInput {
    const location = createGpsLocation(fix);
    return {
      ...createLocationInput(location),
      isAutomatic: true,
      isAccuracyAccepted: isAccuracyCovered(location.accuracyM, state),
    };
  }

  function captureTree(
    newGirth: string,
    values: FormValues,
    state: TallyState,
  ): FormValues {
    const input = values.location as LocationInput;
    const currentFix = tracker.getCurrentFix();
    const fix = currentFix?.isMocked ? null : currentFix;
    const oldGirth = readText(values, 'girthCm');
    const takesGps = state.takesGps && !isChosenByUser(input);
    // Without a position to compare, only the time since the first entry shows a possible move.
    const mayHaveMoved = input.location
      ? input.location.source === 'gps' &&
        !(fix && canBeSamePoint(input.location, fix))
      : takesGps && oldGirth !== '' && captureRef.current.hasExpired();
    if (newGirth === '' || !isNewEntry(oldGirth, newGirth)) {
      // Either a stray key was completed at the next tree, or this tree is corrected from afar.
      if (mayHaveMoved) {
        updateState({ positionDoubt: 'girthChanged' });
      }
      return {};
    }

    const takesTime = !state.isTimeEdited && !state.carriedInputs.observedAt;
    // With a height, the old position was that of a measured tree and not of a stray key.
    const isCorrection = !takesGps || readText(values, 'heightM') !== '';
    const doubt = mayHaveMoved ? 'girthChanged' : state.positionDoubt;
    updateState({ positionDoubt: isCorrection ? doubt : null });
    captureRef.current = {
      hasExpired: createDeadline(CAPTURE_DURATION_MS),
      firstFix: fix,
    };
    return {
      ...(takesTime && { observedAt: toDateTime(new Date()) }),
      ...(takesGps && {
        location: fix ? createInput(fix, state) : createLocationInput(null),
      }),
    };
  }

  return {
    /** Returns the inputs that follow from the user's changes. */
    deriveInputs(changes: FormValues, values: FormValues, state: TallyState) {
      if (changes.observedAt) {
        updateState({ isTimeEdited: true });
      }
      if (
        changes.location &&
        isChosenByUser(changes.location as LocationInput)
      ) {
        updateState({ positionDoubt: null });
      }
      return 'girthCm' in changes
        ? captureTree(readText(changes, 'girthCm'), values, state)
        : {};
    },
    /** Returns the location input that fix supplies or refines, or null when it changes nothing. */
    applyFix(fix: GpsFix, values: FormValues, state: TallyState) {
      const input = values.location as LocationInput;
      const isMeasured = readText(values, 'girthCm') !== '';
      if (!isMeasured || fix.isMocked || isChosenByUser(input)) {
        return null;
      }
      const { hasExpired, firstFix } = captureRef.current;
      if (input.location) {
        const isRefinement =
          firstFix &&
          !hasExpired() &&
          canRefineLocation(firstFix, input.location, fix);
        const refinedInput = createInput(fix, state);
        refinedInput.isAccuracyAccepted ||= input.isAccuracyAccepted;
        return isRefinement ? refinedInput : null;
      }
      captureRef.current.firstFix = fix;
      if (hasExpired()) {
        updateState({ positionDoubt: 'lateFix' });
      }
      return createInput(fix, state);
    },
  };
}
