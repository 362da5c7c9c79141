import fc from 'fast-check';

import { toSafeFileName } from './fileName';

test.each([
  ['Cedar Ridge badge', 'Cedar-Ridge-badge'],
  ['京都のネコ', '京都のネコ'],
  ['Cafe\u0301', 'Café'],
  ['../50% off? #1\n', '50-off-1'],
  ['❤\uFE0F', 'fallback'],
  ['', 'fallback'],
])('%j becomes %s', (text, expected) => {
  expect(toSafeFileName(text, 'fallback')).toBe(expected);
});

test('any text gives a name that file systems and URIs accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (text) => {
      const name = toSafeFileName(text, 'fallback');
      expect(name).toMatch(/^[^\s./\\:*?"<>|%#]+$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
    }),
  );
});
