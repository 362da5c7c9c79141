import { resampleContour, smoothContour, type Contour } from './contour';
import { getCellSizePx, type LogitMap } from './logitMap';
import type { PixelRegion } from './pixels';

export function refineContour(contour: Contour, map: LogitMap, _pixels: PixelRegion): Contour {
  return smoothContour(resampleContour(contour, getCellSizePx(map)), 3);
}
