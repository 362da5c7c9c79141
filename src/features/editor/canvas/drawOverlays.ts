import { BlurStyle, PaintStyle, Skia, type SkCanvas, type SkPaint } from 'react-native-skia';

import type { PlacementFrame, Point, Rect } from '../../../domain/placementGeometry';
import type { Guides } from '../../../domain/snapping';
import { runInDisposalScope } from '../../../rendering/disposalScope';
import { radii, THEMES } from '../../../ui/theme';

/** Boards ignore the theme, so the marks on them do too. */
export const MARK_COLORS = {
  accent: THEMES.light.colors.accent,
  contrast: THEMES.light.colors.onAccent,
  lock: THEMES.light.colors.text,
};

const BOARD_SHADOWS = [
  { offsetY: 1, sigma: 1, color: '#2A1A0A30' },
  { offsetY: 7, sigma: 8, color: '#2A1A0A28' },
];
const CONTRAST_EDGE_WIDTH = 1;
const SELECTION_LINE_WIDTH = 2;
const GUIDE_LINE_WIDTH = 1;
const CORNER_DOT_RADIUS = 5;

export function drawBoardShadow(canvas: SkCanvas, rect: Rect): void {
  'worklet';
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    for (const { offsetY, sigma, color } of BOARD_SHADOWS) {
      paint.setColor(Skia.Color(color));
      paint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true)));
      const shadowRect = { ...rect, y: rect.y + offsetY };
      canvas.drawRRect({ rect: shadowRect, rx: radii.board, ry: radii.board }, paint);
    }
  });
}

/** Strokes a shape in the accent colour with a white edge, which is visible on any background. */
function strokeMark(lineWidth: number, opacity: number, drawShape: (paint: SkPaint) => void): void {
  'worklet';
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    paint.setStyle(PaintStyle.Stroke);
    for (const { color, width } of [
      { color: MARK_COLORS.contrast, width: lineWidth + 2 * CONTRAST_EDGE_WIDTH },
      { color: MARK_COLORS.accent, width: lineWidth },
    ]) {
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
      paint.setStrokeWidth(width);
      drawShape(paint);
    }
  });
}

export function drawSelectionFrame(canvas: SkCanvas, frame: PlacementFrame, opacity: number): void {
  'worklet';
  const { centerX, centerY, width, height, rotation } = frame;
  const rect = { x: -width / 2, y: -height / 2, width, height };
  canvas.save();
  canvas.translate(centerX, centerY);
  canvas.rotate(rotation, 0, 0);
  strokeMark(SELECTION_LINE_WIDTH, opacity, (paint) => canvas.drawRect(rect, paint));
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    for (const { color, radius } of [
      { color: MARK_COLORS.accent, radius: CORNER_DOT_RADIUS + SELECTION_LINE_WIDTH / 2 },
      { color: MARK_COLORS.contrast, radius: CORNER_DOT_RADIUS - SELECTION_LINE_WIDTH / 2 },
    ]) {
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
      canvas.drawCircle(rect.x, rect.y, radius, paint);
    }
  });
  canvas.restore();
}

/** Draws lines across `bounds` through `center`, the centre of the snapped sticker. */
export function drawGuides(canvas: SkCanvas, guides: Guides, center: Point, bounds: Rect): void {
  'worklet';
  strokeMark(GUIDE_LINE_WIDTH, 0.9, (paint) => {
    if (guides.isCenteredX) {
      canvas.drawLine(center.x, bounds.y, center.x, bounds.y + bounds.height, paint);
    }
    if (guides.isCenteredY || guides.isAtRightAngle) {
      canvas.drawLine(bounds.x, center.y, bounds.x + bounds.width, center.y, paint);
    }
  });
}
