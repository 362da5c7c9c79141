import { useDeferredValue, useMemo, useState } from 'react';

import type { Sticker } from '../domain/sticker';
import { createSearchIndex, parseSearchWords, searchStickers } from '../domain/stickerSearch';
import { listTags, type Term } from '../domain/suggestions';

export interface StickerSearch {
  query: string;
  setQuery: (query: string) => void;
  tags: Term[];
  tagKey: string | null;
  setTagKey: (tagKey: string | null) => void;
  /** The folded words that `results` match. */
  words: string[];
  results: Sticker[];
  isFiltering: boolean;
  /** Changes whenever the words or the tag do. */
  criteriaKey: string;
}

/** Filters `stickers` by text and tag, keeping their order. In a sheet, call it inside the sheet. */
export function useStickerSearch(stickers: Sticker[]): StickerSearch {
  const [query, setQuery] = useState('');
  const [chosenTagKey, setTagKey] = useState<string | null>(null);
  const index = useMemo(() => createSearchIndex(stickers), [stickers]);
  const tags = useMemo(() => listTags(stickers), [stickers]);
  // The chosen tag disappears with its last sticker.
  const tagKey = tags.some(({ key }) => key === chosenTagKey) ? chosenTagKey : null;

  // Deferred, so that the field shows a keystroke before the grid renders its results.
  const deferredQuery = useDeferredValue(query);
  const words = useMemo(() => parseSearchWords(deferredQuery), [deferredQuery]);
  const results = useMemo(() => searchStickers(index, { words, tagKey }), [index, words, tagKey]);

  return {
    query,
    setQuery,
    tags,
    tagKey,
    setTagKey,
    words,
    results,
    isFiltering: words.length > 0 || tagKey !== null,
    criteriaKey: JSON.stringify([words, tagKey]),
  };
}
