import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useIsAppInForeground } from '../hooks/useIsScreenActive';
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
  const isForeground = useIsAppInForeground();
  useEffect(() => {
    tracker.setForeground(isForeground);
    return () => tracker.setForeground(false);
  }, [tracker, isForeground]);
  return <GpsContext value={tracker}>{children}</GpsContext>;
}
