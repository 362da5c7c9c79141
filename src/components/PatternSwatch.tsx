import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';

import type { PatternId } from '../domain/background';
import { usePatternPreview } from '../queries/usePreviews';

interface PatternSwatchProps {
  patternId: PatternId;
  tint: string;
  width: number;
  height: number;
  borderRadius: number;
}

export function PatternSwatch({ patternId, tint, ...frame }: PatternSwatchProps) {
  const uri = usePatternPreview(patternId, tint, {
    widthPx: PixelRatio.getPixelSizeForLayoutSize(frame.width),
    heightPx: PixelRatio.getPixelSizeForLayoutSize(frame.height),
  });
  return (
    <Image source={uri} alt="" cachePolicy="memory" style={[frame, { backgroundColor: tint }]} />
  );
}
