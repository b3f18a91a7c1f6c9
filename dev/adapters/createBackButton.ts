import type { Unsubscribe } from '../../src/adapters/platform';

/** Dispatches as Android's BackHandler does: newest listener first, until one returns true. */
export function createBackButton() {
  const listeners = new Set<() => boolean>();
  return {
    subscribeToBackButton(listener: () => boolean): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    pressBackButton: () =>
      Array.from(listeners)
        .reverse()
        .some(listener => listener()),
  };
}
