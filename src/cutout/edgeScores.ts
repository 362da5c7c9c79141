import { computeGradients, type Profile } from './profiles';
import { estimateSurfaces, type SurfaceStatistics } from './surfaceStatistics';

// A score is the log-likelihood, up to a constant, that the sticker's edge is at a sample. The
// weights come from a softmax regression on composites with exact masks (docs/cutout.md).

/** Evidence that the edge is at a sample. */
const EDGE_WEIGHTS = { sharpness: 5.6, brighterInside: 2.1, maskCertainty: -0.7 };
/** Evidence that a sample is inside the sticker. It counts for every edge beyond that sample. */
const INSIDE_WEIGHTS = { bias: 0.72, logit: 0.076, texture: -1.87, colorNovelty: 0.9 };
const MAX_LOGIT = 6;
/** The score of the sub-pixel search is this multiple of the gradient's logarithm. */
const GRADIENT_WEIGHT = 4;
const GRADIENT_NOISE = 4;

/** Samples at each end of a profile that only serve as context for the others. */
export const CONTEXT_SAMPLE_COUNT = 3;

/** Returns 0 for the colour of `surface` or its shadow, approaching 1 for any other colour. */
function getColorNovelty(profile: Profile, index: number, surface: SurfaceStatistics): number {
  const luma = profile.luma[index] - surface.luma;
  const redGreen = profile.redGreen[index] - surface.redGreen;
  const yellowBlue = profile.yellowBlue[index] - surface.yellowBlue;
  const shadowVariance = luma < 0 ? 0.04 * surface.luma * surface.luma : 0;
  const squaredDistance =
    (luma * luma) / (6 * surface.lumaVariance + shadowVariance + 18) +
    (redGreen * redGreen + yellowBlue * yellowBlue) / (5.5 * surface.chromaVariance + 5);
  return squaredDistance / (1 + squaredDistance);
}

function scoreProfile(profile: Profile, gradients: Float32Array, surface: SurfaceStatistics) {
  const { luma, logits } = profile;
  // Every term saturates, so that a faint outer edge can beat a strong one in the artwork.
  const gradientNoise = 0.28 * surface.meanGradient + 4.5;
  const peakNoise = 1.15 * surface.meanGradient + 2.2;
  const candidateCount = gradients.length - 2 * CONTEXT_SAMPLE_COUNT;
  const scores = new Float32Array(candidateCount);
  let insideScore = 0;
  for (let candidate = 0; candidate < candidateCount; candidate++) {
    const index = candidate + CONTEXT_SAMPLE_COUNT;
    const gradient = gradients[index];
    const peak = gradient - (gradients[index - 2] + gradients[index + 2]) / 2;
    const logit = Math.max(-MAX_LOGIT, Math.min(MAX_LOGIT, logits[index]));
    const edgeScore =
      EDGE_WEIGHTS.sharpness * (peak > 0 ? peak / (peak + peakNoise) : 0) +
      (EDGE_WEIGHTS.brighterInside * (luma[index - 1] - luma[index + 1])) /
        (gradient + gradientNoise) +
      EDGE_WEIGHTS.maskCertainty * (logit < 0 ? -logit : logit);
    const sampleScore =
      INSIDE_WEIGHTS.bias +
      INSIDE_WEIGHTS.logit * logit +
      (INSIDE_WEIGHTS.texture * gradient) / (gradient + gradientNoise) +
      INSIDE_WEIGHTS.colorNovelty * getColorNovelty(profile, index, surface);
    scores[candidate] = edgeScore + insideScore + sampleScore / 2;
    insideScore += sampleScore;
  }
  return scores;
}

/** Scores each sample between the context samples as the border of sticker and surface. */
export function scoreBorders(profiles: Profile[]): Float32Array[] {
  const gradients = profiles.map(computeGradients);
  const surfaces = estimateSurfaces(profiles, gradients);
  return profiles.map((profile, position) =>
    scoreProfile(profile, gradients[position], surfaces[position]),
  );
}

/** Scores each sample between the context samples by its gradient alone. */
export function scoreGradients(profiles: Profile[]): Float32Array[] {
  return profiles.map((profile) =>
    computeGradients(profile)
      .slice(CONTEXT_SAMPLE_COUNT, -CONTEXT_SAMPLE_COUNT)
      .map((gradient) => GRADIENT_WEIGHT * Math.log(gradient + GRADIENT_NOISE)),
  );
}
