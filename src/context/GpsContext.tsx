import { useEffect, useMemo, type PropsWithChildren } from 'react';
import {
  isAppInForeground,
  subscribeToAppState,
} from '../hooks/useIsScreenActive';
import {
  createGpsTracker,
  type GpsTracker,
} from '../services/location/createGpsTracker';
import { createRequiredContext } from './createRequiredContext';
import { useAdapters } from './ServicesContext';

const [GpsContext, useGpsTracker] =
  createRequiredContext<GpsTracker>('GpsContext');
export { useGpsTracker };

/** The context value never changes, so a fix re-renders only the components that subscribe. */
export function GpsProvider({ children }: PropsWithChildren) {
  const { gps } = useAdapters();
  const tracker = useMemo(() => createGpsTracker(gps), [gps]);
  // Not derived from a render, which can batch a departure and a return into no change.
  useEffect(() => {
    const updateTracker = () => tracker.setForeground(isAppInForeground());
    const unsubscribe = subscribeToAppState(updateTracker);
    updateTracker();
    return () => {
      unsubscribe();
      tracker.setForeground(false);
    };
  }, [tracker]);
  return <GpsContext value={tracker}>{children}</GpsContext>;
}
