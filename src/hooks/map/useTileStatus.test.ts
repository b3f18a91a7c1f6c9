import { act, renderHook } from '@testing-library/react-native';
import { useTileStatus } from './useTileStatus';

const mockConnectivity = { subscribe: () => () => undefined };
jest.mock('../../context/ServicesContext', () => ({
  useAdapters: () => ({ connectivity: mockConnectivity }),
}));
jest.mock('../ui/useIsScreenActive', () => ({ useIsScreenActive: () => true }));
jest.mock('../ui/useNotices', () => ({
  useNotices: () => ({ showNotice() {} }),
}));
jest.mock('../../context/PreferencesContext', () => ({
  useFormatContext: () => ({ t: String }),
}));

const viewport = {
  center: { lat: 21.1243, lng: 70.8242 },
  zoom: 16,
  width: 360,
  height: 640,
};
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

async function renderTileStatus(connectionState) {
  mockConnectivity.getState = async () => connectionState;
  const hook = renderHook(props => useTileStatus(true, props), {
    initialProps: viewport,
  });
  await act(async () => undefined);
  return hook;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gives the cache its three seconds after a slow start of the map', async () => {
  const { result } = await renderTileStatus({ isOffline: true });
  advanceTime(6000);
  act(() => result.current.markMapReady());
  advanceTime(2999);
  expect(result.current).toMatchObject({
    hasFailed: false,
    isCheckingCache: true,
  });
  advanceTime(1);
  expect(result.current.hasFailed).toBe(true);
});

it('gives up on a map that never becomes ready', async () => {
  const { result } = await renderTileStatus({ isOffline: false });
  advanceTime(10_000);
  expect(result.current.hasFailed).toBe(true);
});

it.each([
  [true, { zoom: 17 }, true],
  [true, { zoom: 15 }, true],
  [true, { center: { lat: 21.1243, lng: 70.83 } }, true],
  [true, { center: { lat: 21.1243, lng: 70.825 } }, false],
  [false, { zoom: 17 }, false],
])(
  'with isOffline %p, the move %j gives isCheckingCache %p',
  async (isOffline, move, expectedResult) => {
    const { result, rerender } = await renderTileStatus({ isOffline });
    act(() => result.current.markTilesLoaded());
    rerender({ ...viewport, ...move });
    expect(result.current.isCheckingCache).toBe(expectedResult);
  },
);

it('falls back after a zoom on a signal that carries no data', async () => {
  const { result, rerender } = await renderTileStatus({
    isOffline: false,
    isUnreachable: true,
  });
  act(() => result.current.markTilesLoaded());
  rerender({ ...viewport, zoom: 17 });
  expect(result.current.isCheckingCache).toBe(true);
  act(() => result.current.markMapReady());
  advanceTime(3000);
  expect(result.current.hasFailed).toBe(true);
});
