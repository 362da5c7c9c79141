import type { Point } from './placementGeometry';

/** A similarity transform: scale and rotate about `origin`, then move it to `destination`. */
export interface Motion {
  origin: Point;
  destination: Point;
  scaleRatio: number;
  /** Degrees, clockwise. */
  rotation: number;
}

/** Shorter distances give an unstable angle and ratio. */
const MIN_RADIUS_PT = 1;

/** Returns how `end` differs from `start` in distance and angle, each seen from its own pivot. */
function comparePolar(start: Point, startPivot: Point, end: Point, endPivot: Point) {
  'worklet';
  const startVector = { x: start.x - startPivot.x, y: start.y - startPivot.y };
  const endVector = { x: end.x - endPivot.x, y: end.y - endPivot.y };
  const angleRadians =
    Math.atan2(endVector.y, endVector.x) - Math.atan2(startVector.y, startVector.x);
  return {
    scaleRatio:
      Math.max(Math.hypot(endVector.x, endVector.y), MIN_RADIUS_PT) /
      Math.max(Math.hypot(startVector.x, startVector.y), MIN_RADIUS_PT),
    rotation: (angleRadians * 180) / Math.PI,
  };
}

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the motion that maps the first one or two of `startPoints` to those of `endPoints`. */
export function getTouchMotion(startPoints: Point[], endPoints: Point[]): Motion {
  'worklet';
  if (startPoints.length === 1) {
    return { origin: startPoints[0], destination: endPoints[0], scaleRatio: 1, rotation: 0 };
  }
  return {
    origin: getMidpoint(startPoints[0], startPoints[1]),
    destination: getMidpoint(endPoints[0], endPoints[1]),
    ...comparePolar(startPoints[1], startPoints[0], endPoints[1], endPoints[0]),
  };
}

/** Returns the motion of one point from `start` to `end` about a fixed `pivot`. */
export function getPivotMotion(start: Point, end: Point, pivot: Point): Motion {
  'worklet';
  return { origin: pivot, destination: pivot, ...comparePolar(start, pivot, end, pivot) };
}
