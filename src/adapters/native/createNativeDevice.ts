import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, BackHandler, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../files';
import { FONT_MODULE_PATHS } from '../fonts';
import { getBaseName } from '../paths';
import type { Device } from '../platform';

export function createNativeDevice(files: FileSystem): Device {
  return {
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    readFontBase64(fileName) {
      const assetName = getBaseName(FONT_MODULE_PATHS[fileName]);
      return Platform.OS === 'android'
        ? RNFS.readFileAssets(`fonts/${assetName}`, 'base64')
        : files.readBase64(`${RNFS.MainBundlePath}/${assetName}`);
    },
    copyToClipboard: text => Clipboard.setString(text),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(
        colorScheme === 'system' ? 'unspecified' : colorScheme,
      ),
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
