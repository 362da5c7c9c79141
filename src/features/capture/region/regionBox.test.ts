import fc from 'fast-check';

import { dragBox } from './regionBox';

const LIMITS = { photoSize: { width: 1000, height: 800 }, scale: 0.5 };
const BOX = { x: 200, y: 200, width: 400, height: 300 };

test.each([
  ['inside moves the box', [400, 350], [450, 330], [250, 180, 400, 300]],
  ['inside stops at the border of the photo', [400, 350], [0, 350], [0, 200, 400, 300]],
  ['a corner moves two edges', [610, 510], [710, 560], [200, 200, 500, 350]],
  ['an edge moves only that edge', [200, 350], [100, 400], [100, 200, 500, 300]],
  ['an edge past the opposite edge flips the box', [200, 350], [700, 350], [600, 200, 100, 300]],
  ['outside draws a new box', [900, 700], [700, 600], [700, 600, 200, 100]],
])('a drag from %s', (_name, [startX, startY], [endX, endY], [x, y, width, height]) => {
  const box = dragBox(BOX, { x: startX, y: startY }, { x: endX, y: endY }, LIMITS);

  expect(box).toEqual({ x, y, width, height });
});

test('any drag leaves a box of at least 24 pt inside the photo', () => {
  const coordinate = fc.integer({ min: -200, max: 1200 });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(point, point, (start, end) => {
      const { x, y, width, height } = dragBox(BOX, start, end, LIMITS);

      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      expect(Math.min(x, y, 1000 - x - width, 800 - y - height)).toBeGreaterThanOrEqual(0);
    }),
  );
});
