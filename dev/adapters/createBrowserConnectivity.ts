import type {
  ConnectionState,
  Connectivity,
} from '../../src/adapters/platform';
import { getSimulation, subscribeToSimulation } from '../controls/simulation';

function readState(): ConnectionState {
  const { isAirplaneMode, isMobileData } = getSimulation();
  const isOffline = isAirplaneMode || !navigator.onLine;
  return { isOffline, isMetered: isMobileData && !isOffline };
}

export function createBrowserConnectivity(): Connectivity {
  return {
    getState: async () => readState(),
    subscribe(listener) {
      let previousState = readState();
      function emitChange() {
        const state = readState();
        if (
          state.isOffline !== previousState.isOffline ||
          state.isMetered !== previousState.isMetered
        ) {
          previousState = state;
          listener(state);
        }
      }
      const unsubscribe = subscribeToSimulation(emitChange);
      window.addEventListener('online', emitChange);
      window.addEventListener('offline', emitChange);
      return () => {
        unsubscribe();
        window.removeEventListener('online', emitChange);
        window.removeEventListener('offline', emitChange);
      };
    },
  };
}
