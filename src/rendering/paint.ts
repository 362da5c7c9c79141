import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkPaint,
  type SkPath,
} from 'react-native-skia';

import type { Point } from '../domain/placementGeometry';
import type { TrackObject } from './disposalScope';

export function createFillPaint(color: string, track: TrackObject, opacity = 1): SkPaint {
  const paint = track(Skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

/** The stroke has round joins and caps. */
export function createStrokePaint(
  color: string,
  width: number,
  track: TrackObject,
  opacity = 1,
): SkPaint {
  const paint = createFillPaint(color, track, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

export function createPolygonPath(polygons: Point[][], track: TrackObject): SkPath {
  const builder = track(Skia.PathBuilder.Make());
  for (const polygon of polygons) builder.addPoly(polygon, true);
  return track(builder.build());
}

export function parseSvgPath(pathData: string, track: TrackObject): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) throw new SyntaxError(`pathData is not an SVG path: ${pathData}`);
  return track(path);
}
