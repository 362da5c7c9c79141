import type { Point } from '../domain/placementGeometry';
import type { Contour } from './contour';
import type { LogitMap } from './logitMap';

/** Right, down, left and up: each is a clockwise turn from the one before. */
const STEPS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
const UP = 3;

/**
 * Marching squares: returns the zero level of `map` as sub-pixel contours in photo pixels. A
 * subject that reaches the border of the map is closed along that border.
 */
export function traceContours(map: LogitMap): Contour[] {
  const { logits, region, columnCount, rowCount } = map;
  const isInGrid = (column: number, row: number) =>
    column >= 0 && column < columnCount && row >= 0 && row < rowCount;
  const isSubject = (column: number, row: number) =>
    isInGrid(column, row) && logits[row * columnCount + column] > 0;

  /** Interpolates the zero between a subject cell and its background neighbour at `step`. */
  const getCrossing = (column: number, row: number, step: Point): Point => {
    const index = row * columnCount + column;
    const ratio = isInGrid(column + step.x, row + step.y)
      ? logits[index] / (logits[index] - logits[index + step.y * columnCount + step.x])
      : 0.5;
    return {
      x: region.x + ((column + 0.5 + step.x * ratio) * region.width) / columnCount,
      y: region.y + ((row + 0.5 + step.y * ratio) * region.height) / rowCount,
    };
  };

  // Every contour passes along the top side of some subject cell, which serves as its start.
  const isTopTraced = new Uint8Array(logits.length);
  const traceContour = (startColumn: number, startRow: number): Contour => {
    const contour: Contour = [];
    let [column, row, side] = [startColumn, startRow, UP];
    do {
      if (side === UP) isTopTraced[row * columnCount + column] = 1;
      const outward = STEPS[side];
      const forward = STEPS[(side + 1) % 4];
      contour.push(getCrossing(column, row, outward));
      if (!isSubject(column + forward.x, row + forward.y)) {
        side = (side + 1) % 4;
        continue;
      }
      column += forward.x;
      row += forward.y;
      if (isSubject(column + outward.x, row + outward.y)) {
        column += outward.x;
        row += outward.y;
        side = (side + 3) % 4;
      }
    } while (column !== startColumn || row !== startRow || side !== UP);
    return contour;
  };

  const contours: Contour[] = [];
  const cellCount = logits.length;
  for (let index = 0; index < cellCount; index++) {
    if (logits[index] <= 0 || (index >= columnCount && logits[index - columnCount] > 0)) continue;
    if (isTopTraced[index]) continue;
    contours.push(traceContour(index % columnCount, Math.floor(index / columnCount)));
  }
  return contours;
}
