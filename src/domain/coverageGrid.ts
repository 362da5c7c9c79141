import { clamp } from 'es-toolkit';

import type { Box } from './placementFootprint';
import type { Point, Size } from './placementGeometry';

const COLUMN_COUNT = 24;

/** Counts the boxes over each cell of a board, to find the least covered position. */
export class CoverageGrid {
  private readonly rowCount: number;
  private readonly cellWidth: number;
  private readonly cellHeight: number;
  private readonly boxCounts: Uint16Array;

  constructor(boardSize: Size) {
    // Even counts put a cell corner at the board's exact centre.
    this.rowCount = 2 * Math.round((COLUMN_COUNT / 2) * (boardSize.height / boardSize.width));
    this.cellWidth = boardSize.width / COLUMN_COUNT;
    this.cellHeight = boardSize.height / this.rowCount;
    this.boxCounts = new Uint16Array(COLUMN_COUNT * this.rowCount);
  }

  addBox({ centerX, centerY, width, height }: Box): void {
    const toColumn = (x: number) => clamp(Math.round(x / this.cellWidth), 0, COLUMN_COUNT);
    const toRow = (y: number) => clamp(Math.round(y / this.cellHeight), 0, this.rowCount);
    const [left, right] = [toColumn(centerX - width / 2), toColumn(centerX + width / 2)];
    const [top, bottom] = [toRow(centerY - height / 2), toRow(centerY + height / 2)];
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        this.boxCounts[row * COLUMN_COUNT + column]++;
      }
    }
  }

  /**
   * Returns the centre, as fractions of the board, at which a box of `size` is on the board and
   * covers the least. Of equal positions, the one nearest to the board's centre wins.
   */
  findLeastCoveredPosition(size: Size): Point {
    const { rowCount } = this;
    const sums = this.computeSummedAreaTable();
    const stride = COLUMN_COUNT + 1;
    const radiusX = Math.ceil(size.width / this.cellWidth / 2);
    const radiusY = Math.ceil(size.height / this.cellHeight / 2);
    let best = { x: 0.5, y: 0.5, coverage: Infinity, distance: Infinity };
    for (let row = radiusY; row <= rowCount - radiusY; row++) {
      const top = (row - radiusY) * stride;
      const bottom = (row + radiusY) * stride;
      for (let column = radiusX; column <= COLUMN_COUNT - radiusX; column++) {
        const left = column - radiusX;
        const right = column + radiusX;
        const coverage =
          sums[bottom + right] - sums[bottom + left] - sums[top + right] + sums[top + left];
        if (coverage > best.coverage) continue;
        const distance = Math.hypot(column - COLUMN_COUNT / 2, row - rowCount / 2);
        if (coverage < best.coverage || distance < best.distance) {
          best = { x: column / COLUMN_COUNT, y: row / rowCount, coverage, distance };
        }
      }
    }
    return { x: best.x, y: best.y };
  }

  /** Entry (row, column) is the sum of the cells above and to the left of that cell corner. */
  private computeSummedAreaTable(): Uint32Array {
    const { rowCount, boxCounts } = this;
    const stride = COLUMN_COUNT + 1;
    const sums = new Uint32Array(stride * (rowCount + 1));
    for (let row = 0; row < rowCount; row++) {
      let rowSum = 0;
      for (let column = 0; column < COLUMN_COUNT; column++) {
        rowSum += boxCounts[row * COLUMN_COUNT + column];
        sums[(row + 1) * stride + column + 1] = sums[row * stride + column + 1] + rowSum;
      }
    }
    return sums;
  }
}
