import type {
  ConnectionState,
  Connectivity,
} from '../../src/adapters/platform';

export interface FakeConnectivity extends Connectivity {
  setState(changes: Partial<ConnectionState>): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  let state: ConnectionState = { isOffline: false, isMetered: false };
  const listeners = new Set<(state: ConnectionState) => void>();
  return {
    getState: async () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state));
    },
  };
}
