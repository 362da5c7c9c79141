import { toRgb } from '../color';
import { defineShader } from '../shader';
import { getInkColor, PAPER_COLOR, type Pattern } from './pattern';

const drawGingham = defineShader(`
uniform float3 dyeColor;
uniform float3 clothColor;
uniform float pixelSize;

const float PERIOD = 100.0 / 9.0;
const float TWILL_PERIOD = PERIOD / 14.0;
const float THREAD_WIDTH = 0.28;

float getBandCoverage(float position) {
  float depth = (0.25 - abs(fract(position / PERIOD) - 0.5)) * PERIOD;
  return getCoverage(depth, pixelSize);
}

half4 main(float2 position) {
  // A twill shows warp and weft alternately, along diagonals.
  float twill = sin(2.0 * PI * (position.x + position.y) / TWILL_PERIOD);
  float warpShare = 0.5 + 0.2 * twill * getDetailVisibility(0.7 * TWILL_PERIOD, pixelSize);
  float dye = mix(getBandCoverage(position.y), getBandCoverage(position.x), warpShare);
  float3 color = mix(clothColor, dyeColor, pow(dye, 0.85));

  float warpShade = getNoise(position / float2(THREAD_WIDTH, 5.0));
  float weftShade = getNoise(position / float2(5.0, THREAD_WIDTH));
  float weave = (warpShade + weftShade - 1.0) * getDetailVisibility(2.0 * THREAD_WIDTH, pixelSize);
  return half4(saturate(color * (1.0 + 0.035 * weave)), 1);
}
`);

export const gingham: Pattern = {
  defaultTint: '#F4685F',
  draw(canvas, { tint, pixelSize }) {
    drawGingham(canvas, {
      dyeColor: toRgb(getInkColor(tint)),
      clothColor: toRgb(PAPER_COLOR),
      pixelSize,
    });
  },
};
