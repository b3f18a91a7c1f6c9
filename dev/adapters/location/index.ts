import type { LocationAdapters } from '../../../src/adapters/location';
import { getSimulation, updateSimulation } from '../../controls/simulation';
import { watchBrowserPosition } from './watchBrowserPosition';

/** The permission control answers each prompt. A visit to the phone's settings always succeeds. */
export async function createBrowserLocationAdapters(): Promise<LocationAdapters> {
  return {
    backgroundLocation: {
      startUpdates: async () =>
        getSimulation().locationPermission === 'granted',
      stopUpdates: async () => undefined,
    },
    gps: {
      checkPermission: async () => getSimulation().locationPermission,
      requestPermission: async () => ({
        isBlocked: getSimulation().locationPermission === 'blocked',
      }),
      isLocationEnabled: async () => getSimulation().gpsMode !== 'off',
      watchPosition: watchBrowserPosition,
      openPermissionSettings: async () =>
        updateSimulation({ locationPermission: 'granted' }),
      openLocationSettings: async () =>
        updateSimulation({ gpsMode: 'simulated' }),
    },
  };
}
