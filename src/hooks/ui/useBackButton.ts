import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../context/ServicesContext';

/**
 * Consumes the hardware back button while the caller is mounted, unless another screen covers it.
 * The newest caller has priority.
 */
export function useBackButton(onPress: () => void): void {
  const { device } = useAdapters();
  const navigation = useContext(NavigationContext);
  const handlePress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });
  useEffect(() => device.subscribeToBackButton(() => handlePress()), [device]);
}
