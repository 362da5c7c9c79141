import { partition } from 'es-toolkit';

import type { Sticker } from './sticker';
import { foldText } from './textFolding';

export const STICKER_SORT_ORDERS = ['newest', 'acquiredOn', 'name'] as const;
export type StickerSortOrder = (typeof STICKER_SORT_ORDERS)[number];

const PADDED_DIGIT_COUNT = 12;

/** Pads numbers, so that "No. 2" precedes "No. 10". */
function getNameSortKey({ name }: Sticker): string {
  return foldText(name.trim()).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
}

/** Compares code units, since the keys are folded already and `localeCompare` is far slower. */
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Computes each key once. Stickers with an empty key come last. */
function sortByKey(
  stickers: Sticker[],
  getKey: (sticker: Sticker) => string,
  direction: 'asc' | 'desc',
): Sticker[] {
  const entries = stickers.map((sticker) => ({ sticker, key: getKey(sticker) }));
  const [withKey, withoutKey] = partition(entries, ({ key }) => key !== '');
  const sign = direction === 'asc' ? 1 : -1;
  withKey.sort((first, second) => sign * compareText(first.key, second.key));
  return [...withKey, ...withoutKey].map(({ sticker }) => sticker);
}

/** `stickers` must be newest first; that order breaks ties. */
export function sortStickers(stickers: Sticker[], sortOrder: StickerSortOrder): Sticker[] {
  switch (sortOrder) {
    case 'newest':
      return stickers;
    case 'acquiredOn':
      return sortByKey(stickers, ({ acquiredOn }) => acquiredOn ?? '', 'desc');
    case 'name':
      return sortByKey(stickers, getNameSortKey, 'asc');
  }
}
