import fc from 'fast-check';

import { BOARD_ASPECTS } from '../src/domain/board';
import { MAX_PLACEMENT_SCALE, MIN_PLACEMENT_SCALE } from '../src/domain/placement';

export function createDoubleArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

export const aspectArbitrary = fc.constantFrom(...BOARD_ASPECTS);

export const stickerSizeArbitrary = fc.record({
  width: fc.integer({ min: 17, max: 2048 }),
  height: fc.integer({ min: 17, max: 2048 }),
});

export const transformArbitrary = fc.record({
  x: createDoubleArbitrary(0, 1),
  y: createDoubleArbitrary(0, 1),
  scale: createDoubleArbitrary(MIN_PLACEMENT_SCALE, MAX_PLACEMENT_SCALE),
  rotation: createDoubleArbitrary(-180, 179),
});

export const screenPointArbitrary = fc.record({
  x: fc.integer({ min: -100, max: 500 }),
  y: fc.integer({ min: -100, max: 900 }),
});
