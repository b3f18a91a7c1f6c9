import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../adapters/platform';
import { useServices } from '../../context/ServicesContext';
import type { GpsFix, GpsState } from '../../domain/location/gpsFix';
import type { GpsTracker } from '../../services/location/createGpsTracker';
import {
  isAppInForeground,
  subscribeToAppState,
  useIsScreenActive,
} from '../ui/useIsScreenActive';

const skipSubscription = () => () => undefined;

export function useGpsTracker(): GpsTracker {
  return useServices().gpsTracker;
}

/** Not derived from a render, which can batch a departure and a return into no change. */
export function bindGpsToAppState(tracker: GpsTracker): Unsubscribe {
  const updateTracker = () => tracker.setForeground(isAppInForeground());
  const unsubscribe = subscribeToAppState(updateTracker);
  updateTracker();
  return () => {
    unsubscribe();
    tracker.setForeground(false);
  };
}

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
export function useGps(): GpsState {
  return useGpsSelector(state => state);
}

/** Calls onFix with the current fix and each later one. It neither re-renders nor holds the watch. */
export function useFixListener(
  isEnabled: boolean,
  onFix: (fix: GpsFix) => void,
): void {
  const tracker = useGpsTracker();
  const reportFix = useEffectEvent(() => {
    const fix = tracker.getCurrentFix();
    // A fix can arrive between a render and the clean-up of its effect.
    if (fix && isEnabled) {
      onFix(fix);
    }
  });
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    reportFix();
    return tracker.subscribe(() => reportFix());
  }, [tracker, isEnabled]);
}
