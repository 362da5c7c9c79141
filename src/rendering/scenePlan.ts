import { sumBy, uniqBy } from 'es-toolkit';
import type { SkRect } from 'react-native-skia';

import { type BoardAspect, type BoardContent } from '../domain/board';
import type { Placement } from '../domain/placement';
import { getUnitBoardSize } from '../domain/placementFootprint';
import { getPlacementFrame } from '../domain/placementGeometry';
import { THUMBNAIL_EDGE_PX } from '../domain/sticker';
import { getStickerFrame, measureGrid } from './layer';
import { getRenderOptions, SIZE_CLASSES_PX } from './sizeClass';
import type { StickerFiles } from './stickerSource';
import { getFacePadding, type StickerRenderOptions } from './styledSticker';

export interface SceneRequest {
  aspect: BoardAspect;
  content: BoardContent;
  /** A placement whose sticker is absent is left out of the scene. */
  stickersById: ReadonlyMap<string, StickerFiles>;
  /** The board's width at zoom 1, in device pixels. */
  boardWidthPx: number;
  /** Only placements that touch `visibleRect`, in fractions of the board, are sharpened for `zoom`. */
  viewport?: { zoom: number; visibleRect: SkRect };
}

export interface StickerJob {
  /** Equal for jobs that produce the same images. */
  key: string;
  /** Equal for jobs that differ at most in resolution. */
  styleKey: string;
  sticker: StickerFiles;
  /** The sticker's `imagePath` or `thumbPath`. */
  artworkPath: string;
  options: StickerRenderOptions;
}

/** By default the job reads the thumbnail if that has enough pixels. */
export function createStickerJob(
  sticker: StickerFiles,
  options: StickerRenderOptions,
  artworkPath = options.edgePx <= THUMBNAIL_EDGE_PX ? sticker.thumbPath : sticker.imagePath,
): StickerJob {
  const { filter, outlineColor, outlineWidth } = options.style;
  const styleKey = [sticker.id, sticker.imagePath, filter, outlineColor, outlineWidth].join('|');
  const key = [styleKey, artworkPath, options.edgePx, options.shadowScale].join('|');
  return { key, styleKey, sticker, artworkPath, options };
}

function limitJobResolution({ sticker, options }: StickerJob, maxEdgePx: number): StickerJob {
  return createStickerJob(sticker, { ...options, edgePx: Math.min(options.edgePx, maxEdgePx) });
}

/** Returns the version of `job` that needs only the thumbnail file. */
export function getDraftJob(job: StickerJob): StickerJob {
  return limitJobResolution(job, THUMBNAIL_EDGE_PX);
}

/**
 * Returns the next job of a placement that shows the result of `shownJob`, and its rank. Lower
 * ranks run first: missing images, changed styles, images that free memory, larger images.
 */
export function rankJob(
  plannedJob: StickerJob,
  shownJob: StickerJob | undefined,
): { job: StickerJob; rank: number } {
  if (shownJob === undefined) return { job: getDraftJob(plannedJob), rank: 0 };
  if (shownJob.styleKey !== plannedJob.styleKey) return { job: plannedJob, rank: 1 };
  return { job: plannedJob, rank: plannedJob.options.edgePx < shownJob.options.edgePx ? 2 : 3 };
}

function estimateJobBytes({ sticker, options }: StickerJob): number {
  const { widthPx, heightPx } = measureGrid({
    frame: getStickerFrame(sticker),
    padding: getFacePadding(options.style),
    edgePx: options.edgePx,
  });
  return widthPx * heightPx * 4;
}

function getPlacementZoom(placement: Placement, sticker: StickerFiles, request: SceneRequest) {
  if (request.viewport === undefined) return 1;
  const { zoom, visibleRect } = request.viewport;
  const boardSize = getUnitBoardSize(request.aspect);
  const frame = getPlacementFrame(placement, sticker, boardSize);
  const radius = Math.hypot(frame.width, frame.height) / 2;
  const isVisible =
    Math.abs(placement.x - visibleRect.x - visibleRect.width / 2) <
      visibleRect.width / 2 + radius &&
    Math.abs(placement.y - visibleRect.y - visibleRect.height / 2) <
      visibleRect.height / 2 + radius / boardSize.height;
  return isVisible ? zoom : 1;
}

/**
 * Returns the job for each placement id. The largest size classes are lowered until the faces of
 * the scene fit in `maxBytes`.
 */
export function planStickerJobs(request: SceneRequest, maxBytes: number): Map<string, StickerJob> {
  let entries = request.content.placements.flatMap((placement): [string, StickerJob][] => {
    const sticker = request.stickersById.get(placement.stickerId);
    if (sticker === undefined) return [];
    const boardWidthPx = request.boardWidthPx * getPlacementZoom(placement, sticker, request);
    const options = getRenderOptions(placement, sticker, boardWidthPx);
    return [[placement.id, createStickerJob(sticker, options)]];
  });
  for (const maxEdgePx of [...SIZE_CLASSES_PX].reverse()) {
    entries = entries.map(([placementId, job]) => [
      placementId,
      limitJobResolution(job, maxEdgePx),
    ]);
    const distinctEntries = uniqBy(entries, ([, job]) => job.key);
    if (sumBy(distinctEntries, ([, job]) => estimateJobBytes(job)) <= maxBytes) break;
  }
  return new Map(entries);
}
