/** Covers the `meta` box of a HEIF file, which lists its auxiliary images. */
export const IMAGE_HEADER_SIZE_BYTES = 32 * 1024;

const JPEG_SIGNATURE = '\xFF\xD8\xFF';
const HEIF_ALPHA_TYPES = [
  'urn:mpeg:hevc:2015:auxid:1',
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha',
];

/**
 * Returns false only if `header`, the start of an image file, proves that the image is opaque.
 * The file name proves nothing: the iOS picker names every file `.jpg`.
 */
export function canHaveAlpha(header: Uint8Array): boolean {
  const text = Array.from(header, (byte) => String.fromCharCode(byte)).join('');
  const isHeif = text.startsWith('ftyp', 4);
  if (isHeif) return HEIF_ALPHA_TYPES.some((type) => text.includes(type));
  const isSimpleLossyWebp = text.startsWith('WEBPVP8 ', 8);
  return !text.startsWith(JPEG_SIGNATURE) && !isSimpleLossyWebp;
}
