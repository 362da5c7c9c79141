import { deburr } from 'es-toolkit';

// Excludes the kana voicing marks U+3099 and U+309A, which distinguish words.
const ACCENTS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|\ufe0e|\ufe0f/g;
const LETTERS_WITHOUT_DECOMPOSITION = /[ßæðøþđħıłœŧ]/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Returns the form in which `text` is searched and compared: without differences of case, accents,
 * character width or kana script. The result is composed, so は is not a substring of ぱ.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(ACCENTS_AND_VARIATION_SELECTORS, '')
    .replace(LETTERS_WITHOUT_DECOMPOSITION, (letter) => deburr(letter))
    .replace(KATAKANA, convertToHiragana)
    .normalize('NFC');
}
