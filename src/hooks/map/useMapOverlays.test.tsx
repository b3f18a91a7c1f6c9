import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getOverlayFixturePath } from '../../../test/support/mapOverlayFixtures';
import { openTestServices } from '../../../test/support/openTestServices';
import { createQueryClient } from '../../context/createQueryClient';
import { ServicesContext } from '../../context/ServicesContext';
import { removeMapOverlay } from '../../usecases/map/editMapOverlay';
import { importMapOverlayFile } from '../../usecases/map/importMapOverlay';
import { useIndexedOverlays } from './useMapOverlays';

const WAIT_OPTIONS = { timeout: 30_000 };

it('builds an index once however often the map opens, and frees it with its overlay', async () => {
  const services = await openTestServices();
  const { id, bounds } = await importMapOverlayFile(
    services,
    { fileName: 'beat.kml', path: getOverlayFixturePath('beat.kml') },
    {},
  );
  const readSpy = jest.spyOn(services.adapters.files, 'readText');
  const queryClient = createQueryClient();
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );

  async function openMap() {
    const hook = renderHook(() => useIndexedOverlays(bounds), {
      wrapper: Providers,
    });
    await waitFor(
      () => expect(hook.result.current).toHaveLength(1),
      WAIT_OPTIONS,
    );
    return hook;
  }

  (await openMap()).unmount();
  const { result, rerender, unmount } = await openMap();
  const overlays = result.current;
  await act(() => queryClient.invalidateQueries());
  rerender(undefined);
  expect(result.current).toBe(overlays);
  expect(readSpy).toHaveBeenCalledTimes(1);

  await removeMapOverlay(services, id);
  await act(() => queryClient.invalidateQueries());
  await waitFor(
    () =>
      expect(
        queryClient.getQueriesData({ queryKey: ['mapOverlayIndex'] }),
      ).toEqual([]),
    WAIT_OPTIONS,
  );
  unmount();
});
