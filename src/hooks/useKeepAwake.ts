import { useEffect } from 'react';
import { useAdapters } from '../context/ServicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useAdapters();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, isEnabled]);
}
