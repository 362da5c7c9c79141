export const FILTERS = ['none', 'sparkle', 'retro', 'pastel', 'neon', 'puffy', 'wappen'] as const;
export type Filter = (typeof FILTERS)[number];

export const OUTLINE_COLORS = {
  white: '#FFFFFF',
  black: '#1A1A1A',
  pink: '#FF8FB8',
  red: '#F0433A',
  orange: '#FF8A3D',
  yellow: '#FFD23F',
  mint: '#5FD6A8',
  sky: '#5AB4FF',
  lilac: '#B59BFF',
} as const;
export type OutlineColor = (typeof OUTLINE_COLORS)[keyof typeof OUTLINE_COLORS];

export const MAX_OUTLINE_WIDTH = 12;

/** One outline point as a fraction of the sticker's long edge. */
export const OUTLINE_POINT_RATIO = 0.014;

export interface StickerStyle {
  filter: Filter;
  outlineColor: OutlineColor | null;
  /** In outline points, 0 to `MAX_OUTLINE_WIDTH`. */
  outlineWidth: number;
}

export const PLAIN_STYLE: StickerStyle = { filter: 'none', outlineColor: null, outlineWidth: 0 };
