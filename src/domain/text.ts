import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the number of user-perceived characters (grapheme clusters) in `text`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first `maxLength` grapheme clusters of `text`. */
export function truncateCharacters(text: string, maxLength: number): string {
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}
