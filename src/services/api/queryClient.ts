import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // A failure shows the retry banner at once, in place of silent retries.
      queries: { staleTime: STALE_TIME_MS, retry: false },
      // An offline write fails now, and is not replayed at some later time.
      mutations: { networkMode: 'always' },
    },
  });
