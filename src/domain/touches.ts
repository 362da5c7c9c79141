import type { Point } from './placementGeometry';

/** A finger, in the points of the view that it touches. */
export interface Touch extends Point {
  id: number;
}

/** Returns `touches` in the same order, with the new positions of `movedTouches`. */
export function updateTouches(touches: Touch[], movedTouches: Touch[]): Touch[] {
  'worklet';
  return touches.map((touch) => movedTouches.find(({ id }) => id === touch.id) ?? touch);
}

export function omitTouches(touches: Touch[], liftedTouches: Touch[]): Touch[] {
  'worklet';
  return touches.filter((touch) => !liftedTouches.some(({ id }) => id === touch.id));
}
