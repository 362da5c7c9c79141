import { withSequence, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlacementTransform } from '../../../domain/placement';
import { hasNewGuide } from '../../../domain/snapping';
import type { Viewport } from '../../../domain/viewport';
import { playHaptic } from '../../../ui/haptics';
import { DROP_SPRING, LIFT, SHAKE_DISTANCE_PT, SHAKE_STEP } from '../../../ui/motion';
import type { BoardValues } from '../canvas/boardValues';
import type { BoardGesture } from './boardGesture';

/** Called on the JavaScript thread, after the UI thread has shown the result. */
export interface GestureListener {
  onTouchStart: () => void;
  onTouchEnd: () => void;
  onSelect: (placementId: string | null) => void;
  onTransform: (placementId: string, transform: PlacementTransform) => void;
  onViewportChange: (viewport: Viewport) => void;
}

interface GestureEnvironment {
  values: BoardValues;
  listener: GestureListener;
  isMotionReduced: boolean;
}

function selectPlacement({ values, listener }: GestureEnvironment, placementId: string | null) {
  'worklet';
  if (values.selectedId.get() === placementId) return;
  values.lift.set(0);
  values.selectedId.set(placementId);
  scheduleOnRN(listener.onSelect, placementId);
}

function rejectLockedTouch(environment: GestureEnvironment, placementId: string): void {
  'worklet';
  selectPlacement(environment, placementId);
  const steps = [1, -1, 1, -1, 0].map((side) => withTiming(side * SHAKE_DISTANCE_PT, SHAKE_STEP));
  environment.values.shakeOffsetPt.set(withSequence(...steps));
  scheduleOnRN(playHaptic, 'warning');
}

function activateGesture(environment: GestureEnvironment, gesture: BoardGesture): void {
  'worklet';
  if (gesture.kind === 'locked') rejectLockedTouch(environment, gesture.placementId);
  if (gesture.kind !== 'placement') return;
  selectPlacement(environment, gesture.placementId);
  scheduleOnRN(playHaptic, 'selection');
  if (gesture.handle === 'move' && !environment.isMotionReduced) {
    environment.values.lift.set(withTiming(1, LIFT));
  }
}

/** Shows `gesture`. Between activation and the end, JavaScript is called for haptics only. */
export function updateGesture(environment: GestureEnvironment, gesture: BoardGesture): void {
  'worklet';
  const { values, listener } = environment;
  const previous = values.gesture.get();
  values.gesture.set(gesture);
  if (previous === null) scheduleOnRN(listener.onTouchStart);
  if (previous === null || gesture.isTap) return;

  if (gesture.kind === 'viewport') values.viewport.set(gesture.viewport);
  if (previous.isTap || previous.kind !== gesture.kind) {
    activateGesture(environment, gesture);
  } else if (previous.kind === 'placement' && gesture.kind === 'placement') {
    if (hasNewGuide(previous.guides, gesture.guides)) scheduleOnRN(playHaptic, 'selection');
  }
}

function handleTap(environment: GestureEnvironment, gesture: BoardGesture): void {
  'worklet';
  if (gesture.kind === 'locked') rejectLockedTouch(environment, gesture.placementId);
  else selectPlacement(environment, gesture.kind === 'placement' ? gesture.placementId : null);
}

function dropPlacement(
  { values, listener }: GestureEnvironment,
  placementId: string,
  transform: PlacementTransform,
): void {
  'worklet';
  values.placements.set((placements) =>
    placements.map((placement) =>
      placement.id === placementId && !placement.locked
        ? { ...placement, ...transform }
        : placement,
    ),
  );
  scheduleOnRN(playHaptic, 'lightImpact');
  scheduleOnRN(listener.onTransform, placementId, transform);
}

/** A cancelled gesture leaves the placement and the viewport as they were before. */
export function endGesture(environment: GestureEnvironment, outcome: 'completed' | 'cancelled') {
  'worklet';
  const { values, listener } = environment;
  const gesture = values.gesture.get();
  if (gesture === null) return;

  if (gesture.isTap) {
    if (outcome === 'completed') handleTap(environment, gesture);
  } else if (gesture.kind === 'viewport') {
    if (outcome === 'completed') scheduleOnRN(listener.onViewportChange, gesture.viewport);
    else values.viewport.set(gesture.initialViewport);
  } else if (gesture.kind === 'placement') {
    if (outcome === 'completed') dropPlacement(environment, gesture.placementId, gesture.transform);
    values.lift.set(withSpring(0, DROP_SPRING));
  }
  values.gesture.set(null);
  scheduleOnRN(listener.onTouchEnd);
}
