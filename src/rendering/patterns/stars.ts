import { range } from 'es-toolkit';

import { rotateVector } from '../../domain/placementGeometry';
import { createRandom, hashText } from '../../domain/random';
import { createFillPaint, createPolygonPath } from '../paint';
import { getMotifColor, isDarkTint, listCellIndices, type Pattern } from './pattern';

const CELL_SIZE = 9;
const MIN_STAR_RADIUS = 0.95;
const MAX_STAR_RADIUS = 2.4;
const INNER_RADIUS_RATIO = 0.47;
const SPECK_RADIUS = 0.24;

const STAR_POLYGON = range(10).map((index) =>
  rotateVector({ x: 0, y: index % 2 === 0 ? -1 : -INNER_RADIUS_RATIO }, index * 36),
);

export const stars: Pattern = {
  defaultTint: '#1C2052',
  draw(canvas, { width, height, tint, track }) {
    const colors = isDarkTint(tint)
      ? ['#FFDF80', '#B4BEFF']
      : ['#F5B320', getMotifColor(tint, 0.95)];
    const paints = colors.map((color) => createFillPaint(color, track));
    const starPath = createPolygonPath([STAR_POLYGON], track);
    for (const row of listCellIndices(height, CELL_SIZE)) {
      for (const column of listCellIndices(width, CELL_SIZE)) {
        const random = createRandom(hashText(`${column},${row}`));
        const x = (column + (row % 2) / 2 + 0.25 + 0.5 * random()) * CELL_SIZE;
        const y = (row + 0.25 + 0.5 * random()) * CELL_SIZE;
        const speck = rotateVector({ x: 0.42 * CELL_SIZE, y: 0 }, 360 * random());
        canvas.drawCircle(x + speck.x, y + speck.y, SPECK_RADIUS, paints[Math.round(random())]);

        const radius = MIN_STAR_RADIUS + (MAX_STAR_RADIUS - MIN_STAR_RADIUS) * random() ** 2.5;
        canvas.save();
        canvas.translate(x, y);
        canvas.rotate(72 * random(), 0, 0);
        canvas.scale(radius, radius);
        canvas.drawPath(starPath, paints[Math.round(random())]);
        canvas.restore();
      }
    }
  },
};
