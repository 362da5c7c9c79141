import { DEFAULT_BACKGROUND, type Background } from '../src/domain/background';
import type { Board } from '../src/domain/board';
import type { Placement } from '../src/domain/placement';
import type { Sticker } from '../src/domain/sticker';
import { PLAIN_STYLE } from '../src/domain/stickerStyle';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export function buildSticker(overrides: Partial<Sticker> = {}): Sticker {
  const id = overrides.id ?? 'sticker';
  return {
    id,
    name: '',
    imagePath: `stickers/${id}.png`,
    thumbPath: `thumbnails/${id}.png`,
    width: 100,
    height: 100,
    shop: '',
    acquiredOn: null,
    memo: '',
    tags: [],
    source: 'camera',
    importSha256: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildBoard(overrides: Partial<Board> = {}): Board {
  return {
    id: 'board',
    title: 'Board',
    aspect: '3:4',
    background: DEFAULT_BACKGROUND,
    snapshotPath: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPlacement(overrides: Partial<Placement> = {}): Placement {
  return {
    id: 'placement',
    boardId: 'board',
    stickerId: 'sticker',
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    z: 0,
    locked: false,
    ...PLAIN_STYLE,
    ...overrides,
  };
}

export function buildSolidBackground(color: string): Background {
  return { kind: 'solid', color, patternId: null, photoPath: null };
}
