import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useMemo, useSyncExternalStore } from 'react';
import {
  resolvePeriod,
  type DateRange,
  type Period,
} from '../../domain/time/dateRange';
import { toLocalDate } from '../../domain/time/dateTime';
import { subscribeToAppState } from './useIsScreenActive';

/** Timers stop in the background, where the clock can also be set, so a return restarts the timer. */
function subscribeToDate(listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(restartTimer, startOfTomorrow().getTime() - Date.now());
    listener();
  }
  restartTimer();
  const unsubscribe = subscribeToAppState(restartTimer);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function getToday(): string {
  return toLocalDate(new Date());
}

/** Returns the local date (`yyyy-MM-dd`), and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}

/** Returns the dates that period means today. Undefined means all dates. */
export function usePeriodDates(
  period: Period | undefined,
): DateRange | undefined {
  const today = useToday();
  return useMemo(() => period && resolvePeriod(period, today), [period, today]);
}
