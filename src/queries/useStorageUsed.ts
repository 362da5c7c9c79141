import { useQuery } from '@tanstack/react-query';

import { getStorageUsedBytes } from '../storage/storageUsed';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/**
 * The collection's size in bytes. Measuring lists every file, so it runs each time `isVisible`
 * becomes true and not after each write.
 */
export function useStorageUsed(isVisible: boolean) {
  const storage = useStorage();
  return useQuery({
    queryKey: queryKeys.storageUsed,
    queryFn: () => getStorageUsedBytes(storage),
    enabled: isVisible,
    staleTime: 0,
  });
}
