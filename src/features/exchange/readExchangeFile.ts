import { MAX_EXCHANGE_FILE_BYTES, parseExchangePackage } from '../../domain/exchangePackage';
import { encodeCutout } from '../../cutout/encodeCutout';
import { assertValidPng } from '../../domain/png';
import type { EncodedCutout, StickerDetails } from '../../domain/sticker';
import { runInDisposalScope } from '../../rendering/disposalScope';
import { yieldToEventLoop } from '../../rendering/renderGate';
import { decodeImage } from '../../rendering/skiaImage';
import type { FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { StorageWriteError, throwWriteError } from '../../storage/errors';
import { createTemporaryDirectory, type TemporaryDirectory } from '../../storage/temporaryFiles';

const MAX_RECEIVED_EDGE_PX = 4096;

export interface ReceivedSticker {
  cutout: EncodedCutout;
  details: Pick<StickerDetails, 'name' | 'shop' | 'memo'>;
  importSha256: string;
}

export type ReadExchangeResult =
  | { status: 'read'; stickers: ReceivedSticker[] }
  | { status: 'tooLarge' | 'unreadable' | 'storageFull' };

/** `atob` is native on Hermes, and throws on invalid input where base64 libraries skip it. */
function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

function convertToCutout(pngBytes: Uint8Array): EncodedCutout {
  const result = runInDisposalScope((track) => encodeCutout(track(decodeImage(pngBytes))));
  if (result.status === 'empty') throw new Error('Every pixel of the PNG is transparent');
  return result.cutout;
}

async function isTooLarge(files: FileStore, uri: string): Promise<boolean> {
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes === null) throw new Error(`File does not exist: uri=${uri}`);
  return sizeBytes > MAX_EXCHANGE_FILE_BYTES;
}

async function readPackage(
  files: FileStore,
  sourceUri: string,
  directory: TemporaryDirectory,
): Promise<ReadExchangeResult> {
  if (await isTooLarge(files, sourceUri)) return { status: 'tooLarge' };
  // An Android content provider may report a size of 0 for any file, so the copy is checked too.
  const packageUri = directory.getFileUri('package');
  await files.copyFile(sourceUri, packageUri).catch(async (error: unknown) => {
    // The copy also fails if the source is unreadable, as a cloud file is while offline.
    const hasSpace = (await files.getAvailableBytes()) > MAX_EXCHANGE_FILE_BYTES;
    throw hasSpace ? error : new StorageWriteError(error);
  });
  if (await isTooLarge(files, packageUri)) return { status: 'tooLarge' };

  const entries = [];
  for (const { pngBase64, ...details } of parseExchangePackage(await files.readText(packageUri))
    .stickers) {
    await yieldToEventLoop();
    const pngBytes = decodeBase64(pngBase64);
    assertValidPng(pngBytes, MAX_RECEIVED_EDGE_PX);
    entries.push({ pngBytes, details });
  }

  const stickers: ReceivedSticker[] = [];
  const imageUri = directory.getFileUri('image');
  for (const { pngBytes, details } of entries) {
    await files.writeFile(imageUri, pngBytes).catch(throwWriteError);
    const importSha256 = await files.computeSha256(imageUri);
    await yieldToEventLoop();
    stickers.push({ cutout: convertToCutout(pngBytes), details, importSha256 });
  }
  return { status: 'read', stickers };
}

/** Validates and decodes the whole file. It never rejects, saves nothing and leaves no file. */
export async function readExchangeFile(
  services: Pick<Services, 'files' | 'createId'>,
  uri: string,
): Promise<ReadExchangeResult> {
  const directory = createTemporaryDirectory(services);
  try {
    return await readPackage(services.files, uri, directory);
  } catch (error) {
    return { status: error instanceof StorageWriteError ? 'storageFull' : 'unreadable' };
  } finally {
    await directory.delete();
  }
}
