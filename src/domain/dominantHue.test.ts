import { findDominantHue } from './dominantHue';

const GREEN = [0, 255, 0, 255];
const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT_RED = [255, 0, 0, 0];

const findHue = (pixels: number[][]) => findDominantHue(new Uint8Array(pixels.flat()));

test('the hue of the largest colour area is returned', () => {
  expect(findHue([GREEN, BLUE, BLUE])).toBe(240);
});

test('white and transparent pixels do not count', () => {
  expect(findHue([WHITE, WHITE, TRANSPARENT_RED, TRANSPARENT_RED, GREEN])).toBe(120);
});

test('an image without colour has no hue', () => {
  expect(findHue([WHITE, [20, 20, 20, 255]])).toBeNull();
});
