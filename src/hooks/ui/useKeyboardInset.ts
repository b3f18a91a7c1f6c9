import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the distance from the bottom of the window to the top of the keyboard, or 0 while it is
 * closed. Unlike KeyboardAvoidingView, it includes a keyboard that opened before the caller mounted.
 */
export function useKeyboardInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );

  useEffect(() => {
    const handleShow = (event: KeyboardEvent) =>
      setHeight(event.endCoordinates.height);
    const handleHide = () => setHeight(0);
    // Android sends no `Will` event.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android measures the keyboard from the top of the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
