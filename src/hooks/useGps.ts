import { useEffect, useSyncExternalStore } from 'react';
import { useGpsTracker } from '../context/GpsContext';
import type { GpsState } from '../domain/geo/gpsFix';
import type { GpsTracker } from '../services/location/createGpsTracker';
import { useIsScreenActive } from './useIsScreenActive';

export type Gps = GpsState & Pick<GpsTracker, 'getCurrentFix'>;

const skipSubscription = () => () => undefined;

/**
 * Keeps the shared GPS watch running while the calling screen is focused and in the foreground.
 * Re-renders only when the selected value changes, and never on a covered screen.
 */
export function useGpsSelector<Value>(
  selectValue: (state: GpsState) => Value,
): Value {
  const tracker = useGpsTracker();
  const isActive = useIsScreenActive();
  useEffect(
    () => (isActive ? tracker.acquireWatch() : undefined),
    [tracker, isActive],
  );
  return useSyncExternalStore(
    isActive ? tracker.subscribe : skipSubscription,
    () => selectValue(tracker.getState()),
  );
}

/** Selects the whole state, so the caller re-renders on every fix. */
export function useGps(): Gps {
  const { getCurrentFix } = useGpsTracker();
  return { ...useGpsSelector(state => state), getCurrentFix };
}
