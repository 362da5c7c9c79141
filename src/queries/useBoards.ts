import { useQuery } from '@tanstack/react-query';

import { getBoard, listBoards, listBoardsUsingStickers } from '../storage/boardRepository';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** All boards, most recently edited first. */
export function useBoards() {
  const storage = useStorage();
  return useQuery({
    queryKey: queryKeys.boardList,
    queryFn: () => listBoards(storage),
    throwOnError: true,
  });
}

/** One board with its placements. `data` is null if the board does not exist. */
export function useBoard(boardId: string) {
  const storage = useStorage();
  return useQuery({
    queryKey: queryKeys.getBoardKey(boardId),
    queryFn: () => getBoard(storage, boardId),
    throwOnError: true,
    gcTime: 0,
  });
}

/** The distinct boards that have a placement of any of the stickers. */
export function useBoardsUsingStickers(stickerIds: string[]) {
  const storage = useStorage();
  return useQuery({
    queryKey: queryKeys.getBoardsUsingStickersKey(stickerIds),
    queryFn: () => listBoardsUsingStickers(storage, stickerIds),
    gcTime: 0,
  });
}
