const lightColors = {
  background: '#F6F0E4',
  surface: '#FFFFFF',
  fill: '#EAE2D2',
  canvas: '#EAE2D2',
  border: '#DDD3C0',
  controlBorder: '#857C70',
  text: '#201B17',
  textSecondary: '#645B51',
  accent: '#2148E6',
  accentFill: '#2148E6',
  accentSubtle: '#DCE4FD',
  danger: '#B91F17',
  dangerFill: '#B91F17',
  /** Content on `accentFill` and `dangerFill`. */
  onAccent: '#FFFFFF',
  /** An accent that is legible on a `text`-coloured surface. */
  accentInverse: '#8AB4FF',
  scrim: '#1A120A80',
  checkerLight: '#E4DED3',
  checkerDark: '#CFC8BB',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#171513',
  surface: '#272320',
  fill: '#332E2A',
  canvas: '#0F0E0D',
  border: '#3E3833',
  controlBorder: '#857C71',
  text: '#F7F1E7',
  textSecondary: '#B5AB9E',
  accent: '#8AB4FF',
  accentFill: '#2F5CF5',
  accentSubtle: '#1F2C52',
  danger: '#FF8F85',
  dangerFill: '#C9291F',
  accentInverse: '#2148E6',
  scrim: '#000000A6',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  board: 14,
  tile: 16,
  card: 18,
  toolbar: 24,
  preview: 28,
  sheet: 32,
  capsule: 999,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px #2A1A0A1F, 0 8px 18px #2A1A0A30',
  floating: '0 0 0 0.5px #2A1A0A14, 0 10px 28px #2A1A0A1F',
  control: '0 1px 3px #2A1A0A24',
} as const;

export const MIN_TARGET_SIZE = 44;

/** Below this window height, screens use their compact layout. */
export const SHORT_WINDOW_HEIGHT = 700;
