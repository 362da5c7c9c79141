import { createLayerShader, drawLayer, getPixelSize, renderPass } from '../layer';
import { defineShader } from '../shader';
import { drawBorder, getNoiseOffset, type StickerFilter } from './stickerFilter';

const drawChalk = defineShader(`
uniform shader artwork;
uniform float2 noiseOffset;
uniform float pixelSize;

const float MIN_LIGHTNESS = 0.57;
const float LIGHTNESS_RANGE = 0.39;
const float MAX_SATURATION = 0.82;
const float3 LAVENDER = float3(0.63, 0.54, 0.76);
const float CHALK_STRENGTH = 0.2;

half4 main(float2 position) {
  float4 source = artwork.eval(position);
  if (source.a == 0.0) return half4(0);
  float3 color = getStraightColor(source);

  // Lightness and saturation are those of HSL. The hue is kept.
  float chroma = getChroma(color);
  float lightness = getMaxChannel(color) - chroma / 2.0;
  float saturation = chroma / max(1.0 - abs(2.0 * lightness - 1.0), 0.25);
  float newLightness = MIN_LIGHTNESS + LIGHTNESS_RANGE * pow(max(lightness, 0.001), 0.8);
  float newChroma = MAX_SATURATION * smoothstep(-0.1, 0.75, saturation) * min(1.0, 12.0 * chroma) * (2.0 - 2.0 * newLightness);
  newChroma *= mix(0.6, 1.0, smoothstep(0.15, 0.5, lightness));
  float3 pastel = newLightness + (color - lightness) * newChroma / max(chroma, 0.001);

  pastel = mix(pastel, color, smoothstep(0.85, 1.0, lightness));

  float blackness = (1.0 - smoothstep(0.18, 0.45, lightness)) * (1.0 - smoothstep(0.1, 0.19, chroma));
  pastel = mix(pastel, LAVENDER, blackness);

  // Chalk skips the pits of the paper, in short diagonal strokes.
  float2 strokePosition = rotatePoint(position, 0.7) + noiseOffset;
  float paperNoise = 0.55 * getNoise(strokePosition * 2.8) + 0.45 * getNoise(strokePosition * float2(0.3, 1.7));
  float chalk = (paperNoise - 0.42) * getDetailVisibility(0.8, pixelSize);
  return premultiply(mix(pastel, float3(1), 2.0 * CHALK_STRENGTH * chalk), source.a);
}
`);

/** Lifted, chalky colour in which black turns lavender. The outline keeps its own colour. */
export const pastel: StickerFilter = {
  minBorderWidth: 0,
  overhang: 0,
  draw(canvas, input) {
    const { grid, source, track } = input;
    const artwork = renderPass(grid, track, (passCanvas) => drawLayer(passCanvas, source.artwork));
    drawBorder(canvas, input);
    drawChalk(canvas, { noiseOffset: getNoiseOffset(source), pixelSize: getPixelSize(grid) }, [
      createLayerShader(artwork, track),
    ]);
  },
};
