export const PATTERN_IDS = [
  'dots',
  'stripes',
  'gradient',
  'gridPaper',
  'gingham',
  'checker',
  'stars',
  'hearts',
  'cork',
  'kraft',
  'holographic',
  'cuttingMat',
] as const;
export type PatternId = (typeof PATTERN_IDS)[number];

/** `color` is `#RRGGBB`: the fill of a solid background or the tint of a pattern. */
export type Background =
  | { kind: 'solid'; color: string; patternId: null; photoPath: null }
  | { kind: 'pattern'; color: string; patternId: PatternId; photoPath: null }
  | { kind: 'photo'; color: string; patternId: null; photoPath: string };

export const DEFAULT_BACKGROUND: Background = {
  kind: 'pattern',
  color: '#FFC9D9',
  patternId: 'dots',
  photoPath: null,
};
