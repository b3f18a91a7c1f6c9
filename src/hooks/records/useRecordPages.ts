import { useNavigation } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { SqlExecutor } from '../../database/database';
import type { RecordType } from '../../domain/records/record';
import {
  countMatchingRecords,
  loadRecordPage,
  type PageRequest,
  type RecordCursor,
  type RecordFilter,
  type RecordListItem,
} from '../../repositories/records/recordListRepository';
import { useFocusCondition } from '../useFocusedQuery';

/** A database that is busy for longer opens the list with its loading state. */
const PREFETCH_TIMEOUT_MS = 100;

/** The first page is short, because the user waits for it. */
function getPageLength(after: RecordCursor | undefined): number {
  return after ? 50 : 20;
}

function flattenPages({
  pages,
}: InfiniteData<RecordListItem[]>): RecordListItem[] {
  return pages.flat();
}

function getPagesQuery(
  sql: SqlExecutor,
  filter: RecordFilter,
  order?: PageRequest['order'],
) {
  return infiniteQueryOptions({
    queryKey: ['recordPages', filter, order],
    queryFn: ({ pageParam: after }) =>
      loadRecordPage(sql, filter, {
        limit: getPageLength(after),
        after,
        order,
      }),
    initialPageParam: undefined as RecordCursor | undefined,
    getNextPageParam: (page, _pages, after) =>
      page[getPageLength(after) - 1]?.cursor,
  });
}

/** Loads the records that match filter, by default newest first, one page at a time. */
export function useRecordPages(
  filter: RecordFilter,
  order?: PageRequest['order'],
) {
  return useInfiniteQuery({
    ...getPagesQuery(useServices().database, filter, order),
    placeholderData: keepPreviousData,
    select: flattenPages,
    enabled: useFocusCondition(),
  });
}

/** Returns a function that opens the list of recordType, with its rows in the first frame. */
export function useListOpener(recordType: RecordType) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  return async function openList() {
    await Promise.race([
      queryClient.prefetchInfiniteQuery(
        getPagesQuery(database, { type: recordType }),
      ),
      new Promise<void>(resolve => setTimeout(resolve, PREFETCH_TIMEOUT_MS)),
    ]);
    if (navigation.isFocused()) {
      navigation.navigate('RecordList', { recordType });
    }
  };
}

/** A list reports its end repeatedly, so a page that is already loading is not restarted. */
export function loadNextPage(
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'fetchNextPage'>,
): void {
  if (query.hasNextPage) {
    query.fetchNextPage({ cancelRefetch: false });
  }
}

/** Returns undefined while the count loads, and for a null filter. */
export function useMatchCount(filter: RecordFilter | null) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['matchCount', filter],
    queryFn: filter ? () => countMatchingRecords(database, filter) : skipToken,
    enabled: useFocusCondition(),
  }).data;
}
