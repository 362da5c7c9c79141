import { toCalendarDate } from '../../domain/calendar';
import {
  EXCHANGE_FILE_EXTENSION,
  MAX_EXCHANGE_FILE_BYTES,
  type ExchangePackage,
} from '../../domain/exchangePackage';
import type { Sticker } from '../../domain/sticker';
import { runInDisposalScope } from '../../rendering/disposalScope';
import { yieldToEventLoop } from '../../rendering/renderGate';
import { decodeImage, getImageSize, limitLongEdge, resizeImage } from '../../rendering/skiaImage';
import type { Services } from '../../services/services';
import { throwWriteError } from '../../storage/errors';
import { createTemporaryDirectory } from '../../storage/temporaryFiles';

const MAX_SENT_EDGE_PX = 1024;
/** A PNG's size is only roughly proportional to its area, so each retry aims below the limit. */
const SHRINK_MARGIN = 0.95;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the image as a base64 PNG, scaled down until that has at most `maxLength` characters. */
function encodeImage(pngBytes: Uint8Array, maxLength: number): string {
  return runInDisposalScope((track) => {
    const image = track(decodeImage(pngBytes));
    let size = limitLongEdge(getImageSize(image), MAX_SENT_EDGE_PX);
    for (;;) {
      const pngBase64 = track(resizeImage(image, size)).encodeToBase64();
      if (pngBase64.length <= maxLength) return pngBase64;
      const edgePx = Math.max(size.widthPx, size.heightPx);
      if (edgePx === 1) throw new RangeError(`No PNG fits maxLength ${maxLength}`);
      const scale = Math.sqrt(maxLength / pngBase64.length) * SHRINK_MARGIN;
      size = limitLongEdge(getImageSize(image), Math.max(1, Math.floor(edgePx * scale)));
    }
  });
}

/**
 * Writes `stickers` to an exchange file in the cache and returns its URI. If `includesDetails` is
 * false, `shop` and `memo` are empty. A failed write rejects with `StorageWriteError`.
 */
export async function writeExchangeFile(
  services: Pick<Services, 'files' | 'createId'>,
  stickers: Sticker[],
  includesDetails: boolean,
): Promise<string> {
  const { files } = services;
  const now = new Date();
  const exchangePackage: ExchangePackage = {
    version: 1,
    createdAt: now.toISOString(),
    stickers: stickers.map(({ name, shop, memo }) => ({
      name,
      shop: includesDetails ? shop : '',
      memo: includesDetails ? memo : '',
      pngBase64: '',
    })),
  };

  const textBytes = JSON.stringify(exchangePackage).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
  const maxImageLength = Math.max(0, MAX_EXCHANGE_FILE_BYTES - textBytes) / stickers.length;
  for (const [index, { imagePath }] of stickers.entries()) {
    await yieldToEventLoop();
    const pngBytes = await files.readBytes(files.getDocumentUri(imagePath));
    exchangePackage.stickers[index].pngBase64 = encodeImage(pngBytes, maxImageLength);
  }

  const directory = createTemporaryDirectory(services);
  const uri = directory.getFileUri(`stickers-${toCalendarDate(now)}.${EXCHANGE_FILE_EXTENSION}`);
  try {
    await files.writeFile(uri, JSON.stringify(exchangePackage));
    return uri;
  } catch (cause) {
    await directory.delete();
    throwWriteError(cause);
  }
}
