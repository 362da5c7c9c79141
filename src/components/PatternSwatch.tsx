import { Image } from 'expo-image';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

import type { PatternId } from '../domain/background';
import { renderPatternSwatch } from '../rendering/previews';

interface PatternSwatchProps {
  patternId: PatternId;
  tint: string;
  width: number;
  height: number;
  borderRadius: number;
}

export function PatternSwatch({
  patternId,
  tint,
  width,
  height,
  borderRadius,
}: PatternSwatchProps) {
  const uri = useMemo(
    () =>
      renderPatternSwatch(patternId, tint, {
        widthPx: PixelRatio.getPixelSizeForLayoutSize(width),
        heightPx: PixelRatio.getPixelSizeForLayoutSize(height),
      }),
    [patternId, tint, width, height],
  );
  return (
    <Image source={{ uri }} alt="" cachePolicy="memory" style={{ width, height, borderRadius }} />
  );
}
