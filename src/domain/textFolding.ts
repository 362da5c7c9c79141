import { deburr } from 'es-toolkit';

// Excludes the kana voicing marks U+3099 and U+309A, which distinguish words.
const ACCENTS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|\ufe0e|\ufe0f/g;
const LETTERS_WITHOUT_DECOMPOSITION = /[ßæðøþđħıłœŧ]/g;
// iOS types curly quotes where other keyboards type straight ones.
const CURLY_SINGLE_QUOTES = /[‘’]/g;
const CURLY_DOUBLE_QUOTES = /[“”]/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Returns the form in which `text` is searched and compared: without differences of case, accents,
 * character width, quote style or kana script. The result is composed, so ぱ does not contain は.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(ACCENTS_AND_VARIATION_SELECTORS, '')
    .replace(LETTERS_WITHOUT_DECOMPOSITION, (letter) => deburr(letter))
    .replace(CURLY_SINGLE_QUOTES, "'")
    .replace(CURLY_DOUBLE_QUOTES, '"')
    .replace(KATAKANA, convertToHiragana)
    .normalize('NFC');
}
