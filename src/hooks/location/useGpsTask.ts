import { useEffect, useEffectEvent, useState } from 'react';
import type { GpsFix } from '../../domain/location/gpsFix';
import { createDeadline } from '../../services/location/clock';
import { useKeepAwake } from '../tasks/useKeepAwake';
import { useFixListener } from './useGps';

const TASK_TIMEOUT_MS = 120000;

/** Feeds fixes to a task that the user started, with the screen kept on, until unmount or timeout. */
export function useGpsTask(
  onFix: (fix: GpsFix) => void,
  onTimeout: () => void,
): void {
  const [hasExpired] = useState(() => createDeadline(TASK_TIMEOUT_MS));
  const reportTimeout = useEffectEvent(onTimeout);
  useKeepAwake(true);
  useFixListener(true, fix => (hasExpired() ? onTimeout() : onFix(fix)));
  useEffect(() => {
    const timer = setTimeout(() => reportTimeout(), TASK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
}
