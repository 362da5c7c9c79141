import { createFillPaint, parseSvgPath } from '../paint';
import { getMotifColor, listCellIndices, type Pattern } from './pattern';

const SPACING = 100 / 9;
const TILT_DEGREES = 12;
const RED_COLOR = '#F04E6E';
const HEART_PATH =
  'M0 2.2C-.7 1.6-2.4.5-2.4-.85C-2.4-2.3-.6-2.6 0-1.25C.6-2.6 2.4-2.3 2.4-.85C2.4.5.7 1.6 0 2.2Z';

export const hearts: Pattern = {
  defaultTint: '#FFC9D9',
  draw(canvas, { width, height, tint, track }) {
    const paints = [RED_COLOR, getMotifColor(tint, 0.96)].map((color) =>
      createFillPaint(color, track),
    );
    const heartPath = parseSvgPath(HEART_PATH, track);
    for (const row of listCellIndices(height, SPACING)) {
      const rowParity = Math.abs(row % 2);
      for (const column of listCellIndices(width, SPACING)) {
        canvas.save();
        canvas.translate((column + 0.5 - rowParity / 2) * SPACING, (row + 0.5) * SPACING);
        canvas.rotate(column % 2 === 0 ? TILT_DEGREES : -TILT_DEGREES, 0, 0);
        canvas.drawPath(heartPath, paints[rowParity]);
        canvas.restore();
      }
    }
  },
};
