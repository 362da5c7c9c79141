import { addDays } from 'date-fns/addDays';
import { memoize, range } from 'es-toolkit';

import { DEFAULT_BACKGROUND, type Background } from '../src/domain/background';
import type { BoardAspect } from '../src/domain/board';
import { UNVERIFIED_ENTITLEMENT, type Entitlement } from '../src/domain/entitlement';
import type { Placement } from '../src/domain/placement';
import type { Settings } from '../src/domain/settings';
import { THUMBNAIL_EDGE_PX, type EncodedCutout, type StickerDetails } from '../src/domain/sticker';
import { runInDisposalScope } from '../src/rendering/disposalScope';
import {
  decodeImage,
  encodePng,
  getImageSize,
  limitLongEdge,
  resizeImage,
} from '../src/rendering/skiaImage';
import type { Services } from '../src/services/services';
import { saveBoardContent } from '../src/storage/boardContent';
import { createBoard } from '../src/storage/boardRepository';
import { saveEntitlement } from '../src/storage/entitlementRepository';
import { openStorage } from '../src/storage/openStorage';
import { updateSettings } from '../src/storage/settingsRepository';
import { createStickers } from '../src/storage/stickerRepository';
import type { Storage } from '../src/storage/storage';
import { buildPlacement } from './builders';

const SMALL_IMAGE_EDGE_PX = 64;

export interface StickerSeed extends Partial<StickerDetails> {
  /** A file name in dev/samples/stickers, without its extension. The default is `daisy`. */
  sample?: string;
}

export interface BoardSeed {
  title: string;
  aspect?: BoardAspect;
  background?: Background;
  placements?: (Partial<Placement> & { stickerIndex: number })[];
}

/** A collection as plain JSON, so that browser tests can pass it to the preview. */
export interface CollectionSeed {
  /** A number stands for that many stickers, named "Sticker 1" and so on. */
  stickers?: StickerSeed[] | number;
  boards?: BoardSeed[];
  /** The long edge of each sticker image. The default is 64, which keeps tests quick. */
  imageEdgePx?: number;
  isPro?: boolean;
  settings?: Partial<Settings>;
}

type ReadSample = (relativePath: string) => Uint8Array | Promise<Uint8Array>;

/** Adds `seed` to the saved collection, ignoring the free limits. Call it before the app mounts. */
export async function seedCollection(
  services: Pick<Services, 'openDatabase' | 'files' | 'createId'>,
  seed: CollectionSeed,
  readSample: ReadSample,
) {
  const result = await openStorage(services);
  if (result.status !== 'opened') throw new Error(`openStorage returned status=${result.status}`);
  const { storage } = result;

  await saveEntitlement(storage, buildProEntitlement());
  const stickers = await seedStickers(storage, seed, readSample);
  const stickerIds = stickers.map(({ id }) => id);
  const boards = [];
  for (const board of seed.boards ?? []) boards.push(await seedBoard(storage, board, stickerIds));
  if (seed.settings) await updateSettings(storage, seed.settings);
  if (!seed.isPro) await saveEntitlement(storage, UNVERIFIED_ENTITLEMENT);
  return { storage, stickers, boards };
}

function buildProEntitlement(): Entitlement {
  const now = new Date();
  return {
    isPro: true,
    expiresAt: addDays(now, 30).toISOString(),
    lastVerifiedAt: now.toISOString(),
  };
}

async function seedStickers(storage: Storage, seed: CollectionSeed, readSample: ReadSample) {
  const { stickers = [], imageEdgePx = SMALL_IMAGE_EDGE_PX } = seed;
  const stickerSeeds: StickerSeed[] = Array.isArray(stickers)
    ? stickers
    : range(stickers).map((index) => ({ name: `Sticker ${index + 1}` }));
  const loadCutout = memoize(async (sample: string) =>
    scaleCutout(await readSample(`stickers/${sample}.png`), imageEdgePx),
  );
  const newStickers = await Promise.all(
    stickerSeeds.map(async ({ sample = 'daisy', ...details }) => ({
      cutout: await loadCutout(sample),
      source: 'camera' as const,
      details,
    })),
  );
  return (await createStickers(storage, newStickers)).savedStickers;
}

function scaleCutout(pngBytes: Uint8Array, edgePx: number): EncodedCutout {
  return runInDisposalScope((track) => {
    const image = track(decodeImage(pngBytes));
    const { widthPx, heightPx } = getImageSize(image);
    const scale = edgePx / Math.max(widthPx, heightPx);
    const size = { widthPx: Math.round(widthPx * scale), heightPx: Math.round(heightPx * scale) };
    return {
      pngBytes: scale === 1 ? pngBytes : encodePng(track(resizeImage(image, size))),
      thumbnailBytes: encodePng(track(resizeImage(image, limitLongEdge(size, THUMBNAIL_EDGE_PX)))),
      width: size.widthPx,
      height: size.heightPx,
    };
  });
}

async function seedBoard(storage: Storage, seed: BoardSeed, stickerIds: string[]) {
  const { title, aspect = '3:4', background = DEFAULT_BACKGROUND } = seed;
  const { id: boardId } = await createBoard(storage, { title, aspect, background });
  const placements = (seed.placements ?? []).map(({ stickerIndex, ...overrides }, z) =>
    buildPlacement({
      id: storage.createId(),
      boardId,
      stickerId: stickerIds[stickerIndex],
      z,
      ...overrides,
    }),
  );
  return (await saveBoardContent(storage, { boardId, content: { background, placements } }))!;
}
