import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

export interface PagePoint {
  pageX: number;
  pageY: number;
}

export interface PressGuard {
  isShielded(point: PagePoint): boolean;
  showShield(point: PagePoint): void;
}

export const PressGuardContext = createContext<PressGuard | null>(null);

/**
 * Returns acceptPress, which is false for the second half of a double tap. Touchable calls it;
 * a control that is not a Touchable calls it first in its press handler.
 */
export function usePressGuard() {
  const guard = useContext(PressGuardContext);
  return function acceptPress(
    event: GestureResponderEvent | undefined,
    isRepeatable = false,
  ): boolean {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no position.
    if (pageX === 0 && pageY === 0) {
      return true;
    }
    if (guard?.isShielded({ pageX, pageY })) {
      return false;
    }
    if (!isRepeatable) {
      guard?.showShield({ pageX, pageY });
    }
    return true;
  };
}
