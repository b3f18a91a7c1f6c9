import { Dimensions } from 'react-native';
import { getSimulation, subscribeToSimulation } from './simulation';

/** Makes Dimensions report the size of frame and the simulated font scale. */
export function simulateWindowMetrics(frame: HTMLElement): void {
  function overrideMetrics() {
    Object.assign(Dimensions.get('window'), {
      width: frame.clientWidth,
      height: frame.clientHeight,
      fontScale: getSimulation().fontScale,
    });
  }

  overrideMetrics();
  // This listener is added before the app's, so they receive the overridden values.
  Dimensions.addEventListener('change', overrideMetrics);
  subscribeToSimulation(() => {
    if (getSimulation().fontScale !== Dimensions.get('window').fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
