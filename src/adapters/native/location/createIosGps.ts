import type { GeolocationError } from '@react-native-community/geolocation';
import { Linking } from 'react-native';
import type { GpsReading, GpsReceiver } from '../../location';
import {
  PERMISSION_DENIED,
  probeGeolocation,
  watchGeolocation,
} from './geolocation';

const MAX_DELIVERY_DELAY_MS = 5000;

/** A restricted permission shares its code with a temporary failure; only the message differs. */
function isAuthorizationError(error: GeolocationError | null): boolean {
  return (
    error !== null &&
    (error.code === PERMISSION_DENIED ||
      error.message.includes('not authorized'))
  );
}

/**
 * Core Location starts a watch with its cached position, dated by the phone's clock, and marks
 * invalid coordinates with a negative accuracy.
 */
function isLiveReading({ accuracyM, timestampMs }: GpsReading): boolean {
  return accuracyM >= 0 && Date.now() - timestampMs <= MAX_DELIVERY_DELAY_MS;
}

/**
 * iOS shows its only prompt at the first request, and reports disabled Location Services as a
 * denial. requestAuthorization is unused because it calls back only when the status changes.
 */
export function createIosGps(): GpsReceiver {
  return {
    checkPermission: async () =>
      isAuthorizationError(await probeGeolocation()) ? 'blocked' : 'granted',
    requestPermission: async () => ({ isBlocked: true }),
    isLocationEnabled: async () => true,
    watchPosition: ({ isPrecise, onReading, onInterrupted }) =>
      watchGeolocation(
        isPrecise,
        reading => isLiveReading(reading) && onReading(reading),
        error => isAuthorizationError(error) && onInterrupted(),
      ),
    openPermissionSettings: () => Linking.openSettings(),
    openLocationSettings: () => Linking.openSettings(),
  };
}
