import { createFillPaint } from '../paint';
import { getMotifColor, isDarkTint, listCellIndices, type Pattern } from './pattern';

const PERIOD = 100 / 9;

export const stripes: Pattern = {
  defaultTint: '#A9D8F5',
  draw(canvas, { width, height, tint, track }) {
    const paint = createFillPaint(getMotifColor(tint, isDarkTint(tint) ? 0.16 : 0.62), track);
    for (const column of listCellIndices(width, PERIOD)) {
      canvas.drawRect({ x: (column + 0.25) * PERIOD, y: 0, width: PERIOD / 2, height }, paint);
    }
  },
};
