import { GestureStateManager, State, useManualGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { BoardLayout } from '../../../domain/viewport';
import type { BoardValues } from '../canvas/boardValues';
import { addTouch, moveTouches, removeTouches } from './boardGesture';
import { endGesture, updateGesture, type GestureListener } from './gestureEffects';
import type { TouchContext } from './touchTarget';

function getTouchContext(values: BoardValues, layout: BoardLayout): TouchContext {
  'worklet';
  return {
    layout,
    viewport: values.viewport.get(),
    placements: values.placements.get(),
    stickers: values.scene.get().stickers,
    selectedId: values.selectedId.get(),
  };
}

/**
 * One manual gesture handles every touch on the UI thread. Separate pan, pinch and rotation
 * recognisers would each absorb some movement, and could not share one hit test or undo step.
 */
export function useBoardGesture(
  values: BoardValues,
  layout: BoardLayout,
  listener: GestureListener,
) {
  const environment = { values, listener, isMotionReduced: useReducedMotion() };
  return useManualGesture({
    testID: 'board-gesture',
    onTouchesDown: (event) => {
      'worklet';
      for (const touch of event.changedTouches) {
        const context = getTouchContext(values, layout);
        updateGesture(environment, addTouch(values.gesture.get(), touch, context));
      }
    },
    onTouchesMove: (event) => {
      'worklet';
      const gesture = values.gesture.get();
      if (gesture === null) return;
      const context = getTouchContext(values, layout);
      const moved = moveTouches(gesture, event.changedTouches, context);
      updateGesture(environment, moved);
      if (event.state !== State.ACTIVE) GestureStateManager.activate(event.handlerTag);
    },
    onTouchesUp: (event) => {
      'worklet';
      const gesture = values.gesture.get();
      const remaining = gesture && removeTouches(gesture, event.changedTouches);
      if (remaining !== null) {
        updateGesture(environment, remaining);
        return;
      }
      endGesture(environment, 'completed');
      GestureStateManager.deactivate(event.handlerTag);
    },
    onTouchesCancel: () => {
      'worklet';
      endGesture(environment, 'cancelled');
    },
  });
}
