import { maxBy, range, sum, sumBy } from 'es-toolkit';

import { doBoxesOverlap, type Box } from './placementFootprint';
import type { Size } from './placementGeometry';

const MAX_ROW_COUNT = 32;
const RELAXATION_PASS_COUNT = 3;
/** Limits growth per pass, so that the first box does not take all of the free space. */
const MAX_GROWTH_PER_PASS = 1.14;
/** How far from the middle of its free space a box may settle, as a fraction of that space. */
const POSITION_JITTER = 0.2;
/** How far a box may move or grow on each side, as a fraction of its long edge. */
const BOUNDS_MARGIN_RATIO = 0.45;

const getRowWidth = (row: Size[]) => sumBy(row, (size) => size.width);
const getRowHeight = (row: Size[]) => Math.max(...row.map((size) => size.height));

/** Splits `sizes`, in order, into at most `rowCount` rows of about equal width. */
function splitIntoRows(sizes: Size[], rowCount: number): Size[][] {
  const rowWidth = getRowWidth(sizes) / rowCount;
  const rows: Size[][] = range(rowCount).map(() => []);
  let offset = 0;
  for (const size of sizes) {
    rows[Math.floor((offset + size.width / 2) / rowWidth)].push(size);
    offset += size.width;
  }
  return rows.filter((row) => row.length > 0);
}

function getFittingScale(rows: Size[][], area: Size): number {
  const width = Math.max(...rows.map(getRowWidth));
  return Math.min(area.width / width, area.height / sumBy(rows, getRowHeight));
}

/** Lays `sizes` out in the number of rows that allows the largest common scale. */
function packInRows(sizes: Size[], area: Size): Box[] {
  const rowCounts = range(1, Math.min(sizes.length, MAX_ROW_COUNT) + 1);
  const candidates = rowCounts.map((rowCount) => splitIntoRows(sizes, rowCount));
  const rows = maxBy(candidates, (candidate) => getFittingScale(candidate, area)) ?? [];
  const scale = getFittingScale(rows, area);
  const rowHeights = rows.map(getRowHeight);
  const stretchY = area.height / sum(rowHeights);

  return rows.flatMap((row, rowIndex) => {
    const centerY = (sum(rowHeights.slice(0, rowIndex)) + rowHeights[rowIndex] / 2) * stretchY;
    const stretchX = area.width / getRowWidth(row);
    return row.map(({ width, height }, index) => ({
      centerX: (getRowWidth(row.slice(0, index)) + width / 2) * stretchX,
      centerY,
      width: width * scale,
      height: height * scale,
    }));
  });
}

const HORIZONTAL = {
  center: 'centerX',
  length: 'width',
  crossCenter: 'centerY',
  crossLength: 'height',
} as const;
const VERTICAL = {
  center: 'centerY',
  length: 'height',
  crossCenter: 'centerX',
  crossLength: 'width',
} as const;
type Axis = typeof HORIZONTAL | typeof VERTICAL;

/** Boxes that overlap by less than this only touch; the difference is a rounding error. */
const CONTACT_EPSILON = 1e-9;

/** A box with everything that can constrain it. */
interface PackingCell {
  box: Box;
  /** The box never leaves this region, so only boxes with an overlapping region can touch it. */
  bounds: Box;
  neighbors: Box[];
}

function getBounds({ centerX, centerY, width, height }: Box, area: Size): Box {
  const margin = Math.max(width, height) * BOUNDS_MARGIN_RATIO;
  const left = Math.max(0, centerX - width / 2 - margin);
  const right = Math.min(area.width, centerX + width / 2 + margin);
  const top = Math.max(0, centerY - height / 2 - margin);
  const bottom = Math.min(area.height, centerY + height / 2 + margin);
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

function createCells(boxes: Box[], area: Size): PackingCell[] {
  const cells = boxes.map<PackingCell>((box) => ({
    box,
    bounds: getBounds(box, area),
    neighbors: [],
  }));
  cells.forEach((cell, index) => {
    for (const other of cells.slice(index + 1)) {
      if (!doBoxesOverlap(cell.bounds, other.bounds)) continue;
      cell.neighbors.push(other.box);
      other.neighbors.push(cell.box);
    }
  });
  return cells;
}

/** Moves the box along `axis` to `fraction` of the free space between its neighbours. */
function slideBox({ box, bounds, neighbors }: PackingCell, axis: Axis, fraction: number): void {
  const { center, length, crossCenter, crossLength } = axis;
  let start = bounds[center] - bounds[length] / 2;
  let end = bounds[center] + bounds[length] / 2;
  for (const other of neighbors) {
    const crossDistance = Math.abs(other[crossCenter] - box[crossCenter]);
    if (crossDistance > (other[crossLength] + box[crossLength]) / 2 - CONTACT_EPSILON) continue;
    if (other[center] < box[center]) start = Math.max(start, other[center] + other[length] / 2);
    else end = Math.min(end, other[center] - other[length] / 2);
  }
  box[center] = start + box[length] / 2 + (end - start - box[length]) * fraction;
}

/** Scales the box about its centre until it touches a neighbour or its bounds. */
function growBox({ box, bounds, neighbors }: PackingCell): void {
  const { centerX, centerY, width, height } = box;
  let growth = Math.min(
    MAX_GROWTH_PER_PASS,
    (bounds.width - 2 * Math.abs(bounds.centerX - centerX)) / width,
    (bounds.height - 2 * Math.abs(bounds.centerY - centerY)) / height,
  );
  for (const other of neighbors) {
    const growthX = (2 * Math.abs(other.centerX - centerX) - other.width) / width;
    const growthY = (2 * Math.abs(other.centerY - centerY) - other.height) / height;
    growth = Math.min(growth, Math.max(growthX, growthY));
  }
  box.width *= growth;
  box.height *= growth;
}

/**
 * Returns one box for each of `sizes`, with the same aspect ratio. The boxes fill `area` without
 * overlap: they start in rows, then each repeatedly moves into its free space and grows.
 */
export function packBoxes(sizes: Size[], area: Size, random: () => number): Box[] {
  const cells = createCells(packInRows(sizes, area), area);
  const getFraction = () => 0.5 + (2 * random() - 1) * POSITION_JITTER;
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const cell of cells) {
      slideBox(cell, HORIZONTAL, getFraction());
      slideBox(cell, VERTICAL, getFraction());
      growBox(cell);
    }
  }
  return cells.map(({ box }) => box);
}
