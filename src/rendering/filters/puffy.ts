import {
  createLayerShader,
  createSmoothLayerShader,
  getPixelSize,
  renderBlurPass,
  renderLayer,
  renderPass,
  STICKER_EDGE_UNITS,
} from '../layer';
import { defineShader } from '../shader';
import { drawBacking } from '../stickerSource';
import { computeNormalMap } from './puffyNormals';
import { drawOutlinedArtwork, type StickerFilter } from './stickerFilter';

// Lengths are in sticker units.
const SEAM_WIDTH = 1.5;
const MIN_BORDER_WIDTH = 1.8;
const WELD_SIGMA = 0.55;
/** The long edge of the grid on which the surface is solved, border included. */
const SURFACE_GRID_PX = 52;

const drawVinyl = defineShader(`
uniform shader artwork;
uniform shader normalMap;
uniform shader cushionMask;
uniform shader blurredCushion;
uniform float pixelSize;

const float3 LIGHT = float3(-0.42, -0.52, 0.744);
const float3 COLOR_SHADE = float3(0.6, 0.52, 0.55);
const float3 WHITE_SHADE = float3(0.76, 0.74, 0.79);
const float2 LIGHT_AZIMUTH = float2(-0.64, -0.768);
// The reflected window is an arc in the plane of the normal's x and y.
const float WINDOW_RADIUS = 0.6;
const float WINDOW_HALF_ANGLE = 0.4;
const float WINDOW_HALF_WIDTH = 0.05;
const float2 SPOT_CENTER = float2(0.1, -0.6);
const float SPOT_RADIUS = 0.036;

float getReflection(float2 slope) {
  float2 local = float2(dot(slope, LIGHT_AZIMUTH), dot(slope, LIGHT_AZIMUTH.yx * float2(-1, 1)));
  float angle = clamp(atan(local.y, local.x + 0.0001), -WINDOW_HALF_ANGLE, WINDOW_HALF_ANGLE);
  float windowDistance = distance(local, WINDOW_RADIUS * float2(cos(angle), sin(angle)));
  float depth = max(WINDOW_HALF_WIDTH - windowDistance, SPOT_RADIUS - distance(slope, SPOT_CENTER));
  float softness = 0.005 + 0.016 * pixelSize;
  float fade = mix(0.35, 0.92, smoothstep(-0.06, 0.04, length(slope) - WINDOW_RADIUS));
  return smoothstep(-softness, softness, depth) * fade + 0.17 * exp(-14.0 * windowDistance * windowDistance);
}

float3 shadeCushion(float3 ink, float2 slope) {
  float3 normal = float3(slope, sqrt(saturate(1.0 - dot(slope, slope))));
  float diffuse = dot(normal, LIGHT);
  // Shade deepens a colour's saturation, and is cool on white.
  float whiteness = smoothstep(0.5, 0.95, getMaxChannel(ink) - getChroma(ink));
  float3 shadeColor = ink * mix(ink, float3(1), 0.4) * mix(COLOR_SHADE, WHITE_SHADE, whiteness);
  float3 color = mix(shadeColor, ink, smoothstep(-0.2, 0.92, diffuse));
  color = blendScreen(color, float3(0.1 * smoothstep(0.8, 1.0, diffuse)));
  float bounce = smoothstep(0.7, 0.95, length(slope)) * smoothstep(0.2, 0.85, -dot(slope, LIGHT_AZIMUTH));
  color = blendScreen(color, 0.36 * bounce * mix(ink, float3(1), 0.6));
  return mix(color, float3(1), saturate(getReflection(slope)));
}

half4 main(float2 position) {
  float4 source = artwork.eval(position);
  if (source.a == 0.0) return half4(0);
  float3 ink = getStraightColor(source);
  float2 slope = (normalMap.eval(position).rg * 255.0 - 128.0) / 127.0;

  // The cushion darkens towards the weld and casts a shadow on the flat seam.
  float level = blurredCushion.eval(position).a;
  float shadowLevel = blurredCushion.eval(position + 0.6 * LIGHT_AZIMUTH).a;
  float3 seam = blendScreen(ink, float3(0.1)) * (0.985 - 0.2 * shadowLevel);
  float3 cushion = shadeCushion(ink, slope) * mix(0.86, 1.0, smoothstep(0.5, 0.98, level));
  return premultiply(mix(seam, cushion, cushionMask.eval(position).a), source.a);
}
`);

/** An inflated, glossy cushion lit from the top left, inside a flat seam. */
export const puffy: StickerFilter = {
  minBorderWidth: MIN_BORDER_WIDTH,
  overhang: 0,
  draw(canvas, input) {
    const { source, grid, borderWidth, track } = input;
    const cushionWidth = borderWidth - SEAM_WIDTH;
    const surfaceGrid = {
      frame: grid.frame,
      padding: borderWidth + 2,
      edgePx: (SURFACE_GRID_PX * STICKER_EDGE_UNITS) / (STICKER_EDGE_UNITS + 2 * borderWidth),
    };
    const silhouette = renderLayer(
      surfaceGrid,
      (passCanvas) => drawBacking(passCanvas, source, borderWidth, 'black'),
      'cpu',
    );
    track(silhouette.image);
    const normalMap = computeNormalMap(silhouette);
    track(normalMap.image);

    const artwork = renderPass(grid, track, (passCanvas) => drawOutlinedArtwork(passCanvas, input));
    const cushion = renderPass(grid, track, (passCanvas) =>
      drawBacking(passCanvas, source, cushionWidth, 'black'),
    );
    drawVinyl(canvas, { pixelSize: getPixelSize(grid) }, [
      createLayerShader(artwork, track),
      createSmoothLayerShader(normalMap, track),
      createLayerShader(cushion, track),
      createLayerShader(renderBlurPass(grid, track, cushion, WELD_SIGMA), track),
    ]);
  },
};
