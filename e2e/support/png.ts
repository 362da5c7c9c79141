import { PNG } from 'pngjs';

export function decodePng(bytes: Buffer) {
  const { width, height, data } = PNG.sync.read(bytes);
  return {
    width,
    height,
    data,
    /** Returns `[red, green, blue, alpha]`. */
    getPixel(x: number, y: number): number[] {
      const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
      return [...data.subarray(offset, offset + 4)];
    },
  };
}
