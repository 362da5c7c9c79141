import type { Rect } from '../domain/placementGeometry';
import type { Grid, LogitMap } from './logitMap';

/** The row-major indices of a 4-connected set of cells. */
export type Component = Int32Array;

/** Returns the connected components of the cells on one side of the threshold. */
export function findComponents(map: LogitMap, side: 'subject' | 'background'): Component[] {
  const { logits, columnCount } = map;
  const cellCount = logits.length;
  const isSubjectSide = side === 'subject';
  const isPending = new Uint8Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    if (logits[index] > 0 === isSubjectSide) isPending[index] = 1;
  }

  // One breadth-first queue serves all components, each of which is a slice of it.
  const queue = new Int32Array(cellCount);
  const components: Component[] = [];
  let end = 0;
  const enqueueCell = (index: number) => {
    isPending[index] = 0;
    queue[end++] = index;
  };
  for (let seed = isPending.indexOf(1); seed >= 0; seed = isPending.indexOf(1, seed)) {
    const start = end;
    enqueueCell(seed);
    for (let head = start; head < end; head++) {
      const index = queue[head];
      const column = index % columnCount;
      if (column > 0 && isPending[index - 1]) enqueueCell(index - 1);
      if (column < columnCount - 1 && isPending[index + 1]) enqueueCell(index + 1);
      if (index >= columnCount && isPending[index - columnCount]) enqueueCell(index - columnCount);
      if (isPending[index + columnCount]) enqueueCell(index + columnCount);
    }
    components.push(queue.subarray(start, end));
  }
  return components;
}

/** Returns the rectangle that the cells of `component` cover, in photo pixels. */
export function getComponentBounds(component: Component, grid: Grid): Rect {
  const { region, columnCount, rowCount } = grid;
  let [firstColumn, lastColumn, lastIndex] = [columnCount, 0, 0];
  for (let cellNumber = component.length - 1; cellNumber >= 0; cellNumber--) {
    const index = component[cellNumber];
    const column = index % columnCount;
    if (column < firstColumn) firstColumn = column;
    if (column > lastColumn) lastColumn = column;
    if (index > lastIndex) lastIndex = index;
  }
  // The search starts each component at its lowest index.
  const firstRow = Math.floor(component[0] / columnCount);
  const lastRow = Math.floor(lastIndex / columnCount);
  return {
    x: region.x + (firstColumn * region.width) / columnCount,
    y: region.y + (firstRow * region.height) / rowCount,
    width: ((lastColumn + 1 - firstColumn) * region.width) / columnCount,
    height: ((lastRow + 1 - firstRow) * region.height) / rowCount,
  };
}

/** Returns the mean of `values` over the cells of `component`. */
export function getComponentMean(component: Component, values: Float32Array): number {
  let total = 0;
  for (let cellNumber = component.length - 1; cellNumber >= 0; cellNumber--) {
    total += values[component[cellNumber]];
  }
  return total / component.length;
}

/** Returns a copy of `map` in which the cells of `components` have the value `logit`. */
export function fillComponents(map: LogitMap, components: Component[], logit: number): LogitMap {
  const logits = map.logits.slice();
  for (const component of components) {
    for (let cellNumber = component.length - 1; cellNumber >= 0; cellNumber--) {
      logits[component[cellNumber]] = logit;
    }
  }
  return { ...map, logits };
}
