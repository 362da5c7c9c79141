import { assert, property, uuid } from 'fast-check';

import { formatAppLink, parseAppLink } from './appLink';

test.each([
  ['stickerboard://widget', { kind: 'widget' }],
  ['stickerboard://board/0b1c-42', { kind: 'board', boardId: '0b1c-42' }],
])('parses %s', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});

test.each([
  'stickerboard://',
  'stickerboard://board/',
  'stickerboard://board/a/b',
  'stickerboard://board/%',
  'stickerboard://expo-development-client/?url=localhost',
  'file:///board/a',
])('ignores %s', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

test('a board link round-trips', () => {
  assert(
    property(uuid(), (boardId) => {
      const link = { kind: 'board', boardId } as const;
      expect(parseAppLink(formatAppLink(link))).toEqual(link);
    }),
  );
});
