import { ClipOp, type SkImage } from 'react-native-skia';

import type { Rect } from '../domain/placementGeometry';
import { MAX_STICKER_EDGE_PX, type EncodedCutout } from '../domain/sticker';
import { runInDisposalScope } from '../rendering/disposalScope';
import { drawScaledImage, encodePng, limitLongEdge, renderImage } from '../rendering/skiaImage';
import { encodeThumbnail } from '../rendering/thumbnail';
import { drawSubject } from './drawSubject';
import { findAlphaBounds, getImageFrame } from './pixels';
import { clipToPixels, getPointBounds, getRectArea, padRect, uniteRects } from './rect';
import type { BrushStroke, Subject } from './subject';

const MARGIN_PX = 8;

export type EncodeCutoutResult =
  | { status: 'encoded'; cutout: EncodedCutout }
  /** Every pixel is transparent. */
  | { status: 'empty' };

/** Returns `bounds` of `image`, scaled down to the stored size, inside a transparent margin. */
function trimImage(image: SkImage, bounds: Rect): SkImage {
  const { widthPx, heightPx } = limitLongEdge(
    { widthPx: bounds.width, heightPx: bounds.height },
    MAX_STICKER_EDGE_PX - 2 * MARGIN_PX,
  );
  const size = { widthPx: widthPx + 2 * MARGIN_PX, heightPx: heightPx + 2 * MARGIN_PX };
  return renderImage(size, (canvas) => {
    canvas.translate(MARGIN_PX, MARGIN_PX);
    canvas.clipRect({ x: 0, y: 0, width: widthPx, height: heightPx }, ClipOp.Intersect, false);
    canvas.scale(widthPx / bounds.width, heightPx / bounds.height);
    drawScaledImage(canvas, image, { ...getImageFrame(image), x: -bounds.x, y: -bounds.y });
  });
}

/**
 * Trims an image that already has its transparency and encodes it for storage. Redrawing it drops
 * metadata and the colour under transparent pixels. The caller still owns `image`.
 */
export function encodeCutout(image: SkImage): EncodeCutoutResult {
  const bounds = findAlphaBounds(image);
  if (bounds === null) return { status: 'empty' };
  return runInDisposalScope((track) => {
    const trimmed = track(trimImage(image, bounds));
    const cutout = {
      pngBytes: encodePng(trimmed),
      thumbnailBytes: encodeThumbnail(trimmed),
      width: trimmed.width(),
      height: trimmed.height(),
    };
    return { status: 'encoded', cutout };
  });
}

/** Returns the whole photo pixels that `subject` and its restoring `strokes` can cover. */
export function getEditedBounds(
  photoImage: SkImage,
  subject: Subject,
  strokes: BrushStroke[],
): Rect {
  const restoredBounds = strokes
    .filter(({ mode, points }) => mode === 'restore' && points.length > 0)
    .map(({ points, radiusPx }) => padRect(getPointBounds(points), radiusPx));
  return clipToPixels(uniteRects([subject.bounds, ...restoredBounds]), getImageFrame(photoImage));
}

/** Renders `subject` with `strokes` at the photo's resolution and encodes it for storage. */
export function encodeSubject(
  photoImage: SkImage,
  subject: Subject,
  strokes: BrushStroke[],
): EncodeCutoutResult {
  const bounds = getEditedBounds(photoImage, subject, strokes);
  if (getRectArea(bounds) === 0) return { status: 'empty' };
  return runInDisposalScope((track) => {
    const image = renderImage({ widthPx: bounds.width, heightPx: bounds.height }, (canvas) => {
      canvas.translate(-bounds.x, -bounds.y);
      drawSubject(canvas, photoImage, subject, strokes);
    });
    return encodeCutout(track(image));
  });
}
