import type { Layer } from '../layer';
import { createImageFromRgba, getImageSize, readAlphaPixels } from '../skiaImage';

const ITERATION_COUNT = 56;
const OVER_RELAXATION = 1.85;
/** The last iterations are not over-relaxed, which removes ripple from the highlight. */
const SMOOTHING_ITERATION_COUNT = 8;
/** 1 inflates a disc to a hemisphere. */
const INFLATION = 0.8;

/**
 * Solves ∇²u = -4 inside the shape, with u = 0 outside, by successive over-relaxation. For a disc
 * √u is a hemisphere, and any other shape swells where it is wide, like an inflated membrane.
 */
function solvePoisson(alpha: Uint8Array, widthPx: number, heightPx: number): Float32Array {
  const cellIndices: number[] = [];
  const weights: number[] = [];
  for (let index = widthPx; index < widthPx * (heightPx - 1); index++) {
    const coverage = alpha[index] / 255;
    if (coverage === 0) continue;
    cellIndices.push(index);
    // A partly covered cell is pulled towards 0, which places the boundary between cells.
    weights.push(1 / (4 + (2 * (1 - coverage)) / coverage));
  }
  const field = new Float32Array(widthPx * heightPx);
  const cellCount = cellIndices.length;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const relaxation =
      iteration < ITERATION_COUNT - SMOOTHING_ITERATION_COUNT ? OVER_RELAXATION : 1;
    for (let cell = 0; cell < cellCount; cell++) {
      const index = cellIndices[cell];
      const sum =
        field[index - 1] + field[index + 1] + field[index - widthPx] + field[index + widthPx];
      field[index] += relaxation * ((sum + 4) * weights[cell] - field[index]);
    }
  }
  return field;
}

/**
 * Returns the surface normals of the inflated `silhouette`, with x and y mapped from [-1, 1] to
 * red and green. It loops in JavaScript, so the silhouette must be small and have a transparent
 * border. The caller disposes the image.
 */
export function computeNormalMap(silhouette: Layer): Layer {
  const size = getImageSize(silhouette.image);
  const { widthPx, heightPx } = size;
  const field = solvePoisson(readAlphaPixels(silhouette.image), widthPx, heightPx);
  const pixels = new Uint8Array(4 * widthPx * heightPx).fill(128);
  for (let index = 0; index < widthPx * heightPx; index++) pixels[4 * index + 3] = 255;
  for (let index = widthPx; index < widthPx * (heightPx - 1); index++) {
    const x = (INFLATION * (field[index - 1] - field[index + 1])) / 4;
    const y = (INFLATION * (field[index - widthPx] - field[index + widthPx])) / 4;
    const length = Math.sqrt(x * x + y * y + Math.max(field[index], 0.01));
    pixels[4 * index] = Math.round(128 + (127 * x) / length);
    pixels[4 * index + 1] = Math.round(128 + (127 * y) / length);
  }
  return { image: createImageFromRgba(pixels, size), bounds: silhouette.bounds };
}
