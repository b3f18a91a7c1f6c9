import type { GpsReading } from '../../src/adapters/location';
import type { Unsubscribe } from '../../src/adapters/platform';
import { getSimulation, updateSimulation } from '../controls/simulation';
import { simulateRoute } from './simulateRoute';

const READING_EVENT = 'gpsreading';
const LEG_DURATION_S = 3600;

/** Delivers readings to the running watch at once, with their own timestamps. */
export function emitGpsReadings(readings: readonly GpsReading[]): void {
  for (const detail of readings) {
    window.dispatchEvent(new CustomEvent(READING_EVENT, { detail }));
  }
}

export function subscribeToGpsReadings(
  listener: (reading: GpsReading) => void,
): Unsubscribe {
  const handleEvent = (event: Event) => listener((event as CustomEvent).detail);
  window.addEventListener(READING_EVENT, handleEvent);
  return () => window.removeEventListener(READING_EVENT, handleEvent);
}

/**
 * Moves the simulated position along a noisy route while gpsTravel is set. At a gpsSpeedFactor
 * above 1 the receiver's clock runs faster too, so the speed on the ground stays realistic.
 */
export function startRouteWalker(): void {
  let pendingReadings: GpsReading[] = [];
  let previousTravel = 'rest';
  let timeMs = 0;

  setInterval(() => {
    const state = getSimulation();
    const travel = state.gpsTravel;
    if (travel !== previousTravel) {
      pendingReadings = [];
      previousTravel = travel;
    }
    if (travel === 'rest') {
      return;
    }
    if (pendingReadings.length === 0) {
      pendingReadings = simulateRoute({
        seed: Date.now() % 100000,
        origin: { lat: state.gpsLat, lng: state.gpsLng },
        startMs: Math.max(Date.now(), timeMs + 1000),
        errorM: state.gpsAccuracyM / 1.3,
        legs: [{ travel, durationS: LEG_DURATION_S }],
      }).readings;
    }
    const readings = pendingReadings.splice(0, state.gpsSpeedFactor);
    const lastReading = readings.at(-1);
    if (lastReading) {
      timeMs = lastReading.timestampMs;
      updateSimulation({ gpsLat: lastReading.lat, gpsLng: lastReading.lng });
    }
    if (state.gpsMode !== 'noFix') {
      emitGpsReadings(
        readings.map(reading => ({ ...reading, isMocked: state.isGpsMocked })),
      );
    }
  }, 1000);
}
