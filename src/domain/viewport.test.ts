import fc from 'fast-check';

import { createDoubleArbitrary, screenPointArbitrary } from '../../test/placementArbitraries';
import { createBoardLayout, fitViewport, projectToScreen, zoomViewport } from './viewport';

const STAGE = { x: 10, y: 100, width: 300, height: 400 };
const LAYOUT = createBoardLayout(STAGE, 3 / 4);

test('at zoom 1 a board is centred on the stage', () => {
  const layout = createBoardLayout(STAGE, 1);

  const viewport = zoomViewport({ x: 0, y: 0 }, { x: 999, y: 999 }, 1, layout);

  expect(viewport).toEqual({ x: 10, y: 150, zoom: 1 });
});

test.each([
  [0.2, 1],
  [9, 5],
])('zoom %d is limited to %d', (zoom, expectedZoom) => {
  expect(zoomViewport({ x: 0, y: 0 }, { x: 0, y: 0 }, zoom, LAYOUT).zoom).toBe(expectedZoom);
});

test('zooming keeps the board point at the screen point', () => {
  const viewport = zoomViewport({ x: 100, y: 100 }, { x: 110, y: 200 }, 3, LAYOUT);

  expect(projectToScreen({ x: 100, y: 100 }, viewport)).toEqual({ x: 110, y: 200 });
});

test('no pan or zoom uncovers the stage', () => {
  fc.assert(
    fc.property(
      screenPointArbitrary,
      screenPointArbitrary,
      createDoubleArbitrary(0, 10),
      (boardPoint, screenPoint, zoom) => {
        const viewport = zoomViewport(boardPoint, screenPoint, zoom, LAYOUT);

        const bottomRight = projectToScreen({ x: 300, y: 400 }, viewport);
        expect(viewport.x).toBeLessThanOrEqual(10);
        expect(viewport.y).toBeLessThanOrEqual(100);
        expect(bottomRight.x).toBeGreaterThan(309.999);
        expect(bottomRight.y).toBeGreaterThan(499.999);
      },
    ),
  );
});

test('fitViewport centres a board rectangle at the largest size that fits', () => {
  const viewport = fitViewport({ x: 50, y: 50, width: 100, height: 50 }, STAGE);

  expect(viewport).toEqual({ x: -140, y: 75, zoom: 3 });
});
