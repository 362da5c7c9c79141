import { useQuery } from '@tanstack/react-query';

import { findDominantHue } from '../domain/dominantHue';
import type { Sticker } from '../domain/sticker';
import { runInDisposalScope } from '../rendering/disposalScope';
import { decodeImage, readRgbaPixels, resizeImage } from '../rendering/skiaImage';
import { useServices } from '../services/useServices';
import { queryKeys } from './queryKeys';

const SAMPLE_SIZE = { widthPx: 24, heightPx: 24 };

/** The sticker's prevailing hue in degrees. `data` is null for a sticker without colour. */
export function useStickerHue({ thumbPath }: Sticker) {
  const { files } = useServices();
  return useQuery({
    queryKey: queryKeys.getHueKey(thumbPath),
    queryFn: async () => {
      const bytes = await files.readBytes(files.getDocumentUri(thumbPath));
      return runInDisposalScope((track) => {
        const sample = track(resizeImage(track(decodeImage(bytes)), SAMPLE_SIZE));
        return findDominantHue(readRgbaPixels(sample));
      });
    },
  });
}
