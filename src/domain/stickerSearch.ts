import type { Sticker } from './sticker';
import { foldTag } from './tags';
import { foldText } from './textFolding';

export interface SearchEntry {
  sticker: Sticker;
  /** The folded fields, separated by newlines so that no word matches across two of them. */
  text: string;
  tagKeys: string[];
}

export interface SearchCriteria {
  /** The result of `parseSearchWords`. All are required. */
  words: string[];
  /** The result of `foldTag`, or null for any tag. */
  tagKey: string | null;
}

// A sticker keeps its object identity until it changes, so an edit folds only that sticker again.
const entriesBySticker = new WeakMap<Sticker, SearchEntry>();

export function createSearchIndex(stickers: Sticker[]): SearchEntry[] {
  return stickers.map((sticker) => {
    const cachedEntry = entriesBySticker.get(sticker);
    if (cachedEntry) return cachedEntry;
    const { name, shop, memo, tags } = sticker;
    const text = foldText([name, shop, memo, ...tags].join('\n'));
    const entry = { sticker, text, tagKeys: tags.map(foldTag) };
    entriesBySticker.set(sticker, entry);
    return entry;
  });
}

/** Returns the folded words of `query`. */
export function parseSearchWords(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

/** Returns the matching stickers in the order of `index`. Words are literal substrings. */
export function searchStickers(index: SearchEntry[], { words, tagKey }: SearchCriteria): Sticker[] {
  // This runs on each keystroke, so it makes one pass and calls no callback.
  const matches: Sticker[] = [];
  const entryCount = index.length;
  const wordCount = words.length;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const { sticker, text, tagKeys } = index[entryIndex];
    let isMatch = tagKey === null || tagKeys.includes(tagKey);
    for (let wordIndex = 0; isMatch && wordIndex < wordCount; wordIndex++) {
      isMatch = text.includes(words[wordIndex]);
    }
    if (isMatch) matches.push(sticker);
  }
  return matches;
}
