import { buildPlacement } from '../../test/builders';
import { reorderPlacement } from './stackingOrder';

const GEOMETRY = { aspect: '3:4', stickerSizes: { sticker: { width: 100, height: 100 } } } as const;
const PLACEMENTS = [
  buildPlacement({ id: 'a', z: 0 }),
  buildPlacement({ id: 'distant', z: 1, x: 0, y: 0 }),
  buildPlacement({ id: 'b', z: 5 }),
  buildPlacement({ id: 'c', z: 7 }),
];

test.each([
  ['a', 'forward', ['distant', 'b', 'a', 'c']],
  ['b', 'backward', ['b', 'a', 'distant', 'c']],
] as const)('%s moves %s past the nearest overlapping sticker', (id, direction, expectedIds) => {
  const result = reorderPlacement(PLACEMENTS, id, direction, GEOMETRY);

  expect(result.map((placement) => placement.id)).toEqual(expectedIds);
});

test.each([
  ['distant', ['a', 'b', 'c', 'distant']],
  ['c', ['a', 'distant', 'b', 'c']],
])('%s ends on top, since it overlaps nothing above it', (id, expectedIds) => {
  const result = reorderPlacement(PLACEMENTS, id, 'forward', GEOMETRY);

  expect(result.map((placement) => placement.id)).toEqual(expectedIds);
});

test('z stays ascending', () => {
  const result = reorderPlacement(PLACEMENTS, 'a', 'forward', GEOMETRY);

  expect(result.map((placement) => placement.z)).toEqual([0, 1, 5, 7]);
});
