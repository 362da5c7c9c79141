import { range } from 'es-toolkit';
import type { SkCanvas } from 'react-native-skia';

import { getLuma, mixColors } from '../color';
import type { TrackObject } from '../disposalScope';

/** Patterns are drawn in pattern units: a board is this many units wide at any resolution. */
export const BOARD_WIDTH_UNITS = 100;

export interface PatternInput {
  /** The area to fill, in pattern units. The canvas is already filled with `tint`. */
  width: number;
  height: number;
  /** The size of a device pixel, in pattern units. */
  pixelSize: number;
  tint: string;
  track: TrackObject;
}

export interface Pattern {
  defaultTint: string;
  draw: (canvas: SkCanvas, input: PatternInput) => void;
}

export const PAPER_COLOR = '#FFFDF6';
const SAND_COLOR = '#D9BC8C';
const MIN_NEAR_WHITE_LUMA = 0.94;
const MAX_DARK_LUMA = 0.45;

export function isDarkTint(tint: string): boolean {
  return getLuma(tint) < MAX_DARK_LUMA;
}

/** Returns `tint`, or a sand colour if `tint` would be invisible beside white. */
export function getInkColor(tint: string): string {
  return getLuma(tint) > MIN_NEAR_WHITE_LUMA ? mixColors(tint, SAND_COLOR, 0.6) : tint;
}

/** Returns the colour of a motif on `tint`: lighter by `amount`, or sand on a near-white tint. */
export function getMotifColor(tint: string, amount: number): string {
  const inkColor = getInkColor(tint);
  return inkColor === tint ? mixColors(tint, '#FFFFFF', amount) : inkColor;
}

/** Returns the indices of the cells of size `spacing` that cover `length`, and one on each side. */
export function listCellIndices(length: number, spacing: number): number[] {
  return range(-1, Math.ceil(length / spacing) + 1);
}
