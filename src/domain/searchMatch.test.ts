import fc from 'fast-check';

import { buildSticker } from '../../test/builders';
import { findDetailMatch, findTextMatch } from './searchMatch';
import { parseSearchWords } from './stickerSearch';

test.each([
  ['expo', 'Pixel Expo 26', { before: 'Pixel ', match: 'Expo', after: ' 26' }],
  ['cafe', 'Le Cafe\u0301!', { before: 'Le ', match: 'Cafe\u0301', after: '!' }],
  ['nord', 'Straße Nord 1', { before: 'Straße ', match: 'Nord', after: ' 1' }],
  ['ぱん', 'ﾒﾛﾝﾊﾟﾝ屋', { before: 'ﾒﾛﾝ', match: 'ﾊﾟﾝ', after: '屋' }],
  ['👩', 'a👩‍🚀b', { before: 'a', match: '👩‍🚀', after: 'b' }],
])('%s is located in the original spelling of %s', (query, text, expected) => {
  expect(findTextMatch(text, parseSearchWords(query))).toEqual(expected);
});

test('text without any of the words has no match', () => {
  expect(findTextMatch('Fox', ['owl', 'cat'])).toBeNull();
});

test('the parts of a match join to the original text', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(anyText, anyText, (prefix, suffix) => {
      const text = `${prefix} Fox ${suffix}`;
      const { before, match, after } = findTextMatch(text, ['fox'])!;
      expect([before + match + after, match.toLowerCase()]).toEqual([text, 'fox']);
    }),
  );
});

test.each([
  ['shop', { shop: 'Expo', memo: 'Expo', tags: ['Expo'] }],
  ['memo', { memo: 'Expo', tags: ['Expo'] }],
  ['tag', { tags: ['Travel', 'Expo'] }],
])('the matching detail is the %s of %j', (field, details) => {
  expect(findDetailMatch(buildSticker(details), ['expo'])).toMatchObject({ field, match: 'Expo' });
});

test('a match in the name alone is not a detail match', () => {
  expect(findDetailMatch(buildSticker({ name: 'Expo' }), ['expo'])).toBeNull();
});
