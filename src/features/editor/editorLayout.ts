import { ASPECT_RATIOS, type BoardAspect } from '../../domain/board';
import { getFootprint } from '../../domain/placementFootprint';
import type { Rect, Size } from '../../domain/placementGeometry';
import type { SizedPlacement } from '../../domain/selectionFrame';
import { MAX_OUTLINE_WIDTH, OUTLINE_COLORS } from '../../domain/stickerStyle';
import {
  constrainViewport,
  createBoardLayout,
  fitViewport,
  type BoardLayout,
  type Viewport,
} from '../../domain/viewport';
import { MIN_TARGET_SIZE, radii, SHORT_WINDOW_HEIGHT, spacing } from '../../ui/theme';

export const HEADER_HEIGHT = 60;
export const ITEM_TOOLBAR_HEIGHT = 66;
export const MAIN_TOOLBAR_HEIGHT = 54;
export const TOOLBAR_GAP = spacing.md;

const STAGE_MARGIN = spacing.sm;
/** Keeps the viewport's zoom positive beside a sheet that fills the screen. */
const MIN_AREA_HEIGHT = 40;

export interface EditorLayout extends BoardLayout {
  screenSize: Size;
  topInset: number;
  /** If true, the zoom button has no row of its own. */
  isCompact: boolean;
}

/** What the canvas shows: the board is clipped to `clipRect`, in screen points. */
export interface Framing {
  viewport: Viewport;
  clipRect: Rect;
}

function getAreaBetween(top: number, bottom: number, screenSize: Size): Rect {
  return {
    x: STAGE_MARGIN,
    y: top,
    width: screenSize.width - 2 * STAGE_MARGIN,
    height: Math.max(bottom - top, MIN_AREA_HEIGHT),
  };
}

/** The bars have fixed heights, so the board is laid out in the first frame, without measuring. */
export function computeEditorLayout(
  screenSize: Size,
  insets: { top: number; bottom: number },
  aspect: BoardAspect,
): EditorLayout {
  const isCompact = screenSize.height < SHORT_WINDOW_HEIGHT;
  const zoomRowHeight = isCompact ? STAGE_MARGIN : MIN_TARGET_SIZE;
  const controlsHeight = zoomRowHeight + ITEM_TOOLBAR_HEIGHT + TOOLBAR_GAP + MAIN_TOOLBAR_HEIGHT;
  const stage = getAreaBetween(
    insets.top + HEADER_HEIGHT + (isCompact ? 0 : STAGE_MARGIN),
    screenSize.height - insets.bottom - controlsHeight,
    screenSize,
  );
  const boardLayout = createBoardLayout(stage, ASPECT_RATIOS[aspect]);
  return { ...boardLayout, screenSize, topInset: insets.top, isCompact };
}

function getAreaAboveSheet({ topInset, screenSize }: EditorLayout, sheetHeight: number): Rect {
  return getAreaBetween(topInset + STAGE_MARGIN, screenSize.height - sheetHeight, screenSize);
}

/** Shows the whole board above a sheet, at no more than its usual size. */
export function frameBoardAboveSheet(layout: EditorLayout, sheetHeight: number): Framing {
  const area = getAreaAboveSheet(layout, sheetHeight + spacing.md);
  const height = Math.min(area.height, layout.boardSize.height);
  const screenRect = { ...area, y: area.y + (area.height - height) / 2, height };
  return { viewport: fitViewport({ x: 0, y: 0, ...layout.boardSize }, screenRect), clipRect: area };
}

/** Zooms to `placement` with room for the widest outline, so that restyling does not move it. */
export function framePlacementAboveSheet(
  layout: EditorLayout,
  sheetHeight: number,
  placement: SizedPlacement,
): Framing {
  const { boardSize } = layout;
  const area = getAreaAboveSheet(layout, sheetHeight);
  const { centerX, centerY, width, height } = getFootprint(
    { ...placement, outlineColor: OUTLINE_COLORS.white, outlineWidth: MAX_OUTLINE_WIDTH },
    placement.stickerSize,
    boardSize,
  );
  const boardRect = { x: centerX - width / 2, y: centerY - height / 2, width, height };
  return {
    viewport: constrainViewport(fitViewport(boardRect, area), { stage: area, boardSize }),
    // The board continues behind the sheet's rounded corners.
    clipRect: { ...area, height: area.height + radii.sheet },
  };
}
