import type { Contour } from '../domain/placementGeometry';
import {
  getNormals,
  getSignedArea,
  movePoint,
  removeLoops,
  resampleContour,
  smoothContour,
} from './contour';
import { CONTEXT_SAMPLE_COUNT, scoreBorders, scoreGradients } from './edgeScores';
import type { LogitMap } from './logitMap';
import type { PixelRegion } from './pixels';
import { sampleProfiles, type Profile } from './profiles';
import { clampPoint, getRectArea } from './rect';
import { findSmoothPath } from './smoothPath';

/** Lengths are in units of this fraction of the crop, so they scale with the sticker. */
const UNIT_RATIO = 1 / 200;
const MIN_UNIT_PX = 2;
const MAX_LOOP_POINT_COUNT = 16;
const FINAL_SMOOTHING_COUNT = 6;

interface EdgeSearch {
  /** Distance between contour points, in units. */
  spacing: number;
  /** Distance between candidates along a normal, in units. */
  step: number;
  /** Number of candidates to either side of the contour. */
  stepCount: number;
  jumpPenalty: number;
  /** Number of smoothing iterations before the search. */
  smoothingCount: number;
  scoreProfiles: (profiles: Profile[]) => Float32Array[];
}

/** From wide to narrow: find the border, follow it into corners, then place it within a pixel. */
const EDGE_SEARCHES: EdgeSearch[] = [
  {
    spacing: 2.6,
    step: 0.4,
    stepCount: 20,
    jumpPenalty: 0.5,
    smoothingCount: 10,
    scoreProfiles: scoreBorders,
  },
  {
    spacing: 1,
    step: 0.4,
    stepCount: 8,
    jumpPenalty: 0.4,
    smoothingCount: 2,
    scoreProfiles: scoreBorders,
  },
  {
    spacing: 0.8,
    step: 0.13,
    stepCount: 4,
    jumpPenalty: 0.5,
    smoothingCount: 1,
    scoreProfiles: scoreGradients,
  },
];

function searchEdge(
  contour: Contour,
  search: EdgeSearch,
  map: LogitMap,
  pixels: PixelRegion,
): Contour {
  const unitPx = Math.max(MIN_UNIT_PX, UNIT_RATIO * Math.sqrt(getRectArea(map.region)));
  const stepPx = search.step * unitPx;
  const points = smoothContour(
    resampleContour(contour, search.spacing * unitPx),
    search.smoothingCount,
  );
  const steps = getNormals(points, 2).map(({ x, y }) => ({ x: x * stepPx, y: y * stepPx }));
  const profiles = sampleProfiles(
    points,
    steps,
    search.stepCount + CONTEXT_SAMPLE_COUNT,
    map,
    pixels,
  );
  const path = findSmoothPath(search.scoreProfiles(profiles), search.jumpPenalty);
  const moved = points.map((point, index) =>
    clampPoint(movePoint(point, steps[index], path[index] - search.stepCount), map.region),
  );
  return removeLoops(moved, MAX_LOOP_POINT_COUNT);
}

/** Moves `contour`, traced from `map`, onto the sticker's edge in the full-resolution `pixels`. */
export function refineContour(contour: Contour, map: LogitMap, pixels: PixelRegion): Contour {
  const refined = EDGE_SEARCHES.reduce(
    (current, search) => searchEdge(current, search, map, pixels),
    contour,
  );
  // A contour smaller than the search range can turn inside out.
  const isInverted = getSignedArea(refined) * getSignedArea(contour) <= 0;
  return smoothContour(isInverted ? contour : refined, FINAL_SMOOTHING_COUNT);
}
