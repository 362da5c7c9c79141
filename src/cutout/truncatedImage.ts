import { isTruncatedPng } from '../domain/png';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_IMAGE = 0xd8;
const JPEG_END_OF_IMAGE = 0xd9;
const JPEG_START_OF_SCAN = 0xda;

/** Returns the offset of the main image's first scan. An EXIF thumbnail has scans of its own. */
function findJpegScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  }
  return offset;
}

function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== JPEG_MARKER_PREFIX || bytes[1] !== JPEG_START_OF_IMAGE) return false;
  const scanOffset = findJpegScanOffset(bytes);
  // The end marker need not be last: motion photos append a video.
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== JPEG_MARKER_PREFIX) {
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return offset <= scanOffset;
}

/** Returns true for a JPEG or PNG that ends early. Decoders fill its missing rows silently. */
export function isTruncatedImage(bytes: Uint8Array): boolean {
  return isTruncatedJpeg(bytes) || isTruncatedPng(bytes);
}
