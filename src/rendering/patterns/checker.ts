import { range } from 'es-toolkit';
import { Skia } from 'react-native-skia';

import type { Point } from '../../domain/placementGeometry';
import { createFillPaint, createPolygonPath } from '../paint';
import { getInkColor, listCellIndices, type Pattern } from './pattern';

const CELL_SIZE = 12.5;
const WAVE_AMPLITUDE = 2.3;
const WAVE_LENGTH = 62;
const POINTS_PER_SIDE = 12;
const CREAM_COLOR = '#FFF7E4';

function warpPoint(x: number, y: number): Point {
  const frequency = (2 * Math.PI) / WAVE_LENGTH;
  return {
    x: x + WAVE_AMPLITUDE * Math.sin(y * frequency + 2.6),
    y: y + WAVE_AMPLITUDE * Math.sin(x * frequency + 2.9),
  };
}

function getCellPolygon(column: number, row: number): Point[] {
  const steps = range(POINTS_PER_SIDE).map((index) => index / POINTS_PER_SIDE);
  return [
    ...steps.map((step) => [step, 0]),
    ...steps.map((step) => [1, step]),
    ...steps.map((step) => [1 - step, 1]),
    ...steps.map((step) => [0, 1 - step]),
  ].map(([x, y]) => warpPoint((column + x) * CELL_SIZE, (row + y) * CELL_SIZE));
}

export const checker: Pattern = {
  defaultTint: '#8FD9B6',
  draw(canvas, { width, height, tint, track }) {
    canvas.drawColor(Skia.Color(CREAM_COLOR));
    const paint = createFillPaint(getInkColor(tint), track);
    for (const row of listCellIndices(height, CELL_SIZE)) {
      for (const column of listCellIndices(width, CELL_SIZE)) {
        if ((row + column) % 2 === 0) continue;
        canvas.drawPath(createPolygonPath([getCellPolygon(column, row)], track), paint);
      }
    }
  },
};
