import { toRgb } from '../color';
import { defineShader } from '../shader';
import type { Pattern } from './pattern';

const drawHolographic = defineShader(`
uniform float3 tint;

const float FOLD_SIZE = 21.0;
const float TINT_STRENGTH = 0.3;

// Returns the height of a sheet of foil with soft folds.
float getFoilHeight(float2 position) {
  float2 point = position / FOLD_SIZE;
  point += 0.62 * sin(point.yx * float2(1.25, 1.05) + float2(0.6, 2.1));
  point += 0.27 * sin(point.yx * float2(2.3, 2.7) + float2(3.9, 0.8));
  return 0.2 * point.x + 0.24 * point.y + 0.13 * sin(1.3 * point.x - 1.1 * point.y);
}

half4 main(float2 position) {
  float height = getFoilHeight(position);
  float3 color = getFoilColor(height - 0.25);
  float ridge = 0.5 + 0.5 * sin(2.0 * PI * 1.7 * height + 4.4);
  color *= 0.965 + 0.035 * ridge;
  color = mix(color, float3(1), 0.3 * pow(ridge, 3.0) + 0.34 * pow(ridge, 26.0));

  // A dark tint makes dark foil, on which the spectrum remains as a sheen.
  float darkness = 1.0 - smoothstep(0.2, 0.7, getLuma(tint));
  float3 lightFoil = mix(color, tint, TINT_STRENGTH * smoothstep(0.05, 0.25, getChroma(tint)));
  float3 darkFoil = blendScreen(tint, 0.5 * pow(saturate(color), float3(3.5)) * (0.45 + 0.55 * ridge));
  return half4(saturate(mix(lightFoil, darkFoil, darkness)), 1);
}
`);

export const holographic: Pattern = {
  defaultTint: '#FFFDF6',
  draw: (canvas, { tint }) => drawHolographic(canvas, { tint: toRgb(tint) }),
};
