import { Skia } from 'react-native-skia';

import { readPixels } from '../../test/renderingHelpers';
import { createRenderTarget } from './renderTarget';

function createFilledTarget(color: string) {
  const target = createRenderTarget(40, 30);
  target.canvas.drawColor(Skia.Color(color));
  return target;
}

test.each([0, 1.5, 4097, NaN])('rejects a width of %d', (widthPx) => {
  expect(() => createRenderTarget(widthPx, 1)).toThrow(RangeError);
});

test('a snapshot has the requested size', () => {
  const snapshot = createRenderTarget(40, 30).createImage();

  expect([snapshot.width(), snapshot.height()]).toEqual([40, 30]);
});

test('the GPU surface of a disposed target is reused', () => {
  const first = createRenderTarget(40, 30);
  first.dispose();

  expect(createRenderTarget(200, 100).canvas).toBe(first.canvas);
});

test('a reused surface starts transparent', () => {
  createFilledTarget('#FF0000').dispose();

  const snapshot = createRenderTarget(40, 30).createImage();

  expect(readPixels(snapshot).getPixel(0, 0)).toEqual([0, 0, 0, 0]);
});

test('a reused surface is not clipped to the previous size', () => {
  createRenderTarget(1, 1).dispose();

  const snapshot = createFilledTarget('#FF0000').createImage();

  expect(readPixels(snapshot).getPixel(39, 29)).toEqual([255, 0, 0, 255]);
});

test('a snapshot keeps its pixels when its surface is reused', () => {
  const target = createFilledTarget('#FF0000');
  const snapshot = target.createImage();
  target.dispose();

  createFilledTarget('#0000FF').flush();

  expect(readPixels(snapshot).getPixel(0, 0)).toEqual([255, 0, 0, 255]);
});

test('targets that are open at the same time do not share pixels', () => {
  const target = createFilledTarget('#FF0000');

  createFilledTarget('#0000FF');

  expect(readPixels(target.createImage()).getPixel(0, 0)).toEqual([255, 0, 0, 255]);
});
