import type { Profile } from './profiles';

/** What the surface beneath a sticker looks like near one contour point. */
export interface SurfaceStatistics {
  luma: number;
  redGreen: number;
  yellowBlue: number;
  lumaVariance: number;
  chromaVariance: number;
  meanGradient: number;
}

/** The outer part of each profile that counts as surface, as a fraction of its length. */
const SURFACE_SHARE = 0.25;
const MAX_SURFACE_LOGIT = -1;
/** The weight of a sample that lies on a subject, as it does across a narrow gap. */
const SUBJECT_SAMPLE_WEIGHT = 0.01;
const WINDOW_RADIUS_PROFILES = 6;
const MOMENT_COUNT = 7;

/** Returns the weighted sums that `toStatistics` reads, in the same order. */
function sumMoments(profile: Profile, gradients: Float32Array): number[] {
  const sums = new Array<number>(MOMENT_COUNT).fill(0);
  const end = gradients.length - 1;
  for (let index = Math.floor(end * (1 - SURFACE_SHARE)); index < end; index++) {
    const weight = profile.logits[index] < MAX_SURFACE_LOGIT ? 1 : SUBJECT_SAMPLE_WEIGHT;
    const luma = profile.luma[index];
    const redGreen = profile.redGreen[index];
    const yellowBlue = profile.yellowBlue[index];
    sums[0] += weight;
    sums[1] += weight * luma;
    sums[2] += weight * redGreen;
    sums[3] += weight * yellowBlue;
    sums[4] += weight * luma * luma;
    sums[5] += weight * (redGreen * redGreen + yellowBlue * yellowBlue);
    sums[6] += weight * gradients[index];
  }
  return sums;
}

function toStatistics(sums: number[]): SurfaceStatistics {
  const [, luma, redGreen, yellowBlue, lumaSquared, chromaSquared, meanGradient] = sums.map(
    (sum) => sum / sums[0],
  );
  return {
    luma,
    redGreen,
    yellowBlue,
    lumaVariance: lumaSquared - luma ** 2,
    chromaVariance: chromaSquared - redGreen ** 2 - yellowBlue ** 2,
    meanGradient,
  };
}

/** Estimates the surface at each profile from the outer samples of the profiles around it. */
export function estimateSurfaces(
  profiles: Profile[],
  gradients: Float32Array[],
): SurfaceStatistics[] {
  const moments = profiles.map((profile, profileIndex) =>
    sumMoments(profile, gradients[profileIndex]),
  );
  return moments.map((_, profileIndex) => {
    const sums = new Array<number>(MOMENT_COUNT).fill(0);
    for (let offset = -WINDOW_RADIUS_PROFILES; offset <= WINDOW_RADIUS_PROFILES; offset++) {
      const neighbor = moments[(profileIndex + offset + moments.length) % moments.length];
      for (let index = 0; index < MOMENT_COUNT; index++) sums[index] += neighbor[index];
    }
    return toStatistics(sums);
  });
}
