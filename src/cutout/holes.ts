import { partition } from 'es-toolkit';

import { fillComponents, findComponents, getComponentMean, type Component } from './components';
import type { Grid, LogitMap } from './logitMap';
import type { PixelRegion } from './pixels';

const FILLED_LOGIT = 4;
/** A hole that is smaller, or has a higher mean logit, is noise in the mask. */
const MIN_HOLE_AREA_RATIO = 0.0004;
const MAX_HOLE_LOGIT = -0.75;
const MAX_SAMPLE_COUNT = 2000;
/** A colour belongs to the surface if this share of the surface has it. */
const MIN_SURFACE_COLOR_SHARE = 0.002;
/** A hole shows the surface if this share of it has the surface's colours. */
const MIN_MATCHING_SHARE = 0.7;

function touchesBorder(component: Component, { columnCount, rowCount }: Grid): boolean {
  return component.some(
    (index) =>
      index < columnCount ||
      index >= (rowCount - 1) * columnCount ||
      index % columnCount === 0 ||
      index % columnCount === columnCount - 1,
  );
}

/** Returns the colours of a sample of the cells of `component`, at 3 bits a channel. */
function sampleColorBins(
  component: Component,
  grid: Grid,
  stride: number,
  pixels: PixelRegion,
): number[] {
  const { columnCount, rowCount } = grid;
  const { region, rgba } = pixels;
  const bins: number[] = [];
  for (let cellNumber = 0; cellNumber < component.length; cellNumber += stride) {
    const index = component[cellNumber];
    const x = Math.floor((((index % columnCount) + 0.5) * region.width) / columnCount);
    const y = Math.floor(((Math.floor(index / columnCount) + 0.5) * region.height) / rowCount);
    const offset = (y * region.width + x) * 4;
    bins.push(
      ((rgba[offset] >> 5) << 6) | ((rgba[offset + 1] >> 5) << 3) | (rgba[offset + 2] >> 5),
    );
  }
  return bins;
}

/**
 * Fills each enclosed hole of `map` unless it has the colours of the surface around the subject.
 * `pixels` must cover the same region as `map`.
 */
export function fillFalseHoles(map: LogitMap, pixels: PixelRegion): LogitMap {
  const [surfaces, holes] = partition(findComponents(map, 'background'), (component) =>
    touchesBorder(component, map),
  );
  if (holes.length === 0) return map;

  const surfaceStride = Math.ceil(map.logits.length / MAX_SAMPLE_COUNT);
  const surfaceBins = surfaces.flatMap((surface) =>
    sampleColorBins(surface, map, surfaceStride, pixels),
  );
  const histogram = new Float32Array(512);
  for (const bin of surfaceBins) histogram[bin] += 1 / surfaceBins.length;

  const showsSurface = (hole: Component) => {
    if (hole.length < MIN_HOLE_AREA_RATIO * map.logits.length) return false;
    if (getComponentMean(hole, map.logits) > MAX_HOLE_LOGIT) return false;
    const bins = sampleColorBins(hole, map, Math.ceil(hole.length / MAX_SAMPLE_COUNT), pixels);
    const matchingBins = bins.filter((bin) => histogram[bin] >= MIN_SURFACE_COLOR_SHARE);
    return matchingBins.length >= MIN_MATCHING_SHARE * bins.length;
  };
  return fillComponents(
    map,
    holes.filter((hole) => !showsSurface(hole)),
    FILLED_LOGIT,
  );
}
