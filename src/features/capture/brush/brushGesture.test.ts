import fc from 'fast-check';

import { projectToBoard } from '../../../domain/viewport';
import { addTouch, createIdleGesture, moveTouches, removeTouches } from './brushGesture';

const BRUSH = { mode: 'erase', diameterPt: 40 } as const;
const LIMITS = {
  stageSize: { width: 300, height: 300 },
  photoSize: { width: 1000, height: 1000 },
  minZoom: 0.25,
  maxZoom: 4,
};
const IDLE = createIdleGesture({ x: -100, y: -100, zoom: 0.5 });
const FIRST_TOUCH = { id: 0, x: 100, y: 150 };
const SECOND_TOUCH = { id: 1, x: 200, y: 150 };
const STROKING = addTouch(IDLE, FIRST_TOUCH, BRUSH);
const PINCHING = addTouch(STROKING, SECOND_TOUCH, BRUSH);

test('one finger draws a stroke in photo pixels', () => {
  const { stroke } = moveTouches(STROKING, [{ id: 0, x: 110, y: 160 }], LIMITS);

  expect(stroke).toEqual({
    mode: 'erase',
    radiusPx: 40,
    points: [
      { x: 400, y: 500 },
      { x: 420, y: 520 },
    ],
  });
});

test('a second finger cancels the stroke', () => {
  expect(PINCHING.stroke).toBeNull();
});

test('the finger that remains after a pinch pans instead of drawing', () => {
  const remaining = removeTouches(PINCHING, [SECOND_TOUCH]);

  const moved = moveTouches(remaining, [{ id: 0, x: 120, y: 150 }], LIMITS);

  expect(moved).toMatchObject({ stroke: null, viewport: { x: -80, y: -100, zoom: 0.5 } });
});

test('a pinch zooms about the midpoint of the fingers', () => {
  const spreadTouches = [
    { id: 0, x: 50, y: 150 },
    { id: 1, x: 250, y: 150 },
  ];

  expect(moveTouches(PINCHING, spreadTouches, LIMITS).viewport).toEqual({
    x: -350,
    y: -350,
    zoom: 1,
  });
});

test('no pinch moves the centre of the stage off the photo', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const touch = fc.record({ id: fc.constantFrom(0, 1), x: coordinate, y: coordinate });
  fc.assert(
    fc.property(fc.array(touch), (touches) => {
      const { viewport } = touches.reduce(
        (gesture, moved) => moveTouches(gesture, [moved], LIMITS),
        PINCHING,
      );

      const { x, y } = projectToBoard({ x: 150, y: 150 }, viewport);

      expect(Math.max(Math.abs(x - 500), Math.abs(y - 500))).toBeLessThan(500.001);
    }),
  );
});
