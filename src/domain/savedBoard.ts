import type { Board, BoardContent } from './board';

/** A board as lists show it. */
export interface BoardSummary extends Board {
  placementCount: number;
  /** Increases whenever the background or the placements change. */
  contentRevision: number;
  /** True if there is no snapshot, or if it was rendered from an earlier `contentRevision`. */
  isSnapshotStale: boolean;
}

export type SavedBoard = BoardSummary & BoardContent;
