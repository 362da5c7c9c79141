import fc from 'fast-check';

import { buildSticker } from '../../test/builders';
import type { Sticker } from './sticker';
import { createSearchIndex, parseSearchWords, searchStickers } from './stickerSearch';

function searchIds(stickers: Sticker[], query: string, tagKey: string | null = null): string[] {
  const criteria = { words: parseSearchWords(query), tagKey };
  return searchStickers(createSearchIndex(stickers), criteria).map(({ id }) => id);
}

function isFound(query: string, details: Partial<Sticker>): boolean {
  return searchIds([buildSticker(details)], query).length === 1;
}

test.each([
  ['cafe', 'Café'],
  ['ＥＸＰＯ', 'Expo'],
  ['ねこ', 'ネコ'],
  ['ネコ', 'ﾈｺ'],
  ['東京', '東京ビッグサイト'],
  ['100%', '100% cotton'],
  ['a_b', 'a_b'],
  ['(1', 'Fox (1st)'],
  ['🦊', 'My 🦊'],
])('%s finds %s', (query, name) => {
  expect(isFound(query, { name })).toBe(true);
});

test.each([
  ['はん', 'パン'],
  ['%', 'Fox'],
  ['F_x', 'Fox'],
  ['F.x', 'Fox'],
])('%s does not find %s', (query, name) => {
  expect(isFound(query, { name })).toBe(false);
});

test.each([{ name: 'Expo' }, { shop: 'Expo' }, { memo: 'Expo' }, { tags: ['Travel', 'Expo'] }])(
  'a word is found in %j',
  (details) => {
    expect(isFound('xp', details)).toBe(true);
  },
);

test('every word is required, in any field and order', () => {
  const stickers = [
    buildSticker({ id: 'both', name: 'Fox', shop: 'Kyoto' }),
    buildSticker({ id: 'one', name: 'Fox' }),
  ];

  expect(searchIds(stickers, 'kyoto\u3000fox')).toEqual(['both']);
});

test('a word does not match across two fields', () => {
  expect(isFound('foxkyoto', { name: 'Fox', shop: 'Kyoto' })).toBe(false);
});

test('a blank query returns every sticker in order', () => {
  const stickers = [buildSticker({ id: 'b' }), buildSticker({ id: 'a' })];

  expect(searchIds(stickers, '  ')).toEqual(['b', 'a']);
});

test('the tag filter matches a whole tag in any spelling', () => {
  const stickers = [
    buildSticker({ id: 'accented', tags: ['Café'] }),
    buildSticker({ id: 'longer', tags: ['Cafeteria'] }),
    buildSticker({ id: 'named', name: 'Cafe' }),
  ];

  expect(searchIds(stickers, '', 'cafe')).toEqual(['accented']);
});

test('an edited sticker is found by its new text only', () => {
  const sticker = buildSticker({ id: 'a', name: 'Fox' });
  createSearchIndex([sticker]);
  const editedStickers = [{ ...sticker, name: 'Owl' }];

  expect([searchIds(editedStickers, 'fox'), searchIds(editedStickers, 'owl')]).toEqual([[], ['a']]);
});

test('any memo is found by its own text', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (memo) => isFound(memo, { memo })));
});
