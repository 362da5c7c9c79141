import type { SkImage } from 'react-native-skia';

import type { Background } from '../domain/background';
import type { FileStore } from '../services/fileStore';
import { renderBackgroundImage } from './backgroundImage';
import { ImageCache } from './imageCache';
import type { StickerJob } from './scenePlan';
import { getImageSizeBytes, type PixelSize } from './skiaImage';
import { loadStickerSource, type StickerSource } from './stickerSource';
import {
  disposeStyledSticker,
  getStyledStickerSizeBytes,
  renderStyledSticker,
  type StyledSticker,
} from './styledSticker';

export interface BackgroundJob {
  key: string;
  background: Background;
  size: PixelSize;
}

export function createBackgroundJob(background: Background, size: PixelSize): BackgroundJob {
  const { color, patternId, photoPath } = background;
  const key = [color, patternId, photoPath, size.widthPx, size.heightPx].join('|');
  return { key, background, size };
}

/** Runs the jobs of a scene and owns the resulting images. */
export class SceneImages {
  readonly stickers = new ImageCache<StyledSticker>();
  readonly backgrounds = new ImageCache<SkImage>();
  /** Holds the latest source only, so that restyling one sticker decodes it once. */
  private readonly sources = new ImageCache<StickerSource>();

  constructor(private readonly files: FileStore) {}

  get sizeBytes(): number {
    return this.stickers.sizeBytes + this.backgrounds.sizeBytes + this.sources.sizeBytes;
  }

  /** Returns the cached result of the job, or renders it. Calls must not overlap. */
  async loadSticker({ key, sticker, artworkPath, options }: StickerJob): Promise<StyledSticker> {
    const cachedSticker = this.stickers.get(key);
    if (cachedSticker !== undefined) return cachedSticker;
    const sourceKey = `${sticker.id}|${artworkPath}`;
    let source = this.sources.get(sourceKey);
    if (source === undefined) {
      this.sources.evict(0);
      source = await loadStickerSource(this.files, sticker, artworkPath);
      this.sources.add(sourceKey, {
        value: source,
        sizeBytes: source.sizeBytes,
        dispose: source.dispose,
      });
    }
    const styledSticker = renderStyledSticker(source, options);
    this.stickers.add(key, {
      value: styledSticker,
      sizeBytes: getStyledStickerSizeBytes(styledSticker),
      dispose: () => disposeStyledSticker(styledSticker),
    });
    return styledSticker;
  }

  /** The job's result must not be cached yet. Resolves with null for a solid colour. */
  async loadBackground({ key, background, size }: BackgroundJob): Promise<SkImage | null> {
    const image = await renderBackgroundImage(this.files, background, size);
    if (image === null) return null;
    const sizeBytes = getImageSizeBytes(image);
    this.backgrounds.add(key, { value: image, sizeBytes, dispose: () => image.dispose() });
    return image;
  }

  disposeAll(): void {
    for (const cache of [this.stickers, this.backgrounds, this.sources]) cache.evict(0);
  }
}
