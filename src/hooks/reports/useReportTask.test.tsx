import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { openTestServices } from '../../../test/support/openTestServices';
import { insertTestRecords } from '../../../test/support/reportFixtures';
import {
  AdaptersContext,
  ServicesContext,
} from '../../context/ServicesContext';
import { reloadQueries } from '../useAction';
import { useReportTask } from './useReportTask';

const WAIT_OPTIONS = { timeout: 30_000 };

it('withdraws a finished report after a write', async () => {
  const services = await openTestServices();
  await insertTestRecords(services, 'tree', [{}]);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const Providers = ({ children }) => (
    <AdaptersContext value={services.adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
  const { result: task } = renderHook(useReportTask, { wrapper: Providers });
  act(() =>
    task.current.start({
      selection: { type: 'tree' },
      format: 'csv',
      language: 'en',
      girthUnit: 'cm',
      omitsCoordinates: true,
    }),
  );
  await waitFor(
    () => expect(task.current.result?.files).toHaveLength(1),
    WAIT_OPTIONS,
  );

  await act(() => insertTestRecords(services, 'tree', [{}]));
  reloadQueries(queryClient);
  await waitFor(
    () =>
      expect(task.current).toMatchObject({
        result: undefined,
        isOutdated: true,
      }),
    WAIT_OPTIONS,
  );
});
