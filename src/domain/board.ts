import type { Background } from './background';
import type { Placement } from './placement';
import { countCharacters, truncateCharacters } from './text';

export const MAX_BOARD_TITLE_LENGTH = 40;

export const BOARD_ASPECTS = ['3:4', '1:1', '9:16'] as const;
export type BoardAspect = (typeof BOARD_ASPECTS)[number];

/** Width divided by height. */
export const ASPECT_RATIOS: Record<BoardAspect, number> = {
  '3:4': 3 / 4,
  '1:1': 1,
  '9:16': 9 / 16,
};

export interface Board {
  id: string;
  title: string;
  aspect: BoardAspect;
  background: Background;
  /** Path of the snapshot, relative to the document directory. */
  snapshotPath: string | null;
  createdAt: string;
  updatedAt: string;
}

/** The part of a board that the editor changes and its history records. */
export interface BoardContent {
  background: Background;
  /** Sorted by ascending `z`. */
  placements: Placement[];
}

/** Appends `suffix`, shortening `title` so that the result fits the length limit. */
export function appendTitleSuffix(title: string, suffix: string): string {
  return truncateCharacters(title, MAX_BOARD_TITLE_LENGTH - countCharacters(suffix)) + suffix;
}
