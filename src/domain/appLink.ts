export const APP_LINK_PREFIX = 'stickerboard://';

export type AppLink = { kind: 'board'; boardId: string } | { kind: 'widget' };

const BOARD_PATH_PATTERN = /^board\/([\w-]+)$/;

export function formatAppLink(link: AppLink): string {
  return APP_LINK_PREFIX + (link.kind === 'board' ? `board/${link.boardId}` : 'widget');
}

/** Returns null unless `url` is one that `formatAppLink` produces. */
export function parseAppLink(url: string): AppLink | null {
  if (!url.startsWith(APP_LINK_PREFIX)) return null;
  const path = url.slice(APP_LINK_PREFIX.length);
  if (path === 'widget') return { kind: 'widget' };
  const boardId = BOARD_PATH_PATTERN.exec(path)?.[1];
  return boardId === undefined ? null : { kind: 'board', boardId };
}
