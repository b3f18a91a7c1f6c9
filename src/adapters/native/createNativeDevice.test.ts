import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { BackHandler, Platform } from 'react-native';
import { createNativeDevice } from './createNativeDevice';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  MainBundlePath: '/VanNondh.app',
  readFileAssets: async (path, encoding) => `${encoding} of asset ${path}`,
}));

const device = createNativeDevice({
  readBase64: async path => `base64 of file ${path}`,
});

it.each([
  ['android', 'base64 of asset fonts/NotoSansGujarati_700Bold.ttf'],
  ['ios', 'base64 of file /VanNondh.app/NotoSansGujarati_700Bold.ttf'],
])(
  'reads a font from where the %s build puts it',
  async (platform, expectedContent) => {
    Platform.OS = platform;
    expect(await device.readFontBase64('NotoSansGujarati-Bold.ttf')).toBe(
      expectedContent,
    );
  },
);

it('keeps the screen awake until that is turned off', () => {
  device.setKeepAwake(true);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  device.setKeepAwake(false);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('removes the back button listener on unsubscribe', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = device.subscribeToBackButton(listener);
  expect(BackHandler.addEventListener).toHaveBeenCalledWith(
    'hardwareBackPress',
    listener,
  );
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
