import { queryOptions, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { SqlExecutor } from '../database/database';

/** Returns a function that builds the options of a query which more than one module runs. */
export function defineQuery<Parameters extends unknown[], Result>(
  queryName: string,
  loadResult: (sql: SqlExecutor, ...parameters: Parameters) => Promise<Result>,
) {
  return (sql: SqlExecutor, ...parameters: Parameters) =>
    queryOptions({
      queryKey: [queryName, ...parameters] as readonly unknown[],
      queryFn: () => loadResult(sql, ...parameters),
    });
}

/** Runs a repository function, and again after each use case that useAction completes. */
export function useDatabaseQuery<Parameters extends unknown[], Result>(
  queryName: string,
  loadResult: (sql: SqlExecutor, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
) {
  const { database } = useServices();
  return useQuery(defineQuery(queryName, loadResult)(database, ...parameters));
}
