import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../context/createQueryClient';
import { reloadQueries } from './useAction';
import { reloadFocusedQueries, useFocusedQuery } from './useFocusedQuery';

/** The query's result is the number of its loads. */
async function renderQuery() {
  const queryClient = createQueryClient();
  const navigation = { isFocused: jest.fn(() => true) };
  const queryFn = jest.fn(async () => queryFn.mock.calls.length);
  const hook = renderHook(
    date => useFocusedQuery({ queryKey: [date], queryFn }).data,
    {
      initialProps: '2027-01-07',
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </QueryClientProvider>
      ),
    },
  );
  await waitFor(() => expect(hook.result.current).toBe(1));
  return {
    ...hook,
    queryFn,
    finishWrite: () => act(async () => reloadQueries(queryClient)),
    setFocus: isFocused =>
      act(async () => {
        navigation.isFocused.mockReturnValue(isFocused);
        reloadFocusedQueries(queryClient);
      }),
  };
}

it.each([
  [0, 1],
  [60, 2],
])(
  'after %i writes above its screen, has loaded %i times',
  async (writeCount, expectedLoadCount) => {
    const { result, queryFn, finishWrite, setFocus } = await renderQuery();
    await setFocus(false);
    for (let index = 0; index < writeCount; index++) {
      await finishWrite();
    }
    expect(queryFn).toHaveBeenCalledTimes(1);
    await setFocus(true);
    expect(result.current).toBe(expectedLoadCount);
  },
);

it('restarts a load that is still running at a write above its screen', async () => {
  const { result, queryFn, finishWrite, setFocus } = await renderQuery();
  let finishLoad;
  queryFn.mockReturnValueOnce(new Promise(resolve => (finishLoad = resolve)));
  await finishWrite();
  await setFocus(false);
  await finishWrite();
  await act(async () => finishLoad(2));
  await setFocus(true);
  expect(result.current).toBe(3);
});

it('loads a key that changed while its screen was covered, as at midnight', async () => {
  const { result, rerender, setFocus } = await renderQuery();
  await setFocus(false);
  rerender('2027-01-08');
  await setFocus(true);
  expect(result.current).toBe(2);
});
