import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Canvas, ClipOp, Picture, type SkCanvas } from 'react-native-skia';

import { usePictureDisposal } from '../../../components/usePictureDisposal';
import type { Rect, Size } from '../../../domain/placementGeometry';
import { getVisibleBoardRect } from '../../../domain/viewport';
import { drawBoard } from '../../../rendering/drawBoard';
import { recordPicture } from '../../../rendering/recordPicture';
import { radii, spacing } from '../../../ui/theme';
import type { BoardGesture } from '../gesture/boardGesture';
import type { BoardValues } from './boardValues';
import { drawBoardShadow, drawGuides, drawSelectionFrame } from './drawOverlays';
import type { PlacementItem } from './sceneItems';
import { useBoardLayers } from './useBoardLayers';
import type { Selection } from './useSelectionFrame';

/** How far the selection frame may extend past the clip rectangle. */
const SELECTION_OVERHANG = spacing.sm;

function applyGesture(item: PlacementItem, gesture: BoardGesture | null, lift: number) {
  'worklet';
  const isDragged = gesture?.kind === 'placement' && gesture.placementId === item.id;
  const transform = isDragged ? gesture.transform : item.transform;
  return { ...item, transform, lift: (item.lift ?? 0) + lift };
}

function drawSelection(canvas: SkCanvas, selection: Selection, boardRect: Rect, clipRect: Rect) {
  'worklet';
  const { frame, guides, opacity } = selection;
  drawGuides(canvas, guides, { x: frame.centerX, y: frame.centerY }, boardRect);
  const bounds = {
    x: clipRect.x - SELECTION_OVERHANG,
    y: clipRect.y - SELECTION_OVERHANG,
    width: clipRect.width + 2 * SELECTION_OVERHANG,
    height: clipRect.height + 2 * SELECTION_OVERHANG,
  };
  canvas.clipRect(bounds, ClipOp.Intersect, true);
  drawSelectionFrame(canvas, frame, opacity);
}

interface BoardCanvasProps {
  values: BoardValues;
  selection: DerivedValue<Selection | null>;
  boardSize: Size;
}

/** Draws the board from shared values alone, so it renders only when the layout changes. */
export const BoardCanvas = memo(function BoardCanvas(props: BoardCanvasProps) {
  const { values, selection, boardSize } = props;
  const { gesture, viewport, clipRect, lift, shakeOffsetPt } = values;
  const { lowerPicture, selectedItem, upperPicture } = useBoardLayers(values, boardSize);

  const picture = useDerivedValue(() =>
    recordPicture((canvas) => {
      const { x, y, zoom } = viewport.get();
      const boardRect = getVisibleBoardRect({ stage: clipRect.get(), boardSize }, viewport.get());
      drawBoardShadow(canvas, boardRect);

      canvas.save();
      canvas.clipRRect(
        { rect: boardRect, rx: radii.board, ry: radii.board },
        ClipOp.Intersect,
        true,
      );
      canvas.translate(x, y);
      canvas.scale(zoom, zoom);
      canvas.drawPicture(lowerPicture.get());
      const item = selectedItem.get();
      if (item !== null) {
        const items = [applyGesture(item, gesture.get(), lift.get())];
        canvas.save();
        canvas.translate(shakeOffsetPt.get() / zoom, 0);
        drawBoard(canvas, { size: boardSize, background: null, items });
        canvas.restore();
      }
      canvas.drawPicture(upperPicture.get());
      canvas.restore();

      const current = selection.get();
      if (current?.isLocked === false) drawSelection(canvas, current, boardRect, clipRect.get());
    }),
  );
  usePictureDisposal(picture);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
