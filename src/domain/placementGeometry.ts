import { UNIT_SCALE_EDGE_RATIO, type PlacementTransform } from './placement';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** A closed polygon: its last point connects to its first. */
export type Contour = Point[];

/** A sticker's rotated rectangle, in the units of the `boardSize` that it was computed for. */
export interface PlacementFrame extends Size {
  centerX: number;
  centerY: number;
  /** Degrees, clockwise. */
  rotation: number;
}

function toRadians(angleDegrees: number): number {
  'worklet';
  return (angleDegrees * Math.PI) / 180;
}

/** Rotates `vector` clockwise about the origin, with the y axis pointing down. */
export function rotateVector(vector: Point, angleDegrees: number): Point {
  'worklet';
  const cosine = Math.cos(toRadians(angleDegrees));
  const sine = Math.sin(toRadians(angleDegrees));
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

/** Only the aspect ratio of `stickerSize` matters. The frame excludes any outline. */
export function getPlacementFrame(
  transform: PlacementTransform,
  stickerSize: Size,
  boardSize: Size,
): PlacementFrame {
  'worklet';
  const longEdge = transform.scale * UNIT_SCALE_EDGE_RATIO * boardSize.width;
  const stickerLongEdge = Math.max(stickerSize.width, stickerSize.height);
  return {
    centerX: transform.x * boardSize.width,
    centerY: transform.y * boardSize.height,
    width: (longEdge * stickerSize.width) / stickerLongEdge,
    height: (longEdge * stickerSize.height) / stickerLongEdge,
    rotation: transform.rotation,
  };
}

/** Maps `boardPoint` to the sticker's image, where (0, 0) is top left and (1, 1) bottom right. */
export function toStickerPoint(boardPoint: Point, frame: PlacementFrame): Point {
  'worklet';
  const offset = rotateVector(
    { x: boardPoint.x - frame.centerX, y: boardPoint.y - frame.centerY },
    -frame.rotation,
  );
  return { x: offset.x / frame.width + 0.5, y: offset.y / frame.height + 0.5 };
}

/** The inverse of `toStickerPoint`. */
export function toBoardPoint(stickerPoint: Point, frame: PlacementFrame): Point {
  'worklet';
  const offset = rotateVector(
    { x: (stickerPoint.x - 0.5) * frame.width, y: (stickerPoint.y - 0.5) * frame.height },
    frame.rotation,
  );
  return { x: frame.centerX + offset.x, y: frame.centerY + offset.y };
}

/** Returns the size of the axis-aligned box around a rectangle of `size` rotated by `angleDegrees`. */
export function getBoundingSize(size: Size, angleDegrees: number): Size {
  'worklet';
  const cosine = Math.abs(Math.cos(toRadians(angleDegrees)));
  const sine = Math.abs(Math.sin(toRadians(angleDegrees)));
  return {
    width: size.width * cosine + size.height * sine,
    height: size.width * sine + size.height * cosine,
  };
}
