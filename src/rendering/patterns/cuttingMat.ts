import { range } from 'es-toolkit';
import { Skia, type SkCanvas } from 'react-native-skia';

import { rotateVector } from '../../domain/placementGeometry';
import { createStrokePaint, parseSvgPath } from '../paint';
import { drawGridLines } from './gridPaper';
import { isDarkTint, type Pattern, type PatternInput } from './pattern';

const CELL_SIZE = 4;
const GUIDE_ANGLES_DEGREES = [30, 45, 60];
const GUIDE_RADII = [20, 40, 60, 80];
const GUIDE_WIDTH = 0.2;
const DIGIT_SCALE = 0.2;
const DIGIT_ADVANCE = 6;

/** Single-stroke digits, 4 wide and 7 high, so that the pattern needs no font. */
const DIGIT_PATHS = [
  'M2 0Q0 0 0 3.5T2 7T4 3.5T2 0',
  'M.8 1.3L2.5 0V7',
  'M.1 1.6Q.3 0 2 0T3.9 1.8Q3.9 3.2 0 7H4',
  'M.2 1.1Q.7 0 2 0Q3.7 0 3.7 1.6T1.7 3.3Q4 3.3 4 5.1T2 7Q.5 7 0 5.8',
  'M3.1 7V0L0 5H4.2',
  'M3.7 0H.7L.3 3.2Q1 2.6 2 2.6Q4 2.6 4 4.8T2 7Q.6 7 .1 5.9',
  'M3.5 .5Q3 0 2.2 0Q0 0 0 4.6Q0 7 2 7T4 4.8T2.1 2.7Q.4 2.7 0 4.6',
  'M0 0H4L1.4 7',
  'M2 3.2Q.3 3.2 .3 1.6T2 0T3.7 1.6T2 3.2Q0 3.2 0 5.1T2 7T4 5.1T2 3.2',
  'M.5 6.5Q1 7 1.8 7Q4 7 4 2.4Q4 0 2 0T0 2.2T1.9 4.3Q3.6 4.3 4 2.4',
];

function drawRulers(canvas: SkCanvas, { width, height, track }: PatternInput, color: string): void {
  const paint = createStrokePaint(color, 1.1, track, 0.85);
  const digitPaths = DIGIT_PATHS.map((pathData) => parseSvgPath(pathData, track));
  const drawNumber = (value: number, x: number, y: number) => {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(DIGIT_SCALE, DIGIT_SCALE);
    for (const digit of String(value)) {
      canvas.drawPath(digitPaths[Number(digit)], paint);
      canvas.translate(DIGIT_ADVANCE, 0);
    }
    canvas.restore();
  };
  for (const index of range(2, width / CELL_SIZE, 2))
    drawNumber(index, index * CELL_SIZE + 0.7, 1.4);
  for (const index of range(2, height / CELL_SIZE, 2))
    drawNumber(index, 1, index * CELL_SIZE + 0.8);
}

/** Draws the protractor, centred on the bottom left corner. */
function drawGuides(canvas: SkCanvas, { width, height, track }: PatternInput, color: string): void {
  const paint = createStrokePaint(color, GUIDE_WIDTH, track, 0.7);
  for (const radius of GUIDE_RADII) canvas.drawCircle(0, height, radius, paint);
  paint.setPathEffect(track(Skia.PathEffect.MakeDash([1.2, 1])));
  for (const angle of GUIDE_ANGLES_DEGREES) {
    const end = rotateVector({ x: width + height, y: 0 }, -angle);
    canvas.drawLine(0, height, end.x, height + end.y, paint);
  }
}

export const cuttingMat: Pattern = {
  defaultTint: '#21745A',
  draw(canvas, input) {
    const [lineColor, guideColor] = isDarkTint(input.tint)
      ? ['#D5EFE4', '#F0DC6E']
      : ['#55626E', '#D9534A'];
    drawGridLines(canvas, input, CELL_SIZE, lineColor);
    drawGuides(canvas, input, guideColor);
    drawRulers(canvas, input, lineColor);
  },
};
