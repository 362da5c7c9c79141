import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  bricolage700: BricolageGrotesque_700Bold,
  bricolage800: BricolageGrotesque_800ExtraBold,
  figtree500: Figtree_500Medium,
  figtree600: Figtree_600SemiBold,
  figtree700: Figtree_700Bold,
};

const FONT_WEIGHTS = {
  bricolage700: '700',
  bricolage800: '800',
  figtree500: '400',
  figtree600: '600',
  figtree700: '700',
} as const;

const TEXT_STYLES = {
  display: { fontFamily: 'bricolage800', fontSize: 38, lineHeight: 44, letterSpacing: -1.3 },
  title: { fontFamily: 'bricolage800', fontSize: 28, lineHeight: 32, letterSpacing: -0.8 },
  heading: { fontFamily: 'bricolage700', fontSize: 20, lineHeight: 24, letterSpacing: -0.4 },
  cardTitle: { fontFamily: 'bricolage700', fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  button: { fontFamily: 'figtree700', fontSize: 17, lineHeight: 22 },
  compactButton: { fontFamily: 'figtree700', fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: 'figtree600', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'figtree500', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'figtree700', fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: 'figtree600', fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: 'figtree500', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'figtree600', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'figtree600', fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Japanese glyphs fill the em square, so headlines need less size to look as large. */
const JAPANESE_HEADLINE_SIZES: Partial<Record<TextVariant, number>> = { display: 30, title: 23 };

/** Text that is already large, or sits in a fixed bar, scales less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  tab: 1.2,
};

/** The `maxFontSizeMultiplier` of text in a bar or a grid cell, which cannot grow with it. */
export const CONSTRAINED_FONT_SCALE = 1.3;

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}

export function useTextStyle(variant: TextVariant): TextStyle {
  const { i18n } = useTranslation();
  const style = TEXT_STYLES[variant];
  if (i18n.language !== 'ja') return style;
  // The bundled fonts have no Japanese glyphs, and their fallback would lose the weight.
  return {
    fontWeight: FONT_WEIGHTS[style.fontFamily],
    fontSize: JAPANESE_HEADLINE_SIZES[variant] ?? style.fontSize,
    lineHeight: style.lineHeight,
  };
}
