import { clampNumber } from './clampNumber';
import { MAX_PLACEMENT_SCALE, MIN_PLACEMENT_SCALE, type PlacementTransform } from './placement';

/** Returns the equivalent angle in [-180, 180). */
function normalizeAngle(angleDegrees: number): number {
  'worklet';
  return angleDegrees - 360 * Math.floor((angleDegrees + 180) / 360);
}

/** Keeps the centre on the board, `scale` within its limits and `rotation` in [-180, 180). */
export function constrainTransform(transform: PlacementTransform): PlacementTransform {
  'worklet';
  return {
    x: clampNumber(transform.x, 0, 1),
    y: clampNumber(transform.y, 0, 1),
    scale: clampNumber(transform.scale, MIN_PLACEMENT_SCALE, MAX_PLACEMENT_SCALE),
    rotation: normalizeAngle(transform.rotation),
  };
}

/** Interpolates linearly, rotating in the shorter direction. */
export function interpolateTransform(
  start: PlacementTransform,
  end: PlacementTransform,
  progress: number,
): PlacementTransform {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * progress,
    y: start.y + (end.y - start.y) * progress,
    scale: start.scale + (end.scale - start.scale) * progress,
    rotation: start.rotation + normalizeAngle(end.rotation - start.rotation) * progress,
  };
}
