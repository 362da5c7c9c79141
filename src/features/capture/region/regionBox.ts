import { clampNumber } from '../../../domain/clampNumber';
import type { Point, Rect, Size } from '../../../domain/placementGeometry';

const INITIAL_SIZE_RATIO = 0.6;
const MIN_SIZE_PT = 24;
/** How far from an edge a drag may start and still move that edge. */
const EDGE_TOLERANCE_PT = 22;

interface BoxLimits {
  photoSize: Size;
  /** Points per photo pixel. */
  scale: number;
}

/** A box on one axis, in photo pixels. */
interface Span {
  start: number;
  length: number;
}

/** Returns a centred square. */
export function createInitialBox({ width, height }: Size): Rect {
  const edge = INITIAL_SIZE_RATIO * Math.min(width, height);
  return { x: (width - edge) / 2, y: (height - edge) / 2, width: edge, height: edge };
}

/** Moves and resizes `box` as little as possible to lie inside the photo at a usable size. */
export function constrainBox(box: Rect, { photoSize, scale }: BoxLimits): Rect {
  'worklet';
  const width = Math.min(Math.max(box.width, MIN_SIZE_PT / scale), photoSize.width);
  const height = Math.min(Math.max(box.height, MIN_SIZE_PT / scale), photoSize.height);
  const x = clampNumber(box.x, 0, photoSize.width - width);
  const y = clampNumber(box.y, 0, photoSize.height - height);
  return { x, y, width, height };
}

function createSpan(fixedEdge: number, movedEdge: number, photoLength: number): Span {
  'worklet';
  const edge = clampNumber(movedEdge, 0, photoLength);
  return { start: Math.min(fixedEdge, edge), length: Math.abs(edge - fixedEdge) };
}

function locateTouch({ start, length }: Span, position: number, tolerance: number) {
  'worklet';
  // The middle third of a small box still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position < start - tolerance || position > start + length + tolerance) return 'outside';
  if (position < start + innerTolerance) return 'startEdge';
  return position > start + length - innerTolerance ? 'endEdge' : 'inside';
}

function resizeSpan(
  span: Span,
  location: ReturnType<typeof locateTouch>,
  offset: number,
  photoLength: number,
): Span {
  'worklet';
  const end = span.start + span.length;
  if (location === 'startEdge') return createSpan(end, span.start + offset, photoLength);
  return location === 'endEdge' ? createSpan(span.start, end + offset, photoLength) : span;
}

function joinSpans(horizontal: Span, vertical: Span): Rect {
  'worklet';
  return {
    x: horizontal.start,
    y: vertical.start,
    width: horizontal.length,
    height: vertical.length,
  };
}

/**
 * Returns `box` after a drag from `start` to `end`, all in photo pixels. A drag from an edge or
 * corner resizes the box, one from inside moves it, and one from outside draws a new box.
 */
export function dragBox(box: Rect, start: Point, end: Point, limits: BoxLimits): Rect {
  'worklet';
  const { width, height } = limits.photoSize;
  const horizontal = { start: box.x, length: box.width };
  const vertical = { start: box.y, length: box.height };
  const locationX = locateTouch(horizontal, start.x, EDGE_TOLERANCE_PT / limits.scale);
  const locationY = locateTouch(vertical, start.y, EDGE_TOLERANCE_PT / limits.scale);
  const [offsetX, offsetY] = [end.x - start.x, end.y - start.y];

  if (locationX === 'outside' || locationY === 'outside') {
    const drawn = joinSpans(createSpan(start.x, end.x, width), createSpan(start.y, end.y, height));
    return constrainBox(drawn, limits);
  }
  if (locationX === 'inside' && locationY === 'inside') {
    return constrainBox({ ...box, x: box.x + offsetX, y: box.y + offsetY }, limits);
  }
  const resized = joinSpans(
    resizeSpan(horizontal, locationX, offsetX, width),
    resizeSpan(vertical, locationY, offsetY, height),
  );
  return constrainBox(resized, limits);
}
