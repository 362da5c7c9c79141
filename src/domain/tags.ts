import { differenceBy, uniqBy } from 'es-toolkit';

import { foldText } from './textFolding';

/** Returns the key by which tags are compared. */
export function foldTag(tag: string): string {
  return foldText(tag.trim());
}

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
