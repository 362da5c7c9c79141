import { traceLevelContours } from '../domain/levelContours';
import type { Contour, Point } from '../domain/placementGeometry';
import type { Layer } from './layer';
import { readAlphaPixels } from './skiaImage';

/** Below one half, so that a part thinner than a pixel still has a contour. */
const ALPHA_LEVEL = 64.5;
/** In sticker units: a third of a pixel on the largest sticker. */
const SIMPLIFY_TOLERANCE = 0.016;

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
  let maxArea = SIMPLIFY_TOLERANCE * Math.hypot(chordX, chordY);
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
 * Returns the boundaries of the layer's opaque regions and of their holes, with subpixel
 * precision. It loops over every pixel, so it is meant for thumbnails.
 */
export function traceLayerContours({ image, bounds }: Layer): Contour[] {
  const grid = {
    values: readAlphaPixels(image),
    columnCount: image.width(),
    rowCount: image.height(),
    region: bounds,
  };
  return traceLevelContours(grid, ALPHA_LEVEL).map((contour) =>
    simplifyContour(smoothContour(smoothContour(contour))),
  );
}
