import type {
  GpsReading,
  GpsReceiver,
  GpsWatchOptions,
  LocationPermission,
} from '../../../src/adapters/location';

export interface FakeGps extends GpsReceiver {
  permission: LocationPermission;
  isEnabled: boolean;
  promptCount: number;
  watchStartCount: number;
  activeWatch: GpsWatchOptions | null;
  openedSettings: ('permission' | 'location')[];
  /** Sends a reading to the active watch, if any. The default is a 6 m fix in Gir. */
  emitReading(changes?: Partial<GpsReading>): void;
}

/** Behaves as Android does: only a prompt reveals that the permission is blocked. */
export function createFakeGps(): FakeGps {
  const gps: FakeGps = {
    permission: 'granted',
    isEnabled: true,
    promptCount: 0,
    watchStartCount: 0,
    activeWatch: null,
    openedSettings: [],
    checkPermission: async () =>
      gps.permission === 'blocked' ? 'denied' : gps.permission,
    async requestPermission() {
      gps.promptCount += 1;
      return { isBlocked: gps.permission === 'blocked' };
    },
    isLocationEnabled: async () => gps.isEnabled,
    watchPosition(options) {
      if (gps.activeWatch) {
        throw new Error('watchPosition was called during another watch');
      }
      gps.watchStartCount += 1;
      gps.activeWatch = options;
      return () => {
        gps.activeWatch = null;
      };
    },
    async openPermissionSettings() {
      gps.openedSettings.push('permission');
    },
    async openLocationSettings() {
      gps.openedSettings.push('location');
    },
    emitReading: changes =>
      gps.activeWatch?.onReading({
        lat: 21.1243,
        lng: 70.8242,
        accuracyM: 6,
        timestampMs: Date.now(),
        isMocked: false,
        ...changes,
      }),
  };
  return gps;
}
