import type { Filter } from '../../domain/stickerStyle';
import { neon } from './neon';
import { pastel } from './pastel';
import { puffy } from './puffy';
import { retro } from './retro';
import { sparkle } from './sparkle';
import { drawOutlinedArtwork, type StickerFilter } from './stickerFilter';
import { wappen } from './wappen';

const noFilter: StickerFilter = { minBorderWidth: 0, overhang: 0, draw: drawOutlinedArtwork };

export const STICKER_FILTERS: Record<Filter, StickerFilter> = {
  none: noFilter,
  sparkle,
  retro,
  pastel,
  neon,
  puffy,
  wappen,
};
