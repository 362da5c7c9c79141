import { memoize } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { StickerDetails } from './sticker';
import { foldText } from './textFolding';

/** A text split around a search word, in the user's own spelling. */
export interface TextMatch {
  before: string;
  match: string;
  after: string;
}

interface DetailMatch extends TextMatch {
  field: 'shop' | 'memo' | 'tag';
}

const foldCharacter = memoize(foldText);

/** Finds the first of the folded `words` that occurs in `text`. Never splits a grapheme cluster. */
export function findTextMatch(text: string, words: string[]): TextMatch | null {
  const foldedText = foldText(text);
  const word = words.find((candidate) => foldedText.includes(candidate));
  if (word === undefined) return null;

  // Folding changes lengths (ß to ss, ﾊﾟ to ぱ), so offsets are mapped character by character.
  const foldedStart = foldedText.indexOf(word);
  let before = '';
  let match = '';
  let foldedOffset = 0;
  for (const character of splitGraphemes(text)) {
    if (foldedOffset >= foldedStart + word.length) break;
    foldedOffset += foldCharacter(character).length;
    if (foldedOffset <= foldedStart) before += character;
    else match += character;
  }
  return { before, match, after: text.slice(before.length + match.length) };
}

/** Returns the first of shop, memo and tags that contains one of the folded `words`. */
export function findDetailMatch(
  { shop, memo, tags }: StickerDetails,
  words: string[],
): DetailMatch | null {
  const fields = [
    ['shop', shop] as const,
    ['memo', memo] as const,
    ...tags.map((tag) => ['tag', tag] as const),
  ];
  for (const [field, text] of fields) {
    const textMatch = findTextMatch(text, words);
    if (textMatch) return { field, ...textMatch };
  }
  return null;
}
