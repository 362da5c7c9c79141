import {
  createLayerShader,
  drawBlurredLayer,
  renderPass,
  type Layer,
  type LayerGrid,
} from '../layer';
import { findAccentColor } from '../palette';
import { defineShader } from '../shader';
import type { FilterInput } from './stickerFilter';

/** Detail finer than this, in sticker units, is noise and gets no tube. */
const SMOOTHING_SIGMA = 0.3;

/** Stores the magnitude of the colour gradient in red and its doubled angle in green and blue. */
const drawGradient = defineShader(`
uniform shader artwork;

const float STEP = 0.25;

half4 main(float2 position) {
  float4 slopeX = artwork.eval(position + float2(STEP, 0)) - artwork.eval(position - float2(STEP, 0));
  float4 slopeY = artwork.eval(position + float2(0, STEP)) - artwork.eval(position - float2(0, STEP));
  float squareX = dot(slopeX, slopeX);
  float squareY = dot(slopeY, slopeY);
  float2 doubledAngle = normalize(float2(squareX - squareY + 0.000001, 2.0 * dot(slopeX, slopeY)));
  return half4(0.8 * sqrt(squareX + squareY), 0.5 + 0.5 * doubledAngle, 1);
}
`);

/** Draws a line of constant width along each crest of the gradient, in the hue of the nearby artwork. */
const drawCrests = defineShader(`
uniform shader artwork;
uniform shader gradient;
uniform float3 accentColor;

const float STEP = 0.32;
const float LINE_HALF_WIDTH = 0.34;
const float SIDE_DISTANCE = 0.75;
const float2 CONTRAST_RANGE = float2(0.13, 0.2);
const float MIN_ACCENT_CHROMA = 0.14;
const float FALLBACK_WEIGHT = 0.00012;
const float3 DEFAULT_TUBE_COLOR = float3(0.2, 0.85, 1.0);

// Returns a colour's hue at full brightness, weighted by how clearly the colour has a hue.
float4 getWeightedHue(float3 color) {
  float chroma = getChroma(color);
  float3 hue = 1.0 - (getMaxChannel(color) - color) / max(chroma, 0.001);
  float weight = pow(max(chroma - 0.07, 0.0), 3.0) * getMaxChannel(color);
  return float4(hue * weight, weight);
}

half4 main(float2 position) {
  float3 center = gradient.eval(position).rgb;
  if (center.r < 0.02) return half4(0);
  float angle = atan(center.b - 0.5, center.g - 0.5) / 2.0;
  float2 normal = float2(cos(angle), sin(angle));

  // The vertex of the parabola through three magnitudes locates the crest within the pixel.
  float ahead = gradient.eval(position + STEP * normal).r;
  float behind = gradient.eval(position - STEP * normal).r;
  float curvature = 2.0 * center.r - ahead - behind;
  if (curvature < 0.04 * center.r) return half4(0);
  float crestOffset = STEP * (ahead - behind) / (2.0 * curvature);
  float coverage = saturate(1.0 - abs(crestOffset) / LINE_HALF_WIDTH);

  float4 sideA = artwork.eval(position + (crestOffset + SIDE_DISTANCE) * normal);
  float4 sideB = artwork.eval(position + (crestOffset - SIDE_DISTANCE) * normal);
  float contrast = max(distance(sideA, sideB), 1.6 * center.r);
  coverage *= smoothstep(CONTRAST_RANGE.x, CONTRAST_RANGE.y, contrast);

  float4 hue = getWeightedHue(sideA.rgb) + getWeightedHue(sideB.rgb);
  // An edge between greys takes the accent's hue, so that a colour cast does not decide it.
  float4 fallback = getWeightedHue(getChroma(accentColor) > MIN_ACCENT_CHROMA ? accentColor : DEFAULT_TUBE_COLOR);
  hue += FALLBACK_WEIGHT * fallback / fallback.a;
  float3 tubeColor = hue.rgb / getMaxChannel(hue.rgb);
  return premultiply(mix(tubeColor, float3(1), 0.06), coverage);
}
`);

/** Returns thin coloured lines along the silhouette and the colour edges of the artwork. */
export function renderEdgeLines({ source, track }: FilterInput, grid: LayerGrid): Layer {
  const artwork = renderPass(grid, track, (canvas) =>
    drawBlurredLayer(canvas, source.artwork, SMOOTHING_SIGMA),
  );
  const artworkShader = createLayerShader(artwork, track);
  const gradient = renderPass(grid, track, (canvas) => drawGradient(canvas, {}, [artworkShader]));
  return renderPass(grid, track, (canvas) =>
    drawCrests(canvas, { accentColor: findAccentColor(source.getPalette()) }, [
      artworkShader,
      createLayerShader(gradient, track),
    ]),
  );
}
