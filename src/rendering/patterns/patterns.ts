import { Skia, type SkImage } from 'react-native-skia';

import type { PatternId } from '../../domain/background';
import { renderImage, type PixelSize } from '../skiaImage';
import { checker } from './checker';
import { cork } from './cork';
import { cuttingMat } from './cuttingMat';
import { dots } from './dots';
import { gingham } from './gingham';
import { gradient } from './gradient';
import { gridPaper } from './gridPaper';
import { hearts } from './hearts';
import { holographic } from './holographic';
import { kraft } from './kraft';
import { BOARD_WIDTH_UNITS, type Pattern } from './pattern';
import { stars } from './stars';
import { stripes } from './stripes';

const PATTERNS: Record<PatternId, Pattern> = {
  dots,
  stripes,
  gradient,
  gridPaper,
  gingham,
  checker,
  stars,
  hearts,
  cork,
  kraft,
  holographic,
  cuttingMat,
};

export function getDefaultTint(patternId: PatternId): string {
  return PATTERNS[patternId].defaultTint;
}

/** A `width` below the default, in pattern units, shows a magnified part of the board. */
export function renderPattern(
  patternId: PatternId,
  tint: string,
  size: PixelSize,
  width = BOARD_WIDTH_UNITS,
): SkImage {
  const pixelSize = width / size.widthPx;
  return renderImage(size, (canvas, track) => {
    canvas.drawColor(Skia.Color(tint));
    canvas.scale(1 / pixelSize, 1 / pixelSize);
    const height = size.heightPx * pixelSize;
    PATTERNS[patternId].draw(canvas, { width, height, pixelSize, tint, track });
  });
}
