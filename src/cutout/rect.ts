import { clamp } from 'es-toolkit';

import type { Point, Rect, Size } from '../domain/placementGeometry';

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function getPointBounds(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function uniteRects(rects: Rect[]): Rect {
  return getPointBounds(
    rects.flatMap((rect) => [rect, { x: rect.x + rect.width, y: rect.y + rect.height }]),
  );
}

/** Moves every side of `rect` outward by `padding`. */
export function padRect({ x, y, width, height }: Rect, padding: number): Rect {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

export function clampPoint({ x, y }: Point, rect: Rect): Point {
  return { x: clamp(x, rect.x, rect.x + rect.width), y: clamp(y, rect.y, rect.y + rect.height) };
}

/** Returns the whole pixels of `frame` that `rect` touches; empty if it lies outside `frame`. */
export function clipToPixels(rect: Rect, frame: Rect): Rect {
  const start = { x: Math.floor(rect.x), y: Math.floor(rect.y) };
  const end = { x: Math.ceil(rect.x + rect.width), y: Math.ceil(rect.y + rect.height) };
  return getPointBounds([clampPoint(start, frame), clampPoint(end, frame)]);
}

export function getRectArea({ width, height }: Size): number {
  return width * height;
}
