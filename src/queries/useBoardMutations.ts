import { useMutation, useQueryClient } from '@tanstack/react-query';

import { saveBoardContent } from '../storage/boardContent';
import { saveSnapshot, storeBackgroundPhoto } from '../storage/boardImages';
import { createBoard, deleteBoard, duplicateBoard, renameBoard } from '../storage/boardRepository';
import type { Storage } from '../storage/storage';
import { refetchBoards } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** A mutation that settles once every board query is current. */
function useBoardMutation<Variables, Result>(
  operation: (storage: Storage, variables: Variables) => Promise<Result>,
) {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => operation(storage, variables),
    onSuccess: () => refetchBoards(queryClient),
  });
}

export function useCreateBoard() {
  return useBoardMutation(createBoard);
}

export function useRenameBoard() {
  return useBoardMutation(renameBoard);
}

export function useDuplicateBoard() {
  return useBoardMutation(duplicateBoard);
}

export function useSaveBoardContent() {
  return useBoardMutation(saveBoardContent);
}

export function useSaveSnapshot() {
  return useBoardMutation(saveSnapshot);
}

export function useDeleteBoard() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (boardId: string) => deleteBoard(storage, boardId),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.settings, refetchType: 'all' }),
        refetchBoards(queryClient),
      ]),
  });
}

export function useStoreBackgroundPhoto() {
  const storage = useStorage();
  return useMutation({ mutationFn: (photoUri: string) => storeBackgroundPhoto(storage, photoUri) });
}
