import type { QueryClient } from '@tanstack/react-query';

import type { Sticker } from '../domain/sticker';
import { queryKeys } from './queryKeys';

/** Refetches unobserved queries too, so that no screen mounts with an outdated board. */
export function refetchBoards(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.boards, refetchType: 'all' });
}

function updateCachedStickers(
  queryClient: QueryClient,
  update: (stickers: Sticker[]) => Sticker[],
): void {
  queryClient.setQueryData<Sticker[]>(
    queryKeys.stickers,
    (stickers) => stickers && update(stickers),
  );
}

/** `createdStickers` is in creation order. */
export function addCachedStickers(queryClient: QueryClient, createdStickers: Sticker[]): void {
  const createdIds = new Set(createdStickers.map(({ id }) => id));
  updateCachedStickers(queryClient, (stickers) => [
    ...[...createdStickers].reverse(),
    ...stickers.filter(({ id }) => !createdIds.has(id)),
  ]);
}

export function replaceCachedStickers(queryClient: QueryClient, changedStickers: Sticker[]): void {
  if (changedStickers.length === 0) return;
  const changedById = new Map(changedStickers.map((sticker) => [sticker.id, sticker]));
  updateCachedStickers(queryClient, (stickers) =>
    stickers.map((sticker) => changedById.get(sticker.id) ?? sticker),
  );
}

export function removeCachedStickers(queryClient: QueryClient, stickerIds: string[]): void {
  const deletedIds = new Set(stickerIds);
  updateCachedStickers(queryClient, (stickers) => stickers.filter(({ id }) => !deletedIds.has(id)));
}
