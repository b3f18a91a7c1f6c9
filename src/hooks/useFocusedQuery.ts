import { useNavigation } from '@react-navigation/native';
import {
  useQuery,
  type QueryClient,
  type QueryState,
  type UseQueryOptions,
} from '@tanstack/react-query';

/**
 * Returns the `enabled` option for a screen that stays covered during many writes, as Home does during a
 * tally. The query reloads once when that screen is shown again. Unlike useIsFocused, a change of
 * focus renders nothing.
 */
export function useFocusCondition() {
  const navigation = useNavigation();
  // A write must restart a running load, which would otherwise store an outdated result as current.
  return ({ state }: { state: QueryState }) =>
    state.fetchStatus === 'fetching' || navigation.isFocused();
}

export function useFocusedQuery<Result, Selection = Result>(
  options: UseQueryOptions<Result, Error, Selection>,
) {
  return useQuery({ ...options, enabled: useFocusCondition() });
}

/** Loads the queries that became outdated while their screen was covered. */
export function reloadFocusedQueries(queryClient: QueryClient): void {
  queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: query => query.isStaleByTime(Infinity),
  });
}
