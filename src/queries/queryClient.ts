import { QueryClient } from '@tanstack/react-query';

/** Short, because variables can hold image bytes. Not 0: the cache polls a pending mutation this often. */
const MUTATION_GC_TIME_MS = 250;

/** The data is local and changes only through mutations, which update the cache themselves. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
