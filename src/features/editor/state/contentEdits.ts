import type { BoardContent } from '../../../domain/board';
import { mapHistory, type History } from '../../../domain/history';
import type { Placement } from '../../../domain/placement';
import type { Sticker } from '../../../domain/sticker';

export function updatePlacement(
  content: BoardContent,
  placementId: string,
  changes: Partial<Placement>,
): BoardContent {
  const placements = content.placements.map((placement) =>
    placement.id === placementId ? { ...placement, ...changes } : placement,
  );
  return { ...content, placements };
}

/** Returns `content` itself if the placement is locked or missing. */
export function updateUnlockedPlacement(
  content: BoardContent,
  placementId: string,
  getChanges: (placement: Placement) => Partial<Placement>,
): BoardContent {
  const placement = content.placements.find(({ id }) => id === placementId);
  if (placement === undefined || placement.locked) return content;
  return updatePlacement(content, placementId, getChanges(placement));
}

export function removePlacement(content: BoardContent, placementId: string): BoardContent {
  return { ...content, placements: content.placements.filter(({ id }) => id !== placementId) };
}

/** Returns `content` itself if `stickers` has the sticker of every placement. */
export function omitMissingStickers(
  content: BoardContent,
  stickers: Record<string, Sticker>,
): BoardContent {
  const placements = content.placements.filter(({ stickerId }) => stickerId in stickers);
  return placements.length === content.placements.length ? content : { ...content, placements };
}

export function pruneHistory(
  history: History<BoardContent>,
  stickers: Record<string, Sticker>,
): History<BoardContent> {
  return mapHistory(history, (content) => omitMissingStickers(content, stickers));
}
