import { computeGradients, type Profile } from './profiles';
import { estimateSurfaces, type SurfaceStatistics } from './surfaceStatistics';

// A score is the log-likelihood, up to a constant, that the sticker's edge is at a sample. The
// constants are rounded from a softmax regression on composites with exact masks (docs/cutout.md).

/** Evidence that the edge is at a sample. */
const EDGE_WEIGHTS = {
  sharpness: 5.6,
  brighterInside: 2.1,
  surfaceOnlyOutside: 2,
  maskCertainty: -0.7,
};
/** Evidence that a sample is inside the sticker. It counts for every edge beyond that sample. */
const INSIDE_WEIGHTS = { bias: 0.72, logit: 0.076, texture: -1.87, colorNovelty: 0.9 };
const MAX_LOGIT = 6;
/** How much darker than the surface a contact shadow typically is. */
const SHADOW_DEPTH_RATIO = 0.2;
/** The score of the sub-pixel search is this multiple of the gradient's logarithm. */
const GRADIENT_WEIGHT = 4;
const GRADIENT_NOISE = 4;

/** Each term is half saturated at `gain` times the surface's own variation, plus `floor`. */
const NOISE = {
  luma: { gain: 6, floor: 18 },
  chroma: { gain: 5.5, floor: 5 },
  gradient: { gain: 0.28, floor: 4.5 },
  peak: { gain: 1.15, floor: 2.2 },
};

/** Samples at each end of a profile that only serve as context for the others. */
export const CONTEXT_SAMPLE_COUNT = 3;

/** Returns, per sample, 0 for the colour of `surface` or its shadow and up to 1 for another. */
function computeColorNovelties(profile: Profile, surface: SurfaceStatistics): Float32Array {
  const { luma, redGreen, yellowBlue } = profile;
  const lighterVariance = NOISE.luma.gain * surface.lumaVariance + NOISE.luma.floor;
  const darkerVariance = lighterVariance + (SHADOW_DEPTH_RATIO * surface.luma) ** 2;
  const chromaVariance = NOISE.chroma.gain * surface.chromaVariance + NOISE.chroma.floor;
  const novelties = new Float32Array(luma.length);
  for (let index = luma.length - 1; index >= 0; index--) {
    const lumaOffset = luma[index] - surface.luma;
    const redOffset = redGreen[index] - surface.redGreen;
    const yellowOffset = yellowBlue[index] - surface.yellowBlue;
    const squaredDistance =
      (lumaOffset * lumaOffset) / (lumaOffset < 0 ? darkerVariance : lighterVariance) +
      (redOffset * redOffset + yellowOffset * yellowOffset) / chromaVariance;
    novelties[index] = squaredDistance / (1 + squaredDistance);
  }
  return novelties;
}

function scoreProfile(profile: Profile, gradients: Float32Array, surface: SurfaceStatistics) {
  const { luma, logits } = profile;
  const novelties = computeColorNovelties(profile, surface);
  // Every term saturates, so that a faint outer edge can beat a strong one in the artwork.
  const gradientNoise = NOISE.gradient.gain * surface.meanGradient + NOISE.gradient.floor;
  const peakNoise = NOISE.peak.gain * surface.meanGradient + NOISE.peak.floor;
  const candidateCount = gradients.length - 2 * CONTEXT_SAMPLE_COUNT;
  const scores = new Float32Array(candidateCount);
  let insideScore = 0;
  for (let candidate = 0; candidate < candidateCount; candidate++) {
    const index = candidate + CONTEXT_SAMPLE_COUNT;
    const gradientScale = gradients[index] + gradientNoise;
    const peak = gradients[index] - (gradients[index - 2] + gradients[index + 2]) / 2;
    const sign = logits[index] < 0 ? -1 : 1;
    const certainty = sign * logits[index] < MAX_LOGIT ? sign * logits[index] : MAX_LOGIT;
    const edgeScore =
      EDGE_WEIGHTS.sharpness * (peak > 0 ? peak / (peak + peakNoise) : 0) +
      (EDGE_WEIGHTS.brighterInside * (luma[index - 1] - luma[index + 1])) / gradientScale +
      EDGE_WEIGHTS.surfaceOnlyOutside * novelties[index - 2] * (1 - novelties[index + 2]) +
      EDGE_WEIGHTS.maskCertainty * certainty;
    const sampleScore =
      INSIDE_WEIGHTS.bias +
      INSIDE_WEIGHTS.logit * sign * certainty +
      (INSIDE_WEIGHTS.texture * gradients[index]) / gradientScale +
      INSIDE_WEIGHTS.colorNovelty * novelties[index];
    scores[candidate] = edgeScore + insideScore + sampleScore / 2;
    insideScore += sampleScore;
  }
  return scores;
}

/** Scores each sample between the context samples as the border of sticker and surface. */
export function scoreBorders(profiles: Profile[]): Float32Array[] {
  const gradients = profiles.map(computeGradients);
  const surfaces = estimateSurfaces(profiles, gradients);
  return profiles.map((profile, profileIndex) =>
    scoreProfile(profile, gradients[profileIndex], surfaces[profileIndex]),
  );
}

/** Scores each sample between the context samples by its gradient alone. */
export function scoreGradients(profiles: Profile[]): Float32Array[] {
  const { log } = Math;
  return profiles.map((profile) =>
    computeGradients(profile)
      .slice(CONTEXT_SAMPLE_COUNT, -CONTEXT_SAMPLE_COUNT)
      .map((gradient) => GRADIENT_WEIGHT * log(gradient + GRADIENT_NOISE)),
  );
}
