import { toRgb } from '../color';
import { defineShader } from '../shader';
import type { Pattern } from './pattern';

const drawKraft = defineShader(`
uniform float3 tint;
uniform float pixelSize;

const float FIBER_HALF_WIDTH = 0.05;

// Returns the coverage of one short curved fibre per cell, positive if light and negative if dark.
float getFiber(float2 position, float cellSize) {
  float2 cell = floor(position / cellSize);
  float3 random = hashCell(cell);
  float3 shape = hashCell(cell + 57.0);
  float2 center = (cell + 0.3 + 0.4 * random.xy) * cellSize;
  float2 local = rotatePoint(position - center, (random.z - 0.5) * 2.6);
  float halfLength = cellSize * (0.08 + 0.2 * shape.x);
  float offset = abs(local.y - (shape.y - 0.5) * local.x * local.x / halfLength);
  float width = max(FIBER_HALF_WIDTH, pixelSize);
  float coverage = saturate(1.0 - offset / width) * FIBER_HALF_WIDTH / width;
  return coverage * (1.0 - smoothstep(0.4, 1.0, abs(local.x) / halfLength)) * (shape.z * 2.0 - 1.25);
}

half4 main(float2 position) {
  float coarseNoise = getNoise(position / 14.0) + 0.8 * getNoise(position / float2(3.6, 1.3)) - 0.9;
  float pulp = getNoise(position / float2(0.9, 0.35)) - 0.5;
  float grain = (getNoise(position * 6.0) - 0.5) * getDetailVisibility(0.33, pixelSize);
  float fibers = getFiber(position, 4.3) + getFiber(position + 31.0, 2.9) + getFiber(position + 77.0, 1.9);
  float shade = 0.04 * coarseNoise + 0.045 * pulp + 0.07 * grain + 0.36 * fibers;
  return half4(saturate(min(tint, 0.97) + shade * (0.45 + 0.35 * tint.r)), 1);
}
`);

export const kraft: Pattern = {
  defaultTint: '#CBA779',
  draw: (canvas, { tint, pixelSize }) => drawKraft(canvas, { tint: toRgb(tint), pixelSize }),
};
