import type { StickerDetails } from './sticker';
import { foldTag } from './tags';

const MAX_SUGGESTION_COUNT = 12;

/** A distinct tag or shop in the collection. */
export interface Term {
  /** The first spelling found. */
  text: string;
  /** The folded form, by which spellings are merged. */
  key: string;
  stickerCount: number;
}

function countTerms(texts: string[]): Term[] {
  const termsByKey = new Map<string, Term>();
  for (const text of texts) {
    const key = foldTag(text);
    const term = termsByKey.get(key);
    if (term) term.stickerCount++;
    else if (key !== '') termsByKey.set(key, { text: text.trim(), key, stickerCount: 1 });
  }
  return [...termsByKey.values()];
}

/** Returns the tags of `stickers`, most used first. */
export function listTags(stickers: StickerDetails[]): Term[] {
  const terms = countTerms(stickers.flatMap(({ tags }) => tags));
  return terms.sort((first, second) => second.stickerCount - first.stickerCount);
}

/** Returns the shops in the order of `stickers`, so the latest comes first. */
export function listShops(stickers: StickerDetails[]): Term[] {
  return countTerms(stickers.map(({ shop }) => shop));
}

/** Returns the leading `terms` that contain `typedText`, without those in `excludedTexts`. */
export function suggestTerms(terms: Term[], typedText: string, excludedTexts: string[]): string[] {
  const typedKey = foldTag(typedText);
  const excludedKeys = excludedTexts.map(foldTag);
  return terms
    .filter(({ key }) => key.includes(typedKey) && !excludedKeys.includes(key))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ text }) => text);
}
