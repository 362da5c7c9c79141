import { mixColors, toRgb } from '../color';
import { defineShader } from '../shader';
import type { Pattern } from './pattern';

const NATURAL_COLOR = '#CB985E';
const TINT_STRENGTH = 0.75;

const drawCork = defineShader(`
uniform float3 baseColor;
uniform float pixelSize;

const float2 GRANULE_SIZE = float2(2.1, 1.35);
const float2 CHIP_SIZE = float2(1.25, 0.85);
const float DARK_CHIP_SHARE = 0.075;
const float3 BARK_SHADE = float3(0.5, 0.4, 0.32);

half4 main(float2 position) {
  // The distortion gives the straight Voronoi borders a torn outline.
  float2 tear = float2(getNoise(position * 1.7), getNoise(position * 1.7 + 40.0)) - 0.5;
  float2 torn = position + 0.75 * tear;

  float3 granule = findVoronoiCell(torn / GRANULE_SIZE);
  float tone = hashCell(granule.xy).z - 0.5;
  float3 color = baseColor * (1.0 + tone * float3(0.27, 0.33, 0.4));
  color *= mix(float3(0.86, 0.82, 0.77), float3(1.02), smoothstep(0.0, 0.13, granule.z));

  float3 chip = findVoronoiCell(rotatePoint(torn, 0.35) / CHIP_SIZE + 70.0);
  float3 chipRandom = hashCell(chip.xy + 11.0);
  float chipCoverage = saturate(chip.z * CHIP_SIZE.y / pixelSize + 0.25);
  if (chipRandom.x < DARK_CHIP_SHARE) {
    color = mix(color, baseColor * BARK_SHADE, chipCoverage * (0.5 + 0.5 * chipRandom.y));
  } else {
    color *= 1.0 + 0.13 * (chipRandom.y - 0.45) * chipCoverage;
  }

  float pores = (getNoise(position * 5.5) - 0.5) * getDetailVisibility(0.36, pixelSize);
  color *= 1.0 + 0.12 * pores + 0.07 * (getNoise(position / 11.0) - 0.5);
  // The same relative contrast would look harsh on a pale colour.
  color = mix(color, baseColor, 0.5 * smoothstep(0.65, 0.85, getLuma(baseColor)));
  return half4(saturate(color), 1);
}
`);

export const cork: Pattern = {
  defaultTint: NATURAL_COLOR,
  draw: (canvas, { tint, pixelSize }) =>
    drawCork(canvas, {
      baseColor: toRgb(mixColors(NATURAL_COLOR, tint, TINT_STRENGTH)),
      pixelSize,
    }),
};
