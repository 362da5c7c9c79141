import { maxBy } from 'es-toolkit';
import { BlurStyle, Skia, type SkCanvas } from 'react-native-skia';

import { rotateVector } from '../../domain/placementGeometry';
import { createRandom } from '../../domain/random';
import { createLayerShader, getPixelSize, renderPass } from '../layer';
import { createFillPaint, parseSvgPath } from '../paint';
import { defineShader } from '../shader';
import {
  drawOutlinedArtwork,
  getNoiseOffset,
  type FilterInput,
  type StickerFilter,
} from './stickerFilter';

const drawFoil = defineShader(`
uniform shader artwork;
uniform float2 noiseOffset;
uniform float pixelSize;

const float2 FACET_SIZE = float2(5.6, 3.7);
const float RAINBOW_PERIOD = 58.0;
const float FACET_PHASE_SPREAD = 0.36;
const float LIGHT_BAND_PERIOD = 47.0;
const float GLITTER_SPACING = 2.4;
const float GLITTER_SHARE = 0.55;

float getGlitter(float2 position) {
  float2 point = rotatePoint(position, 0.5) / GLITTER_SPACING + noiseOffset;
  float3 random = hashCell(floor(point));
  float radius = mix(0.38, 0.1, sqrt(random.z / GLITTER_SHARE));
  float centerDistance = distance(fract(point), 0.18 + 0.64 * random.xy) * GLITTER_SPACING;
  float coverage = getCoverage(radius - centerDistance, pixelSize) * min(1.0, 2.5 * radius / pixelSize);
  return random.z < GLITTER_SHARE ? coverage : 0.0;
}

half4 main(float2 position) {
  float4 source = artwork.eval(position);
  if (source.a == 0.0) return half4(0);
  float3 ink = getStraightColor(source);

  float3 facet = findVoronoiCell(rotatePoint(position, 0.45) / FACET_SIZE + noiseOffset);
  float3 tilt = hashCell(facet.xy + 19.0) - 0.5;
  // The tilt fades out in the last pixel before a border, which anti-aliases the facets.
  tilt *= saturate(0.4 + facet.z * FACET_SIZE.y / pixelSize);
  float diagonal = dot(position, float2(0.8, 0.6));
  float3 foil = getFoilColor(diagonal / RAINBOW_PERIOD + FACET_PHASE_SPREAD * tilt.x);
  float band = 0.5 + 0.5 * cos(2.0 * PI * (diagonal / LIGHT_BAND_PERIOD + 0.45 + 0.22 * tilt.y));
  float flash = smoothstep(0.3, 0.5, tilt.z);

  // Bare foil shows through white; coloured ink only shifts its hue and reflects a sheen.
  float whiteness = smoothstep(0.35, 0.8, min(ink.r, min(ink.g, ink.b)));
  float3 spectrum = foil - getLuma(foil);
  float3 inked = ink * (1.02 + 0.12 * tilt.y) + max(spectrum, -0.09) * (0.25 + 0.75 * getLuma(ink));
  inked = blendScreen(inked, foil * foil * (0.3 * band * band + 0.24 * flash));
  float3 bare = mix(foil * mix(ink, float3(1), 0.6), float3(1), 0.12 * band + 0.55 * flash) * (0.98 + 0.08 * tilt.y);
  float3 color = mix(inked, bare, whiteness);

  return premultiply(mix(color, float3(1), 0.9 * getGlitter(position)), source.a);
}
`);

const GLINT_PATH =
  'M0-1C.07-.25.25-.07 1 0C.25.07.07.25 0 1C-.07.25-.25.07-1 0C-.25-.07-.07-.25 0-1Z';

/** Each glint sits at the silhouette's outermost point in a direction, moved inwards by `inset`. */
const GLINTS = [
  { angleDegrees: 212, inset: 4, radius: 11 },
  { angleDegrees: 242, inset: 7, radius: 4.6 },
  { angleDegrees: 305, inset: 4, radius: 8.6 },
  { angleDegrees: 40, inset: 4, radius: 6.2 },
  { angleDegrees: 118, inset: 4, radius: 8 },
  { angleDegrees: 335, inset: 13, radius: 3.6 },
];
const GLINT_JITTER_DEGREES = 14;

function drawGlints(canvas: SkCanvas, { source, borderWidth, track }: FilterInput): void {
  const contourPoints = source.getContours().flat();
  const random = createRandom(source.seed);
  const path = parseSvgPath(GLINT_PATH, track);
  const paint = createFillPaint('#FFFFFF', track);
  const haloPaint = createFillPaint('#FFFFFF', track, 0.6);
  haloPaint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 0.2, true)));
  for (const { angleDegrees, inset, radius } of GLINTS) {
    const direction = rotateVector(
      { x: 1, y: 0 },
      angleDegrees + GLINT_JITTER_DEGREES * (random() - 0.5),
    );
    const anchor = maxBy(contourPoints, ({ x, y }) => x * direction.x + y * direction.y);
    if (anchor === undefined) return;
    const offset = borderWidth - inset;
    canvas.save();
    canvas.translate(anchor.x + direction.x * offset, anchor.y + direction.y * offset);
    canvas.scale(radius, radius);
    canvas.drawCircle(0, 0, 0.36, haloPaint);
    canvas.drawPath(path, paint);
    canvas.restore();
  }
}

/** Holographic foil: facets shift a diagonal spectrum, under glitter and six glints. */
export const sparkle: StickerFilter = {
  minBorderWidth: 0,
  overhang: 9.5,
  draw(canvas, input) {
    const { grid, source, track } = input;
    const artwork = renderPass(grid, track, (passCanvas) => drawOutlinedArtwork(passCanvas, input));
    drawFoil(canvas, { noiseOffset: getNoiseOffset(source), pixelSize: getPixelSize(grid) }, [
      createLayerShader(artwork, track),
    ]);
    drawGlints(canvas, input);
  },
};
