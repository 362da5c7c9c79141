import { maxBy, range } from 'es-toolkit';

const HUE_BIN_COUNT = 12;
/** Pixels with a lower chroma (0 to 255) are white, grey or black. */
const MIN_CHROMA = 40;
const MIN_ALPHA = 200;

function getHueDegrees(red: number, green: number, blue: number): number {
  const angleRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((angleRadians * 180) / Math.PI + 360) % 360;
}

/** Returns the prevailing hue of RGBA `pixels` in degrees, or null if they have no colour. */
export function findDominantHue(pixels: Uint8Array): number | null {
  const bins = range(HUE_BIN_COUNT).map(() => ({ weight: 0, weightedHueSum: 0 }));
  for (const offset of range(0, pixels.length, 4)) {
    const [red, green, blue, alpha] = pixels.subarray(offset, offset + 4);
    const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
    if (alpha < MIN_ALPHA || chroma < MIN_CHROMA) continue;
    const hueDegrees = getHueDegrees(red, green, blue);
    const bin = bins[Math.floor((hueDegrees / 360) * HUE_BIN_COUNT)];
    // Squaring favours a vivid accent over a large dull area.
    bin.weight += chroma ** 2;
    bin.weightedHueSum += chroma ** 2 * hueDegrees;
  }
  const heaviestBin = maxBy(bins, ({ weight }) => weight);
  return heaviestBin?.weight ? Math.round(heaviestBin.weightedHueSum / heaviestBin.weight) : null;
}
