import type { SkImage } from 'react-native-skia';

import type { Background } from '../domain/background';
import { ASPECT_RATIOS, type BoardAspect } from '../domain/board';
import type { FileStore } from '../services/fileStore';
import { runInDisposalScope } from './disposalScope';
import { renderPattern } from './patterns/patterns';
import { decodeImage, drawScaledImage, renderImage, type PixelSize } from './skiaImage';

/** No board is wider than it is high, so `heightPx` is the long edge. */
export function getBoardPixelSize(aspect: BoardAspect, heightPx: number): PixelSize {
  return { widthPx: Math.round(heightPx * ASPECT_RATIOS[aspect]), heightPx };
}

/** Scales `photo` to cover `size` and crops it about its centre. */
function renderCoveringPhoto(photo: SkImage, size: PixelSize): SkImage {
  const scale = Math.max(size.widthPx / photo.width(), size.heightPx / photo.height());
  const width = photo.width() * scale;
  const height = photo.height() * scale;
  const destination = {
    x: (size.widthPx - width) / 2,
    y: (size.heightPx - height) / 2,
    width,
    height,
  };
  return renderImage(size, (canvas) => drawScaledImage(canvas, photo, destination));
}

/** Resolves with null for a solid colour. The caller disposes the image. */
export async function renderBackgroundImage(
  files: FileStore,
  background: Background,
  size: PixelSize,
): Promise<SkImage | null> {
  switch (background.kind) {
    case 'solid':
      return null;
    case 'pattern':
      return renderPattern(background.patternId, background.color, size);
    case 'photo': {
      const bytes = await files.readBytes(files.getDocumentUri(background.photoPath));
      return runInDisposalScope((track) => renderCoveringPhoto(track(decodeImage(bytes)), size));
    }
  }
}
