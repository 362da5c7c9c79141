import { clamp, sortBy } from 'es-toolkit';

import { packBoxes } from './boxPacking';
import { MAX_PLACEMENT_COUNT, MIN_PLACEMENT_SCALE, type Placement } from './placement';
import { getFootprint, getUnitBoardSize, type BoardGeometry } from './placementFootprint';
import type { Size } from './placementGeometry';
import { createRandom } from './random';

/** In board widths. */
const BOARD_MARGIN = 0.025;
const MIN_TILT_DEGREES = 2;
const MAX_TILT_DEGREES = 10;
const MAX_ARRANGED_SCALE = 2.2;
/** The fraction of its box that a sticker fills. */
const BOX_FILL_RATIO = 0.98;
const SIZE_JITTER = 0.15;
const MAX_ELONGATION_BOOST = 1.5;

/**
 * Returns a scale that gives stickers of any aspect ratio about the same area, with some jitter.
 * The variation decreases with `placementCount`, which keeps the smallest above the minimum scale.
 */
function getRelativeScale({ width, height }: Size, placementCount: number, random: () => number) {
  const elongation = Math.max(width / height, height / width);
  const boost = Math.min(Math.sqrt(elongation), MAX_ELONGATION_BOOST);
  const jitter = 1 + (2 * random() - 1) * SIZE_JITTER;
  return (boost * jitter) ** (1 - (0.8 * placementCount) / MAX_PLACEMENT_COUNT);
}

function sampleTiltDegrees(random: () => number): number {
  const tilt = MIN_TILT_DEGREES + random() * (MAX_TILT_DEGREES - MIN_TILT_DEGREES);
  return random() < 0.5 ? -tilt : tilt;
}

/**
 * Scales, tilts and positions the unlocked placements so that they fill the board without
 * overlapping each other. Each `seed` gives another layout. The stacking order does not change.
 */
export function autoArrange(
  placements: Placement[],
  { aspect, stickerSizes }: BoardGeometry,
  seed: number,
): Placement[] {
  const random = createRandom(seed);
  const boardSize = getUnitBoardSize(aspect);
  const unlocked = placements.filter((placement) => !placement.locked);
  const candidates = unlocked.map((placement) => {
    const stickerSize = stickerSizes[placement.stickerId];
    const scale = getRelativeScale(stickerSize, unlocked.length, random);
    const tilted = { ...placement, scale, rotation: sampleTiltDegrees(random) };
    return { tilted, footprint: getFootprint(tilted, stickerSize, boardSize), sortKey: random() };
  });
  const shuffled = sortBy(candidates, ['sortKey']);

  const boxes = packBoxes(
    shuffled.map(({ footprint }) => footprint),
    { width: boardSize.width - 2 * BOARD_MARGIN, height: boardSize.height - 2 * BOARD_MARGIN },
    random,
  );

  const arranged = new Map(
    shuffled.map(({ tilted, footprint }, index) => {
      const box = boxes[index];
      const scale = tilted.scale * (box.width / footprint.width) * BOX_FILL_RATIO;
      const transform = {
        x: (BOARD_MARGIN + box.centerX) / boardSize.width,
        y: (BOARD_MARGIN + box.centerY) / boardSize.height,
        scale: clamp(scale, MIN_PLACEMENT_SCALE, MAX_ARRANGED_SCALE),
      };
      return [tilted.id, { ...tilted, ...transform }];
    }),
  );
  return placements.map((placement) => arranged.get(placement.id) ?? placement);
}
