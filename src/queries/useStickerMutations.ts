import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createStickers,
  deleteStickers,
  updateStickerDetails,
  updateStickerTags,
  type NewSticker,
  type StickerDetailsUpdate,
  type StickerTagsUpdate,
} from '../storage/stickerRepository';
import {
  addCachedStickers,
  refetchBoards,
  removeCachedStickers,
  replaceCachedStickers,
} from './cacheUpdates';
import { useStorage } from './useStorage';

export function useCreateStickers() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newStickers: NewSticker[]) => createStickers(storage, newStickers),
    onSuccess: ({ savedStickers }) => addCachedStickers(queryClient, savedStickers),
  });
}

export function useUpdateStickerDetails() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: StickerDetailsUpdate) => updateStickerDetails(storage, update),
    onSuccess: (changedStickers) => replaceCachedStickers(queryClient, changedStickers),
  });
}

export function useUpdateStickerTags() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: StickerTagsUpdate) => updateStickerTags(storage, update),
    onSuccess: (changedStickers) => replaceCachedStickers(queryClient, changedStickers),
  });
}

export function useDeleteStickers() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (stickerIds: string[]) => deleteStickers(storage, stickerIds),
    onSuccess: async (_result, stickerIds) => {
      // Boards first, so that no cached placement references a sticker that is not cached.
      await refetchBoards(queryClient);
      removeCachedStickers(queryClient, stickerIds);
    },
  });
}
