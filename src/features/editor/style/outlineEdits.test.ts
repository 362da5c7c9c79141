import { PLAIN_STYLE, type StickerStyle } from '../../../domain/stickerStyle';
import { setOutlineColor, setOutlineWidth } from './outlineEdits';

const outlined: StickerStyle = { filter: 'neon', outlineColor: '#1A1A1A', outlineWidth: 8 };

test('a first colour gets the thin preset', () => {
  expect(setOutlineColor(PLAIN_STYLE, '#FF8FB8').outlineWidth).toBe(4);
});

test('another colour keeps the width', () => {
  expect(setOutlineColor(outlined, '#FF8FB8').outlineWidth).toBe(8);
});

test('no colour removes the outline and keeps the filter', () => {
  expect(setOutlineColor(outlined, null)).toEqual({ ...PLAIN_STYLE, filter: 'neon' });
});

test('a first width gets a white outline', () => {
  expect(setOutlineWidth(PLAIN_STYLE, 8).outlineColor).toBe('#FFFFFF');
});
