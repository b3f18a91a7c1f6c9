import type {
  BackgroundLocation,
  ServiceNotification,
} from '../../../src/adapters/location';
import type { FakeGps } from './createFakeGps';

/** Behaves as Android does: the service needs the precise permission. */
export function createFakeBackgroundLocation(gps: FakeGps) {
  const backgroundLocation = {
    /** Null while no service runs. */
    notification: null as ServiceNotification | null,
    async startUpdates(notification: ServiceNotification) {
      const isGranted = gps.permission === 'granted';
      backgroundLocation.notification = isGranted ? notification : null;
      return isGranted;
    },
    async stopUpdates() {
      backgroundLocation.notification = null;
    },
  };
  return backgroundLocation satisfies BackgroundLocation;
}
