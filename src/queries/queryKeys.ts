export const queryKeys = {
  stickers: ['stickers'],
  /** The prefix of every query that depends on boards or placements. */
  boards: ['boards'],
  boardList: ['boards', 'list'],
  getBoardKey: (boardId: string) => ['boards', 'detail', boardId],
  getBoardsUsingStickersKey: (stickerIds: string[]) => ['boards', 'usingStickers', stickerIds],
  getHueKey: (thumbPath: string) => ['hue', thumbPath],
  getPreviewKey: (...inputs: unknown[]) => ['preview', ...inputs],
  getExportKey: (...inputs: unknown[]) => ['export', ...inputs],
  getImportKey: (routeKey: string) => ['import', routeKey],
  settings: ['settings'],
  entitlement: ['entitlement'],
  subscriptionVerification: ['subscriptionVerification'],
  product: ['product'],
  adPrivacyForm: ['adPrivacyForm'],
  cameraPermission: ['cameraPermission'],
  storageUsed: ['storageUsed'],
} as const;
