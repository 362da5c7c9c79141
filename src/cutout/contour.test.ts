import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  getNormals,
  getSignedArea,
  getWindingNumber,
  movePoint,
  removeLoops,
  resampleContour,
  smoothContour,
} from './contour';

const circles = fc
  .record({
    x: fc.integer({ min: -500, max: 4000 }),
    y: fc.integer({ min: -500, max: 4000 }),
    radius: fc.integer({ min: 20, max: 1500 }),
  })
  .map((circle) => ({
    ...circle,
    contour: range(120).map((index) => ({
      x: circle.x + circle.radius * Math.cos((index * Math.PI) / 60),
      y: circle.y + circle.radius * Math.sin((index * Math.PI) / 60),
    })),
  }));

test('reversing a contour negates its area', () => {
  fc.assert(
    fc.property(circles, ({ contour }) => {
      expect(getSignedArea([...contour].reverse())).toBeCloseTo(-getSignedArea(contour));
    }),
  );
});

test('resampling spaces the points equally', () => {
  fc.assert(
    fc.property(circles, fc.integer({ min: 3, max: 30 }), ({ contour, radius }, divisor) => {
      const points = resampleContour(contour, radius / divisor);

      const gaps = points.map(({ x, y }, index) => {
        const next = points[(index + 1) % points.length];
        return Math.hypot(next.x - x, next.y - y);
      });
      expect(Math.max(...gaps) / Math.min(...gaps)).toBeLessThan(1.01);
    }),
  );
});

test('smoothing keeps the area', () => {
  fc.assert(
    fc.property(circles, ({ contour }) => {
      expect(getSignedArea(smoothContour(contour, 10)) / getSignedArea(contour)).toBeCloseTo(1, 3);
    }),
  );
});

test('normals point out of an outer contour', () => {
  fc.assert(
    fc.property(circles, fc.nat(119), ({ contour }, index) => {
      const normal = getNormals(contour, 2)[index];

      expect(getWindingNumber(contour, movePoint(contour[index], normal, 1))).toBe(0);
      expect(getWindingNumber(contour, movePoint(contour[index], normal, -1))).toBe(1);
    }),
  );
});

test('removeLoops keeps a contour that does not cross itself', () => {
  fc.assert(
    fc.property(circles, ({ contour }) => {
      expect(removeLoops(contour, 24)).toEqual(contour);
    }),
  );
});

test('removeLoops drops the points between two crossing segments', () => {
  const loop = [
    { x: 60, y: -10 },
    { x: 40, y: -10 },
  ];
  const before = [
    { x: 0, y: 0 },
    { x: 40, y: 5 },
  ];
  const after = [
    { x: 60, y: 5 },
    { x: 100, y: 0 },
    { x: 100, y: 100 },
    { x: 0, y: 100 },
  ];

  expect(removeLoops([...before, ...loop, ...after], 24)).toEqual([...before, ...after]);
});
