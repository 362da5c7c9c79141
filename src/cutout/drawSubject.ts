import {
  BlendMode,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkVertices,
} from 'react-native-skia';

import type { Contour, Point } from '../domain/placementGeometry';
import { runInDisposalScope } from '../rendering/disposalScope';
import { getNormals, movePoint } from './contour';
import type { BrushStroke, Subject } from './subject';

// These functions draw in photo pixels; the caller transforms the canvas.

/** How far the fringe cover extends beyond a contour, to include its anti-aliased pixels. */
const FRINGE_OVERHANG_PX = 1.5;
/** Skia skips a triangle whose texture coordinates enclose no area. */
const FRINGE_TEXTURE_DEPTH_PX = 0.25;

function createPolylinePath(polylines: Point[][], isClosed: boolean): SkPath {
  'worklet';
  const commands = polylines.flatMap((points) => [
    [PathVerb.Move, points[0].x, points[0].y],
    // The first line has no length, so that a single point still gets its round cap.
    ...points.map(({ x, y }) => [PathVerb.Line, x, y]),
    ...(isClosed ? [[PathVerb.Close]] : []),
  ]);
  const path = Skia.Path.MakeFromCmds(commands);
  if (path === null) throw new Error(`Cannot build a path from ${commands.length} commands`);
  return path;
}

function createPhotoPaint(photoImage: SkImage): SkPaint {
  'worklet';
  const shader = photoImage.makeShaderOptions(
    TileMode.Decal,
    TileMode.Decal,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

/** Returns a strip along `contour` that stretches the colour at `widthPx` inside over the edge. */
function createFringeCover(contour: Contour, widthPx: number): SkVertices {
  const normals = getNormals(contour, 1);
  const getStripPoints = (outerOffset: number) =>
    [...contour.keys(), 0].flatMap((index) => [
      movePoint(contour[index], normals[index], outerOffset),
      movePoint(contour[index], normals[index], -widthPx),
    ]);
  return Skia.MakeVertices(
    VertexMode.TriangleStrip,
    getStripPoints(FRINGE_OVERHANG_PX),
    getStripPoints(FRINGE_TEXTURE_DEPTH_PX - widthPx),
  );
}

/** Returns the outline of `subject`, without brush strokes. The caller disposes it. */
export function createSubjectPath(subject: Subject): SkPath {
  return createPolylinePath(subject.contours, true);
}

/** Erases from, or restores the photo into, the canvas's current layer. */
export function drawBrushStroke(canvas: SkCanvas, photoImage: SkImage, stroke: BrushStroke): void {
  'worklet';
  if (stroke.points.length === 0) return;
  const path = createPolylinePath([stroke.points], false);
  const paint = createPhotoPaint(photoImage);
  paint.setBlendMode(stroke.mode === 'erase' ? BlendMode.Clear : BlendMode.Src);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(2 * stroke.radiusPx);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/**
 * Draws `subject` as it will be saved, with `strokes` applied in order. The current layer must be
 * transparent beneath it: over a backdrop, call this between `saveLayer` and `restore`.
 */
export function drawSubject(
  canvas: SkCanvas,
  photoImage: SkImage,
  subject: Subject,
  strokes: BrushStroke[],
): void {
  runInDisposalScope((track) => {
    const paint = track(createPhotoPaint(photoImage));
    canvas.drawPath(track(createSubjectPath(subject)), paint);
    if (subject.fringeWidthPx === 0) return;
    paint.setBlendMode(BlendMode.SrcATop);
    for (const contour of subject.contours) {
      const fringeCover = track(createFringeCover(contour, subject.fringeWidthPx));
      canvas.drawVertices(fringeCover, BlendMode.Src, paint);
    }
  });
  for (const stroke of strokes) drawBrushStroke(canvas, photoImage, stroke);
}
