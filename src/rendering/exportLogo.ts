import type { SkCanvas, SkRect } from 'react-native-skia';

import exportLogoAsset from '../../assets/illustrations/export-logo.png';
import type { BoardAspect } from '../domain/board';
import type { FileStore } from '../services/fileStore';
import { runInDisposalScope } from './disposalScope';
import { decodeImage, drawScaledImage, type PixelSize } from './skiaImage';

/** Fractions of the board's width. The logo's image includes the margin of its shadow. */
const LOGO_WIDTH_RATIO = 0.33;
const LOGO_INSET_RATIO = 0.012;
const LOGO_ASPECT_RATIO = 680 / 192;
/** Story apps cover this fraction of the height at the top and at the bottom. */
const STORY_COVERED_RATIO = 0.13;

function getLogoRect(aspect: BoardAspect, { widthPx, heightPx }: PixelSize): SkRect {
  const width = widthPx * LOGO_WIDTH_RATIO;
  const height = width / LOGO_ASPECT_RATIO;
  const inset = widthPx * LOGO_INSET_RATIO;
  const bottom = aspect === '9:16' ? heightPx * (1 - STORY_COVERED_RATIO) : heightPx;
  return { x: widthPx - inset - width, y: bottom - inset - height, width, height };
}

/** Draws the logo in the bottom right corner of a board of `size`. */
export async function drawExportLogo(
  canvas: SkCanvas,
  files: FileStore,
  aspect: BoardAspect,
  size: PixelSize,
): Promise<void> {
  const bytes = await files.readAsset(exportLogoAsset);
  runInDisposalScope((track) =>
    drawScaledImage(canvas, track(decodeImage(bytes)), getLogoRect(aspect, size)),
  );
}
