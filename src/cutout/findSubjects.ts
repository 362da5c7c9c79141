import { range, sortBy } from 'es-toolkit';
import type { SkImage } from 'react-native-skia';

import { findComponents, getComponentBounds, getComponentMean } from './components';
import { getSignedArea } from './contour';
import { fillFalseHoles } from './holes';
import { isolateComponent, mergePasses, splitSubjects } from './secondPass';
import { joinLogitMaps, type LogitMap } from './logitMap';
import type { LogitSource } from './logitSources';
import { getImageFrame, readPixelRegion } from './pixels';
import { clipToPixels, getPointBounds, padRect, type Rect } from './rect';
import { refineContour } from './refineContour';
import type { Subject } from './subject';
import { traceContours } from './traceContours';

export interface SegmentationTask {
  /** Reports `progress`, yields to the event loop and rejects if the task has been stopped. */
  finishStep(progress: number): Promise<void>;
}

/** A longer photo is divided into tiles, because squashing it would distort its stickers. */
const MAX_TILE_ASPECT_RATIO = 2.4;
const MAX_TILE_COUNT = 8;
const MIN_SUBJECT_AREA_RATIO = 0.001;
const MIN_CONFIDENT_LOGIT = 1.5;
const CROP_PADDING_RATIO = 0.2;
/** Edges in a photo are blurred in proportion to its long edge. */
const FRINGE_WIDTH_RATIO = 1 / 700;
const MIN_FRINGE_WIDTH_PX = 1.5;
const FIRST_PASS_PROGRESS = 0.4;

function splitIntoTiles(region: Rect): Rect[] {
  const { x, y, width, height } = region;
  const aspectRatio = Math.max(width / height, height / width);
  if (aspectRatio <= MAX_TILE_ASPECT_RATIO) return [region];
  const tileCount = Math.min(MAX_TILE_COUNT, Math.ceil(aspectRatio / 1.5));
  return range(tileCount).map((index) =>
    width > height
      ? { x: x + (index * width) / tileCount, y, width: width / tileCount, height }
      : { x, y: y + (index * height) / tileCount, width, height: height / tileCount },
  );
}

async function runFirstPass(region: Rect, source: LogitSource, task: SegmentationTask) {
  const tiles = splitIntoTiles(region);
  const maps: LogitMap[] = [];
  for (const tile of tiles) {
    await task.finishStep((FIRST_PASS_PROGRESS * maps.length) / tiles.length);
    maps.push(await source(tile));
  }
  await task.finishStep(FIRST_PASS_PROGRESS);
  return joinLogitMaps(maps, region);
}

function outlineSubjects(photoImage: SkImage, map: LogitMap, isConfident: boolean): Subject[] {
  const frame = getImageFrame(photoImage);
  const pixels = readPixelRegion(photoImage, map.region);
  const longEdgePx = Math.max(frame.width, frame.height);
  const fringeWidthPx = Math.max(MIN_FRINGE_WIDTH_PX, FRINGE_WIDTH_RATIO * longEdgePx);
  return splitSubjects(fillFalseHoles(map, pixels)).map((subjectMap) => {
    const contours = sortBy(traceContours(subjectMap), [(contour) => -getSignedArea(contour)]).map(
      (contour) => refineContour(contour, subjectMap, pixels),
    );
    return { contours, bounds: getPointBounds(contours[0]), isConfident, fringeWidthPx };
  });
}

/** Locates subjects in `region` with one pass of `source`, then outlines each from its own crop. */
export async function findSubjects(
  photoImage: SkImage,
  region: Rect,
  source: LogitSource,
  task: SegmentationTask,
): Promise<Subject[]> {
  const overview = await runFirstPass(region, source, task);
  const minCellCount = MIN_SUBJECT_AREA_RATIO * overview.logits.length;
  const allComponents = findComponents(overview, 'subject');
  const components = allComponents.filter(({ length }) => length >= minCellCount);

  const subjects: Subject[] = [];
  for (const [index, component] of components.entries()) {
    const bounds = getComponentBounds(component, overview);
    const paddingPx = CROP_PADDING_RATIO * Math.max(bounds.width, bounds.height);
    const crop = clipToPixels(padRect(bounds, paddingPx), region);
    const detail = await source(crop);
    await task.finishStep(
      FIRST_PASS_PROGRESS + ((1 - FIRST_PASS_PROGRESS) * (index + 0.5)) / components.length,
    );
    const map = mergePasses(isolateComponent(overview, components, component), detail);
    const isConfident = getComponentMean(component, overview.logits) >= MIN_CONFIDENT_LOGIT;
    subjects.push(...outlineSubjects(photoImage, map, isConfident));
    await task.finishStep(
      FIRST_PASS_PROGRESS + ((1 - FIRST_PASS_PROGRESS) * (index + 1)) / components.length,
    );
  }
  return sortBy(subjects, [({ bounds }) => bounds.y + bounds.height / 2]);
}
