import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { stickerDetailsSchema } from './fieldSchemas';
import { parseJsonFile } from './jsonFile';

export const EXCHANGE_FILE_EXTENSION = 'stickerpack';
export const MAX_EXCHANGE_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_EXCHANGE_STICKER_COUNT = 10;

const exchangePackageSchema = v.object({
  version: v.literal(1),
  createdAt: v.pipe(
    v.string(),
    v.check((createdAt) => isValid(parseISO(createdAt)), 'createdAt must be an ISO 8601 datetime'),
  ),
  stickers: v.pipe(
    v.array(
      v.object({
        ...v.pick(stickerDetailsSchema, ['name', 'shop', 'memo']).entries,
        pngBase64: v.string(),
      }),
    ),
    v.minLength(1),
    v.maxLength(MAX_EXCHANGE_STICKER_COUNT),
  ),
});

export type ExchangePackage = v.InferOutput<typeof exchangePackageSchema>;

/** Throws if `text` is not a version 1 package. It does not inspect the images. */
export function parseExchangePackage(text: string): ExchangePackage {
  return v.parse(exchangePackageSchema, parseJsonFile(text), { abortEarly: true });
}
