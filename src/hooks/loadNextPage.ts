import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** A list reports its end repeatedly, so a page that is already loading is not restarted. */
export function loadNextPage(
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'fetchNextPage'>,
): void {
  if (query.hasNextPage) {
    query.fetchNextPage({ cancelRefetch: false });
  }
}
