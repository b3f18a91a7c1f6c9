import { act, renderHook } from '@testing-library/react-native';
import { openTestServices } from '../../../test/support/openTestServices';
import { ScreenProviders } from '../../../test/support/ScreenProviders';
import { createQueryClient } from '../../context/createQueryClient';
import { useLocationChoice } from './useLocationChoice';

const STEP_MS = 100;

const advanceClock = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders two switches for one choice. Each write takes the next of writeDurationsMs. */
async function renderSwitches(writeDurationsMs = []) {
  const services = await openTestServices();
  jest.useFakeTimers();
  const { preferences } = services.adapters;
  const { setItem } = preferences;
  preferences.setItem = async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, writeDurationsMs.shift()));
    await setItem(key, value);
  };
  const providerProps = { services, queryClient: createQueryClient() };
  const { result } = renderHook(
    () => [
      useLocationChoice('chat', ['sighting']),
      useLocationChoice('chat', ['sighting']),
    ],
    { wrapper: props => <ScreenProviders {...providerProps} {...props} /> },
  );
  await advanceClock(STEP_MS);
  return {
    getValues: () => result.current.map(choice => choice.includesLocation),
    async setValue(index, isIncluded) {
      act(() => result.current[index].setIncludesLocation(isIncluded));
      expect(result.current[index].includesLocation).toBe(isIncluded);
      await advanceClock(5 * STEP_MS);
    },
  };
}

it.each([
  [1000, 1000],
  [2000, 100],
])(
  'stays off after on and off, when the writes take %i and %i ms',
  async (...writeDurationsMs) => {
    const { getValues, setValue } = await renderSwitches(writeDurationsMs);
    await setValue(0, true);
    await setValue(0, false);
    for (let stepCount = 0; stepCount < 30; stepCount++) {
      await advanceClock(STEP_MS);
      expect(getValues()[0]).toBe(false);
    }
    expect(getValues()).toEqual([false, false]);
  },
);

it('follows a later change on another screen', async () => {
  const { getValues, setValue } = await renderSwitches();
  await setValue(0, true);
  expect(getValues()).toEqual([true, true]);
  await setValue(1, false);
  expect(getValues()).toEqual([false, false]);
});
