import { isPlainObject } from 'es-toolkit';
import { withSequence, withSpring, withTiming } from 'react-native-reanimated';
import { Skia } from 'react-native-skia';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';

import { drawBrushStroke } from '../src/cutout/drawSubject';
import * as brushGesture from '../src/features/capture/brush/brushGesture';
import { dragBox } from '../src/features/capture/region/regionBox';
import { drawBoard } from '../src/rendering/drawBoard';
import { playHaptic } from '../src/ui/haptics';
import * as drawOverlays from '../src/features/editor/canvas/drawOverlays';
import * as sceneItems from '../src/features/editor/canvas/sceneItems';
import * as boardGesture from '../src/features/editor/gesture/boardGesture';
import * as gestureEffects from '../src/features/editor/gesture/gestureEffects';

/** Library functions that differ on the phone, and a function that is only scheduled. */
const EXEMPT_VALUES: unknown[] = [
  Skia,
  withSequence,
  withSpring,
  withTiming,
  scheduleOnRN,
  playHaptic,
];

/** Lists what the phone's UI thread could not call. Jest and the browser would call it anyway. */
function findInvalidCaptures(value: unknown, path: string): string[] {
  if (EXEMPT_VALUES.includes(value)) return [];
  // A worklet that is defined below its caller is captured as undefined.
  if (value === undefined) return [`${path} > undefined`];
  if (isPlainObject(value))
    return Object.values(value).flatMap((item) => findInvalidCaptures(item, path));
  if (typeof value !== 'function') return [];
  const functionPath = `${path} > ${value.name}`;
  if (!isWorkletFunction(value)) return [functionPath];
  const captures = Object.values(value.__closure ?? []);
  return captures.flatMap((capture) => findInvalidCaptures(capture, functionPath));
}

test.each([
  ...Object.entries(brushGesture),
  ...Object.entries({
    ...boardGesture,
    ...gestureEffects,
    ...sceneItems,
    ...drawOverlays,
    drawBoard,
    dragBox,
    drawBrushStroke,
  }),
])('%s captures only worklets and data', (name, value) => {
  expect(findInvalidCaptures(value, name)).toEqual([]);
});

test('the check finds a captured function that is not a worklet', () => {
  const helper = () => 1;
  const worklet = () => {
    'worklet';
    return helper();
  };

  expect(findInvalidCaptures(worklet, 'test')).toHaveLength(1);
});
