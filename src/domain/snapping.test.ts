import fc from 'fast-check';

import { transformArbitrary } from '../../test/placementArbitraries';
import { snapTransform } from './snapping';

const OPTIONS = {
  boardSizePt: { width: 300, height: 400 },
  snapsPosition: true,
  snapsRotation: true,
};
const TRANSFORM = { x: 0.2, y: 0.2, scale: 1, rotation: 45 };

test.each([
  [2.9, 0],
  [-2.9, 0],
  [3.1, 3.1],
  [88, 90],
  [-178, -180],
])('rotation %d snaps to %d', (rotation, expectedRotation) => {
  const { transform } = snapTransform({ ...TRANSFORM, rotation }, OPTIONS);

  expect(transform.rotation).toBe(expectedRotation);
});

test('each centre line snaps by itself', () => {
  expect(snapTransform({ ...TRANSFORM, x: 0.51 }, OPTIONS)).toEqual({
    transform: { x: 0.5, y: 0.2, scale: 1, rotation: 45 },
    guides: { isCenteredX: true, isCenteredY: false, isAtRightAngle: false },
  });
});

test('the snap distance is constant on screen, so zooming in allows finer positions', () => {
  const zoomedOptions = { ...OPTIONS, boardSizePt: { width: 1500, height: 2000 } };

  expect(snapTransform({ ...TRANSFORM, x: 0.51 }, zoomedOptions).transform.x).toBe(0.51);
});

test('snapping is idempotent', () => {
  fc.assert(
    fc.property(transformArbitrary, (transform) => {
      const snapped = snapTransform(transform, OPTIONS);

      expect(snapTransform(snapped.transform, OPTIONS)).toEqual(snapped);
    }),
  );
});
