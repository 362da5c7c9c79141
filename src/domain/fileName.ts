/** In code points of up to four bytes; file systems allow 255 bytes with the extension. */
const MAX_NAME_LENGTH = 50;

/**
 * Returns `text` as a file name without an extension, or `fallbackName` if nothing of it remains.
 * Only letters, digits and hyphens are kept, so the name is also safe inside a URI.
 */
export function toSafeFileName(text: string, fallbackName: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_NAME_LENGTH).join('') || fallbackName;
}
