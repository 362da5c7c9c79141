export const BACKGROUND_COLORS = {
  white: '#FFFFFF',
  cream: '#FFFDF6',
  butter: '#FFE9B3',
  peach: '#FFD3B0',
  pink: '#FFC9D9',
  lilac: '#DCCFFF',
  sky: '#A9D8F5',
  mint: '#BBE8CF',
  gold: '#F5B721',
  red: '#F0433A',
  blue: '#2148E6',
  forest: '#21745A',
  tan: '#CBA779',
  navy: '#1C2052',
  black: '#1A1A1A',
} as const;

export type BackgroundColorName = keyof typeof BACKGROUND_COLORS;

export const BACKGROUND_COLOR_NAMES = Object.keys(BACKGROUND_COLORS) as BackgroundColorName[];

export const TINT_NAMES: BackgroundColorName[] = ['cream', 'pink', 'butter', 'mint', 'sky', 'navy'];
