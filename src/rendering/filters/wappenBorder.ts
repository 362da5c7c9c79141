import { clamp } from 'es-toolkit';
import { Skia, StrokeCap, StrokeJoin, type SkCanvas } from 'react-native-skia';

import { toRgb } from '../color';
import { traceLayerContours } from '../contours';
import {
  createLayerShader,
  renderBlurPass,
  renderLayer,
  renderPass,
  type LayerGrid,
} from '../layer';
import { createPolygonPath, createStrokePaint } from '../paint';
import { defineShader } from '../shader';
import { drawBacking } from '../stickerSource';
import type { FilterInput } from './stickerFilter';

// Lengths are in sticker units.
const MIN_SATIN_WIDTH = 5;
const MAX_SATIN_WIDTH = 7.5;
const CENTERLINE_GRID_PX = 200;

/** Dashes across a wide stroke are the threads. The unequal periods keep them from repeating. */
const THREAD_DASHES = [
  { gray: '#9C9C9C', intervals: [0.5, 0.22], extraWidth: 0.1 },
  { gray: '#C4C4C4', intervals: [0.28, 0.44, 0.2, 0.52, 0.34, 0.38], extraWidth: 0.3 },
  { gray: '#F0F0F0', intervals: [0.22, 1.94, 0.16, 3.44, 0.24, 1.2], extraWidth: 0.45 },
];
const THREAD_GAP_GRAY = '#383838';

const drawSatin = defineShader(`
uniform shader threads;
uniform shader blurredThreads;
uniform shader cloth;
uniform float3 threadColor;
uniform float satinWidth;

const float2 LIGHT_AZIMUTH = float2(-0.6, -0.8);

half4 main(float2 position) {
  float4 thread = threads.eval(position);
  float height = blurredThreads.eval(position).a;
  float2 lightStep = 0.1 * satinWidth * LIGHT_AZIMUTH;
  float heightTowardsLight = blurredThreads.eval(position + lightStep).a;
  float slope = blurredThreads.eval(position - lightStep).a - heightTowardsLight;

  float strand = getStraightColor(thread).r - 0.58;
  float roundness = smoothstep(0.4, 1.0, height);
  float depth = mix(1.0, 0.6, smoothstep(0.7, 0.95, getLuma(threadColor)));
  float3 color = threadColor * (1.0 + depth * (0.36 * strand + 0.5 * slope - 0.3 * (1.0 - roundness)));
  float sheen = roundness * smoothstep(-0.12, 0.25, slope) * (0.17 + 0.36 * strand);
  half4 satin = premultiply(blendScreen(color, float3(sheen)), thread.a);

  // The raised border shades the stitches beside it.
  float shade = (0.5 * heightTowardsLight + 0.2 * height) * cloth.eval(position).a;
  return satin + (1.0 - thread.a) * half4(0, 0, 0, shade);
}
`);

/** Returns the offset from the silhouette of the satin's centreline, and the satin's width. */
export function getSatinBand(borderWidth: number): { centerOffset: number; width: number } {
  const width = clamp(borderWidth + 0.6, MIN_SATIN_WIDTH, MAX_SATIN_WIDTH);
  return { centerOffset: borderWidth - width / 2, width };
}

/** Draws a raised border of threads that run across the contour. */
export function drawSatinBorder(
  canvas: SkCanvas,
  input: FilterInput,
  grid: LayerGrid,
  color: string,
): void {
  const { source, borderWidth, track } = input;
  const { centerOffset, width } = getSatinBand(borderWidth);
  const shape = renderLayer(
    { ...grid, edgePx: CENTERLINE_GRID_PX },
    (passCanvas) => drawBacking(passCanvas, source, centerOffset, 'black'),
    'cpu',
  );
  track(shape.image);
  const centerline = createPolygonPath(traceLayerContours(shape), track);

  const threads = renderPass(grid, track, (passCanvas) => {
    passCanvas.drawPath(centerline, createStrokePaint(THREAD_GAP_GRAY, width - 0.3, track));
    for (const { gray, intervals, extraWidth } of THREAD_DASHES) {
      const paint = createStrokePaint(gray, width - 0.3 + extraWidth, track);
      paint.setStrokeCap(StrokeCap.Butt);
      paint.setStrokeJoin(StrokeJoin.Bevel);
      paint.setPathEffect(track(Skia.PathEffect.MakeDash(intervals)));
      passCanvas.drawPath(centerline, paint);
    }
  });
  const blurredThreads = renderBlurPass(grid, track, threads, width / 5);
  drawSatin(
    canvas,
    { threadColor: toRgb(color), satinWidth: width },
    [threads, blurredThreads, shape].map((layer) => createLayerShader(layer, track)),
  );
}
