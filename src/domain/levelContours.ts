import type { Point, Size } from './placementGeometry';

/** Values in row-major order, for the cells that divide `region`. */
export interface ScalarGrid {
  values: ArrayLike<number>;
  columnCount: number;
  rowCount: number;
  region: Point & Size;
}

/** Right, down, left and up: each is a clockwise turn from the one before. */
const STEPS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
const UP = 3;

/**
 * Marching squares: returns the boundaries of the values above `level` as closed polygons, in the
 * units of `grid.region`. With the y axis pointing down, an outer contour runs clockwise and a hole
 * counterclockwise. A shape that reaches the border of the grid is closed along that border.
 */
export function traceLevelContours(grid: ScalarGrid, level: number): Point[][] {
  const { values, region, columnCount, rowCount } = grid;
  const isInGrid = (column: number, row: number) =>
    column >= 0 && column < columnCount && row >= 0 && row < rowCount;
  const isInside = (column: number, row: number) =>
    isInGrid(column, row) && values[row * columnCount + column] > level;

  /** Interpolates the crossing between an inside cell and its outside neighbour at `step`. */
  const getCrossing = (column: number, row: number, step: Point): Point => {
    const index = row * columnCount + column;
    const ratio = isInGrid(column + step.x, row + step.y)
      ? (values[index] - level) / (values[index] - values[index + step.y * columnCount + step.x])
      : 0.5;
    return {
      x: region.x + ((column + 0.5 + step.x * ratio) * region.width) / columnCount,
      y: region.y + ((row + 0.5 + step.y * ratio) * region.height) / rowCount,
    };
  };

  // Every contour passes along the top side of some inside cell, which serves as its start.
  const isTopTraced = new Uint8Array(values.length);
  const traceContour = (startColumn: number, startRow: number): Point[] => {
    const contour: Point[] = [];
    let [column, row, side] = [startColumn, startRow, UP];
    do {
      if (side === UP) isTopTraced[row * columnCount + column] = 1;
      const outward = STEPS[side];
      const forward = STEPS[(side + 1) % 4];
      contour.push(getCrossing(column, row, outward));
      if (!isInside(column + forward.x, row + forward.y)) {
        side = (side + 1) % 4;
        continue;
      }
      column += forward.x;
      row += forward.y;
      if (isInside(column + outward.x, row + outward.y)) {
        column += outward.x;
        row += outward.y;
        side = (side + 3) % 4;
      }
    } while (column !== startColumn || row !== startRow || side !== UP);
    return contour;
  };

  const contours: Point[][] = [];
  const cellCount = values.length;
  for (let index = 0; index < cellCount; index++) {
    if (values[index] <= level || (index >= columnCount && values[index - columnCount] > level))
      continue;
    if (isTopTraced[index]) continue;
    contours.push(traceContour(index % columnCount, Math.floor(index / columnCount)));
  }
  return contours;
}
