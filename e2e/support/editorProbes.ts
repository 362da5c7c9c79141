import type { Page } from '@playwright/test';
import type { Image } from 'canvaskit-wasm';
import { range } from 'es-toolkit';

import type { CollectionSeed } from '../../test/seedCollection';

interface Probes {
  counts: { commitCount: number; writeCount: number; decodeCount: number };
  /** The largest total size of the Skia images that existed at one time. */
  peakImageBytes: number;
}

declare global {
  interface Window {
    probes: Probes;
  }
}

const SAMPLES = ['daisy', 'fuji-stamp', 'fox', 'good-days'];
const COLUMN_COUNT = 13;

interface CrowdedBoard {
  placementCount: number;
  stickerCount: number;
  scale?: number;
}

/** A board titled "Crowded" of 2048 px stickers. The topmost, "Dragged", is at its centre. */
export function buildCrowdedSeed({
  placementCount,
  stickerCount,
  scale = 0.5,
}: CrowdedBoard): CollectionSeed {
  const rowCount = Math.ceil(placementCount / COLUMN_COUNT);
  const others = range(placementCount - 1).map((index) => ({
    stickerIndex: 1 + (index % (stickerCount - 1)),
    x: ((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT,
    y: (Math.floor(index / COLUMN_COUNT) + 0.5) / rowCount,
    rotation: (index % 21) - 10,
    scale,
  }));
  return {
    imageEdgePx: 2048,
    isPro: true,
    stickers: range(stickerCount).map((index) => ({
      name: index === 0 ? 'Dragged' : `Sticker ${index}`,
      sample: SAMPLES[index % SAMPLES.length],
    })),
    boards: [{ title: 'Crowded', placements: [...others, { stickerIndex: 0 }] }],
  };
}

/** Counts commits through the hook that React calls for its DevTools. Call it before the launch. */
export async function installReactProbe(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.probes = {
      counts: { commitCount: 0, writeCount: 0, decodeCount: 0 },
      peakImageBytes: 0,
    };
    const hook = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.probes.counts.commitCount++,
      onCommitFiberUnmount: () => undefined,
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

/** Counts database writes and image decodes, and measures image memory, in the running app. */
export async function installProbes(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { probes, CanvasKit } = window;
    function observeCalls(target: object, name: string, onResult: (result: Image | null) => void) {
      const original = Reflect.get(target, name) as (...args: unknown[]) => Image | null;
      Reflect.set(target, name, function (this: unknown, ...args: unknown[]) {
        const result = original.apply(this, args);
        onResult(result);
        return result;
      });
    }

    let images: { image: Image; sizeBytes: number }[] = [];
    function trackImage(image: Image | null) {
      if (image === null) return;
      images = images.filter((entry) => !entry.image.isDeleted());
      images.push({ image, sizeBytes: image.width() * image.height() * 4 });
      const totalBytes = images.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
      probes.peakImageBytes = Math.max(probes.peakImageBytes, totalBytes);
    }

    const database = await window.preview.services.openDatabase();
    observeCalls(database, 'runStatement', () => probes.counts.writeCount++);
    observeCalls(CanvasKit, 'MakeImageFromEncoded', () => probes.counts.decodeCount++);
    observeCalls(CanvasKit, 'MakeImageFromEncoded', trackImage);
    observeCalls(CanvasKit, 'MakeImage', trackImage);
    observeCalls(
      Object.getPrototypeOf(CanvasKit.MakeSurface(1, 1)) as object,
      'makeImageSnapshot',
      trackImage,
    );
  });
}

export function readProbes(page: Page): Promise<Probes> {
  return page.evaluate(() => window.probes);
}
