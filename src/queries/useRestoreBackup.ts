import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/useServices';
import { restoreBackup, type RestoreRequest } from '../storage/backup/restoreBackup';
import { refetchBoards } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export function useRestoreBackup() {
  const storage = useStorage();
  const { archiver } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: RestoreRequest) => restoreBackup(storage, archiver, request),
    onSuccess: async () => {
      // Stickers first, so that no cached placement references a sticker that is not cached.
      await queryClient.invalidateQueries({ queryKey: queryKeys.stickers, refetchType: 'all' });
      await refetchBoards(queryClient);
    },
  });
}
