import { delay, maxBy } from 'es-toolkit';

import type { Rect } from '../domain/placementGeometry';
import { decodeImage } from '../rendering/skiaImage';
import type { Services } from '../services/services';
import { getSignedArea } from './contour';
import { findSubjects, type FinishStep } from './findSubjects';
import { hasTransparentBackground, type Photo } from './loadPhoto';
import { createMaskSource, createModelSource } from './logitSources';
import { findAlphaBounds, getImageFrame } from './pixels';
import { clipToPixels, getRectArea, padRect } from './rect';
import { createCropSubject, type Subject } from './subject';

export const SEGMENTATION_TIMEOUT_MS = 15_000;

/** Context around a selected region, which users draw tightly, as a fraction of its long edge. */
const SELECTION_PADDING_RATIO = 0.1;

type SegmentationServices = Pick<Services, 'files' | 'platformSegmenter' | 'segmentationModel'>;

interface SegmentationOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, 0 to 1. It never decreases. */
  onProgress?: (progress: number) => void;
}

export type SegmentationResult =
  /** `subjects` is not empty, runs from top to bottom and has at least one confident subject. */
  | { status: 'segmented'; subjects: Subject[] }
  | { status: 'noSubject' }
  | { status: 'timeout' }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

/** Resolves as soon as `segment` ends, times out or is aborted. It then stops at its next step. */
function runSegmentation(
  segment: (finishStep: FinishStep) => Promise<Subject[]>,
  { signal, onProgress }: SegmentationOptions,
): Promise<SegmentationResult> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const settleResult = (result: SegmentationResult) => {
      controller.abort();
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelSegmentation);
      resolve(result);
    };
    const cancelSegmentation = () => settleResult({ status: 'cancelled' });
    const timer = setTimeout(() => settleResult({ status: 'timeout' }), SEGMENTATION_TIMEOUT_MS);
    if (signal?.aborted) return cancelSegmentation();
    signal?.addEventListener('abort', cancelSegmentation);

    let maxProgress = 0;
    const finishStep = async (progress: number) => {
      maxProgress = Math.max(maxProgress, progress);
      if (!controller.signal.aborted) onProgress?.(maxProgress);
      await delay(0);
      controller.signal.throwIfAborted();
    };
    segment(finishStep).then(
      (subjects) =>
        settleResult(
          subjects.length > 0 ? { status: 'segmented', subjects } : { status: 'noSubject' },
        ),
      (error: unknown) => settleResult({ status: 'failed', error }),
    );
  });
}

/** Returns the platform engine's mask, or null if it has none. */
async function requestPlatformMask(
  { files, platformSegmenter }: SegmentationServices,
  photo: Photo,
) {
  const result = await platformSegmenter.segmentSubjects(photo.uri);
  if (result.status !== 'segmented') return null;
  try {
    return decodeImage(await files.readBytes(result.maskUri));
  } finally {
    await files.deleteFile(result.maskUri);
  }
}

async function findPlatformSubjects(
  services: SegmentationServices,
  photo: Photo,
  finishStep: FinishStep,
): Promise<Subject[]> {
  const frame = getImageFrame(photo.image);
  // Any failure of the platform engine leads to the bundled model.
  const maskImage = await requestPlatformMask(services, photo).catch(() => null);
  if (maskImage === null) return [];
  try {
    return await findSubjects(photo.image, frame, createMaskSource(maskImage, frame), finishStep);
  } finally {
    maskImage.dispose();
  }
}

/**
 * Finds each sticker in `photo` with the platform engine, or with the bundled model if that is
 * unavailable, fails or finds nothing. Never rejects, and does not use `photo` after it resolves.
 */
export function segmentSubjects(
  services: SegmentationServices,
  photo: Photo,
  options: SegmentationOptions = {},
): Promise<SegmentationResult> {
  return runSegmentation(async (finishStep) => {
    if (hasTransparentBackground(photo)) {
      const bounds = findAlphaBounds(photo.image);
      return bounds === null ? [] : [createCropSubject('rectangle', bounds)];
    }
    const frame = getImageFrame(photo.image);
    const platformSubjects = await findPlatformSubjects(services, photo, finishStep);
    if (platformSubjects.length > 0) return platformSubjects;
    const source = createModelSource(services.segmentationModel, photo.image);
    return findSubjects(photo.image, frame, source, finishStep);
  }, options);
}

/** Like `segmentSubjects`, but the bundled model finds the one main sticker in `selection`. */
export function segmentRegion(
  services: Pick<Services, 'segmentationModel'>,
  photo: Photo,
  selection: Rect,
  options: SegmentationOptions = {},
): Promise<SegmentationResult> {
  return runSegmentation(async (finishStep) => {
    const paddingPx = SELECTION_PADDING_RATIO * Math.max(selection.width, selection.height);
    const region = clipToPixels(padRect(selection, paddingPx), getImageFrame(photo.image));
    if (getRectArea(region) === 0) return [];
    const source = createModelSource(services.segmentationModel, photo.image);
    const subjects = await findSubjects(photo.image, region, source, finishStep);
    const largest = maxBy(subjects, ({ contours }) => getSignedArea(contours[0]));
    return largest ? [{ ...largest, isConfident: true }] : [];
  }, options);
}
