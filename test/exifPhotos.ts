import type { SkImage } from 'react-native-skia';

import { renderImage } from '../src/rendering/skiaImage';
import { encodeJpeg } from './cutoutHelpers';

/** For EXIF orientations 1 to 8, the matrix `[a, b, c, d]` from upright to stored pixels. */
const STORAGE_MATRICES = [
  [1, 0, 0, 1],
  [-1, 0, 0, 1],
  [-1, 0, 0, -1],
  [1, 0, 0, -1],
  [0, 1, 1, 0],
  [0, 1, -1, 0],
  [0, -1, -1, 0],
  [0, -1, 1, 0],
];

/** Returns an APP1 segment whose only tag is the orientation. */
function buildExifSegment(orientation: number): Buffer {
  const header = 'ffe10022' + '457869660000' + '4d4d002a00000008';
  const directory = '0001' + `0112000300000001000${orientation}0000` + '00000000';
  return Buffer.from(header + directory, 'hex');
}

/** Returns a JPEG that shows as `uprightImage` only if its EXIF `orientation`, 1 to 8, is applied. */
export function encodeOrientedJpeg(uprightImage: SkImage, orientation: number): Uint8Array {
  const [a, b, c, d] = STORAGE_MATRICES[orientation - 1];
  const [width, height] = [uprightImage.width(), uprightImage.height()];
  const [widthPx, heightPx] = a === 0 ? [height, width] : [width, height];
  const storedImage = renderImage({ widthPx, heightPx }, (canvas) => {
    canvas.concat([a, b, widthPx / 2, c, d, heightPx / 2, 0, 0, 1]);
    canvas.drawImage(uprightImage, -width / 2, -height / 2);
  });
  const jpeg = encodeJpeg(storedImage);
  return Buffer.concat([jpeg.subarray(0, 2), buildExifSegment(orientation), jpeg.subarray(2)]);
}
