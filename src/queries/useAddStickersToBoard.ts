import { useMutation, useQueryClient } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';

import { addPlacements } from '../domain/addPlacements';
import type { Sticker } from '../domain/sticker';
import { saveBoardContent } from '../storage/boardContent';
import { getBoard } from '../storage/boardRepository';
import type { Storage } from '../storage/storage';
import { refetchBoards } from './cacheUpdates';
import { useStorage } from './useStorage';
import { getStickersQuery } from './useStickers';

interface StickersForBoard {
  boardId: string;
  stickerIds: string[];
}

type AddStickersResult =
  | { status: 'added'; addedCount: number }
  /** The first `addedCount` stickers, possibly none, reached `MAX_PLACEMENT_COUNT`. */
  | { status: 'boardFull'; addedCount: number }
  | { status: 'boardMissing' };

async function addStickersToBoard(
  storage: Storage,
  { boardId, stickerIds }: StickersForBoard,
  stickers: Sticker[],
): Promise<AddStickersResult> {
  const board = await getBoard(storage, boardId);
  if (board === null) return { status: 'boardMissing' };

  const stickerSizes = keyBy(stickers, ({ id }) => id);
  const identities = stickerIds
    .filter((stickerId) => stickerId in stickerSizes)
    .map((stickerId) => ({ id: storage.createId(), boardId, stickerId }));
  const placements = addPlacements(board.placements, identities, {
    aspect: board.aspect,
    stickerSizes,
  });
  const content = { background: board.background, placements };
  if ((await saveBoardContent(storage, { boardId, content })) === null) {
    return { status: 'boardMissing' };
  }

  const addedCount = placements.length - board.placements.length;
  return { status: addedCount < identities.length ? 'boardFull' : 'added', addedCount };
}

/** Adds each sticker at the board's least covered position. */
export function useAddStickersToBoard() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in sequence, so none overwrites the result of another.
    scope: { id: 'addStickersToBoard' },
    mutationFn: async (request: StickersForBoard) =>
      addStickersToBoard(storage, request, await queryClient.fetchQuery(getStickersQuery(storage))),
    onSuccess: () => refetchBoards(queryClient),
  });
}
