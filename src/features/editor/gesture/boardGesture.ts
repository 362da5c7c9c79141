import type { PlacementTransform } from '../../../domain/placement';
import { omitTouches, updateTouches, type Touch } from '../../../domain/touches';
import { computeGestureTransform } from './placementGesture';
import type { Handle, SizedPlacement } from '../../../domain/selectionFrame';
import { NO_GUIDES, type Guides } from '../../../domain/snapping';
import { getTouchMotion } from '../../../domain/touchMotion';
import { findTouchedSelection, findTouchTarget, type TouchContext } from './touchTarget';
import {
  projectToBoard,
  zoomViewport,
  type BoardLayout,
  type Viewport,
} from '../../../domain/viewport';

/** A touch that moves less than this is a tap. */
const TAP_SLOP_PT = 5;

interface TouchState {
  /** The touches when a finger was last added or removed. */
  startTouches: Touch[];
  touches: Touch[];
  /** True until a touch moves past the slop or a second one arrives. */
  isTap: boolean;
}

interface PlacementGesture extends TouchState {
  kind: 'placement';
  placementId: string;
  handle: Handle;
  startTransform: PlacementTransform;
  transform: PlacementTransform;
  guides: Guides;
}

interface ViewportGesture extends TouchState {
  kind: 'viewport';
  /** The viewport before the first finger, to which a cancelled gesture returns. */
  initialViewport: Viewport;
  startViewport: Viewport;
  viewport: Viewport;
}

interface LockedGesture extends TouchState {
  kind: 'locked';
  placementId: string;
}

/** Lasts from the first finger down to the last finger up. */
export type BoardGesture = PlacementGesture | ViewportGesture | LockedGesture;

function createPlacementGesture(state: TouchState, placement: SizedPlacement, handle: Handle) {
  'worklet';
  const { id, x, y, scale, rotation } = placement;
  const transform = { x, y, scale, rotation };
  return {
    ...state,
    kind: 'placement',
    placementId: id,
    handle,
    startTransform: transform,
    transform,
    guides: NO_GUIDES,
  } satisfies PlacementGesture;
}

function createViewportGesture(state: TouchState, viewport: Viewport): ViewportGesture {
  'worklet';
  return {
    ...state,
    kind: 'viewport',
    initialViewport: viewport,
    startViewport: viewport,
    viewport,
  };
}

/** Continues from the current result with other touches, so that nothing jumps. */
function rebaseGesture(gesture: BoardGesture, touches: Touch[]): BoardGesture {
  'worklet';
  const state = { startTouches: touches, touches, isTap: false };
  switch (gesture.kind) {
    case 'placement':
      return { ...gesture, ...state, handle: 'move', startTransform: gesture.transform };
    case 'viewport':
      return { ...gesture, ...state, startViewport: gesture.viewport };
    case 'locked':
      return { ...gesture, ...state };
  }
}

function beginGesture(touch: Touch, context: TouchContext): BoardGesture {
  'worklet';
  const state = { startTouches: [touch], touches: [touch], isTap: true };
  const target = findTouchTarget(touch, context);
  if (target === null) return createViewportGesture(state, context.viewport);
  if (target.placement.locked)
    return { ...state, kind: 'locked', placementId: target.placement.id };
  return createPlacementGesture(state, target.placement, target.handle);
}

/** A second finger transforms the selected or dragged sticker if it is touched, else the viewport. */
export function addTouch(
  gesture: BoardGesture | null,
  touch: Touch,
  context: TouchContext,
): BoardGesture {
  'worklet';
  if (gesture === null) return beginGesture(touch, context);
  const touches = [...gesture.touches, touch];
  if (!gesture.isTap && gesture.kind !== 'locked') return rebaseGesture(gesture, touches);

  const state = { startTouches: touches, touches, isTap: false };
  const selection = findTouchedSelection(touches, context);
  return selection === null
    ? createViewportGesture(state, context.viewport)
    : createPlacementGesture(state, selection, 'move');
}

function computeViewport(
  { startViewport, startTouches, touches }: ViewportGesture,
  layout: BoardLayout,
) {
  'worklet';
  const { origin, destination, scaleRatio } = getTouchMotion(startTouches, touches);
  const boardPoint = projectToBoard(origin, startViewport);
  return zoomViewport(boardPoint, destination, startViewport.zoom * scaleRatio, layout);
}

export function moveTouches(
  gesture: BoardGesture,
  movedTouches: Touch[],
  { layout, viewport }: Pick<TouchContext, 'layout' | 'viewport'>,
): BoardGesture {
  'worklet';
  const touches = updateTouches(gesture.touches, movedTouches);
  const start = gesture.startTouches[0];
  const distance = Math.hypot(touches[0].x - start.x, touches[0].y - start.y);
  const moved = { ...gesture, touches, isTap: gesture.isTap && distance < TAP_SLOP_PT };
  if (moved.isTap || moved.kind === 'locked') return moved;
  if (moved.kind === 'viewport') return { ...moved, viewport: computeViewport(moved, layout) };
  return { ...moved, ...computeGestureTransform(moved, layout.boardSize, viewport) };
}

/** Returns null if no touch remains, which ends the gesture. */
export function removeTouches(gesture: BoardGesture, liftedTouches: Touch[]): BoardGesture | null {
  'worklet';
  const touches = omitTouches(gesture.touches, liftedTouches);
  return touches.length === 0 ? null : rebaseGesture(gesture, touches);
}
