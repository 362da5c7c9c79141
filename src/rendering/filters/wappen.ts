import { range } from 'es-toolkit';
import { FilterMode, type SkCanvas } from 'react-native-skia';

import { toCssColor, toRgb } from '../color';
import {
  createLayerShader,
  drawBlurredLayer,
  drawLayer,
  getPixelSize,
  renderBlurPass,
  renderPass,
  type LayerGrid,
} from '../layer';
import { findAccentColor, MAX_PALETTE_SIZE } from '../palette';
import { defineShader } from '../shader';
import { drawBacking } from '../stickerSource';
import type { FilterInput, StickerFilter } from './stickerFilter';
import { drawSatinBorder, getSatinBand } from './wappenBorder';

// Lengths are in sticker units.
const MIN_BORDER_WIDTH = 3;
const SMOOTHING_SIGMA = 0.18;
const GROOVE_SIGMA = 0.65;
/** Below this resolution the threads are drawn at up to twice the size and scaled down. */
const SUPERSAMPLED_EDGE_PX = 512;
/** The palette and the colour of the border. */
const THREAD_COUNT = MAX_PALETTE_SIZE + 1;

/** Replaces each pixel with the nearest thread colour. */
const drawRegions = defineShader(`
uniform shader artwork;
uniform float3 threadColors[${THREAD_COUNT}];

const float SIDE_DISTANCE = 0.4;

float3 getColor(float2 position) {
  return getStraightColor(artwork.eval(position));
}

half4 main(float2 position) {
  float4 source = artwork.eval(position);
  if (source.a < 0.5) return half4(0);

  // A pixel on an edge mixes two colours. It takes the closer side's, not a third thread's.
  float3 slopeX = getColor(position + float2(0.2, 0)) - getColor(position - float2(0.2, 0));
  float3 slopeY = getColor(position + float2(0, 0.2)) - getColor(position - float2(0, 0.2));
  float angle = atan(2.0 * dot(slopeX, slopeY), dot(slopeX, slopeX) - dot(slopeY, slopeY) + 0.000001) / 2.0;
  float2 side = SIDE_DISTANCE * float2(cos(angle), sin(angle));
  float3 center = getStraightColor(source);
  float3 sideA = getColor(position + side);
  float3 sideB = getColor(position - side);
  float3 color = distance(center, sideA) < distance(center, sideB) ? sideA : sideB;
  bool isThinLine = dot(sideA - center, sideB - center) > 0.0;
  // A thin line is blurred towards its surroundings, so its contrast is restored.
  if (isThinLine) color = center + 0.8 * (center - color);

  float3 nearest = threadColors[0];
  for (int index = 1; index < ${THREAD_COUNT}; index++) {
    if (distance(color, threadColors[index]) < distance(color, nearest)) nearest = threadColors[index];
  }
  return half4(nearest, 1);
}
`);

/** Marks the boundaries between regions in the alpha channel, more strongly at high contrast. */
const drawBoundaries = defineShader(`
uniform shader regions;

const float HALF_WIDTH = 0.3;

half4 main(float2 position) {
  float4 slopeX = regions.eval(position + float2(HALF_WIDTH, 0)) - regions.eval(position - float2(HALF_WIDTH, 0));
  float4 slopeY = regions.eval(position + float2(0, HALF_WIDTH)) - regions.eval(position - float2(0, HALF_WIDTH));
  return half4(0, 0, 0, smoothstep(0.0, 0.45, max(length(slopeX), length(slopeY))));
}
`);

const drawStitches = defineShader(`
uniform shader regions;
uniform shader grooves;
uniform float pixelSize;

const float THREAD_PITCH = 0.92;
const float STITCH_LENGTH = 3.8;
const float ROW_STAGGER = 0.37;
const float2 LIGHT_AZIMUTH = float2(-0.6, -0.8);

half4 main(float2 position) {
  float4 region = regions.eval(position);
  if (region.a == 0.0) return half4(0);

  // Each colour is sewn at its own angle, in rows of staggered stitches.
  float angle = 0.45 + floor(4.0 * hashCell(floor(region.rg * 255.0 + 0.5)).x) * 0.72;
  float2 local = rotatePoint(position, -angle);
  float row = floor(local.y / THREAD_PITCH);
  float across = fract(local.y / THREAD_PITCH) - 0.5;
  float stitchPosition = local.x / STITCH_LENGTH + ROW_STAGGER * row + 0.14 * hashCell(float2(row, 7)).x;
  float along = fract(stitchPosition) - 0.5;
  float3 random = hashCell(float2(row, floor(stitchPosition))) - 0.5;

  // A thread keeps one colour across its width, which serrates the boundaries.
  float2 towardsAxis = rotatePoint(float2(0.25 * random.y, -0.35 * across * THREAD_PITCH), angle);
  float4 threadRegion = regions.eval(position + towardsAxis);
  float3 dye = threadRegion.a > 0.0 ? threadRegion.rgb : region.rgb;
  // Thread is brighter than a photographed print, and is never pure black.
  dye = saturate(dye * 1.04 + 0.025);

  // A stitch tapers and sinks where it enters the cloth.
  float taper = 1.0 - 0.6 * pow(abs(2.0 * along), 4.0);
  float bulge = taper * cos(PI * min(abs(across + 0.22 * along) / taper, 0.5));
  float twist = sin(2.0 * PI * (local.x * 1.3 + 1.2 * across)) * getDetailVisibility(0.5, pixelSize);
  float visibility = getDetailVisibility(THREAD_PITCH, pixelSize);
  float relief = visibility * (0.46 * (bulge - 0.56) + 0.035 * twist) + 0.11 * random.x;
  float facing = dot(rotatePoint(float2(1.6 * along, across), angle), LIGHT_AZIMUTH);
  float sheen = visibility * bulge * bulge * smoothstep(-0.25, 0.45, facing) * (0.2 + 0.2 * random.z);

  float groove = grooves.eval(position).a;
  float emboss = grooves.eval(position + 0.45 * LIGHT_AZIMUTH).a - grooves.eval(position - 0.45 * LIGHT_AZIMUTH).a;
  float light = relief * mix(1.0, 0.6, getLuma(dye)) - 0.36 * min(groove, 0.5) + 0.85 * emboss;
  // Shade deepens the dye's saturation, as it does between real threads.
  float3 color = dye * (1.0 + light * (light < 0.0 ? 1.45 - 0.6 * dye : float3(0.8)));
  return premultiply(blendScreen(color, float3(sheen * (0.45 + getLuma(dye)))), 1.0);
}
`);

function drawFill(
  canvas: SkCanvas,
  input: FilterInput,
  grid: LayerGrid,
  borderColor: string,
): void {
  const { source, borderWidth, track } = input;
  const artwork = renderPass(grid, track, (passCanvas) => {
    drawBacking(passCanvas, source, getSatinBand(borderWidth).centerOffset + 1, borderColor);
    drawBlurredLayer(passCanvas, source.artwork, SMOOTHING_SIGMA);
  });
  const palette = source.getPalette();
  const threadColors = range(THREAD_COUNT).map(
    (index) => palette.at(index)?.rgb ?? toRgb(borderColor),
  );
  const regions = renderPass(grid, track, (passCanvas) =>
    drawRegions(passCanvas, { threadColors }, [createLayerShader(artwork, track)]),
  );
  const boundaries = renderPass(grid, track, (passCanvas) =>
    drawBoundaries(passCanvas, {}, [createLayerShader(regions, track)]),
  );
  drawStitches(canvas, { pixelSize: getPixelSize(grid) }, [
    createLayerShader(regions, track, FilterMode.Nearest),
    createLayerShader(renderBlurPass(grid, track, boundaries, GROOVE_SIGMA), track),
  ]);
}

/** An embroidered patch. Its satin border has the outline's colour, or else the accent colour. */
export const wappen: StickerFilter = {
  minBorderWidth: MIN_BORDER_WIDTH,
  overhang: 1,
  draw(canvas, input) {
    const { source, grid, outlineColor, track } = input;
    const borderColor = outlineColor ?? toCssColor(findAccentColor(source.getPalette()));
    const edgePx = Math.max(grid.edgePx, Math.min(2 * grid.edgePx, SUPERSAMPLED_EDGE_PX));
    const patchGrid = { ...grid, edgePx };
    const patch = renderPass(patchGrid, track, (passCanvas) => {
      drawFill(passCanvas, input, patchGrid, borderColor);
      drawSatinBorder(passCanvas, input, patchGrid, borderColor);
    });
    drawLayer(canvas, patch);
  },
};
