import { Skia } from 'react-native-skia';

/** Returns the red, green and blue of a CSS colour, from 0 to 1. */
export function toRgb(color: string): number[] {
  return Array.from(Skia.Color(color).slice(0, 3));
}

export function toCssColor(rgb: number[]): string {
  return `rgb(${rgb.map((value) => Math.round(value * 255)).join(', ')})`;
}

/** Interpolates from `color` at `amount` 0 to `otherColor` at 1. */
export function mixColors(color: string, otherColor: string, amount: number): string {
  const otherRgb = toRgb(otherColor);
  const channels = toRgb(color).map((value, index) => value + (otherRgb[index] - value) * amount);
  return toCssColor(channels);
}

/** Returns the perceived brightness, from 0 to 1. */
export function getLuma(color: string): number {
  const [red, green, blue] = toRgb(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}
