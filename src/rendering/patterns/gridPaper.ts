import type { SkCanvas } from 'react-native-skia';

import { createStrokePaint } from '../paint';
import { isDarkTint, listCellIndices, type Pattern, type PatternInput } from './pattern';

const CELL_SIZE = 5;
const CELLS_PER_MAJOR_LINE = 5;
const MINOR_LINE = { width: 0.16, opacity: 0.36 };
const MAJOR_LINE = { width: 0.26, opacity: 0.62 };

/** Draws a square grid in which every fifth line is stronger. */
export function drawGridLines(
  canvas: SkCanvas,
  { width, height, track }: PatternInput,
  cellSize: number,
  color: string,
): void {
  const minorPaint = createStrokePaint(color, MINOR_LINE.width, track, MINOR_LINE.opacity);
  const majorPaint = createStrokePaint(color, MAJOR_LINE.width, track, MAJOR_LINE.opacity);
  for (const index of listCellIndices(Math.max(width, height), cellSize)) {
    if (index <= 0) continue;
    const paint = index % CELLS_PER_MAJOR_LINE === 0 ? majorPaint : minorPaint;
    const position = index * cellSize;
    if (position < width) canvas.drawLine(position, 0, position, height, paint);
    if (position < height) canvas.drawLine(0, position, width, position, paint);
  }
}

export const gridPaper: Pattern = {
  defaultTint: '#FFFDF6',
  draw(canvas, input) {
    drawGridLines(canvas, input, CELL_SIZE, isDarkTint(input.tint) ? '#C4DAF5' : '#5E93B8');
  },
};
