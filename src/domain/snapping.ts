import type { PlacementTransform } from './placement';
import type { Size } from './placementGeometry';

const CENTER_SNAP_DISTANCE_PT = 6;
const ROTATION_SNAP_DEGREES = 3;

/** The constraints that currently hold a placement. Each one is drawn as a guide. */
export interface Guides {
  isCenteredX: boolean;
  isCenteredY: boolean;
  isAtRightAngle: boolean;
}

export const NO_GUIDES: Guides = { isCenteredX: false, isCenteredY: false, isAtRightAngle: false };

interface SnapOptions {
  /** The board's size on screen, which makes the snap distance independent of the zoom. */
  boardSizePt: Size;
  snapsPosition: boolean;
  snapsRotation: boolean;
}

/** Snaps the centre to the board's centre lines and the rotation to right angles. */
export function snapTransform(
  { x, y, scale, rotation }: PlacementTransform,
  { boardSizePt, snapsPosition, snapsRotation }: SnapOptions,
): { transform: PlacementTransform; guides: Guides } {
  'worklet';
  const rightAngle = Math.floor(rotation / 90 + 0.5) * 90;
  const guides = {
    isCenteredX: snapsPosition && Math.abs(x - 0.5) * boardSizePt.width <= CENTER_SNAP_DISTANCE_PT,
    isCenteredY: snapsPosition && Math.abs(y - 0.5) * boardSizePt.height <= CENTER_SNAP_DISTANCE_PT,
    isAtRightAngle: snapsRotation && Math.abs(rotation - rightAngle) <= ROTATION_SNAP_DEGREES,
  };
  const transform = {
    x: guides.isCenteredX ? 0.5 : x,
    y: guides.isCenteredY ? 0.5 : y,
    scale,
    rotation: guides.isAtRightAngle ? rightAngle : rotation,
  };
  return { transform, guides };
}

export function hasNewGuide(previous: Guides, current: Guides): boolean {
  'worklet';
  return (
    (current.isCenteredX && !previous.isCenteredX) ||
    (current.isCenteredY && !previous.isCenteredY) ||
    (current.isAtRightAngle && !previous.isAtRightAngle)
  );
}
