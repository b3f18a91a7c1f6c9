import { useSyncExternalStore } from 'react';

/** A value outside React state, so that a change renders its subscribers and not its owner. */
export interface Store<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Renders again when the result of selectValue changes its identity. */
export function useStore<Value, Selection>(
  store: Store<Value>,
  selectValue: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(store.subscribe, () =>
    selectValue(store.getValue()),
  );
}
