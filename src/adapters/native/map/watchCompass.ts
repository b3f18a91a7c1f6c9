import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import type { Unsubscribe } from '../../platform';

const MIN_CHANGE_DEG = 3;

export function watchCompass(
  onHeading: (headingDeg: number) => void,
): Unsubscribe {
  let state: 'checking' | 'running' | 'stopped' = 'checking';

  async function startSensor() {
    // On Android, start succeeds without a magnetometer. iOS has no hasCompass.
    const hasSensor =
      Platform.OS !== 'android' || (await CompassHeading.hasCompass());
    if (hasSensor && state === 'checking') {
      state = 'running';
      await CompassHeading.start(
        MIN_CHANGE_DEG,
        ({ heading }: { heading: number }) => onHeading(heading),
      );
    }
  }

  // A compass that fails reports nothing, like a missing one.
  startSensor().catch(() => undefined);
  return () => {
    // The library has one listener, so a watch that never started must not stop another.
    if (state === 'running') {
      CompassHeading.stop();
    }
    state = 'stopped';
  };
}
