import { findTopmostIndex, type AlphaMask } from './hitTest';
import { getOutlineWidth } from './placementFootprint';
import { getPlacementFrame, toStickerPoint, type Point } from './placementGeometry';
import { findHandle, getSelectionFrame, type Handle, type SizedPlacement } from './selectionFrame';
import { projectToBoard, type BoardLayout, type Viewport } from './viewport';

/** The wider tolerance applies only if no sticker is within the narrower one. */
const HIT_TOLERANCES_PT = [3, 12];

/** The editor's state when a touch arrives. */
export interface TouchContext {
  layout: BoardLayout;
  viewport: Viewport;
  /** Sorted by ascending `z`. */
  placements: SizedPlacement[];
  /** By sticker id. */
  masks: Record<string, AlphaMask | undefined>;
  selectedId: string | null;
}

function isInUnitSquare({ x, y }: Point): boolean {
  'worklet';
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

function findPlacementAt(screenPoint: Point, context: TouchContext): SizedPlacement | null {
  'worklet';
  const { boardSize } = context.layout;
  const point = projectToBoard(screenPoint, context.viewport);
  // The part of a sticker that overhangs the board is not drawn.
  if (!isInUnitSquare({ x: point.x / boardSize.width, y: point.y / boardSize.height })) return null;

  const targets = context.placements.map((placement) => {
    const frame = getPlacementFrame(placement, placement.stickerSize, boardSize);
    const mask = context.masks[placement.stickerId] ?? null;
    return { frame, mask, outlineWidth: getOutlineWidth(placement, frame) };
  });
  for (const tolerancePt of HIT_TOLERANCES_PT) {
    const index = findTopmostIndex(targets, point, tolerancePt / context.viewport.zoom);
    if (index !== -1) return context.placements[index];
  }
  return null;
}

function findSelection({ placements, selectedId, layout, viewport }: TouchContext) {
  'worklet';
  const placement = placements.find(({ id }) => id === selectedId);
  if (placement === undefined) return null;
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

/** Returns the selected placement if any of `screenPoints` is inside its selection frame. */
export function findTouchedSelection(
  screenPoints: Point[],
  context: TouchContext,
): SizedPlacement | null {
  'worklet';
  const selection = findSelection(context);
  if (selection === null) return null;
  const isTouched = screenPoints.some((point) =>
    isInUnitSquare(toStickerPoint(point, selection.frame)),
  );
  return isTouched ? selection.placement : null;
}
