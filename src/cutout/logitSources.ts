import type { SkImage } from 'react-native-skia';

import type { Rect } from '../domain/placementGeometry';
import type { SegmentationModel } from '../services/segmentation';
import type { LogitMap } from './logitMap';
import { readResizedRegion } from './pixels';

/** The side of the square that the bundled model takes and returns. */
const MODEL_INPUT_SIZE_PX = 224;

/** The model's logit at which a sticker begins. Below it lie shadows and logos that touch one. */
const MODEL_THRESHOLD_LOGIT = 0.75;

/** The logit of a white pixel in a platform mask; black is its negative. */
const PLATFORM_MASK_LOGIT = 8;

/** Returns a soft mask of `region` of the photo, with `MODEL_INPUT_SIZE_PX` cells a side. */
export type LogitSource = (region: Rect) => Promise<LogitMap>;

function createLogitMap(region: Rect, logits: Float32Array): LogitMap {
  return { region, columnCount: MODEL_INPUT_SIZE_PX, rowCount: MODEL_INPUT_SIZE_PX, logits };
}

function toPlanarRgb(rgba: Uint8Array): Float32Array {
  const pixelCount = rgba.length / 4;
  const planes = new Float32Array(pixelCount * 3);
  for (let index = 0; index < pixelCount; index++) {
    planes[index] = rgba[index * 4] / 255;
    planes[index + pixelCount] = rgba[index * 4 + 1] / 255;
    planes[index + 2 * pixelCount] = rgba[index * 4 + 2] / 255;
  }
  return planes;
}

export function createModelSource(model: SegmentationModel, photoImage: SkImage): LogitSource {
  return async (region) => {
    const input = toPlanarRgb(readResizedRegion(photoImage, region, MODEL_INPUT_SIZE_PX));
    const logits = await model.computeLogits(input, MODEL_INPUT_SIZE_PX);
    return createLogitMap(
      region,
      logits.map((logit) => logit - MODEL_THRESHOLD_LOGIT),
    );
  };
}

/** `maskImage` is a greyscale mask, at any resolution, of the photo whose extent is `frame`. */
export function createMaskSource(maskImage: SkImage, frame: Rect): LogitSource {
  const scaleX = maskImage.width() / frame.width;
  const scaleY = maskImage.height() / frame.height;
  return async (region) => {
    const maskRegion = {
      x: region.x * scaleX,
      y: region.y * scaleY,
      width: region.width * scaleX,
      height: region.height * scaleY,
    };
    const rgba = readResizedRegion(maskImage, maskRegion, MODEL_INPUT_SIZE_PX);
    const logits = new Float32Array(rgba.length / 4).map(
      (_, index) => (rgba[index * 4] / 127.5 - 1) * PLATFORM_MASK_LOGIT,
    );
    return createLogitMap(region, logits);
  };
}
