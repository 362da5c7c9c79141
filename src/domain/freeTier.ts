import type { PatternId } from './background';
import { OUTLINE_COLORS, type OutlineColor } from './stickerStyle';

export const FREE_STICKER_LIMIT = 30;
export const FREE_BOARD_LIMIT = 3;
export const FREE_OUTLINE_WIDTHS = [4, 8] as const;

const FREE_OUTLINE_COLORS: OutlineColor[] = [
  OUTLINE_COLORS.white,
  OUTLINE_COLORS.black,
  OUTLINE_COLORS.pink,
];
const FREE_PATTERN_IDS: PatternId[] = ['dots', 'stripes', 'gradient', 'gridPaper'];

/** The limit or locked option that opened the Paywall; `upgrade` if the user asked for it. */
export type PaywallReason =
  | 'stickerLimit'
  | 'boardLimit'
  | 'outlineColor'
  | 'outlineWidth'
  | 'pattern'
  | 'photoBackground'
  | 'exportLogo'
  | 'upgrade';

/** Returns how many more stickers may be created: `Infinity` for Pro, and never below 0. */
export function getRemainingStickerCount(stickerCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_STICKER_LIMIT - stickerCount);
}

export function canCreateBoard(boardCount: number, isPro: boolean): boolean {
  return isPro || boardCount < FREE_BOARD_LIMIT;
}

export function isFreeOutlineColor(outlineColor: OutlineColor | null): boolean {
  return outlineColor === null || FREE_OUTLINE_COLORS.includes(outlineColor);
}

export function isFreePattern(patternId: PatternId): boolean {
  return FREE_PATTERN_IDS.includes(patternId);
}
