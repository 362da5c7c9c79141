import { fillComponents, findComponents, type Component } from './components';
import { resampleLogits, type LogitMap } from './logitMap';

const DETAIL_WEIGHT = 0.75;
const EXCLUDED_LOGIT = -60;
const MIN_PART_AREA_RATIO = 0.15;

/** Returns `overview` with every one of `components` but `component` firmly in the background. */
export function isolateComponent(
  overview: LogitMap,
  components: Component[],
  component: Component,
): LogitMap {
  return fillComponents(
    overview,
    components.filter((other) => other !== component),
    EXCLUDED_LOGIT,
  );
}

export function mergePasses(overview: LogitMap, detail: LogitMap): LogitMap {
  const logits = resampleLogits(overview, detail);
  const detailLogits = detail.logits;
  for (let index = logits.length - 1; index >= 0; index--) {
    logits[index] += DETAIL_WEIGHT * (detailLogits[index] - logits[index]);
  }
  return { ...detail, logits };
}

/** Returns one map for each sizeable component of `map`. */
export function splitSubjects(map: LogitMap): LogitMap[] {
  const components = findComponents(map, 'subject');
  const minCellCount = MIN_PART_AREA_RATIO * Math.max(...components.map(({ length }) => length));
  return components
    .filter(({ length }) => length >= minCellCount)
    .map((component) =>
      fillComponents(
        map,
        components.filter((other) => other !== component),
        -4,
      ),
    );
}
