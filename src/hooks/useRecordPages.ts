import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  loadRecordPage,
  type RecordCursor,
  type RecordFilter,
  type RecordListItem,
} from '../repositories/recordListRepository';

const PAGE_LENGTH = 50;

function flattenPages({
  pages,
}: InfiniteData<RecordListItem[]>): RecordListItem[] {
  return pages.flat();
}

/** Loads the records that match filter, newest first, one page at a time. */
export function useRecordPages(filter: RecordFilter) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['recordPages', filter],
    queryFn: ({ pageParam }) =>
      loadRecordPage(database, filter, {
        limit: PAGE_LENGTH,
        after: pageParam,
      }),
    initialPageParam: undefined as RecordCursor | undefined,
    getNextPageParam: page => page[PAGE_LENGTH - 1]?.cursor,
    placeholderData: keepPreviousData,
    select: flattenPages,
    // A covered list reloads its pages once when it is shown again, not after each save above it.
    enabled: isFocused,
  });
}
