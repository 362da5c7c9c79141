import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildLogitMap } from '../../test/cutoutHelpers';
import { findComponents } from './components';
import { getSignedArea, getWindingNumber } from './contour';
import { getPointBounds } from './rect';
import { traceContours } from './logitMap';

const maps = fc
  .array(fc.stringMatching(/^[#.]{7}$/), { minLength: 1, maxLength: 7 })
  .map(buildLogitMap);

test('the contours enclose exactly the subject cells', () => {
  fc.assert(
    fc.property(maps, (map) => {
      const contours = traceContours(map);

      const windingNumbers = [...map.logits].map((_, index) => {
        const center = { x: (index % 7) * 10 + 5, y: Math.floor(index / 7) * 10 + 5 };
        return sumBy(contours, (contour) => getWindingNumber(contour, center));
      });
      expect(windingNumbers).toEqual([...map.logits].map((logit) => (logit > 0 ? 1 : 0)));
    }),
  );
});

test('each component has one outer contour', () => {
  fc.assert(
    fc.property(maps, (map) => {
      const outerContours = traceContours(map).filter((contour) => getSignedArea(contour) > 0);

      expect(outerContours).toHaveLength(findComponents(map, 'subject').length);
    }),
  );
});

test('a contour lies at the interpolated zero between two cells', () => {
  const map = { ...buildLogitMap(['#.']), logits: Float32Array.from([1, -3]) };

  expect(getPointBounds(traceContours(map)[0])).toEqual({ x: 0, y: 0, width: 7.5, height: 10 });
});
