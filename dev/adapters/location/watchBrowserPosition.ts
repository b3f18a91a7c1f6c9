import type { GpsWatchOptions } from '../../../src/adapters/location';
import type { Unsubscribe } from '../../../src/adapters/platform';
import {
  calculateBearingDeg,
  calculateDistanceM,
} from '../../../src/domain/location/distance';
import type { Coordinates } from '../../../src/domain/location/location';
import {
  getSimulation,
  subscribeToSimulation,
} from '../../controls/simulation';
import { subscribeToGpsReadings } from '../../patrol/routeWalker';

const FIX_INTERVAL_MS = 1000;
/** What Android reports under the approximate permission. */
const APPROXIMATE_ACCURACY_M = 2000;

/** Emits the browser's or the simulated position each second, as a receiver does. */
export function watchBrowserPosition({
  isPrecise,
  onReading,
  onInterrupted,
}: GpsWatchOptions): Unsubscribe {
  const initialState = getSimulation();
  const usesBrowser = initialState.gpsMode === 'browser';
  let browserCoordinates: GeolocationCoordinates | undefined;
  let previousPosition: Coordinates | undefined;

  function emitReading() {
    const state = getSimulation();
    if (
      state.gpsMode === 'off' ||
      (state.gpsMode === 'browser') !== usesBrowser ||
      state.locationPermission !== initialState.locationPermission
    ) {
      onInterrupted();
    } else if (state.gpsMode !== 'noFix' && state.gpsTravel === 'rest') {
      const position = {
        lat: browserCoordinates?.latitude ?? state.gpsLat,
        lng: browserCoordinates?.longitude ?? state.gpsLng,
      };
      const origin = previousPosition ?? position;
      previousPosition = position;
      onReading({
        ...position,
        // 0 stands for no course, so north is 360.
        courseDeg: calculateBearingDeg(origin, position) || 360,
        speedMps:
          (1000 * calculateDistanceM(origin, position)) / FIX_INTERVAL_MS,
        accuracyM: isPrecise
          ? (browserCoordinates?.accuracy ?? state.gpsAccuracyM)
          : APPROXIMATE_ACCURACY_M,
        timestampMs: Date.now() + state.gpsClockOffsetMs,
        isMocked: state.isGpsMocked,
      });
    }
  }

  const browserWatchId = usesBrowser
    ? navigator.geolocation.watchPosition(
        ({ coords }) => {
          browserCoordinates = coords;
          emitReading();
        },
        null,
        { enableHighAccuracy: true },
      )
    : null;
  // The browser has one interval to answer before the simulated position is used.
  const firstTimer = usesBrowser ? undefined : setTimeout(emitReading);
  const intervalTimer = setInterval(emitReading, FIX_INTERVAL_MS);
  const unsubscribe = subscribeToSimulation(emitReading);
  const unsubscribeFromReadings = subscribeToGpsReadings(onReading);
  return () => {
    unsubscribeFromReadings();
    clearTimeout(firstTimer);
    clearInterval(intervalTimer);
    unsubscribe();
    if (browserWatchId !== null) {
      navigator.geolocation.clearWatch(browserWatchId);
    }
  };
}
