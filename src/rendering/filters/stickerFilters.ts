import type { Filter } from '../../domain/stickerStyle';
import { drawOutlinedArtwork, type StickerFilter } from './stickerFilter';

const noFilter: StickerFilter = { minBorderWidth: 0, overhang: 0, draw: drawOutlinedArtwork };

export const STICKER_FILTERS: Record<Filter, StickerFilter> = {
  none: noFilter,
  sparkle: noFilter,
  retro: noFilter,
  pastel: noFilter,
  neon: noFilter,
  puffy: noFilter,
  wappen: noFilter,
};
