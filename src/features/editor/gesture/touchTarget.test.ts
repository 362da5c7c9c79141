import fc from 'fast-check';

import { buildPlacement } from '../../../../test/builders';
import { createDoubleArbitrary } from '../../../../test/placementArbitraries';
import type { Placement } from '../../../domain/placement';
import { rotateVector } from '../../../domain/placementGeometry';
import { createBoardLayout } from '../../../domain/viewport';
import type { HitMask } from '../../../rendering/hitMask';
import { findTouchTarget } from './touchTarget';

const MASK_EDGE = 100;

function buildMask(isOpaque: (x: number, y: number) => boolean): HitMask {
  const alpha = Uint8Array.from({ length: MASK_EDGE ** 2 }, (_, index) =>
    isOpaque((index % MASK_EDGE) - 50, Math.floor(index / MASK_EDGE) - 50) ? 255 : 0,
  );
  const bounds = { x: -50, y: -50, width: 100, height: 100 };
  return { alpha, columnCount: MASK_EDGE, rowCount: MASK_EDGE, bounds };
}

const STICKERS = {
  square: { hitMask: buildMask(() => true) },
  ring: { hitMask: buildMask((x, y) => Math.hypot(x, y) > 25) },
  leftHalf: { hitMask: buildMask((x) => x < 0) },
};

/** The stickers are 100 pt wide on a 300 × 400 board, and by default centred at (150, 200). */
function findIdAt(x: number, y: number, placements: Partial<Placement>[]) {
  const context = {
    layout: createBoardLayout({ x: 0, y: 0, width: 300, height: 400 }, 3 / 4),
    viewport: { x: 0, y: 0, zoom: 1 },
    placements: placements.map((overrides) => ({
      ...buildPlacement(overrides),
      stickerSize: { width: 100, height: 100 },
    })),
    stickers: STICKERS,
    selectedId: null,
  };
  return findTouchTarget({ x, y }, context)?.placement.id;
}

test('the topmost opaque sticker is hit', () => {
  expect(findIdAt(190, 200, [{ id: 'square' }, { id: 'ring' }])).toBe('ring');
});

test('a tap in a hole selects the sticker beneath', () => {
  expect(findIdAt(150, 200, [{ id: 'square' }, { id: 'ring' }])).toBe('square');
});

test('a sticker under the finger wins over a nearby one above it', () => {
  expect(findIdAt(158, 200, [{ id: 'square' }, { id: 'leftHalf' }])).toBe('square');
});

test.each([
  [208, 'square'],
  [220, undefined],
])('x = %d beside an edge at 200 hits %s', (x, expectedId) => {
  expect(findIdAt(x, 200, [{ id: 'square' }])).toBe(expectedId);
});

test('the part of a sticker that overhangs the board is not hit', () => {
  expect(findIdAt(320, 200, [{ id: 'square', x: 1 }])).toBeUndefined();
});

test('a sticker without an image is hit within its frame', () => {
  expect(findIdAt(150, 200, [{ id: 'loading' }])).toBe('loading');
});

test('the hit region rotates with the sticker', () => {
  fc.assert(
    fc.property(createDoubleArbitrary(-180, 180), (rotation) => {
      const { x, y } = rotateVector({ x: 25, y: 0 }, rotation);

      expect(findIdAt(150 - x, 200 - y, [{ id: 'leftHalf', rotation }])).toBe('leftHalf');
      expect(findIdAt(150 + x, 200 + y, [{ id: 'leftHalf', rotation }])).toBeUndefined();
    }),
  );
});
