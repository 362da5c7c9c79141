import fc from 'fast-check';

import { buildPlacement } from '../../../../test/builders';
import { screenPointArbitrary } from '../../../../test/placementArbitraries';
import { addTouch, moveTouches, removeTouches, type BoardGesture } from './boardGesture';
import type { Placement } from '../../../domain/placement';
import type { TouchContext } from './touchTarget';
import { createBoardLayout } from '../../../domain/viewport';

/** A 300 × 400 board at the screen's origin, with a 100 pt sticker centred at (90, 120). */
function buildContext(overrides: Partial<TouchContext> = {}, placement: Partial<Placement> = {}) {
  const stickerSize = { width: 100, height: 100 };
  return {
    layout: createBoardLayout({ x: 0, y: 0, width: 300, height: 400 }, 3 / 4),
    viewport: { x: 0, y: 0, zoom: 1 },
    placements: [{ ...buildPlacement({ id: 'a', x: 0.3, y: 0.3, ...placement }), stickerSize }],
    stickers: {},
    selectedId: null,
    ...overrides,
  };
}

function toTouches(points: number[][]) {
  return points.map(([x, y], id) => ({ id, x, y }));
}

function performGesture(context: TouchContext, startPoints: number[][], endPoints: number[][]) {
  let gesture: BoardGesture | null = null;
  for (const touch of toTouches(startPoints)) gesture = addTouch(gesture, touch, context);
  return moveTouches(gesture!, toTouches(endPoints), context);
}

function matchTransform(x: number, y: number, scale: number, rotation: number) {
  const transform = {
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    scale: expect.closeTo(scale),
    rotation: expect.closeTo(rotation),
  };
  return { kind: 'placement', transform };
}

const SELECTED = buildContext({ selectedId: 'a' });

describe('one finger', () => {
  test('drags an unselected sticker', () => {
    const gesture = performGesture(buildContext(), [[90, 120]], [[120, 160]]);

    expect(gesture).toMatchObject(matchTransform(0.4, 0.4, 1, 0));
  });

  test('snaps a sticker to the centre line', () => {
    const gesture = performGesture(buildContext(), [[90, 120]], [[147, 120]]);

    expect(gesture).toMatchObject({ transform: { x: 0.5 }, guides: { isCenteredX: true } });
  });

  test('that moves less than the slop is a tap', () => {
    const gesture = performGesture(buildContext(), [[90, 120]], [[93, 120]]);

    expect(gesture).toMatchObject({ isTap: true, transform: { x: 0.3 } });
  });

  test('moves a sticker half as far at zoom 2', () => {
    const context = buildContext({ viewport: { x: 0, y: 0, zoom: 2 } });

    const gesture = performGesture(context, [[180, 240]], [[240, 320]]);

    expect(gesture).toMatchObject(matchTransform(0.4, 0.4, 1, 0));
  });

  test('keeps a slight tilt while dragging', () => {
    const gesture = performGesture(buildContext({}, { rotation: 2 }), [[90, 120]], [[120, 160]]);

    expect(gesture).toMatchObject({ transform: { rotation: 2 } });
  });

  test('does not move a locked sticker', () => {
    const gesture = performGesture(buildContext({}, { locked: true }), [[90, 120]], [[120, 160]]);

    expect(gesture).toMatchObject({ kind: 'locked', placementId: 'a' });
  });

  test('pans a zoomed board outside the stickers', () => {
    const context = buildContext({ viewport: { x: -300, y: -400, zoom: 2 } });

    const gesture = performGesture(context, [[200, 200]], [[230, 240]]);

    expect(gesture).toMatchObject({ viewport: { x: -270, y: -360, zoom: 2 } });
  });
});

describe('handles', () => {
  test('the top right one only rotates', () => {
    const gesture = performGesture(SELECTED, [[142, 68]], [[190, 220]]);

    expect(gesture).toMatchObject(matchTransform(0.3, 0.3, 1, 90));
  });

  test('the bottom right one only scales', () => {
    const gesture = performGesture(SELECTED, [[142, 172]], [[194, 16]]);

    expect(gesture).toMatchObject(matchTransform(0.3, 0.3, 2, 0));
  });

  test('the bottom left one only moves', () => {
    const gesture = performGesture(SELECTED, [[25, 185]], [[55, 225]]);

    expect(gesture).toMatchObject(matchTransform(0.4, 0.4, 1, 0));
  });

  test('those of a sticker larger than the stage stay on the stage', () => {
    const context = buildContext({ selectedId: 'a' }, { x: 0.5, y: 0.5, scale: 5 });

    const gesture = performGesture(context, [[289, 389]], [[250, 350]]);

    expect(gesture).toMatchObject({ handle: 'scale' });
  });
});

// prettier-ignore
describe('two fingers', () => {
  test('rotate and scale the selected sticker', () => {
    const gesture = performGesture(SELECTED, [[70, 120], [110, 120]], [[90, 80], [90, 160]]);

    expect(gesture).toMatchObject(matchTransform(0.3, 0.3, 2, 90));
  });

  test('zoom the board if they start on an unselected sticker', () => {
    const gesture = performGesture(buildContext(), [[70, 120], [110, 120]], [[50, 120], [130, 120]]);

    expect(gesture).toMatchObject({ viewport: { x: -90, y: -120, zoom: 2 } });
  });

  test('zoom the board if they start beside the selected sticker', () => {
    const gesture = performGesture(SELECTED, [[180, 300], [220, 300]], [[160, 300], [240, 300]]);

    expect(gesture).toMatchObject({ viewport: { zoom: 2 } });
  });

  test('continue as a drag, without a jump, when one is lifted', () => {
    const pinch = performGesture(SELECTED, [[70, 120], [110, 120]], [[50, 120], [130, 120]]);

    const drag = removeTouches(pinch, [{ id: 0, x: 50, y: 120 }]);
    const gesture = moveTouches(drag!, [{ id: 1, x: 160, y: 120 }], SELECTED);

    expect(gesture).toMatchObject(matchTransform(0.4, 0.3, 2, 0));
  });
});

test('no gesture moves the centre off the board or the scale out of range', () => {
  fc.assert(
    fc.property(fc.array(screenPointArbitrary, { minLength: 3, maxLength: 3 }), (points) => {
      const [second, ...endPoints] = points.map(({ x, y }) => [x, y]);

      const gesture = performGesture(SELECTED, [[90, 120], second], endPoints);

      if (gesture.kind !== 'placement') return false;
      const { x, y, scale } = gesture.transform;
      return x >= 0 && x <= 1 && y >= 0 && y <= 1 && scale >= 0.1 && scale <= 5;
    }),
  );
});
