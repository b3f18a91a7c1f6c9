import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/pixels';

/** Returns a view's last non-zero size, which survives while another screen covers it. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  function updateSize({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (
      width > 0 &&
      height > 0 &&
      (width !== size?.width || height !== size.height)
    ) {
      setSize({ width, height });
    }
  }
  return [size, updateSize] as const;
}
