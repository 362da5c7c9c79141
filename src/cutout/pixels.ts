import { AlphaType, ColorType, FilterMode, MipmapMode, type SkImage } from 'react-native-skia';

import type { Rect } from '../domain/placementGeometry';
import { runInDisposalScope } from '../rendering/disposalScope';
import { readRgbaPixels, renderImage } from '../rendering/skiaImage';

/** The RGBA bytes of `region`, a rectangle of whole photo pixels. */
export interface PixelRegion {
  region: Rect;
  rgba: Uint8Array;
}

export function getImageFrame(image: SkImage): Rect {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

/** Copies `region`, which must be whole pixels inside `image`, at full resolution. */
export function readPixelRegion(image: SkImage, region: Rect): PixelRegion {
  const rgba = image.readPixels(region.x, region.y, {
    width: region.width,
    height: region.height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (rgba === null) throw new RangeError(`Cannot read the region ${JSON.stringify(region)}`);
  return { region, rgba: rgba as Uint8Array };
}

/** Returns the RGBA bytes of `region` resized to a square of `sizePx`, averaged by mipmaps. */
export function readResizedRegion(image: SkImage, region: Rect, sizePx: number): Uint8Array {
  return runInDisposalScope((track) => {
    const square = renderImage(
      { widthPx: sizePx, heightPx: sizePx },
      (canvas) => {
        canvas.scale(sizePx / region.width, sizePx / region.height);
        // On the CPU, blending two mipmap levels takes five times as long as using one.
        canvas.drawImageOptions(image, -region.x, -region.y, FilterMode.Linear, MipmapMode.Nearest);
      },
      // The result is small, so uploading the photo to the GPU would cost more than it saves.
      'cpu',
    );
    return readRgbaPixels(track(square));
  });
}

/** Returns the bounds of the pixels whose alpha is above 0, or null if there are none. */
export function findAlphaBounds(image: SkImage): Rect | null {
  const { region, rgba } = readPixelRegion(image, getImageFrame(image));
  const { width, height } = region;
  const isLineClear = (firstPixel: number, pixelStride: number, pixelCount: number) => {
    const end = (firstPixel + pixelStride * pixelCount) * 4;
    for (let offset = firstPixel * 4 + 3; offset < end; offset += pixelStride * 4) {
      if (rgba[offset] !== 0) return false;
    }
    return true;
  };

  // Scanning inward from each side visits only the transparent margin.
  let [left, top, right, bottom] = [0, 0, width, height];
  while (top < height && isLineClear(top * width, 1, width)) top++;
  if (top === height) return null;
  while (isLineClear((bottom - 1) * width, 1, width)) bottom--;
  while (isLineClear(top * width + left, width, bottom - top)) left++;
  while (isLineClear(top * width + right - 1, width, bottom - top)) right--;
  return { x: left, y: top, width: right - left, height: bottom - top };
}
