import { orderBy, range } from 'es-toolkit';

import type { Rect } from '../domain/placementGeometry';
import { findComponents, type Component } from './components';
import { getCellArea, type LogitMap } from './logitMap';

/** A longer photo is divided into tiles, because resizing it to a square would distort its stickers. */
const MAX_TILE_ASPECT_RATIO = 2.4;
const TILE_ASPECT_RATIO = 1.5;
const MAX_TILE_COUNT = 8;
/** Each sticker costs a second pass, and all of them must end before the timeout. */
const MAX_STICKER_COUNT = 30;

/** Returns `region`, or the row or column of equal tiles that covers it if it is a panorama. */
export function splitIntoTiles(region: Rect): Rect[] {
  const { x, y, width, height } = region;
  const aspectRatio = Math.max(width / height, height / width);
  if (aspectRatio <= MAX_TILE_ASPECT_RATIO) return [region];
  const tileCount = Math.min(MAX_TILE_COUNT, Math.ceil(aspectRatio / TILE_ASPECT_RATIO));
  return range(tileCount).map((index) =>
    width > height
      ? { x: x + (index * width) / tileCount, y, width: width / tileCount, height }
      : { x, y: y + (index * height) / tileCount, width, height: height / tileCount },
  );
}

/** Returns the components of `overview` that are large enough to be stickers, largest first. */
export function findStickerComponents(overview: LogitMap, minAreaPx: number): Component[] {
  const components = findComponents(overview, 'subject').filter(
    ({ length }) => length * getCellArea(overview) >= minAreaPx,
  );
  return orderBy(components, ['length'], ['desc']).slice(0, MAX_STICKER_COUNT);
}
