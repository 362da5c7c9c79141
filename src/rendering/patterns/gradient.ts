import { Skia, TileMode } from 'react-native-skia';

import { mixColors } from '../color';
import { isDarkTint, type Pattern } from './pattern';

/** The sky runs from the tint through these two colours. */
const DAWN_COLORS = ['#FFD0C8', '#FFEBA6'];
const DUSK_COLORS = ['#8A4C9C', '#FF9E7D'];
/** The horizontal run of the gradient's axis, as a fraction of the height. */
const SLANT = 0.1;

export const gradient: Pattern = {
  defaultTint: '#A9D8F5',
  draw(canvas, { width, height, tint, track }) {
    const [middleColor, bottomColor] = isDarkTint(tint) ? DUSK_COLORS : DAWN_COLORS;
    const colors = [tint, mixColors(middleColor, tint, 0.06), bottomColor];
    const shader = Skia.Shader.MakeLinearGradient(
      { x: (width - SLANT * height) / 2, y: 0 },
      { x: (width + SLANT * height) / 2, y: height },
      colors.map((color) => Skia.Color(color)),
      [0, 0.54, 1],
      TileMode.Clamp,
    );
    const paint = track(Skia.Paint());
    paint.setShader(track(shader));
    paint.setDither(true);
    canvas.drawPaint(paint);
  },
};
