import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's loading state, its error with a retry button, or its data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
