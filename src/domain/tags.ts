import { differenceBy, memoize, uniqBy } from 'es-toolkit';

import { foldText } from './textFolding';

/** Returns the key by which tags are compared. It is memoised, because stickers share their tags. */
export const foldTag: (tag: string) => string = memoize((tag: string) => foldText(tag.trim()));

/** Trims `tags` and drops empty ones. Of tags that fold equally, the first spelling stays. */
export function normalizeTags(tags: string[]): string[] {
  const trimmedTags = tags.map((tag) => tag.trim()).filter((tag) => tag !== '');
  return uniqBy(trimmedTags, foldTag);
}

export function addTags(tags: string[], addedTags: string[]): string[] {
  return normalizeTags([...tags, ...addedTags]);
}

export function removeTags(tags: string[], removedTags: string[]): string[] {
  return differenceBy(tags, removedTags, foldTag);
}
