import { fillComponents, findComponents, getComponentMean, type Component } from './components';
import { fillFalseHoles } from './holes';
import { getCellArea, resampleLogits, type LogitMap } from './logitMap';
import type { PixelRegion } from './pixels';

const DETAIL_WEIGHT = 0.9;
/** Low enough that the second pass cannot join a neighbouring sticker to this one. */
const NEIGHBOR_LOGIT = -60;
const BACKGROUND_LOGIT = -4;
/** A component below this mean is a feature of the surface, not even a doubtful sticker. */
const MIN_MEAN_LOGIT = 1;

/** A soft mask with exactly one connected subject. */
interface SubjectMask {
  map: LogitMap;
  meanLogit: number;
}

/** Returns `overview` with `neighbors`, the components of other stickers, in the background. */
export function excludeNeighbors(overview: LogitMap, neighbors: Component[]): LogitMap {
  return fillComponents(overview, neighbors, NEIGHBOR_LOGIT);
}

function blendLogits(overviewLogits: Float32Array, detail: LogitMap): LogitMap {
  const logits = detail.logits.slice();
  for (let index = logits.length - 1; index >= 0; index--) {
    logits[index] += (1 - DETAIL_WEIGHT) * (overviewLogits[index] - logits[index]);
  }
  return { ...detail, logits };
}

/**
 * Combines both passes over one sticker's crop. Returns no mask if the second pass rejects the
 * sticker, and several if it separates stickers that touched in `overview`.
 */
export function combinePasses(
  overview: LogitMap,
  detail: LogitMap,
  pixels: PixelRegion,
  minAreaPx: number,
): SubjectMask[] {
  const overviewLogits = resampleLogits(overview, detail);
  const map = fillFalseHoles(blendLogits(overviewLogits, detail), pixels);
  const components = findComponents(map, 'subject');
  return components
    .filter(({ length }) => length * getCellArea(map) >= minAreaPx)
    .filter((component) => component.some((index) => overviewLogits[index] > 0))
    .map((component) => {
      const others = components.filter((other) => other !== component);
      return {
        map: fillComponents(map, others, BACKGROUND_LOGIT),
        meanLogit: getComponentMean(component, map.logits),
      };
    })
    .filter(({ meanLogit }) => meanLogit >= MIN_MEAN_LOGIT);
}
