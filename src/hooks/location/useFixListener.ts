import { useEffect, useEffectEvent } from 'react';
import { useGpsTracker } from '../../context/GpsContext';
import type { GpsFix } from '../../domain/geo/gpsFix';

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
