import type { KeyValueStore } from '../../src/adapters/platform';

export function createLocalStorageStore(namespace: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
