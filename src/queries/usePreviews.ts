import { useQuery } from '@tanstack/react-query';
import PQueue from 'p-queue';

import type { PatternId } from '../domain/background';
import type { Sticker } from '../domain/sticker';
import { PLAIN_STYLE, type Filter } from '../domain/stickerStyle';
import { renderPatternSwatch, renderStickerPreview } from '../rendering/previews';
import { yieldToEventLoop } from '../rendering/renderGate';
import type { PixelSize } from '../rendering/skiaImage';
import { useServices } from '../services/useServices';
import { queryKeys } from './queryKeys';

const FILTER_PREVIEW_EDGE_PX = 224;
const UNUSED_PREVIEW_LIFETIME_MS = 60_000;

/** A sheet requests many previews at once; rendering them in turn leaves time for taps. */
const previewQueue = new PQueue({ concurrency: 1 });

function usePreviewUri(inputs: unknown[], renderPreview: () => string | Promise<string>) {
  return useQuery({
    queryKey: queryKeys.getPreviewKey(...inputs),
    queryFn: ({ signal }) =>
      previewQueue.add(async () => {
        await yieldToEventLoop();
        return signal.aborted ? null : renderPreview();
      }),
    gcTime: UNUSED_PREVIEW_LIFETIME_MS,
  }).data;
}

/** Returns the data URI of `sticker` with `filter`, once it is rendered. */
export function useFilterPreview(sticker: Sticker, filter: Filter) {
  const { files } = useServices();
  return usePreviewUri([sticker.thumbPath, filter], () =>
    renderStickerPreview(files, sticker, { ...PLAIN_STYLE, filter }, FILTER_PREVIEW_EDGE_PX),
  );
}

/** Returns the data URI of a part of the pattern, once it is rendered. */
export function usePatternPreview(patternId: PatternId, tint: string, size: PixelSize) {
  return usePreviewUri([patternId, tint, size], () => renderPatternSwatch(patternId, tint, size));
}
