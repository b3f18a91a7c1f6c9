import { Platform } from 'react-native';
import type { LocationAdapters } from '../../location';
import { backgroundLocation } from '../patrol/backgroundLocation';
import { createAndroidGps } from './createAndroidGps';
import { createIosGps } from './createIosGps';

export function createNativeLocationAdapters(): LocationAdapters {
  return {
    gps: Platform.OS === 'android' ? createAndroidGps() : createIosGps(),
    // Each call defers loading the library, which start-up does not need.
    backgroundLocation: {
      startUpdates: notification =>
        backgroundLocation.startUpdates(notification),
      stopUpdates: () => backgroundLocation.stopUpdates(),
    },
  };
}
