import type { Contour, Point } from '../domain/placementGeometry';

// With the y axis pointing down, an outer contour runs clockwise and a hole runs counterclockwise.

const MIN_POINT_COUNT = 8;

/** Returns the enclosed area: positive for an outer contour, negative for a hole. */
export function getSignedArea(contour: Contour): number {
  let doubledArea = 0;
  let previous = contour[contour.length - 1];
  for (const point of contour) {
    doubledArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubledArea / 2;
}

/** Returns equidistant points along `contour`, about `spacing` apart. */
export function resampleContour(contour: Contour, spacing: number): Contour {
  const ends = [...contour.slice(1), contour[0]];
  const lengths = contour.map(({ x, y }, index) =>
    Math.hypot(ends[index].x - x, ends[index].y - y),
  );
  const perimeter = lengths.reduce((total, length) => total + length);
  const pointCount = Math.max(MIN_POINT_COUNT, Math.round(perimeter / spacing));

  let segment = 0;
  let segmentStart = 0;
  return Array.from({ length: pointCount }, (_, index) => {
    const distance = (index * perimeter) / pointCount;
    while (segmentStart + lengths[segment] < distance) segmentStart += lengths[segment++];
    const ratio = lengths[segment] === 0 ? 0 : (distance - segmentStart) / lengths[segment];
    const { x, y } = contour[segment];
    return { x: x + (ends[segment].x - x) * ratio, y: y + (ends[segment].y - y) * ratio };
  });
}

function moveTowardNeighbors(contour: Contour, weight: number): Contour {
  const pointCount = contour.length;
  return contour.map(({ x, y }, index) => {
    const previous = contour[(index + pointCount - 1) % pointCount];
    const next = contour[(index + 1) % pointCount];
    return {
      x: x + weight * ((previous.x + next.x) / 2 - x),
      y: y + weight * ((previous.y + next.y) / 2 - y),
    };
  });
}

/** Taubin smoothing: removes jitter between equidistant points without shrinking the contour. */
export function smoothContour(contour: Contour, iterationCount: number): Contour {
  let smoothed = contour;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    smoothed = moveTowardNeighbors(moveTowardNeighbors(smoothed, 0.6), -0.6);
  }
  return smoothed;
}

/** Returns each point's unit normal, directed at the background, from the points `span` away. */
export function getNormals(contour: Contour, span: number): Point[] {
  const pointCount = contour.length;
  return contour.map((_, index) => {
    const previous = contour[(index + pointCount - span) % pointCount];
    const next = contour[(index + span) % pointCount];
    const length = Math.hypot(next.x - previous.x, next.y - previous.y) || 1;
    return { x: (next.y - previous.y) / length, y: (previous.x - next.x) / length };
  });
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Returns the winding number of `contour` around `point`: 1 inside, -1 in a hole, 0 outside. */
export function getWindingNumber(contour: Contour, { x, y }: Point): number {
  let windingNumber = 0;
  let start = contour[contour.length - 1];
  for (const end of contour) {
    if (start.y <= y !== end.y <= y) {
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (crossingX > x) windingNumber += Math.sign(end.y - start.y);
    }
    start = end;
  }
  return windingNumber;
}

function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Removes self-intersecting loops of at most `maxPointCount` points. */
export function removeLoops(contour: Contour, maxPointCount: number): Contour {
  const pointCount = contour.length;
  const maxLoopLength = Math.min(maxPointCount, Math.floor(pointCount / 3));
  const isInLoop = new Uint8Array(pointCount);
  contour.forEach((start, index) => {
    if (isInLoop[index]) return;
    const end = contour[(index + 1) % pointCount];
    for (let length = maxLoopLength; length >= 2; length--) {
      const otherStart = contour[(index + length) % pointCount];
      const otherEnd = contour[(index + length + 1) % pointCount];
      const isCrossing =
        getCrossProduct(start, end, otherStart) * getCrossProduct(start, end, otherEnd) < 0 &&
        getCrossProduct(otherStart, otherEnd, start) * getCrossProduct(otherStart, otherEnd, end) <
          0;
      if (!isCrossing) continue;
      for (let offset = 1; offset <= length; offset++) isInLoop[(index + offset) % pointCount] = 1;
      return;
    }
  });
  return contour.filter((_, index) => !isInLoop[index]);
}
