import { maxBy, sortBy } from 'es-toolkit';
import type { SkImage } from 'react-native-skia';

import type { Contour, Rect } from '../domain/placementGeometry';
import { getComponentBounds } from './components';
import { getSignedArea } from './contour';
import { findStickerComponents, splitIntoTiles } from './firstPass';
import { joinLogitMaps, traceContours, type LogitMap } from './logitMap';
import type { LogitSource } from './logitSources';
import { readPixelRegion, type PixelRegion } from './pixels';
import { clipToPixels, getPointBounds, getRectArea, padRect } from './rect';
import { refineContour } from './refineContour';
import { combinePasses, excludeNeighbors } from './secondPass';
import type { Subject } from './subject';

/** Reports `progress`, yields to the event loop and rejects if the segmentation has been stopped. */
export type FinishStep = (progress: number) => Promise<void>;

interface TracedSubject {
  contours: Contour[];
  meanLogit: number;
}

const MIN_SUBJECT_AREA_RATIO = 0.001;
const MIN_CONFIDENT_LOGIT = 2;
const CROP_PADDING_RATIO = 0.12;
/** Lens blur mixes the background into the edge in proportion to the photo's long edge. */
const FRINGE_WIDTH_RATIO = 1 / 700;
/** JPEG's chroma subsampling spreads the background's colour this far in a photo of any size. */
const MIN_FRINGE_WIDTH_PX = 3;
const FIRST_PASS_PROGRESS = 0.35;

async function computeOverview(region: Rect, source: LogitSource, finishStep: FinishStep) {
  const tiles = splitIntoTiles(region);
  const maps: LogitMap[] = [];
  for (const tile of tiles) {
    await finishStep((FIRST_PASS_PROGRESS * maps.length) / tiles.length);
    maps.push(await source(tile));
  }
  await finishStep(FIRST_PASS_PROGRESS);
  return joinLogitMaps(maps, region);
}

/** Returns the outer contour of the one subject in `map`, then its holes. */
function traceSubjectContours(map: LogitMap, pixels: PixelRegion): Contour[] {
  const contours = sortBy(traceContours(map), [(contour) => -getSignedArea(contour)]);
  return contours.map((contour) => refineContour(contour, map, pixels));
}

function toSubjects(tracedSubjects: TracedSubject[], photoImage: SkImage): Subject[] {
  const longEdgePx = Math.max(photoImage.width(), photoImage.height());
  const mostConfident = maxBy(tracedSubjects, ({ meanLogit }) => meanLogit);
  const subjects = tracedSubjects.map((traced) => ({
    contours: traced.contours,
    bounds: getPointBounds(traced.contours[0]),
    isConfident: traced === mostConfident || traced.meanLogit >= MIN_CONFIDENT_LOGIT,
    fringeWidthPx: Math.max(MIN_FRINGE_WIDTH_PX, FRINGE_WIDTH_RATIO * longEdgePx),
  }));
  return sortBy(subjects, [({ bounds }) => bounds.y + bounds.height / 2]);
}

/** Locates subjects in `region` with one pass of `source`, then traces each from its own crop. */
export async function findSubjects(
  photoImage: SkImage,
  region: Rect,
  source: LogitSource,
  finishStep: FinishStep,
): Promise<Subject[]> {
  const minAreaPx = MIN_SUBJECT_AREA_RATIO * getRectArea(region);
  const overview = await computeOverview(region, source, finishStep);
  const components = findStickerComponents(overview, minAreaPx);
  const getProgress = (finishedCount: number) =>
    1 - (1 - FIRST_PASS_PROGRESS) * (1 - finishedCount / components.length);

  const tracedSubjects: TracedSubject[] = [];
  for (const [index, component] of components.entries()) {
    const bounds = getComponentBounds(component, overview);
    const paddingPx = CROP_PADDING_RATIO * Math.max(bounds.width, bounds.height);
    const crop = clipToPixels(padRect(bounds, paddingPx), region);
    const detail = getRectArea(crop) < getRectArea(region) ? await source(crop) : overview;
    await finishStep(getProgress(index + 0.5));

    const pixels = readPixelRegion(photoImage, crop);
    const neighbors = components.filter((other) => other !== component);
    const masks = combinePasses(excludeNeighbors(overview, neighbors), detail, pixels, minAreaPx);
    for (const { map, meanLogit } of masks) {
      tracedSubjects.push({ contours: traceSubjectContours(map, pixels), meanLogit });
    }
    await finishStep(getProgress(index + 1));
  }
  return toSubjects(tracedSubjects, photoImage);
}
