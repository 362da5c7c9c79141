import { clamp } from 'es-toolkit';

import { toRgb } from '../color';
import { createLayerShader, getPixelSize, renderBlurPass, renderPass } from '../layer';
import { defineShader } from '../shader';
import { drawBacking } from '../stickerSource';
import { renderEdgeLines } from './neonEdges';
import { drawBorder, type StickerFilter } from './stickerFilter';

// Lengths are in sticker units.
const BACKING_MARGIN = 2.6;
const MIN_RIM_WIDTH = 1;
const TUBE_SIGMA = 0.32;
const NEAR_BLOOM_SIGMA = 1;
const FAR_BLOOM_SIGMA = 3.2;
const HALO_SIGMA = 1.5;

/** Edges are found within this range of resolutions, so that every size shows the same tubes. */
const MIN_EDGE_DETECTION_PX = 320;
const MAX_EDGE_DETECTION_PX = 512;

const drawSign = defineShader(`
uniform shader artwork;
uniform shader tubes;
uniform shader nearBloom;
uniform shader farBloom;
uniform shader backing;
uniform shader border;
uniform shader halo;
uniform float3 rimColor;
uniform float hasRim;
uniform float pixelSize;

const float3 BACKING_COLOR = float3(0.06, 0.03, 0.11);
const float ARTWORK_VISIBILITY = 0.13;
// The alpha of the tubes layer on a tube's axis.
const float TUBE_PEAK = 0.33;
const float NEAR_BLOOM_GAIN = 8.5;
const float FAR_BLOOM_GAIN = 5.0;

half4 main(float2 position) {
  float3 source = artwork.eval(position).rgb;
  float3 sourceHue = source - (getMaxChannel(source) - getChroma(source)) * 0.85;
  float4 far = farBloom.eval(position);
  float4 near = nearBloom.eval(position);
  // Dense tubes are thinner and bloom less, so that lettering does not merge into one glare.
  float density = smoothstep(0.05, 0.2, far.a);
  float3 light = (NEAR_BLOOM_GAIN * near.rgb + FAR_BLOOM_GAIN * far.rgb) * mix(1.0, 0.22, density);
  // Compressing the brightest channel alone keeps the bloom saturated.
  float intensity = max(getMaxChannel(light), 0.001);
  float3 bloom = pow(light / intensity, float3(1.25)) * 0.9 * (1.0 - exp(-1.3 * intensity));
  float3 color = blendScreen(BACKING_COLOR + ARTWORK_VISIBILITY * sourceHue, bloom);

  float4 tube = tubes.eval(position);
  float profile = (tube.a - 0.7 * density * near.a) / (TUBE_PEAK * (1.0 - 0.42 * density));
  float softness = 0.1 + 0.5 * pixelSize;
  color = mix(color, getStraightColor(tube), smoothstep(0.36 - softness, 0.36 + softness, profile));
  color = mix(color, float3(1), 0.86 * smoothstep(0.8 - 1.3 * softness, 0.92 + softness, profile));

  // The rim is the part of the border outside the backing. It lights the backing beside it.
  float haloAlpha = halo.eval(position).a;
  color = mix(color, rimColor, hasRim * (1.0 - backing.eval(position).a));
  float alpha = border.eval(position).a;
  float3 haloColor = mix(far.rgb / max(getMaxChannel(far.rgb), 0.004), rimColor, hasRim);
  float glow = haloAlpha * mix(0.35, 0.7, hasRim) * getMaxChannel(haloColor);
  return premultiply(color, alpha) + (1.0 - alpha) * premultiply(haloColor, glow);
}
`);

/** Lit tubes along the edges, on a dark backing. An outline becomes a glowing rim. */
export const neon: StickerFilter = {
  minBorderWidth: BACKING_MARGIN,
  overhang: 2.5 * HALO_SIGMA,
  draw(canvas, input) {
    const { source, grid, outlineColor, borderWidth, track } = input;
    const edgePx = clamp(grid.edgePx, MIN_EDGE_DETECTION_PX, MAX_EDGE_DETECTION_PX);
    const lineGrid = { ...grid, edgePx, padding: BACKING_MARGIN + 2 * FAR_BLOOM_SIGMA };
    const lines = renderEdgeLines(input, lineGrid);
    const [tubes, nearBloom, farBloom] = [TUBE_SIGMA, NEAR_BLOOM_SIGMA, FAR_BLOOM_SIGMA].map(
      (sigma) => renderBlurPass(lineGrid, track, lines, sigma),
    );
    const backingWidth = Math.min(BACKING_MARGIN, borderWidth - MIN_RIM_WIDTH);
    const backing = renderPass(grid, track, (passCanvas) =>
      drawBacking(passCanvas, source, backingWidth, 'black'),
    );
    const border = renderPass(grid, track, (passCanvas) => drawBorder(passCanvas, input));
    const halo = renderBlurPass(grid, track, border, HALO_SIGMA);
    drawSign(
      canvas,
      {
        rimColor: toRgb(outlineColor ?? 'black'),
        hasRim: outlineColor === null ? 0 : 1,
        pixelSize: getPixelSize(grid),
      },
      [source.artwork, tubes, nearBloom, farBloom, backing, border, halo].map((layer) =>
        createLayerShader(layer, track),
      ),
    );
  },
};
