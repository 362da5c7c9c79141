import { range, sumBy } from 'es-toolkit';

import { buildPlacement, buildSticker } from '../../test/builders';
import { DEFAULT_BACKGROUND } from '../domain/background';
import type { Placement } from '../domain/placement';
import { planStickerJobs, type SceneRequest } from './scenePlan';

const MAX_BYTES = 120 * 2 ** 20;

/** Each placement has a sticker of its own. */
function planEdgesPx(
  placements: Partial<Placement>[],
  { storedEdgePx = 2048, viewport = undefined as SceneRequest['viewport'] } = {},
) {
  const stickers = placements.map((_, index) =>
    buildSticker({ id: `${index}`, width: storedEdgePx, height: storedEdgePx }),
  );
  const request: SceneRequest = {
    aspect: '3:4',
    content: {
      background: DEFAULT_BACKGROUND,
      placements: placements.map((overrides, index) =>
        buildPlacement({ id: `${index}`, stickerId: `${index}`, ...overrides }),
      ),
    },
    stickersById: new Map(stickers.map((sticker) => [sticker.id, sticker])),
    boardWidthPx: 1080,
    viewport,
  };
  return [...planStickerJobs(request, MAX_BYTES).values()].map(({ options }) => options.edgePx);
}

test('chooses the smallest size class that covers the size on screen', () => {
  expect(planEdgesPx([{ scale: 0.1 }, { scale: 1 }, { scale: 2 }])).toEqual([96, 384, 768]);
});

test('never exceeds the stored resolution', () => {
  expect(planEdgesPx([{ scale: 5 }], { storedEdgePx: 660 })).toEqual([660]);
});

test('zooming sharpens only the visible placements', () => {
  const viewport = { zoom: 4, visibleRect: { x: 0, y: 0, width: 0.25, height: 0.25 } };

  expect(
    planEdgesPx(
      [
        { x: 0.1, y: 0.1 },
        { x: 0.9, y: 0.9 },
      ],
      { viewport },
    ),
  ).toEqual([1536, 384]);
});

test('leaves out a placement whose sticker was deleted', () => {
  expect(planEdgesPx([{ stickerId: 'deleted' }])).toEqual([]);
});

test('200 large placements of 2048 px stickers fit the byte limit', () => {
  const edgesPx = planEdgesPx(range(200).map(() => ({ scale: 5 })));

  expect(edgesPx).toHaveLength(200);
  expect(sumBy(edgesPx, (edgePx) => 4 * edgePx ** 2)).toBeLessThan(MAX_BYTES);
});
