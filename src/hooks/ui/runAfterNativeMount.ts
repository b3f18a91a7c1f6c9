import { Platform } from 'react-native';

/**
 * Delays a scroll command until the native views have the layout of the last commit. Android runs
 * a command before the view changes of the same frame, and so clamps it to the old content size.
 */
export function runAfterNativeMount(sendCommand: () => void): void {
  if (Platform.OS === 'android') {
    requestAnimationFrame(sendCommand);
  } else {
    sendCommand();
  }
}
