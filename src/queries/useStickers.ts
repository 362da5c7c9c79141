import { queryOptions, useQuery } from '@tanstack/react-query';

import { listStickers } from '../storage/stickerRepository';
import type { Storage } from '../storage/storage';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export function getStickersQuery(storage: Storage) {
  return queryOptions({
    queryKey: queryKeys.stickers,
    queryFn: () => listStickers(storage),
    // Structural sharing compares by index, so it would copy every sticker after an insertion.
    structuralSharing: false,
  });
}

/** All stickers, newest first. A sticker keeps its object identity until it changes. */
export function useStickers() {
  return useQuery(getStickersQuery(useStorage()));
}

/** `data` is null if the sticker does not exist. */
export function useSticker(stickerId: string) {
  return useQuery({
    ...getStickersQuery(useStorage()),
    select: (stickers) => stickers.find(({ id }) => id === stickerId) ?? null,
  });
}
