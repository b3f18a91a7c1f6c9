import { useEffect, useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

/** Renders the caller again every intervalMs while its screen is active. */
export function useCurrentTimeMs(intervalMs: number): number {
  const isActive = useIsScreenActive();
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const updateTime = () => setTimeMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    updateTime();
    return () => clearInterval(timer);
  }, [isActive, intervalMs]);
  return timeMs;
}
