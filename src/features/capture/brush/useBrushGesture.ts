import { useEffect, useMemo } from 'react';
import { GestureStateManager, State, useManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { SkImage } from 'react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';

import { getImageFrame } from '../../../cutout/pixels';
import { padRect } from '../../../cutout/rect';
import type { BrushStroke } from '../../../cutout/subject';
import type { Rect, Size } from '../../../domain/placementGeometry';
import { fitViewport } from '../../../domain/viewport';
import {
  addTouch,
  createIdleGesture,
  moveTouches,
  removeTouches,
  type Brush,
} from './brushGesture';

const FIT_MARGIN_RATIO = 0.11;
/** The height at the foot of the stage that the floating toolbar covers. */
const TOOLBAR_CLEARANCE_PT = 60;
const MAX_ZOOM_RATIO = 8;

export interface BrushOptions {
  image: SkImage;
  /** The photo pixels that fill the stage at first. */
  subjectBounds: Rect;
  stageSize: Size;
  brush: Brush;
  strokes: BrushStroke[];
  onStroke: (stroke: BrushStroke) => void;
}

/** Zooming out reaches the whole photo, so that any part of it can be restored. */
function getFraming(image: SkImage, subjectBounds: Rect, stageSize: Size) {
  const stage = { x: 0, y: 0, ...stageSize };
  const margin = FIT_MARGIN_RATIO * Math.min(stage.width, stage.height);
  const height = stage.height - margin - Math.max(margin, TOOLBAR_CLEARANCE_PT);
  const viewport = fitViewport(subjectBounds, { ...padRect(stage, -margin), height });
  const photoSize = getImageFrame(image);
  const minZoom = Math.min(viewport.zoom, fitViewport(photoSize, stage).zoom);
  const maxZoom = viewport.zoom * MAX_ZOOM_RATIO;
  return { viewport, limits: { stageSize, photoSize, minZoom, maxZoom } };
}

/** Handles every touch on the UI thread. JavaScript is notified of a stroke once, when it ends. */
export function useBrushGesture(options: BrushOptions) {
  const { image, subjectBounds, stageSize, brush, strokes, onStroke } = options;
  const { viewport, limits } = useMemo(
    () => getFraming(image, subjectBounds, stageSize),
    [image, subjectBounds, stageSize],
  );
  const gesture = useSharedValue(createIdleGesture(viewport));
  useEffect(() => gesture.set(createIdleGesture(viewport)), [gesture, viewport]);
  // A finished stroke joins this copy in the same frame, so it does not flicker until React has it.
  const finishedStrokes = useSharedValue<BrushStroke[]>([]);
  useEffect(() => finishedStrokes.set(strokes), [finishedStrokes, strokes]);

  const recognizer = useManualGesture({
    testID: 'brush-gesture',
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      for (const touch of changedTouches) gesture.set(addTouch(gesture.get(), touch, brush));
    },
    onTouchesMove: ({ changedTouches, state, handlerTag }) => {
      'worklet';
      gesture.set(moveTouches(gesture.get(), changedTouches, limits));
      if (state !== State.ACTIVE) GestureStateManager.activate(handlerTag);
    },
    onTouchesUp: ({ changedTouches, handlerTag }) => {
      'worklet';
      const { stroke } = gesture.get();
      gesture.set(removeTouches(gesture.get(), changedTouches));
      if (stroke !== null) {
        finishedStrokes.set([...finishedStrokes.get(), stroke]);
        scheduleOnRN(onStroke, stroke);
      }
      if (gesture.get().touches.length === 0) GestureStateManager.deactivate(handlerTag);
    },
    onTouchesCancel: () => {
      'worklet';
      gesture.set(createIdleGesture(gesture.get().viewport));
    },
  });
  return { recognizer, gesture, finishedStrokes };
}
