import { createLayerShader, getPixelSize, renderBlurPass, renderPass } from '../layer';
import { defineShader } from '../shader';
import { drawOutlinedArtwork, getNoiseOffset, type StickerFilter } from './stickerFilter';

/** How far the browning reaches in from the edge, in sticker units. */
const EDGE_WEAR_SIGMA = 2;

const drawPrint = defineShader(`
uniform shader artwork;
uniform shader blurredArtwork;
uniform float2 noiseOffset;
uniform float pixelSize;

const float SCREEN_PITCH = 1.7;
const float3 PAPER = float3(0.965, 0.91, 0.78);
const float3 STAIN = float3(0.84, 0.73, 0.56);
// The transmittance of each faded ink.
const float3 CYAN = float3(0.27, 0.68, 0.78);
const float3 MAGENTA = float3(0.92, 0.38, 0.53);
const float3 YELLOW = float3(1.0, 0.89, 0.43);
const float3 BLACK = float3(0.3, 0.28, 0.3);
const float2 CYAN_SHIFT = float2(-0.26, 0.14);
const float2 MAGENTA_SHIFT = float2(0.3, -0.16);
const float2 YELLOW_SHIFT = float2(0.1, 0.32);

// Separates the artwork into cyan, magenta, yellow and black.
float4 getInkAmounts(float2 position) {
  float4 source = artwork.eval(position);
  float3 inks = saturate((source.a - source.rgb - 0.08) * 1.12);
  float black = smoothstep(0.55, 1.0, min(inks.r, min(inks.g, inks.b)));
  return float4(inks * (0.95 - 0.12 * black), 0.85 * black);
}

// Returns the coverage of the halftone dots that print an ink amount.
float getDotCoverage(float2 position, float angleDegrees, float amount) {
  float2 wave = cos(2.0 * PI * rotatePoint(position, radians(angleDegrees)) / SCREEN_PITCH);
  float threshold = 0.5 - 0.25 * (wave.x + wave.y);
  float softness = 0.08 + 1.3 * pixelSize / SCREEN_PITCH;
  float dots = saturate((amount - threshold) / softness + 0.5) * smoothstep(0.0, 0.1, amount);
  return mix(amount, dots, 0.7 * getDetailVisibility(0.8 * SCREEN_PITCH, pixelSize));
}

// Returns the signed distance to a slightly crooked fold across the lower half.
float getCreaseDistance(float2 position) {
  float3 random = hashCell(noiseOffset);
  float2 local = rotatePoint(position, 0.35 + 0.4 * random.x);
  return local.y - 22.0 - 12.0 * random.y + 1.1 * getNoise(float2(local.x / 6.0, 0.5));
}

half4 main(float2 position) {
  float alpha = artwork.eval(position).a;
  if (alpha == 0.0) return half4(0);
  float2 noisePosition = position + noiseOffset;
  float grain = (getNoise(noisePosition * 2.6) - 0.5) * getDetailVisibility(0.8, pixelSize);
  float mottle = getNoise(noisePosition / 9.0);

  float3 ink = mix(float3(1), CYAN, getDotCoverage(position, 15.0, getInkAmounts(position + CYAN_SHIFT).x));
  ink *= mix(float3(1), MAGENTA, getDotCoverage(position, 75.0, getInkAmounts(position + MAGENTA_SHIFT).y));
  ink *= mix(float3(1), YELLOW, getDotCoverage(position, 0.0, getInkAmounts(position + YELLOW_SHIFT).z));
  ink *= mix(float3(1), BLACK, getDotCoverage(position, 45.0, getInkAmounts(position).w));

  float edge = saturate(2.0 * (1.0 - blurredArtwork.eval(position).a));
  float crease = getCreaseDistance(position);
  float crack = (1.0 - smoothstep(0.05, 0.3 + pixelSize / 2.0, abs(crease))) * (0.4 + grain);
  float scuff = smoothstep(0.86, 0.97, getNoise(noisePosition * 1.5 + 90.0) + 0.25 * edge * mottle);
  ink = mix(ink, float3(1), saturate(0.03 + 0.07 * mottle + 0.45 * scuff + crack));

  float3 paper = mix(PAPER, STAIN, saturate(edge * (0.3 + 0.6 * mottle) + 0.08 * mottle));
  float foldShade = sign(crease) * 0.05 * exp(-abs(crease) / 1.6);
  return premultiply(paper * ink * (1.0 + 0.07 * grain - foldShade), alpha);
}
`);

/** A faded print: misregistered halftone screens on cream paper, with grain, wear and a crease. */
export const retro: StickerFilter = {
  minBorderWidth: 0,
  overhang: 0,
  draw(canvas, input) {
    const { grid, source, track } = input;
    const artwork = renderPass(grid, track, (passCanvas) => drawOutlinedArtwork(passCanvas, input));
    const blurredArtwork = renderBlurPass(grid, track, artwork, EDGE_WEAR_SIGMA);
    drawPrint(
      canvas,
      { noiseOffset: getNoiseOffset(source), pixelSize: getPixelSize(grid) },
      [artwork, blurredArtwork].map((layer) => createLayerShader(layer, track)),
    );
  },
};
