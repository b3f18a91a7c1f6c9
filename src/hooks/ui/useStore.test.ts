import { act, renderHook } from '@testing-library/react-native';
import { createStore, useStore } from './useStore';

it('renders a subscriber only when its selection changes', () => {
  const store = createStore('species');
  const renderedValues = [];
  renderHook(() =>
    renderedValues.push(useStore(store, name => name === 'heightM')),
  );
  for (const name of ['girthCm', 'heightM', 'heightM', 'notes', 'species']) {
    act(() => store.setValue(name));
  }
  expect(renderedValues).toEqual([false, true, false]);
});
