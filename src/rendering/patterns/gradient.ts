import { toRgb } from '../color';
import { defineShader } from '../shader';
import { isDarkTint, type Pattern } from './pattern';

/** The sky runs from the tint through these two colours. */
const WARM_TINT_END_COLORS = ['#FFD0C8', '#FFEBA6'];
const COOL_TINT_END_COLORS = ['#DFCBFA', '#9FD2F5'];
const DARK_TINT_END_COLORS = ['#8A4C9C', '#FF9E7D'];

/** A warm tint fades to cool colours, and any other tint to warm ones. */
function selectEndColors(tint: string): string[] {
  if (isDarkTint(tint)) return DARK_TINT_END_COLORS;
  const [red, , blue] = toRgb(tint);
  return red > blue ? COOL_TINT_END_COLORS : WARM_TINT_END_COLORS;
}

const drawGradient = defineShader(`
uniform float3 colors[3];
uniform float2 size;
uniform float pixelSize;

const float SLANT = 0.1;

half4 main(float2 position) {
  float progress = (position.y + SLANT * (position.x - size.x / 2.0)) / size.y;
  float3 color = mix(colors[0], colors[1], smoothstep(-0.08, 0.6, progress));
  color = mix(color, colors[2], smoothstep(0.48, 1.05, progress));
  // Dithering prevents bands in 8-bit colour.
  float dither = (hashCell(floor(position / pixelSize)).x - 0.5) / 255.0;
  return half4(saturate(color + dither), 1);
}
`);

export const gradient: Pattern = {
  defaultTint: '#A9D8F5',
  draw(canvas, { width, height, pixelSize, tint }) {
    const colors = [tint, ...selectEndColors(tint)].map(toRgb);
    drawGradient(canvas, { colors, size: [width, height], pixelSize });
  },
};
