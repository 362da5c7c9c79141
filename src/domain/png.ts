import { buf as computeCrc32 } from 'crc-32';

import type { Size } from './placementGeometry';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const FIELD_BYTES = 4;
/** A chunk's length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTES = 3 * FIELD_BYTES;
const HEADER_DATA_BYTES = 13;

interface PngChunk {
  type: string;
  data: DataView;
  /** The type and data fields, which `checksum` covers. */
  checkedBytes: Uint8Array;
  checksum: number;
}

function hasPngSignature(bytes: Uint8Array): boolean {
  return SIGNATURE.every((value, index) => bytes[index] === value);
}

/** Returns the complete chunks, up to and including the end chunk. */
function readChunks(bytes: Uint8Array): PngChunk[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length && chunks.at(-1)?.type !== 'IEND') {
    const dataLength = view.getUint32(offset);
    const dataOffset = offset + 2 * FIELD_BYTES;
    const checksumOffset = dataOffset + dataLength;
    if (checksumOffset + FIELD_BYTES > bytes.length) break;
    const checkedBytes = bytes.subarray(offset + FIELD_BYTES, checksumOffset);
    chunks.push({
      type: String.fromCharCode(...checkedBytes.subarray(0, FIELD_BYTES)),
      data: new DataView(bytes.buffer, bytes.byteOffset + dataOffset, dataLength),
      checkedBytes,
      checksum: view.getInt32(checksumOffset),
    });
    offset = checksumOffset + FIELD_BYTES;
  }
  return chunks;
}

/** Returns true for a PNG without its end chunk, which Skia would decode with blank rows. */
export function isTruncatedPng(bytes: Uint8Array): boolean {
  return hasPngSignature(bytes) && readChunks(bytes).at(-1)?.type !== 'IEND';
}

/** Returns the size in pixels that the header declares. Throws unless `bytes` is a complete PNG. */
export function readPngSize(bytes: Uint8Array): Size {
  if (!hasPngSignature(bytes)) throw new Error('bytes must start with the PNG signature');
  const chunks = readChunks(bytes);
  if (chunks.at(-1)?.type !== 'IEND') {
    throw new Error(`The PNG is truncated at ${bytes.length} bytes`);
  }
  const [{ type, data }] = chunks;
  if (type !== 'IHDR' || data.byteLength !== HEADER_DATA_BYTES) {
    throw new Error(`The first chunk must be IHDR, got ${type}`);
  }
  return { width: data.getUint32(0), height: data.getUint32(FIELD_BYTES) };
}

/**
 * Throws unless `bytes` is a complete PNG of at most `maxEdgePx` with correct checksums. It decodes
 * no pixels. Skia is no substitute: it returns the rows that precede the damage as a valid image.
 */
export function assertValidPng(bytes: Uint8Array, maxEdgePx: number): void {
  const { width, height } = readPngSize(bytes);
  if (Math.max(width, height) > maxEdgePx) {
    throw new RangeError(`The PNG must be at most ${maxEdgePx} px, got ${width} × ${height}`);
  }
  const damagedChunk = readChunks(bytes).find(
    (chunk) => computeCrc32(chunk.checkedBytes) !== chunk.checksum,
  );
  if (damagedChunk) throw new Error(`The checksum of chunk ${damagedChunk.type} does not match`);
}
