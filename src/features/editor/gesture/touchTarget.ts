import {
  getPlacementFrame,
  toStickerPoint,
  type Point,
  type Rect,
  type Size,
} from '../../../domain/placementGeometry';
import {
  findHandle,
  getSelectionFrame,
  type Handle,
  type SizedPlacement,
} from '../../../domain/selectionFrame';
import {
  getVisibleBoardRect,
  projectToBoard,
  type BoardLayout,
  type Viewport,
} from '../../../domain/viewport';
import { isStickerOpaqueAt, type HitMask } from '../../../rendering/hitMask';

/** The wider tolerance applies only if no sticker is within the narrower one. */
const HIT_TOLERANCES_PT = [3, 12];
const UNIT_SQUARE = { x: 0, y: 0, width: 1, height: 1 };

/** The editor's state when a touch arrives. */
export interface TouchContext {
  layout: BoardLayout;
  viewport: Viewport;
  /** Sorted by ascending `z`. */
  placements: SizedPlacement[];
  /** By placement id. A placement without an image is hit anywhere in its frame. */
  stickers: Record<string, { hitMask: HitMask } | undefined>;
  selectedId: string | null;
}

function isInRect({ x, y }: Point, rect: Rect): boolean {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function isPlacementHit(
  placement: SizedPlacement,
  hitMask: HitMask | undefined,
  boardSize: Size,
  boardPoint: Point,
  tolerance: number,
): boolean {
  'worklet';
  const frame = getPlacementFrame(placement, placement.stickerSize, boardSize);
  return hitMask === undefined
    ? isInRect(toStickerPoint(boardPoint, frame), UNIT_SQUARE)
    : isStickerOpaqueAt(hitMask, frame, boardPoint, tolerance);
}

function findPlacementAt(screenPoint: Point, context: TouchContext): SizedPlacement | null {
  'worklet';
  const { layout, viewport, placements, stickers } = context;
  if (!isInRect(screenPoint, getVisibleBoardRect(layout, viewport))) return null;
  const boardPoint = projectToBoard(screenPoint, viewport);
  for (const tolerancePt of HIT_TOLERANCES_PT) {
    const tolerance = tolerancePt / viewport.zoom;
    const topmost = placements.findLast((placement) =>
      isPlacementHit(
        placement,
        stickers[placement.id]?.hitMask,
        layout.boardSize,
        boardPoint,
        tolerance,
      ),
    );
    if (topmost !== undefined) return topmost;
  }
  return null;
}

function findSelection({ placements, selectedId, layout, viewport }: TouchContext) {
  'worklet';
  const placement = placements.find(({ id }) => id === selectedId);
  if (placement === undefined || placement.locked) return null;
  return { placement, frame: getSelectionFrame(placement, layout.boardSize, viewport) };
}

/** Returns the selection's handle at `screenPoint`, or else the topmost opaque sticker. */
export function findTouchTarget(
  screenPoint: Point,
  context: TouchContext,
): { placement: SizedPlacement; handle: Handle } | null {
  'worklet';
  const selection = findSelection(context);
  const handle = selection && findHandle(screenPoint, selection.frame, context.layout.stage);
  if (selection && handle) return { placement: selection.placement, handle };
  const placement = findPlacementAt(screenPoint, context);
  return placement && { placement, handle: 'move' };
}

/** Returns the selected, unlocked placement if any of `screenPoints` is in its selection frame. */
export function findTouchedSelection(
  screenPoints: Point[],
  context: TouchContext,
): SizedPlacement | null {
  'worklet';
  const selection = findSelection(context);
  if (selection === null) return null;
  const isTouched = screenPoints.some((point) =>
    isInRect(toStickerPoint(point, selection.frame), UNIT_SQUARE),
  );
  return isTouched ? selection.placement : null;
}
