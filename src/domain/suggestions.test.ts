import { buildSticker } from '../../test/builders';
import { listShops, listTags, suggestTerms } from './suggestions';

const buildShops = (shops: string[]) => listShops(shops.map((shop) => buildSticker({ shop })));

test('tags are merged by their folded form and listed most used first', () => {
  const stickers = [buildSticker({ tags: ['Travel', 'Café'] }), buildSticker({ tags: ['CAFE'] })];

  expect(listTags(stickers)).toEqual([
    { text: 'Café', key: 'cafe', stickerCount: 2 },
    { text: 'Travel', key: 'travel', stickerCount: 1 },
  ]);
});

test('shops are listed once each, in sticker order, without blanks', () => {
  const shops = buildShops(['Zine fair', '', 'Expo', ' ', 'expo']);

  expect(shops.map(({ text }) => text)).toEqual(['Zine fair', 'Expo']);
});

test('suggestions contain the typed text in any spelling', () => {
  expect(suggestTerms(buildShops(['Forest Café', 'Expo']), 'cafe', [])).toEqual(['Forest Café']);
});

test('suggestions leave out the excluded texts in any spelling', () => {
  expect(suggestTerms(buildShops(['Forest Café', 'Expo']), '', ['EXPO'])).toEqual(['Forest Café']);
});
