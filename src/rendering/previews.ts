import type { PatternId } from '../domain/background';
import { UNIT_SCALE_EDGE_RATIO } from '../domain/placement';
import type { StickerStyle } from '../domain/stickerStyle';
import type { FileStore } from '../services/fileStore';
import { runInDisposalScope } from './disposalScope';
import { drawBoard } from './drawBoard';
import { STICKER_EDGE_UNITS } from './layer';
import { renderPattern } from './patterns/patterns';
import { convertToDataUri, renderImage, type PixelSize } from './skiaImage';
import { loadStickerSource, type StickerFiles } from './stickerSource';
import { disposeStyledSticker, getBorderWidth, renderStyledSticker } from './styledSticker';

/** Room for the shadow and glints around the border, in sticker units. */
const PREVIEW_MARGIN = 7;
/** A swatch shows this much of the board's width, in pattern units. */
const SWATCH_WIDTH = 48;

/** Resolves with the data URI of a transparent square PNG: the sticker in `style`, with its shadow. */
export async function renderStickerPreview(
  files: FileStore,
  sticker: StickerFiles,
  style: StickerStyle,
  sizePx: number,
): Promise<string> {
  const source = await loadStickerSource(files, sticker, sticker.thumbPath);
  return runInDisposalScope((track) => {
    track(source);
    const extent = STICKER_EDGE_UNITS + 2 * (getBorderWidth(style) + PREVIEW_MARGIN);
    const edgePx = Math.round((sizePx * STICKER_EDGE_UNITS) / extent);
    const storedEdgePx = Math.max(sticker.width, sticker.height);
    const styledSticker = renderStyledSticker(source, {
      style,
      edgePx: Math.min(edgePx, storedEdgePx),
      shadowScale: 1,
    });
    track({ dispose: () => disposeStyledSticker(styledSticker) });

    // The preview is the centre of a board on which the sticker has scale 1.
    const boardEdgePx = edgePx / UNIT_SCALE_EDGE_RATIO;
    const image = renderImage({ widthPx: sizePx, heightPx: sizePx }, (canvas) => {
      canvas.translate((sizePx - boardEdgePx) / 2, (sizePx - boardEdgePx) / 2);
      drawBoard(canvas, {
        size: { width: boardEdgePx, height: boardEdgePx },
        background: null,
        items: [{ sticker: styledSticker, transform: { x: 0.5, y: 0.5, scale: 1, rotation: 0 } }],
      });
    });
    return convertToDataUri(image);
  });
}

/** Returns the data URI of a PNG that shows a magnified part of the pattern. */
export function renderPatternSwatch(patternId: PatternId, tint: string, size: PixelSize): string {
  return convertToDataUri(renderPattern(patternId, tint, size, SWATCH_WIDTH));
}
