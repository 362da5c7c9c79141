import fc from 'fast-check';

import { foldText } from './textFolding';

test.each([
  ['cafe', 'Café'],
  ['cafe', 'Cafe\u0301'],
  ['ＥＸＰＯ', 'Expo'],
  ['ねこ', 'ネコ'],
  ['ぱん', 'ﾊﾟﾝ'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['οδος', 'ΟΔΌΣ'],
  ['joe\'s "shop"', 'Joe’s “Shop”'],
  ['❤', '❤\uFE0F'],
])('%s and %s fold to the same text', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test('a kana without a voicing mark is not a substring of the voiced kana', () => {
  expect(foldText('パン')).not.toContain(foldText('は'));
});

test('kanji, Hangul and SQL wildcards are unchanged', () => {
  expect(foldText('東京 고양이 100%_')).toBe('東京 고양이 100%_');
});

test('canonically equivalent texts fold to the same text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    }),
  );
});
