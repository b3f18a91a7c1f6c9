import { notifyManager, QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // By default each result waits for a timer, and so misses a frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    defaultOptions: {
      // All data is local: it needs no network, and changes only through a use case.
      // An unused result is dropped at once, so a reopened screen never shows outdated rows.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
