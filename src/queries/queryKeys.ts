export const queryKeys = {
  stickers: ['stickers'],
  /** The prefix of every query that depends on boards or placements. */
  boards: ['boards'],
  boardList: ['boards', 'list'],
  getBoardKey: (boardId: string) => ['boards', 'detail', boardId],
  getBoardsUsingStickersKey: (stickerIds: string[]) => ['boards', 'usingStickers', stickerIds],
  settings: ['settings'],
  entitlement: ['entitlement'],
  storageUsed: ['storageUsed'],
} as const;
