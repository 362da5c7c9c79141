import { clampNumber } from './clampNumber';
import type { Point, Rect, Size } from './placementGeometry';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

/** Maps board points to the screen: `x` and `y` are the screen position of the board's top left. */
export interface Viewport extends Point {
  zoom: number;
}

export interface BoardLayout {
  /** The screen area that holds the whole board at zoom 1. */
  stage: Rect;
  /** The board's size in points at zoom 1. */
  boardSize: Size;
}

export function createBoardLayout(stage: Rect, aspectRatio: number): BoardLayout {
  const width = Math.min(stage.width, stage.height * aspectRatio);
  return { stage, boardSize: { width, height: width / aspectRatio } };
}

export function projectToScreen(boardPoint: Point, { x, y, zoom }: Viewport): Point {
  'worklet';
  return { x: x + boardPoint.x * zoom, y: y + boardPoint.y * zoom };
}

export function projectToBoard(screenPoint: Point, { x, y, zoom }: Viewport): Point {
  'worklet';
  return { x: (screenPoint.x - x) / zoom, y: (screenPoint.y - y) / zoom };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the viewport that shows `boardPoint` at `screenPoint`. */
export function alignViewport(boardPoint: Point, screenPoint: Point, zoom: number): Viewport {
  'worklet';
  return { x: screenPoint.x - boardPoint.x * zoom, y: screenPoint.y - boardPoint.y * zoom, zoom };
}

/** Returns the viewport that centres `boardRect` in `screenRect` at the largest size that fits. */
export function fitViewport(boardRect: Rect, screenRect: Rect): Viewport {
  const zoom = Math.min(screenRect.width / boardRect.width, screenRect.height / boardRect.height);
  return alignViewport(getRectCenter(boardRect), getRectCenter(screenRect), zoom);
}

function constrainOffset(offset: number, length: number, start: number, stageLength: number) {
  'worklet';
  const overflow = length - stageLength;
  return overflow > 0 ? clampNumber(offset, start - overflow, start) : start - overflow / 2;
}

/** On each axis, centres a board that is smaller than the stage and makes a larger one cover it. */
export function constrainViewport(
  { x, y, zoom }: Viewport,
  { stage, boardSize }: BoardLayout,
): Viewport {
  'worklet';
  return {
    x: constrainOffset(x, boardSize.width * zoom, stage.x, stage.width),
    y: constrainOffset(y, boardSize.height * zoom, stage.y, stage.height),
    zoom,
  };
}

/** Shows `boardPoint` as close to `screenPoint` as the zoom limits and the board's edges allow. */
export function zoomViewport(
  boardPoint: Point,
  screenPoint: Point,
  zoom: number,
  layout: BoardLayout,
): Viewport {
  'worklet';
  const limitedZoom = clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
  return constrainViewport(alignViewport(boardPoint, screenPoint, limitedZoom), layout);
}

/** Returns the part of the stage that the board covers, in screen points. */
export function getVisibleBoardRect({ stage, boardSize }: BoardLayout, viewport: Viewport): Rect {
  'worklet';
  const end = projectToScreen({ x: boardSize.width, y: boardSize.height }, viewport);
  const x = Math.max(stage.x, viewport.x);
  const y = Math.max(stage.y, viewport.y);
  return {
    x,
    y,
    width: Math.min(stage.x + stage.width, end.x) - x,
    height: Math.min(stage.y + stage.height, end.y) - y,
  };
}
