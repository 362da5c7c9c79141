import { createFillPaint } from '../paint';
import { getMotifColor, listCellIndices, type Pattern } from './pattern';

const SPACING = 100 / 9;
const RADIUS = 1.25;

export const dots: Pattern = {
  defaultTint: '#FFC9D9',
  draw(canvas, { width, height, tint, track }) {
    const paint = createFillPaint(getMotifColor(tint, 0.82), track);
    for (const row of listCellIndices(height, SPACING / 2)) {
      for (const column of listCellIndices(width, SPACING)) {
        const x = (column + (row % 2) / 2) * SPACING;
        canvas.drawCircle(x, (row * SPACING) / 2, RADIUS, paint);
      }
    }
  },
};
