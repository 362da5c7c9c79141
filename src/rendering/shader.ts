import { once } from 'es-toolkit';
import {
  processUniforms,
  Skia,
  type SkCanvas,
  type SkShader,
  type Uniforms,
} from 'react-native-skia';

import { runInDisposalScope } from './disposalScope';

/** Functions available to every shader. The hashes avoid `sin`, which differs between GPUs. */
const SKSL_LIBRARY = `
const float PI = 3.14159265;

float getLuma(float3 color) {
  return dot(color, float3(0.299, 0.587, 0.114));
}

float getMaxChannel(float3 color) {
  return max(color.r, max(color.g, color.b));
}

float getChroma(float3 color) {
  return getMaxChannel(color) - min(color.r, min(color.g, color.b));
}

float3 getStraightColor(float4 premultiplied) {
  return premultiplied.rgb / max(premultiplied.a, 0.001);
}

half4 premultiply(float3 color, float alpha) {
  return half4(saturate(color) * alpha, alpha);
}

float3 blendScreen(float3 base, float3 light) {
  return 1.0 - (1.0 - saturate(base)) * (1.0 - saturate(light));
}

float2 rotatePoint(float2 point, float angle) {
  float sine = sin(angle);
  float cosine = cos(angle);
  return float2(point.x * cosine - point.y * sine, point.x * sine + point.y * cosine);
}

// Returns a pixel's anti-aliased coverage. depth is its centre's signed distance inside the shape.
float getCoverage(float depth, float pixelSize) {
  return saturate(depth / pixelSize + 0.5);
}

// Returns 1 for a texture whose period is well resolved, fading to 0 where it would alias.
float getDetailVisibility(float period, float pixelSize) {
  return smoothstep(1.1, 2.8, period / pixelSize);
}

// Returns three pseudorandom values in [0, 1) for a cell of the integer grid.
float3 hashCell(float2 cell) {
  float3 state = fract(cell.xyx * float3(0.1031, 0.1030, 0.0973));
  state += dot(state, state.yxz + 33.33);
  return fract((state.xxy + state.yzz) * state.zyx);
}

// Returns smooth value noise in [0, 1] with features about one unit apart.
float getNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  float top = mix(hashCell(cell).x, hashCell(cell + float2(1, 0)).x, weight.x);
  float bottom = mix(hashCell(cell + float2(0, 1)).x, hashCell(cell + float2(1, 1)).x, weight.x);
  return mix(top, bottom, weight.y);
}

// Returns the Voronoi cell of point in xy, and about the distance to the cell's border in z.
float3 findVoronoiCell(float2 point) {
  float2 nearestCell = float2(0);
  float nearestDistance = 9.0;
  float secondDistance = 9.0;
  for (int row = -1; row <= 1; row++) {
    for (int column = -1; column <= 1; column++) {
      float2 cell = floor(point) + float2(column, row);
      float siteDistance = distance(point, cell + hashCell(cell).xy);
      secondDistance = min(secondDistance, max(siteDistance, nearestDistance));
      if (siteDistance < nearestDistance) {
        nearestDistance = siteDistance;
        nearestCell = cell;
      }
    }
  }
  return float3(nearestCell, (secondDistance - nearestDistance) / 2.0);
}

const float3 FOIL_PINK = float3(1.0, 0.69, 0.88);
const float3 FOIL_PEACH = float3(1.0, 0.84, 0.77);
const float3 FOIL_YELLOW = float3(0.97, 0.98, 0.73);
const float3 FOIL_MINT = float3(0.65, 0.98, 0.85);
const float3 FOIL_SKY = float3(0.63, 0.84, 1.0);
const float3 FOIL_LILAC = float3(0.79, 0.72, 1.0);

// Returns the pale spectrum of holographic foil. It repeats with period 1.
float3 getFoilColor(float phase) {
  float stop = 6.0 * fract(phase);
  float3 color = mix(FOIL_PINK, FOIL_PEACH, smoothstep(0.0, 1.0, stop));
  color = mix(color, FOIL_YELLOW, smoothstep(1.0, 2.0, stop));
  color = mix(color, FOIL_MINT, smoothstep(2.0, 3.0, stop));
  color = mix(color, FOIL_SKY, smoothstep(3.0, 4.0, stop));
  color = mix(color, FOIL_LILAC, smoothstep(4.0, 5.0, stop));
  return mix(color, FOIL_PINK, smoothstep(5.0, 6.0, stop));
}
`;

/** Fills the canvas. `children` are in the order of the shader's `uniform shader` declarations. */
type DrawShader = (canvas: SkCanvas, uniforms: Uniforms, children?: SkShader[]) => void;

/** Compiles `sksl` on first use. Its `main` receives positions in the canvas's current units. */
export function defineShader(sksl: string): DrawShader {
  const compileEffect = once(() => Skia.RuntimeEffect.Make(SKSL_LIBRARY + sksl));
  return (canvas, uniforms, children = []) => {
    const effect = compileEffect();
    if (effect === null) throw new SyntaxError(`The shader does not compile: ${sksl}`);
    runInDisposalScope((track) => {
      const paint = track(Skia.Paint());
      paint.setShader(
        track(effect.makeShaderWithChildren(processUniforms(effect, uniforms), children)),
      );
      canvas.drawPaint(paint);
    });
  };
}
