import { useEffect } from 'react';
import type { Device } from '../../adapters/platform';
import { useAdapters } from '../../context/ServicesContext';

// The device has one switch, so the first caller to finish must not turn it off for the others.
const requestCounts = new WeakMap<Device, number>();

function changeRequestCount(device: Device, difference: number): void {
  const requestCount = (requestCounts.get(device) ?? 0) + difference;
  requestCounts.set(device, requestCount);
  device.setKeepAwake(requestCount > 0);
}

export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useAdapters();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    changeRequestCount(device, 1);
    return () => changeRequestCount(device, -1);
  }, [device, isEnabled]);
}
