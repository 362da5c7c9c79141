import { range } from 'es-toolkit';
import fc from 'fast-check';

import { buildPlacement } from '../../test/builders';
import {
  aspectArbitrary,
  stickerSizeArbitrary,
  transformArbitrary,
} from '../../test/placementArbitraries';
import { addPlacements } from './addPlacements';

const GEOMETRY = { aspect: '3:4', stickerSizes: { sticker: { width: 100, height: 100 } } } as const;

function buildIdentities(count: number) {
  return range(count).map((index) => ({
    id: `new${index}`,
    boardId: 'board',
    stickerId: 'sticker',
  }));
}

test('the first sticker is centred, at scale 1, without filter or outline', () => {
  const [placement] = addPlacements([], buildIdentities(1), GEOMETRY);

  expect(placement).toMatchObject({
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    filter: 'none',
    outlineColor: null,
  });
});

test('a sticker goes to the uncovered part of the board', () => {
  const cover = buildPlacement({ x: 0.5, y: 0.375, scale: 3 });

  const [, placement] = addPlacements([cover], buildIdentities(1), GEOMETRY);

  expect(placement).toMatchObject({ x: 0.5, y: 0.875 });
});

test('stickers added together get distinct positions', () => {
  const placements = addPlacements([], buildIdentities(9), GEOMETRY);

  expect(new Set(placements.map(({ x, y }) => `${x},${y}`)).size).toBe(9);
});

test('a new sticker is above the existing ones', () => {
  const placements = addPlacements([buildPlacement({ z: 7 })], buildIdentities(2), GEOMETRY);

  expect(placements.map(({ z }) => z)).toEqual([7, 8, 9]);
});

test('stickers past the 200th are left out', () => {
  expect(addPlacements([], buildIdentities(201), GEOMETRY)).toHaveLength(200);
});

test('adding moves no other placement', () => {
  fc.assert(
    fc.property(
      fc.array(transformArbitrary),
      aspectArbitrary,
      stickerSizeArbitrary,
      (transforms, aspect, sticker) => {
        const existing = transforms.map((transform, z) => buildPlacement({ ...transform, z }));

        const result = addPlacements(existing, buildIdentities(2), {
          aspect,
          stickerSizes: { sticker },
        });

        expect(result.slice(0, -2)).toEqual(existing);
      },
    ),
  );
});
