import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { SqlExecutor } from '../database/database';

/** Runs a repository function, and again after each use case that useAction completes. */
export function useDatabaseQuery<Parameters extends unknown[], Result>(
  queryName: string,
  loadResult: (sql: SqlExecutor, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
) {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryName, ...parameters],
    queryFn: () => loadResult(database, ...parameters),
  });
}
