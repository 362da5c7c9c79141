import { range } from 'es-toolkit';

import { findSmoothPath } from './smoothPath';

/** Returns one row of five candidates per entry of `peaks`, with a score of 3 at that index. */
const buildScores = (peaks: number[]) =>
  peaks.map((peak) => Float32Array.from(range(5), (index) => (index === peak ? 3 : 0)));

test('follows a gradual drift', () => {
  const peaks = [0, 1, 2, 3, 4, 3, 2, 1];

  expect(findSmoothPath(buildScores(peaks), 1)).toEqual(peaks);
});

test('ignores an isolated peak', () => {
  expect(findSmoothPath(buildScores([1, 1, 4, 1, 1]), 1)).toEqual([1, 1, 1, 1, 1]);
});

test('treats the last row as the neighbour of the first', () => {
  expect(findSmoothPath(buildScores([3, 1, 1, 1, 1]), 0.5)).toEqual([1, 1, 1, 1, 1]);
});
