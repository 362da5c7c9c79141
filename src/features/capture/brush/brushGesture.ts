import type { BrushStroke } from '../../../cutout/subject';
import { clampNumber } from '../../../domain/clampNumber';
import type { Size } from '../../../domain/placementGeometry';
import { omitTouches, updateTouches, type Touch } from '../../../domain/touches';
import { getTouchMotion } from '../../../domain/touchMotion';
import { alignViewport, projectToBoard, type Viewport } from '../../../domain/viewport';

export interface Brush {
  mode: BrushStroke['mode'];
  /** The brush keeps its size on screen, so zooming in makes it finer. */
  diameterPt: number;
}

interface ViewportLimits {
  stageSize: Size;
  photoSize: Size;
  minZoom: number;
  maxZoom: number;
}

export interface BrushGesture {
  touches: Touch[];
  /** The stroke in progress. It is null from a second finger until every finger has lifted. */
  stroke: BrushStroke | null;
  /** Maps photo pixels to stage points. */
  viewport: Viewport;
}

export function createIdleGesture(viewport: Viewport): BrushGesture {
  'worklet';
  return { touches: [], stroke: null, viewport };
}

/** The first finger starts a stroke, and any further finger cancels it. */
export function addTouch(gesture: BrushGesture, touch: Touch, brush: Brush): BrushGesture {
  'worklet';
  const { touches, viewport } = gesture;
  const stroke = {
    mode: brush.mode,
    radiusPx: brush.diameterPt / 2 / viewport.zoom,
    points: [projectToBoard(touch, viewport)],
  };
  return { touches: [...touches, touch], stroke: touches.length === 0 ? stroke : null, viewport };
}

/** Pans and zooms with the fingers, keeping the centre of the stage on the photo. */
function moveViewport(viewport: Viewport, start: Touch[], end: Touch[], limits: ViewportLimits) {
  'worklet';
  const { stageSize, photoSize, minZoom, maxZoom } = limits;
  const { origin, destination, scaleRatio } = getTouchMotion(start, end);
  const zoom = clampNumber(viewport.zoom * scaleRatio, minZoom, maxZoom);
  const moved = alignViewport(projectToBoard(origin, viewport), destination, zoom);
  const [centerX, centerY] = [stageSize.width / 2, stageSize.height / 2];
  return {
    x: clampNumber(moved.x, centerX - photoSize.width * zoom, centerX),
    y: clampNumber(moved.y, centerY - photoSize.height * zoom, centerY),
    zoom,
  };
}

export function moveTouches(
  gesture: BrushGesture,
  movedTouches: Touch[],
  limits: ViewportLimits,
): BrushGesture {
  'worklet';
  const { stroke, viewport } = gesture;
  if (gesture.touches.length === 0) return gesture;
  const touches = updateTouches(gesture.touches, movedTouches);
  if (stroke === null) {
    return { touches, stroke, viewport: moveViewport(viewport, gesture.touches, touches, limits) };
  }
  const points = [...stroke.points, projectToBoard(touches[0], viewport)];
  return { touches, stroke: { ...stroke, points }, viewport };
}

/** Lifting a finger ends `gesture.stroke`, which the caller commits. */
export function removeTouches(gesture: BrushGesture, liftedTouches: Touch[]): BrushGesture {
  'worklet';
  const touches = omitTouches(gesture.touches, liftedTouches);
  return { touches, stroke: null, viewport: gesture.viewport };
}
