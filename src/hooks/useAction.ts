import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { AppServices } from '../services/appServices';

/** Runs a use case that writes, and then reloads the queries. The caller shows its error. */
export function useAction<Input, Result>(
  runUseCase: (services: AppServices, input: Input) => Promise<Result>,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runUseCase(services, input),
    onSuccess: () => {
      // Not awaited: the caller navigates while the screens below it reload.
      queryClient.invalidateQueries({
        predicate: query => !query.meta?.isUnaffectedByActions,
      });
    },
  });
}
