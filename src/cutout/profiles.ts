import { meanBy } from 'es-toolkit';

import type { Contour, Point } from '../domain/placementGeometry';
import { createLogitSampler, type LogitMap } from './logitMap';
import type { PixelRegion } from './pixels';

/**
 * The photo and the mask along the normal of one contour point, from the inside outward. Colours
 * are on orthogonal axes, scaled so that their distance is the RMS difference of R, G and B.
 */
export interface Profile {
  luma: Float32Array;
  redGreen: Float32Array;
  yellowBlue: Float32Array;
  logits: Float32Array;
}

const LUMA_SCALE = 1 / 256 / 3;
const RED_GREEN_SCALE = 1 / 256 / Math.sqrt(6);
const YELLOW_BLUE_SCALE = 1 / 256 / Math.sqrt(18);
/** Shadows change mostly the luma, so a change of chroma is stronger evidence of an edge. */
const CHROMA_WEIGHT = 2.5;

function createProfile(sampleCount: number): Profile {
  return {
    luma: new Float32Array(sampleCount),
    redGreen: new Float32Array(sampleCount),
    yellowBlue: new Float32Array(sampleCount),
    logits: new Float32Array(sampleCount),
  };
}

/** Stores a colour whose channels are in 256ths of a level. */
function storeColor(profile: Profile, index: number, red: number, green: number, blue: number) {
  profile.luma[index] = (red + green + blue) * LUMA_SCALE;
  profile.redGreen[index] = (red - green) * RED_GREEN_SCALE;
  profile.yellowBlue[index] = (red + green - 2 * blue) * YELLOW_BLUE_SCALE;
}

/** Returns the mean red, green and blue of the corners, where a sticker is least likely to be. */
function getCornerColor({ region, rgba }: PixelRegion): number[] {
  const [lastColumn, lastRow] = [region.width - 1, region.height - 1];
  const corners = [0, lastColumn, lastRow * region.width, lastRow * region.width + lastColumn];
  return [0, 1, 2].map((channel) => 256 * meanBy(corners, (pixel) => rgba[4 * pixel + channel]));
}

/**
 * Returns a function that stores the bilinearly interpolated colour at (x, y) in a profile. It
 * uses fixed-point numbers with 8 fractional bits, which interpreters handle faster than floats.
 */
function createColorSampler(pixels: PixelRegion) {
  const { region, rgba } = pixels;
  const [surfaceRed, surfaceGreen, surfaceBlue] = getCornerColor(pixels);
  const [left, top] = [region.x + 0.5, region.y + 0.5];
  const [maxColumn, maxRow] = [(region.width - 1) * 256 - 1, (region.height - 1) * 256 - 1];
  const rowBytes = region.width * 4;
  return (x: number, y: number, profile: Profile, index: number) => {
    let column = ((x - left) * 256) | 0;
    let row = ((y - top) * 256) | 0;
    // The surface continues past the frame, so a border that touches the frame has an edge there.
    if (column < -256 || row < -256 || column > maxColumn + 256 || row > maxRow + 256) {
      return storeColor(profile, index, surfaceRed, surfaceGreen, surfaceBlue);
    }
    column = column < 0 ? 0 : column > maxColumn ? maxColumn : column;
    row = row < 0 ? 0 : row > maxRow ? maxRow : row;
    const upper = (row >> 8) * rowBytes + (column >> 8) * 4;
    const lower = upper + rowBytes;
    // The bilinear weights of the four pixels, in 256ths.
    const lowerRight = ((column & 255) * (row & 255)) >> 8;
    const lowerLeft = (row & 255) - lowerRight;
    const upperRight = (column & 255) - lowerRight;
    const upperLeft = 256 - upperRight - lowerLeft - lowerRight;
    const red =
      upperLeft * rgba[upper] +
      upperRight * rgba[upper + 4] +
      lowerLeft * rgba[lower] +
      lowerRight * rgba[lower + 4];
    const green =
      upperLeft * rgba[upper + 1] +
      upperRight * rgba[upper + 5] +
      lowerLeft * rgba[lower + 1] +
      lowerRight * rgba[lower + 5];
    const blue =
      upperLeft * rgba[upper + 2] +
      upperRight * rgba[upper + 6] +
      lowerLeft * rgba[lower + 2] +
      lowerRight * rgba[lower + 6];
    storeColor(profile, index, red, green, blue);
  };
}

/** Averages each profile's colours with its neighbours', which weakens texture but not the edge. */
function blurAlongContour(profiles: Profile[]): Profile[] {
  return profiles.map((profile, profileIndex) => {
    const previous = profiles[(profileIndex || profiles.length) - 1];
    const next = profiles[(profileIndex + 1) % profiles.length];
    const blurChannel = (channel: keyof Profile) => {
      const [before, values, after] = [previous[channel], profile[channel].slice(), next[channel]];
      for (let index = values.length - 1; index >= 0; index--) {
        values[index] = (before[index] + 2 * values[index] + after[index]) / 4;
      }
      return values;
    };
    return {
      luma: blurChannel('luma'),
      redGreen: blurChannel('redGreen'),
      yellowBlue: blurChannel('yellowBlue'),
      logits: profile.logits,
    };
  });
}

/** Samples each point of `contour` and `stepCount` multiples of its step to either side. */
export function sampleProfiles(
  contour: Contour,
  steps: Point[],
  stepCount: number,
  map: LogitMap,
  pixels: PixelRegion,
): Profile[] {
  const sampleLogit = createLogitSampler(map);
  const sampleColor = createColorSampler(pixels);
  const profiles = contour.map((point, profileIndex) => {
    const step = steps[profileIndex];
    const profile = createProfile(2 * stepCount + 1);
    for (let index = 0; index <= 2 * stepCount; index++) {
      const x = point.x + (index - stepCount) * step.x;
      const y = point.y + (index - stepCount) * step.y;
      sampleColor(x, y, profile, index);
      profile.logits[index] = sampleLogit(x, y);
    }
    return profile;
  });
  return blurAlongContour(profiles);
}

/** Returns the colour difference across each sample of `profile`, and 0 at both ends. */
export function computeGradients({ luma, redGreen, yellowBlue }: Profile): Float32Array {
  const gradients = new Float32Array(luma.length);
  const { sqrt } = Math;
  for (let index = luma.length - 2; index > 0; index--) {
    const lumaChange = luma[index + 1] - luma[index - 1];
    const redChange = redGreen[index + 1] - redGreen[index - 1];
    const yellowChange = yellowBlue[index + 1] - yellowBlue[index - 1];
    const chromaEnergy = CHROMA_WEIGHT * (redChange * redChange + yellowChange * yellowChange);
    gradients[index] = sqrt(lumaChange * lumaChange + chromaEnergy);
  }
  return gradients;
}
