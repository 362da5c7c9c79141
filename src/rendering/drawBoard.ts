import {
  BlendMode,
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from 'react-native-skia';

import type { PlacementTransform } from '../domain/placement';
import { getPlacementFrame, type PlacementFrame, type Size } from '../domain/placementGeometry';
import { runInDisposalScope } from './disposalScope';
import { STICKER_EDGE_UNITS, type Layer } from './layer';
import { LIFTED_SHADOW, REFERENCE_BOARD_WIDTH_PT, RESTING_SHADOW, SHADOW_COLOR } from './shadows';
import { drawScaledImage } from './skiaImage';
import type { StyledSticker } from './styledSticker';

export interface SceneBackground {
  color: string;
  /** A pattern or photo with the board's aspect ratio, drawn over `color`. */
  image: SkImage | null;
}

export interface SceneItem {
  sticker: StyledSticker;
  transform: PlacementTransform;
  /** 0 to 1. The default is 1. */
  opacity?: number;
  /** From 0, resting on the board, to 1, dragged: larger, with a deeper shadow. The default is 0. */
  lift?: number;
}

export interface BoardDrawing {
  /** The board's size in the canvas's current units. Its top left corner is the origin. */
  size: Size;
  /** Null draws only the items, for a layer above another drawing. */
  background: SceneBackground | null;
  /** In stacking order, lowest first. */
  items: SceneItem[];
}

const LIFT_SCALE_GAIN = 0.06;
/** `getPlacementFrame` takes the long edge from the scale alone, whatever the aspect ratio. */
const SQUARE_SIZE = { width: 1, height: 1 };

function drawPlacedLayer(
  canvas: SkCanvas,
  { image, bounds }: Layer,
  frame: PlacementFrame,
  offsetY: number,
  paint: SkPaint,
  opacity: number,
): void {
  'worklet';
  if (opacity <= 0) return;
  paint.setAlphaf(Math.min(1, opacity));
  canvas.save();
  // The offset precedes the rotation, so a shadow falls downwards at every angle.
  canvas.translate(frame.centerX, frame.centerY + offsetY);
  canvas.rotate(frame.rotation, 0, 0);
  canvas.scale(frame.width / STICKER_EDGE_UNITS, frame.width / STICKER_EDGE_UNITS);
  drawScaledImage(canvas, image, bounds, paint);
  canvas.restore();
}

function drawItem(
  canvas: SkCanvas,
  { sticker, transform, opacity = 1, lift = 0 }: SceneItem,
  size: Size,
  facePaint: SkPaint,
  shadowPaint: SkPaint,
): void {
  'worklet';
  const scale = transform.scale * (1 + LIFT_SCALE_GAIN * lift);
  const frame = getPlacementFrame({ ...transform, scale }, SQUARE_SIZE, size);
  const interpolateShadow = (name: keyof typeof RESTING_SHADOW) =>
    RESTING_SHADOW[name] + (LIFTED_SHADOW[name] - RESTING_SHADOW[name]) * lift;
  const drawShadow = (layer: Layer, offsetPt: number, shadowOpacity: number) => {
    const offsetY = (offsetPt * size.width) / REFERENCE_BOARD_WIDTH_PT;
    // A shadow shows through a translucent sticker, so it fades faster than the sticker.
    drawPlacedLayer(canvas, layer, frame, offsetY, shadowPaint, shadowOpacity * opacity ** 3);
  };
  const softOffsetPt = interpolateShadow('softOffsetPt');
  drawShadow(sticker.restingShadow, softOffsetPt, RESTING_SHADOW.softOpacity * (1 - lift));
  drawShadow(sticker.liftedShadow, softOffsetPt, LIFTED_SHADOW.softOpacity * lift);
  drawShadow(
    sticker.face,
    interpolateShadow('contactOffsetPt'),
    interpolateShadow('contactOpacity'),
  );
  drawPlacedLayer(canvas, sticker.face, frame, 0, facePaint, opacity);
}

/** Draws a board, clipped to its rectangle, from pre-rendered images only. Runs on any thread. */
export function drawBoard(canvas: SkCanvas, { size, background, items }: BoardDrawing): void {
  'worklet';
  runInDisposalScope((track) => {
    const boardRect = { x: 0, y: 0, width: size.width, height: size.height };
    const facePaint = track(Skia.Paint());
    const shadowPaint = track(Skia.Paint());
    shadowPaint.setColorFilter(
      track(Skia.ColorFilter.MakeBlend(Skia.Color(SHADOW_COLOR), BlendMode.SrcIn)),
    );
    canvas.save();
    canvas.clipRect(boardRect, ClipOp.Intersect, true);
    if (background !== null) {
      canvas.drawColor(Skia.Color(background.color));
      if (background.image !== null) drawScaledImage(canvas, background.image, boardRect);
    }
    for (const item of items) drawItem(canvas, item, size, facePaint, shadowPaint);
    canvas.restore();
  });
}
