import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../context/ServicesContext';

/** Consumes the hardware back button while the caller is mounted. The newest caller has priority. */
export function useBackButton(onPress: () => void): void {
  const { device } = useAdapters();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () =>
      device.subscribeToBackButton(() => {
        handlePress();
        return true;
      }),
    [device],
  );
}
