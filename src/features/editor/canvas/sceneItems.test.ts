import { buildPlacement } from '../../../../test/builders';
import type { Placement } from '../../../domain/placement';
import type { StyledSticker } from '../../../rendering/styledSticker';
import { computeSceneItems } from './sceneItems';

function buildScene(...placements: Partial<Placement>[]) {
  return { placements: placements.map(buildPlacement), stickers: { a: {} as StyledSticker } };
}

test('a transformed sticker moves, rotating in the shorter direction', () => {
  const start = buildScene({ id: 'a', x: 0, rotation: 170 });
  const end = buildScene({ id: 'a', x: 1, rotation: -170 });

  expect(computeSceneItems(start, end, 0.5, false)).toMatchObject([
    { transform: { x: 0.5, rotation: 180 } },
  ]);
});

test('with Reduce Motion, a transformed sticker cross-fades', () => {
  const items = computeSceneItems(
    buildScene({ id: 'a', x: 0 }),
    buildScene({ id: 'a', x: 1 }),
    0.25,
    true,
  );

  expect(items).toMatchObject([
    { transform: { x: 1 }, opacity: 0.25 },
    { transform: { x: 0 }, opacity: 0.75 },
  ]);
});

test('a removed sticker lifts and fades', () => {
  expect(computeSceneItems(buildScene({ id: 'a' }), buildScene(), 0.5, false)).toMatchObject([
    { id: 'a', lift: 1.5, opacity: 0.75 },
  ]);
});

test('a removed sticker is gone when the transition ends', () => {
  expect(computeSceneItems(buildScene({ id: 'a' }), buildScene(), 1, false)).toEqual([]);
});

test('a placement without an image is left out', () => {
  expect(computeSceneItems(buildScene(), buildScene({ id: 'loading' }), 1, false)).toEqual([]);
});
