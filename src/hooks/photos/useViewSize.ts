import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/images/imageSize';

/** Returns a view's size, which is null until it is laid out, and its onLayout handler. */
export function useViewSize() {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A covered screen can be laid out with no size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }
  return [size, handleLayout] as const;
}
