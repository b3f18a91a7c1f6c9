import { Platform } from 'react-native';
import type { LocationAdapters } from '../../location';
import type { PlatformAdapters } from '../../platform';
import { createAndroidGps } from './createAndroidGps';
import { createIosGps } from './createIosGps';

export function createNativeLocationAdapters(
  _platform: PlatformAdapters,
): LocationAdapters {
  return {
    gps: Platform.OS === 'android' ? createAndroidGps() : createIosGps(),
  };
}
