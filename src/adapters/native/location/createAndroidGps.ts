import { Linking, PermissionsAndroid } from 'react-native';
import type { GpsReceiver } from '../../location';
import {
  PERMISSION_DENIED,
  POSITION_UNAVAILABLE,
  probeGeolocation,
  watchGeolocation,
} from './geolocation';

export const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';

export function createAndroidGps(): GpsReceiver {
  return {
    async checkPermission() {
      if (await PermissionsAndroid.check(FINE_PERMISSION)) {
        return 'granted';
      }
      return (await PermissionsAndroid.check(COARSE_PERMISSION))
        ? 'approximate'
        : 'denied';
    },
    async requestPermission() {
      // Android 12 ignores a request for the fine permission alone.
      const results = await PermissionsAndroid.requestMultiple([
        FINE_PERMISSION,
        COARSE_PERMISSION,
      ]);
      return { isBlocked: results[FINE_PERMISSION] === 'never_ask_again' };
    },
    isLocationEnabled: async () =>
      (await probeGeolocation())?.code !== POSITION_UNAVAILABLE,
    watchPosition: ({ isPrecise, onReading, onInterrupted }) =>
      watchGeolocation(isPrecise, onReading, ({ code }) => {
        // The remaining code, a timeout, means that the provider is temporarily unavailable.
        if (code === PERMISSION_DENIED || code === POSITION_UNAVAILABLE) {
          onInterrupted();
        }
      }),
    openPermissionSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
