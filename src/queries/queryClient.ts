import { QueryClient } from '@tanstack/react-query';

/** The data is local and changes only through mutations, which update the cache themselves. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      // A finished mutation is released at once, because its variables can hold image bytes.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
