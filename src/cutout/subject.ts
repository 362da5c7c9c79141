import { range } from 'es-toolkit';

import type { Contour, Point, Rect } from '../domain/placementGeometry';
import { getWindingNumber } from './contour';
import { getPointBounds } from './rect';

/** One sticker in a photo. It is plain data in photo pixels and needs no disposal. */
export interface Subject {
  /** The outer contour, then the holes. */
  contours: Contour[];
  bounds: Rect;
  /** If false, the subject is probably not a sticker and starts excluded. */
  isConfident: boolean;
  /** Depth of the band inside the contours whose pixels are mixed with the background. */
  fringeWidthPx: number;
}

/** A round brush dragged along `points`, in photo pixels. A single point is a dot. */
export interface BrushStroke {
  mode: 'erase' | 'restore';
  radiusPx: number;
  points: Point[];
}

export const CROP_SHAPES = ['rectangle', 'roundedRectangle', 'oval'] as const;
export type CropShape = (typeof CROP_SHAPES)[number];

const ROUNDED_CORNER_RATIO = 0.12;
/** Keeps a 4096 px oval within 0.1 px of the true curve. */
const SEGMENTS_PER_CORNER = 96;

/** Returns the horizontal and vertical corner radii of `shape` inside `rect`. */
export function getCropCornerRadii(shape: CropShape, { width, height }: Rect): Point {
  'worklet';
  if (shape === 'oval') return { x: width / 2, y: height / 2 };
  const radius = shape === 'rectangle' ? 0 : Math.min(width, height) * ROUNDED_CORNER_RATIO;
  return { x: radius, y: radius };
}

/** Returns the subject of a manual crop. `rect` is in photo pixels. */
export function createCropSubject(shape: CropShape, rect: Rect): Subject {
  const radii = getCropCornerRadii(shape, rect);
  const [left, right] = [rect.x + radii.x, rect.x + rect.width - radii.x];
  const [top, bottom] = [rect.y + radii.y, rect.y + rect.height - radii.y];
  const cornerCenters = [
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: top },
    { x: right, y: top },
  ];
  const contour = cornerCenters.flatMap(({ x, y }, quadrant) =>
    range(shape === 'rectangle' ? 1 : SEGMENTS_PER_CORNER + 1).map((segment) => {
      const angleRadians = ((quadrant + segment / SEGMENTS_PER_CORNER) * Math.PI) / 2;
      return { x: x + radii.x * Math.cos(angleRadians), y: y + radii.y * Math.sin(angleRadians) };
    }),
  );
  return {
    contours: [contour],
    bounds: getPointBounds(contour),
    isConfident: true,
    fringeWidthPx: 0,
  };
}

/** Returns true if `point`, in photo pixels, is inside `subject` and outside its holes. */
export function isPointInSubject({ contours }: Subject, point: Point): boolean {
  return contours.reduce((total, contour) => total + getWindingNumber(contour, point), 0) !== 0;
}
