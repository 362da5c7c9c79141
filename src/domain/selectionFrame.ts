import { clampNumber } from './clampNumber';
import type { Placement } from './placement';
import { expandFrame, getOutlineWidth } from './placementFootprint';
import {
  getPlacementFrame,
  toBoardPoint,
  type PlacementFrame,
  type Point,
  type Rect,
  type Size,
} from './placementGeometry';
import { projectToScreen, type Viewport } from './viewport';

const PADDING_PT = 2;
/** Leaves room to touch a small sticker between its handles. */
const MIN_EDGE_PT = 64;
const HANDLE_TOUCH_RADIUS_PT = 22;

export const HANDLES = ['rotate', 'scale', 'move'] as const;
export type Handle = (typeof HANDLES)[number];

const HANDLE_CORNERS: Record<Handle, Point> = {
  rotate: { x: 1, y: 0 },
  scale: { x: 1, y: 1 },
  move: { x: 0, y: 1 },
};

export interface SizedPlacement extends Placement {
  stickerSize: Size;
}

/** Returns the frame around a sticker and its outline, in screen points. */
export function getSelectionFrame(
  placement: SizedPlacement,
  boardSize: Size,
  viewport: Viewport,
): PlacementFrame {
  'worklet';
  const frame = getPlacementFrame(placement, placement.stickerSize, boardSize);
  const { width, height } = expandFrame(
    frame,
    getOutlineWidth(placement, Math.max(frame.width, frame.height)),
  );
  const center = projectToScreen({ x: frame.centerX, y: frame.centerY }, viewport);
  return {
    centerX: center.x,
    centerY: center.y,
    width: Math.max(width * viewport.zoom + 2 * PADDING_PT, MIN_EDGE_PT),
    height: Math.max(height * viewport.zoom + 2 * PADDING_PT, MIN_EDGE_PT),
    rotation: frame.rotation,
  };
}

/** Returns the handle's corner of `selectionFrame`, moved into `bounds` so that it is reachable. */
export function getHandlePosition(
  handle: Handle,
  selectionFrame: PlacementFrame,
  bounds: Rect,
): Point {
  'worklet';
  const corner = toBoardPoint(HANDLE_CORNERS[handle], selectionFrame);
  const inset = HANDLE_TOUCH_RADIUS_PT / 2;
  return {
    x: clampNumber(corner.x, bounds.x + inset, bounds.x + bounds.width - inset),
    y: clampNumber(corner.y, bounds.y + inset, bounds.y + bounds.height - inset),
  };
}

/** Returns the nearest handle whose touch target contains `screenPoint`. */
export function findHandle(
  screenPoint: Point,
  selectionFrame: PlacementFrame,
  bounds: Rect,
): Handle | null {
  'worklet';
  let nearestHandle: Handle | null = null;
  let nearestDistance = HANDLE_TOUCH_RADIUS_PT;
  for (const handle of HANDLES) {
    const position = getHandlePosition(handle, selectionFrame, bounds);
    const distance = Math.hypot(position.x - screenPoint.x, position.y - screenPoint.y);
    if (distance <= nearestDistance) {
      nearestHandle = handle;
      nearestDistance = distance;
    }
  }
  return nearestHandle;
}
