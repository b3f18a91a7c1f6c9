import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { GpsReading } from '../../location';
import type { Unsubscribe } from '../../platform';

export const PERMISSION_DENIED = 1;
export const POSITION_UNAVAILABLE = 2;

/** The shortest timeout: iOS replaces 0 with its default. */
const PROBE_TIMEOUT_MS = 1;

export function configureGeolocation(
  authorizationLevel: 'whenInUse' | 'always' = 'whenInUse',
): void {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
}

/** Both platforms send `mocked`, which the library's types omit. */
function convertPosition({
  coords,
  timestamp,
  mocked,
}: GeolocationResponse & { mocked?: boolean }): GpsReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    isMocked: Boolean(mocked),
    courseDeg: coords.heading ?? undefined,
    speedMps: coords.speed ?? undefined,
  };
}

/** Makes a request that ends at once, and returns its error. The library has no other status call. */
export function probeGeolocation(): Promise<GeolocationError | null> {
  configureGeolocation();
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(() => resolve(null), resolve, {
      enableHighAccuracy: false,
      timeout: PROBE_TIMEOUT_MS,
    }),
  );
}

export function watchGeolocation(
  isPrecise: boolean,
  onReading: (reading: GpsReading) => void,
  onError: (error: GeolocationError) => void,
): Unsubscribe {
  configureGeolocation();
  const watchId = Geolocation.watchPosition(
    position => onReading(convertPosition(position)),
    onError,
    { enableHighAccuracy: isPrecise, distanceFilter: 0, maximumAge: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
}
