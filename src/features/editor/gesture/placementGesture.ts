import { clampNumber } from '../../../domain/clampNumber';
import {
  MAX_PLACEMENT_SCALE,
  MIN_PLACEMENT_SCALE,
  type PlacementTransform,
} from '../../../domain/placement';
import { rotateVector, type Point, type Size } from '../../../domain/placementGeometry';
import { constrainTransform } from '../../../domain/placementTransform';
import type { Handle } from '../../../domain/selectionFrame';
import { snapTransform, type Guides } from '../../../domain/snapping';
import { getPivotMotion, getTouchMotion, type Motion } from '../../../domain/touchMotion';
import { projectToBoard, type Viewport } from '../../../domain/viewport';

interface TransformInput {
  /** A touch on the sticker itself acts as the `move` handle. */
  handle: Handle;
  startTransform: PlacementTransform;
  /** In screen points. */
  startTouches: Point[];
  touches: Point[];
}

function applyMotion(start: PlacementTransform, motion: Motion, boardSize: Size) {
  'worklet';
  const scale = clampNumber(
    start.scale * motion.scaleRatio,
    MIN_PLACEMENT_SCALE,
    MAX_PLACEMENT_SCALE,
  );
  const offset = {
    x: start.x * boardSize.width - motion.origin.x,
    y: start.y * boardSize.height - motion.origin.y,
  };
  const rotatedOffset = rotateVector(offset, motion.rotation);
  return {
    x: (motion.destination.x + (rotatedOffset.x * scale) / start.scale) / boardSize.width,
    y: (motion.destination.y + (rotatedOffset.y * scale) / start.scale) / boardSize.height,
    scale,
    rotation: start.rotation + motion.rotation,
  };
}

function computeFreeTransform(input: TransformInput, boardSize: Size, viewport: Viewport) {
  'worklet';
  const { handle, startTransform: start } = input;
  const startPoints = input.startTouches.map((touch) => projectToBoard(touch, viewport));
  const endPoints = input.touches.map((touch) => projectToBoard(touch, viewport));
  if (handle === 'move') {
    return applyMotion(start, getTouchMotion(startPoints, endPoints), boardSize);
  }
  const center = { x: start.x * boardSize.width, y: start.y * boardSize.height };
  const motion = getPivotMotion(startPoints[0], endPoints[0], center);
  return handle === 'rotate'
    ? { ...start, rotation: start.rotation + motion.rotation }
    : { ...start, scale: start.scale * motion.scaleRatio };
}

/** Computes from the start of the gesture, so that snapping and limits accumulate no error. */
export function computeGestureTransform(
  input: TransformInput,
  boardSize: Size,
  viewport: Viewport,
): { transform: PlacementTransform; guides: Guides } {
  'worklet';
  const { transform, guides } = snapTransform(computeFreeTransform(input, boardSize, viewport), {
    boardSizePt: {
      width: boardSize.width * viewport.zoom,
      height: boardSize.height * viewport.zoom,
    },
    snapsPosition: input.handle === 'move',
    snapsRotation: input.handle === 'rotate' || input.touches.length > 1,
  });
  return { transform: constrainTransform(transform), guides };
}
