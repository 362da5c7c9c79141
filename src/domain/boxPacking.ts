import { maxBy, range, sum, sumBy } from 'es-toolkit';

import type { Box } from './placementFootprint';
import type { Size } from './placementGeometry';

const MAX_ROW_COUNT = 32;
const RELAXATION_PASS_COUNT = 3;
/** Limits growth per pass, so that the first box does not take all of the free space. */
const MAX_GROWTH_PER_PASS = 1.14;
/** How far from the middle of its free space a box may settle, as a fraction of that space. */
const POSITION_JITTER = 0.2;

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

/** Moves `box` along `axis` to `fraction` of the free space between its neighbours. */
function slideBox(box: Box, boxes: Box[], area: Size, axis: Axis, fraction: number): void {
  const { center, length, crossCenter, crossLength } = axis;
  let start = 0;
  let end = area[length];
  for (const other of boxes) {
    const crossDistance = Math.abs(other[crossCenter] - box[crossCenter]);
    const contactDistance = (other[crossLength] + box[crossLength]) / 2;
    if (other === box || crossDistance > contactDistance - CONTACT_EPSILON) continue;
    if (other[center] < box[center]) start = Math.max(start, other[center] + other[length] / 2);
    else end = Math.min(end, other[center] - other[length] / 2);
  }
  box[center] = start + box[length] / 2 + (end - start - box[length]) * fraction;
}

/** Scales `box` about its centre until it touches a neighbour or the edge of `area`. */
function growBox(box: Box, boxes: Box[], area: Size): void {
  const { centerX, centerY, width, height } = box;
  let growth = Math.min(
    MAX_GROWTH_PER_PASS,
    (2 * Math.min(centerX, area.width - centerX)) / width,
    (2 * Math.min(centerY, area.height - centerY)) / height,
  );
  for (const other of boxes) {
    const growthX = (2 * Math.abs(other.centerX - centerX) - other.width) / width;
    if (growthX >= growth || other === box) continue;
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
  const boxes = packInRows(sizes, area);
  const getFraction = () => 0.5 + (2 * random() - 1) * POSITION_JITTER;
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const box of boxes) {
      slideBox(box, boxes, area, HORIZONTAL, getFraction());
      slideBox(box, boxes, area, VERTICAL, getFraction());
      growBox(box, boxes, area);
    }
  }
  return boxes;
}
