import { addTags, normalizeTags, removeTags } from './tags';

test('normalizeTags trims tags and drops empty ones', () => {
  expect(normalizeTags([' cats ', '', '\u3000', 'food'])).toEqual(['cats', 'food']);
});

test('addTags keeps the existing spelling of an equal tag', () => {
  expect(addTags(['Café', 'ネコ'], ['cafe', 'ねこ', 'travel'])).toEqual(['Café', 'ネコ', 'travel']);
});

test('removeTags compares folded tags', () => {
  expect(removeTags(['Café', 'travel'], [' CAFE '])).toEqual(['travel']);
});
