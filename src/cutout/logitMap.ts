import { traceLevelContours } from '../domain/levelContours';
import type { Contour, Rect } from '../domain/placementGeometry';
import { clamp, range } from 'es-toolkit';

import { getRectArea } from './rect';

/** Cells in row-major order that divide `region`, a rectangle in photo pixels. */
export interface Grid {
  region: Rect;
  columnCount: number;
  rowCount: number;
}

/** A soft mask: one logit per cell, above 0 on a subject. */
export interface LogitMap extends Grid {
  logits: Float32Array;
}

/** Returns the area of one cell, in square photo pixels. */
export function getCellArea({ region, columnCount, rowCount }: Grid): number {
  return getRectArea(region) / (columnCount * rowCount);
}

/** Returns a function that interpolates `map` bilinearly at a position in photo pixels. */
export function createLogitSampler(map: LogitMap): (x: number, y: number) => number {
  const { logits, columnCount, rowCount } = map;
  const { x: left, y: top, width, height } = map.region;
  const columnsPerPx = columnCount / width;
  const rowsPerPx = rowCount / height;
  const maxColumn = columnCount - 1.001;
  const maxRow = rowCount - 1.001;
  return (x, y) => {
    let column = (x - left) * columnsPerPx - 0.5;
    let row = (y - top) * rowsPerPx - 0.5;
    column = column < 0 ? 0 : column > maxColumn ? maxColumn : column;
    row = row < 0 ? 0 : row > maxRow ? maxRow : row;
    const upper = (row | 0) * columnCount + (column | 0);
    const lower = upper + columnCount;
    const weightX = column - (column | 0);
    const upperLogit = logits[upper] + (logits[upper + 1] - logits[upper]) * weightX;
    const lowerLogit = logits[lower] + (logits[lower + 1] - logits[lower]) * weightX;
    return upperLogit + (lowerLogit - upperLogit) * (row - (row | 0));
  };
}

/** Returns the logits of `map` at the cells of `grid`, interpolated vertically, then horizontally. */
export function resampleLogits(map: LogitMap, grid: Grid): Float32Array {
  const { region, columnCount, rowCount } = grid;
  const source = map.logits;
  const columnsPerPx = map.columnCount / map.region.width;
  const rowsPerPx = map.rowCount / map.region.height;
  const sourceColumns = range(columnCount).map((column) => {
    const x = region.x + ((column + 0.5) * region.width) / columnCount;
    return clamp((x - map.region.x) * columnsPerPx - 0.5, 0, map.columnCount - 1.001);
  });
  const lefts = sourceColumns.map(Math.floor);
  const weights = sourceColumns.map((column) => column % 1);

  const logits = new Float32Array(columnCount * rowCount);
  const line = new Float32Array(map.columnCount);
  for (let row = 0, index = 0; row < rowCount; row++) {
    const y = region.y + ((row + 0.5) * region.height) / rowCount;
    const sourceRow = clamp((y - map.region.y) * rowsPerPx - 0.5, 0, map.rowCount - 1.001);
    const upper = Math.floor(sourceRow) * map.columnCount;
    const lower = upper + map.columnCount;
    const weight = sourceRow % 1;
    for (let left = lefts[columnCount - 1] + 1; left >= lefts[0]; left--) {
      line[left] = source[upper + left] + (source[lower + left] - source[upper + left]) * weight;
    }
    for (let column = 0; column < columnCount; column++) {
      const left = lefts[column];
      logits[index++] = line[left] + (line[left + 1] - line[left]) * weights[column];
    }
  }
  return logits;
}

/** Joins maps of equal size that adjoin in one row or one column into a map of `region`. */
export function joinLogitMaps(tiles: LogitMap[], region: Rect): LogitMap {
  const tile = tiles[0];
  const isRow = region.width > region.height;
  const columnCount = tile.columnCount * (isRow ? tiles.length : 1);
  const rowCount = tile.rowCount * (isRow ? 1 : tiles.length);
  const logits = new Float32Array(columnCount * rowCount);
  tiles.forEach((source, tileIndex) => {
    const tileOffset = tileIndex * (isRow ? tile.columnCount : tile.logits.length);
    for (let row = 0; row < tile.rowCount; row++) {
      const start = row * tile.columnCount;
      const rowLogits = source.logits.subarray(start, start + tile.columnCount);
      logits.set(rowLogits, tileOffset + row * columnCount);
    }
  });
  return { region, columnCount, rowCount, logits };
}

/** Returns the boundaries of the subjects in `map`, with sub-pixel positions in photo pixels. */
export function traceContours(map: LogitMap): Contour[] {
  return traceLevelContours({ ...map, values: map.logits }, 0);
}
