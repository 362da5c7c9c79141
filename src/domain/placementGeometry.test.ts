import fc from 'fast-check';

import {
  screenPointArbitrary,
  stickerSizeArbitrary,
  transformArbitrary,
} from '../../test/placementArbitraries';
import { getPlacementFrame, toBoardPoint, toStickerPoint } from './placementGeometry';

const BOARD_SIZE = { width: 300, height: 400 };

test('at scale 1 the long edge is one third of the board width', () => {
  const transform = { x: 0.25, y: 0.5, scale: 1, rotation: 0 };

  const frame = getPlacementFrame(transform, { width: 512, height: 1024 }, BOARD_SIZE);

  expect(frame).toEqual({ centerX: 75, centerY: 200, width: 50, height: 100, rotation: 0 });
});

test('a positive rotation is clockwise', () => {
  const frame = { centerX: 0, centerY: 0, width: 100, height: 100, rotation: 90 };

  const topCenter = toBoardPoint({ x: 0.5, y: 0 }, frame);

  expect(topCenter).toEqual({ x: expect.closeTo(50), y: expect.closeTo(0) });
});

test('toBoardPoint inverts toStickerPoint', () => {
  fc.assert(
    fc.property(
      transformArbitrary,
      stickerSizeArbitrary,
      screenPointArbitrary,
      (transform, stickerSize, point) => {
        const frame = getPlacementFrame(transform, stickerSize, BOARD_SIZE);

        const result = toBoardPoint(toStickerPoint(point, frame), frame);

        expect(result).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) });
      },
    ),
  );
});
