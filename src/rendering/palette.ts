import { maxBy, minBy, sumBy } from 'es-toolkit';

/** A colour with channels from 0 to 1, and the number of samples that it stands for. */
export interface PaletteColor {
  rgb: number[];
  sampleCount: number;
}

export const MAX_PALETTE_SIZE = 9;
const SAMPLES_PER_EDGE = 96;
const MIN_SAMPLE_ALPHA = 200;
/** A sample that differs more from its neighbour lies on an edge and mixes two colours. */
const MAX_NEIGHBOR_DIFFERENCE = 40;
/** Colours closer than this, or rarer than this, get no entry of their own. */
const MIN_COLOR_DISTANCE = 0.15;
const MIN_SAMPLE_COUNT = 3;

function getColorDistance([red, green, blue]: number[], other: number[]): number {
  return Math.hypot(red - other[0], green - other[1], blue - other[2]);
}

function averageColors(colors: PaletteColor[]): PaletteColor {
  const sampleCount = sumBy(colors, (color) => color.sampleCount);
  const rgb = [0, 1, 2].map(
    (channel) => sumBy(colors, (color) => color.rgb[channel] * color.sampleCount) / sampleCount,
  );
  return { rgb, sampleCount };
}

/** Returns the mean colour of each occupied bin of a histogram with 4 bits per channel. */
function buildHistogram(pixels: Uint8Array, widthPx: number, heightPx: number): PaletteColor[] {
  const step = Math.ceil(Math.max(widthPx, heightPx) / SAMPLES_PER_EDGE);
  const bins = new Map<number, PaletteColor>();
  for (let y = 0; y < heightPx - 1; y += step) {
    for (let x = 0; x < widthPx - 1; x += step) {
      const index = 4 * (y * widthPx + x);
      const neighborIndex = index + 4 * (widthPx + 1);
      const [red, green, blue] = [pixels[index], pixels[index + 1], pixels[index + 2]];
      const difference =
        Math.abs(red - pixels[neighborIndex]) +
        Math.abs(green - pixels[neighborIndex + 1]) +
        Math.abs(blue - pixels[neighborIndex + 2]);
      if (pixels[index + 3] < MIN_SAMPLE_ALPHA || difference > MAX_NEIGHBOR_DIFFERENCE) continue;
      const binKey = ((red >> 4) << 8) | ((green >> 4) << 4) | (blue >> 4);
      const bin = bins.get(binKey) ?? { rgb: [0, 0, 0], sampleCount: 0 };
      bin.rgb[0] += red;
      bin.rgb[1] += green;
      bin.rgb[2] += blue;
      bin.sampleCount++;
      bins.set(binKey, bin);
    }
  }
  return [...bins.values()].map(({ rgb, sampleCount }) => ({
    rgb: rgb.map((sum) => sum / sampleCount / 255),
    sampleCount,
  }));
}

/** Repeatedly picks the bin that is both frequent and far from the bins picked so far. */
function pickSeedColors(bins: PaletteColor[]): PaletteColor[] {
  const seeds: PaletteColor[] = [];
  let candidates = bins
    .filter(({ sampleCount }) => sampleCount >= MIN_SAMPLE_COUNT)
    .map((bin) => ({ bin, distance: 2 }));
  while (seeds.length < MAX_PALETTE_SIZE) {
    const seed = maxBy(
      candidates,
      ({ bin, distance }) => Math.sqrt(bin.sampleCount) * distance,
    )?.bin;
    if (seed === undefined) break;
    seeds.push(seed);
    candidates = candidates
      .map(({ bin, distance }) => ({
        bin,
        distance: Math.min(distance, getColorDistance(bin.rgb, seed.rgb)),
      }))
      .filter(({ distance }) => distance >= MIN_COLOR_DISTANCE);
  }
  return seeds;
}

/** Returns 1 to `MAX_PALETTE_SIZE` colours that represent the opaque pixels. */
export function extractPalette(
  rgbaPixels: Uint8Array,
  widthPx: number,
  heightPx: number,
): PaletteColor[] {
  const bins = buildHistogram(rgbaPixels, widthPx, heightPx);
  const clusters = pickSeedColors(bins).map((seed) => ({ seed, members: [] as PaletteColor[] }));
  if (clusters.length === 0) return [{ rgb: [0.5, 0.5, 0.5], sampleCount: 1 }];
  for (const bin of bins) {
    minBy(clusters, ({ seed }) => getColorDistance(seed.rgb, bin.rgb))?.members.push(bin);
  }
  return clusters.map(({ members }) => averageColors(members));
}

/** Returns the colour that is most prominent by both saturation and area. */
export function findAccentColor(palette: PaletteColor[]): number[] {
  const getProminence = ({ rgb, sampleCount }: PaletteColor) =>
    (Math.max(...rgb) - Math.min(...rgb) + 0.02) * Math.sqrt(sampleCount);
  return (maxBy(palette, getProminence) ?? palette[0]).rgb;
}
