import type { Point } from '../domain/placementGeometry';

/** A closed polygon with the opaque side on its left, when the y axis points down. */
export type Contour = Point[];

/** Below one half, so that a part thinner than a pixel still has a contour. */
const ALPHA_THRESHOLD = 64.5;
const SIMPLIFY_TOLERANCE_PX = 0.12;

const [TOP, RIGHT, BOTTOM, LEFT] = [0, 1, 2, 3];

/**
 * The directed segments of a marching-squares cell as pairs of cell sides. The index has one bit
 * for each opaque corner: 8 top left, 4 top right, 2 bottom right, 1 bottom left.
 */
// prettier-ignore
const CELL_SEGMENTS = [
  [], [[BOTTOM, LEFT]], [[RIGHT, BOTTOM]], [[RIGHT, LEFT]],
  [[TOP, RIGHT]], [[TOP, LEFT], [BOTTOM, RIGHT]], [[TOP, BOTTOM]], [[TOP, LEFT]],
  [[LEFT, TOP]], [[BOTTOM, TOP]], [[RIGHT, TOP], [LEFT, BOTTOM]], [[RIGHT, TOP]],
  [[LEFT, RIGHT]], [[BOTTOM, RIGHT]], [[LEFT, BOTTOM]], [],
];

/** Returns the alpha channel with a transparent border of one pixel, which closes every contour. */
function extractPaddedAlpha(rgbaPixels: Uint8Array, widthPx: number, heightPx: number): Uint8Array {
  const alpha = new Uint8Array((widthPx + 2) * (heightPx + 2));
  for (let y = 0, sourceIndex = 3; y < heightPx; y++) {
    const rowStart = (y + 1) * (widthPx + 2) + 1;
    for (let x = 0; x < widthPx; x++, sourceIndex += 4)
      alpha[rowStart + x] = rgbaPixels[sourceIndex];
  }
  return alpha;
}

/**
 * Maps each threshold crossing to the next one on its contour. A crossing's id is twice the index
 * of a pixel if it lies to the right of that pixel, and one more if it lies below.
 */
function linkCrossings(alpha: Uint8Array, stride: number): Map<number, number> {
  const nextCrossings = new Map<number, number>();
  const sideOffsets = [0, 3, 2 * stride, 1];
  const cellCount = alpha.length - stride - 1;
  for (let index = 0; index < cellCount; index++) {
    const corners =
      (alpha[index] > ALPHA_THRESHOLD ? 8 : 0) |
      (alpha[index + 1] > ALPHA_THRESHOLD ? 4 : 0) |
      (alpha[index + stride + 1] > ALPHA_THRESHOLD ? 2 : 0) |
      (alpha[index + stride] > ALPHA_THRESHOLD ? 1 : 0);
    if (corners === 0 || corners === 15) continue;
    for (const [fromSide, toSide] of CELL_SEGMENTS[corners]) {
      nextCrossings.set(2 * index + sideOffsets[fromSide], 2 * index + sideOffsets[toSide]);
    }
  }
  return nextCrossings;
}

function locateCrossing(crossingId: number, alpha: Uint8Array, stride: number): Point {
  const index = crossingId >> 1;
  const isBelow = crossingId % 2 === 1;
  const neighborAlpha = alpha[index + (isBelow ? stride : 1)];
  const fraction = (ALPHA_THRESHOLD - alpha[index]) / (neighborAlpha - alpha[index]);
  return {
    x: (index % stride) - 0.5 + (isBelow ? 0 : fraction),
    y: Math.floor(index / stride) - 0.5 + (isBelow ? fraction : 0),
  };
}

/** Removes the ripple that interpolation leaves along the pixel grid. */
function smoothContour(contour: Contour): Contour {
  return contour.map((point, index) => {
    const previous = contour[(index + contour.length - 1) % contour.length];
    const next = contour[(index + 1) % contour.length];
    return {
      x: (previous.x + 2 * point.x + next.x) / 4,
      y: (previous.y + 2 * point.y + next.y) / 4,
    };
  });
}

/** Returns the Douglas-Peucker simplification of an open polyline, without its last point. */
function simplifyPolyline(points: Point[]): Point[] {
  const first = points[0];
  const last = points[points.length - 1];
  const chordX = last.x - first.x;
  const chordY = last.y - first.y;
  let farthestIndex = 0;
  let maxArea = SIMPLIFY_TOLERANCE_PX * Math.hypot(chordX, chordY);
  for (let index = 1; index < points.length - 1; index++) {
    const { x, y } = points[index];
    const area = Math.abs((x - first.x) * chordY - (y - first.y) * chordX);
    if (area > maxArea) [farthestIndex, maxArea] = [index, area];
  }
  if (farthestIndex === 0) return [first];
  return [
    ...simplifyPolyline(points.slice(0, farthestIndex + 1)),
    ...simplifyPolyline(points.slice(farthestIndex)),
  ];
}

function simplifyContour(contour: Contour): Contour {
  const middleIndex = contour.length >> 1;
  return [
    ...simplifyPolyline(contour.slice(0, middleIndex + 1)),
    ...simplifyPolyline([...contour.slice(middleIndex), contour[0]]),
  ];
}

/**
 * Returns the boundaries of the opaque regions and of their holes, in pixels with subpixel
 * precision. It loops over every pixel, so it is meant for thumbnails.
 */
export function traceContours(
  rgbaPixels: Uint8Array,
  widthPx: number,
  heightPx: number,
): Contour[] {
  const stride = widthPx + 2;
  const alpha = extractPaddedAlpha(rgbaPixels, widthPx, heightPx);
  const nextCrossings = linkCrossings(alpha, stride);
  const contours: Contour[] = [];
  for (const startId of nextCrossings.keys()) {
    const contour: Contour = [];
    let crossingId = startId;
    let nextId = nextCrossings.get(crossingId);
    while (nextId !== undefined) {
      contour.push(locateCrossing(crossingId, alpha, stride));
      nextCrossings.delete(crossingId);
      crossingId = nextId;
      nextId = nextCrossings.get(crossingId);
    }
    contours.push(simplifyContour(smoothContour(contour)));
  }
  return contours;
}
