import { buildSticker } from '../../test/builders';
import { sortStickers } from './stickerSort';

function sortNames(names: string[]): string[] {
  const stickers = names.map((name) => buildSticker({ name }));
  return sortStickers(stickers, 'name').map(({ name }) => name);
}

test('names sort without regard to case, accents or kana script', () => {
  expect(sortNames(['ネコ', 'Zebra', 'いぬ', 'Éclair', 'はな', 'apple'])).toEqual([
    'apple',
    'Éclair',
    'Zebra',
    'いぬ',
    'ネコ',
    'はな',
  ]);
});

test('numbers in names sort by value', () => {
  expect(sortNames(['No. 10', 'No. 2'])).toEqual(['No. 2', 'No. 10']);
});

test('unnamed stickers sort last', () => {
  expect(sortNames(['', 'Fox'])).toEqual(['Fox', '']);
});

test('the latest acquisition sorts first and undated stickers last', () => {
  const stickers = [null, '2025-12-31', '2026-01-01'].map((acquiredOn) =>
    buildSticker({ acquiredOn }),
  );

  const dates = sortStickers(stickers, 'acquiredOn').map(({ acquiredOn }) => acquiredOn);

  expect(dates).toEqual(['2026-01-01', '2025-12-31', null]);
});

test('stickers acquired on the same day keep their order', () => {
  const stickers = ['b', 'c', 'a'].map((id) => buildSticker({ id, acquiredOn: '2026-01-01' }));

  expect(sortStickers(stickers, 'acquiredOn').map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});
