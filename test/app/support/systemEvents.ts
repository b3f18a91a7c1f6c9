import { act } from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
/** From the bottom of the window to the top of the keyboard. */
export const KEYBOARD_INSET = 300;

useSafeAreaInsets.mockReturnValue(INSETS);
AppState.addEventListener.mockImplementation((_type, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', listener),
);

export function changeAppState(state) {
  AppState.currentState = state;
  return act(async () => DeviceEventEmitter.emit('appStateDidChange', state));
}

/** Android reports a height without the navigation bar, and sends no `Will` event. */
function emitKeyboardEvents(action, inset) {
  const isAndroid = Platform.OS === 'android';
  const height = Math.max(inset - (isAndroid ? INSETS.bottom : 0), 0);
  for (const phase of isAndroid ? ['Did'] : ['Will', 'Did']) {
    act(() =>
      DeviceEventEmitter.emit(`keyboard${phase}${action}`, {
        endCoordinates: { height },
      }),
    );
  }
}

export function showKeyboard() {
  emitKeyboardEvents('Show', KEYBOARD_INSET);
}

export function hideKeyboard() {
  emitKeyboardEvents('Hide', 0);
}

/** Resolves to false when no listener consumed the press, so that Android leaves the app. */
export async function pressBackButton() {
  const exitSpy = jest.spyOn(BackHandler, 'exitApp').mockClear();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  return exitSpy.mock.calls.length === 0;
}
