import { AbortError } from 'es-toolkit';

import type { BoardAspect, BoardContent } from '../domain/board';
import type { FileStore } from '../services/fileStore';
import { getBoardPixelSize } from './backgroundImage';
import { runInDisposalScope } from './disposalScope';
import { drawBoard, type BoardDrawing } from './drawBoard';
import { drawExportLogo } from './exportLogo';
import { yieldToEventLoop, type RenderGate } from './renderGate';
import { createRenderTarget, type RenderTarget } from './renderTarget';
import { createBackgroundJob, SceneImages } from './sceneImages';
import { createStickerJob } from './scenePlan';
import { getRenderOptions } from './sizeClass';
import { encodePng, readTargetImage, type PixelSize } from './skiaImage';
import type { StickerFiles } from './stickerSource';

export const EXPORT_EDGE_PX = 2048;
export const SNAPSHOT_EDGE_PX = 800;

/** Keeps recent images for stickers that are placed repeatedly. */
const MAX_REUSED_STICKER_BYTES = 32 * 2 ** 20;

export interface BoardImageRequest {
  aspect: BoardAspect;
  content: BoardContent;
  /** A placement whose sticker is absent is left out. */
  stickersById: ReadonlyMap<string, StickerFiles>;
  longEdgePx: number;
  hasLogo: boolean;
  /** Aborting rejects with an `AbortError` before the next sticker. */
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Rendering pauses between stickers while the gate is held. */
  gate?: RenderGate;
}

export interface BoardImage extends PixelSize {
  pngBytes: Uint8Array;
}

async function waitForNextStep({ gate, signal }: BoardImageRequest): Promise<void> {
  await yieldToEventLoop();
  await gate?.waitUntilOpen();
  if (signal?.aborted) throw new AbortError();
}

async function drawContent(target: RenderTarget, images: SceneImages, request: BoardImageRequest) {
  const { background, placements } = request.content;
  const pixelSize = getBoardPixelSize(request.aspect, request.longEdgePx);
  const size = { width: pixelSize.widthPx, height: pixelSize.heightPx };
  // A snapshot may read thumbnails. An export always reads the full-size files.
  const isSnapshot = request.longEdgePx <= SNAPSHOT_EDGE_PX;
  const drawAndFlush = (drawing: Omit<BoardDrawing, 'size'>) => {
    drawBoard(target.canvas, { size, ...drawing });
    target.flush();
  };

  await waitForNextStep(request);
  const image = await images.loadBackground(createBackgroundJob(background, pixelSize));
  drawAndFlush({ background: { color: background.color, image }, items: [] });

  for (const [index, placement] of placements.entries()) {
    // Encoding counts as one more step.
    request.onProgress?.(index / (placements.length + 1));
    const stickerFiles = request.stickersById.get(placement.stickerId);
    if (stickerFiles === undefined) continue;
    await waitForNextStep(request);
    const options = getRenderOptions(placement, stickerFiles, size.width);
    const sticker = await images.loadSticker(
      createStickerJob(stickerFiles, options, isSnapshot ? undefined : stickerFiles.imagePath),
    );
    drawAndFlush({ background: null, items: [{ sticker, transform: placement }] });
    images.stickers.evict(MAX_REUSED_STICKER_BYTES);
  }
}

/**
 * Renders a board to an opaque sRGB PNG from the model alone, decoding one sticker at a time.
 * Rejects if an image file is unreadable.
 */
export async function renderBoardImage(
  files: FileStore,
  request: BoardImageRequest,
): Promise<BoardImage> {
  const size = getBoardPixelSize(request.aspect, request.longEdgePx);
  const images = new SceneImages(files);
  const target = createRenderTarget(size.widthPx, size.heightPx);
  try {
    await drawContent(target, images, request);
    if (request.hasLogo) await drawExportLogo(target.canvas, files, request.aspect, size);
    await waitForNextStep(request);
    const pngBytes = runInDisposalScope((track) => encodePng(track(readTargetImage(target))));
    request.onProgress?.(1);
    return { pngBytes, ...size };
  } finally {
    images.disposeAll();
    target.dispose();
  }
}
