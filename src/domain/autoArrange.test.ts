import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildPlacement } from '../../test/builders';
import { aspectArbitrary, stickerSizeArbitrary } from '../../test/placementArbitraries';
import { autoArrange } from './autoArrange';
import { doBoxesOverlap, getFootprint, getUnitBoardSize } from './placementFootprint';

const RUNS = { numRuns: 40 };
const GEOMETRY = { aspect: '3:4', stickerSizes: { sticker: { width: 100, height: 80 } } } as const;

const stickerArbitrary = fc.record({
  size: stickerSizeArbitrary,
  outlineWidth: fc.constantFrom(0, 4, 12),
});

/** Yields the result of arranging 1 to 200 stickers of any shape and outline. */
const arrangementArbitrary = fc
  .tuple(
    fc.oneof(
      fc.array(stickerArbitrary, { minLength: 1 }),
      fc.array(stickerArbitrary, { minLength: 1, maxLength: 200, size: 'max' }),
      fc.array(stickerArbitrary, { minLength: 200, maxLength: 200 }),
    ),
    aspectArbitrary,
    fc.nat(),
  )
  .map(([stickers, aspect, seed]) => {
    const stickerSizes = Object.fromEntries(stickers.map(({ size }, index) => [index, size]));
    const original = stickers.map(({ outlineWidth }, z) =>
      buildPlacement({ id: `${z}`, stickerId: `${z}`, z, outlineColor: '#FFFFFF', outlineWidth }),
    );
    const placements = autoArrange(original, { aspect, stickerSizes }, seed);
    const boardSize = getUnitBoardSize(aspect);
    const footprints = placements.map((placement) =>
      getFootprint(placement, stickerSizes[placement.stickerId], boardSize),
    );
    return { placements, footprints, boardSize };
  });

function buildPlacements(count: number) {
  return range(count).map((z) => buildPlacement({ id: `${z}`, z }));
}

test('no two stickers overlap', () => {
  fc.assert(
    fc.property(arrangementArbitrary, ({ footprints }) =>
      footprints.every((box, index) =>
        footprints.slice(0, index).every((other) => !doBoxesOverlap(box, other)),
      ),
    ),
    RUNS,
  );
});

test('every sticker is wholly on the board', () => {
  fc.assert(
    fc.property(arrangementArbitrary, ({ footprints, boardSize }) =>
      footprints.every(
        ({ centerX, centerY, width, height }) =>
          Math.min(centerX, boardSize.width - centerX) >= width / 2 &&
          Math.min(centerY, boardSize.height - centerY) >= height / 2,
      ),
    ),
    RUNS,
  );
});

test('every sticker is slightly tilted and at least at scale 0.1', () => {
  fc.assert(
    fc.property(arrangementArbitrary, ({ placements }) =>
      placements.every(
        ({ rotation, scale }) => rotation !== 0 && Math.abs(rotation) <= 10 && scale >= 0.1,
      ),
    ),
    RUNS,
  );
});

test('the stickers fill most of the board', () => {
  const boardSize = getUnitBoardSize('3:4');

  const placements = autoArrange(buildPlacements(20), GEOMETRY, 1);

  const coveredArea = sumBy(placements, (placement) => {
    const { width, height } = getFootprint(placement, GEOMETRY.stickerSizes.sticker, boardSize);
    return width * height;
  });
  expect(coveredArea / boardSize.height).toBeGreaterThan(0.6);
});

test('a locked sticker is unchanged', () => {
  const locked = buildPlacement({ id: 'locked', z: 9, locked: true });

  expect(autoArrange([...buildPlacements(3), locked], GEOMETRY, 1)[3]).toBe(locked);
});

test('a board without unlocked stickers is unchanged', () => {
  const placements = [buildPlacement({ locked: true })];

  expect(autoArrange(placements, GEOMETRY, 1)).toEqual(placements);
});

test('each seed gives another layout', () => {
  const placements = buildPlacements(5);

  expect(autoArrange(placements, GEOMETRY, 1)).not.toEqual(autoArrange(placements, GEOMETRY, 2));
});
