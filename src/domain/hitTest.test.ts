import fc from 'fast-check';

import { doubleBetween } from '../../test/placementArbitraries';
import { findTopmostIndex, isOpaqueNear } from './hitTest';
import { toBoardPoint } from './placementGeometry';

const FRAME = { centerX: 0, centerY: 0, width: 90, height: 90, rotation: 0 };
const RING_MASK = {
  width: 3,
  height: 3,
  alpha: new Uint8Array([255, 255, 255, 255, 0, 255, 255, 255, 255]),
};
const RING = { frame: FRAME, outlineWidth: 0, mask: RING_MASK };
const SQUARE = { frame: FRAME, outlineWidth: 0, mask: null };

test('the topmost opaque sticker is hit', () => {
  expect(findTopmostIndex([SQUARE, RING], { x: 30, y: 0 }, 3)).toBe(1);
});

test('a tap in a hole reaches the sticker beneath', () => {
  expect(findTopmostIndex([SQUARE, RING], { x: 0, y: 0 }, 3)).toBe(0);
});

test.each([
  [47, true],
  [49, false],
])('with a tolerance of 3, x = %d beside an edge at 45 is a hit: %s', (x, expectedIsHit) => {
  expect(isOpaqueNear(RING, { x, y: 0 }, 3)).toBe(expectedIsHit);
});

test('the outline counts as opaque', () => {
  expect(isOpaqueNear({ ...RING, outlineWidth: 10 }, { x: 54, y: 0 }, 0)).toBe(true);
});

test('the hit region rotates with the sticker', () => {
  const leftHalfMask = { width: 2, height: 1, alpha: new Uint8Array([255, 0]) };
  fc.assert(
    fc.property(doubleBetween(-180, 180), (rotation) => {
      const target = { frame: { ...FRAME, rotation }, outlineWidth: 0, mask: leftHalfMask };

      expect(isOpaqueNear(target, toBoardPoint({ x: 0.25, y: 0.5 }, target.frame), 3)).toBe(true);
      expect(isOpaqueNear(target, toBoardPoint({ x: 0.75, y: 0.5 }, target.frame), 3)).toBe(false);
    }),
  );
});
