import Geolocation from '@react-native-community/geolocation';
import type { BackgroundLocation } from '../../location';
import { configureGeolocation } from '../location/geolocation';

/**
 * For iOS. Metro selects the `.android` module on Android.
 * The library sets allowsBackgroundLocationUpdates only while it requests Always. With that flag
 * a watch runs on under While Using too, and the watch itself reports a refusal.
 */
export const backgroundLocation: BackgroundLocation = {
  async startUpdates() {
    configureGeolocation('always');
    // The callbacks run only if the status changes, and the default one logs a refusal.
    Geolocation.requestAuthorization(undefined, () => undefined);
    return true;
  },
  // The library cannot clear the flag, which has no effect once the watch has stopped.
  stopUpdates: async () => undefined,
};
