import { range } from 'es-toolkit';

import { createHistory, mapHistory, pushState, redoStep, undoStep } from './history';

test('keeps the latest 50 steps', () => {
  const history = range(1, 61).reduce(pushState, createHistory(0));

  expect(history.past).toEqual(range(10, 60));
});

test('an equal state is not a step', () => {
  const history = createHistory({ rotation: 10 });

  expect(pushState(history, { rotation: 10 })).toBe(history);
});

test('a new state discards the redo steps', () => {
  const history = undoStep(pushState(createHistory(1), 2));

  expect(pushState(history, 3)).toEqual({ past: [1], present: 3, future: [] });
});

test('undo and redo without a step change nothing', () => {
  const history = createHistory(1);

  expect(redoStep(undoStep(history))).toBe(history);
});

test('mapHistory drops the steps that become empty', () => {
  const history = { past: [1, 2, 3], present: 4, future: [5, 6, 7] };

  const result = mapHistory(history, (state) => Math.floor(state / 2));

  expect(result).toEqual({ past: [0, 1], present: 2, future: [3] });
});
