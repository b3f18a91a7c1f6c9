import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { AppServices } from '../services/appServices';

/** Returns before the queries have loaded, so that the caller can navigate meanwhile. */
export function reloadQueries(queryClient: QueryClient): void {
  queryClient.invalidateQueries({
    predicate: query => !query.meta?.isUnaffectedByActions,
  });
}

/**
 * Runs a use case that writes, and then reloads the queries. The caller shows its error.
 * Actions with the same queueId run one at a time, in order.
 */
export function useAction<Input, Result>(
  runUseCase: (services: AppServices, input: Input) => Promise<Result>,
  queueId?: string,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runUseCase(services, input),
    scope: queueId ? { id: queueId } : undefined,
    onSuccess: () => reloadQueries(queryClient),
  });
}
