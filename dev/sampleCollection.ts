import type { Background, PatternId } from '../src/domain/background';
import type { Filter } from '../src/domain/stickerStyle';
import type { CollectionSeed } from '../test/seedCollection';

type StickerRow = [
  sample: string,
  name: string,
  shop: string,
  acquiredOn: string | null,
  tags: string[],
  memo?: string,
];

const STICKER_ROWS: StickerRow[] = [
  [
    'cedar-ridge-badge',
    'Cedar Ridge badge',
    'Trailhead General Store',
    '2026-05-02',
    ['Travel', 'Nature'],
    'Last one in the basket. Made the top just before the rain.',
  ],
  ['cherries', 'Cherries', 'Farmers’ market', '2026-04-18', ['Food']],
  ['fuji-stamp', 'Fuji stamp', 'Kawaguchiko post office', '2026-04-03', ['Travel']],
  ['good-days', 'Good days', 'Zine fair', null, ['Favourites']],
  ['daisy', 'Daisy', 'Stationery shop', '2026-03-14', ['Nature', 'Favourites']],
  ['admit-one', 'Admit one', 'Moonlight Fest', '2026-08-21', ['Events']],
  ['butterfly', 'Butterfly', 'Botanic garden', '2026-06-07', ['Nature']],
  ['pixel-expo', 'Pixel Expo 26', 'Expo Hall B', '2026-09-12', ['Events']],
  ['noodle-bowl', 'Noodle bowl', 'Nishiki Market', '2026-04-05', ['Food', 'Travel']],
  ['slow-drip-coffee', 'Slow Drip Coffee', 'Slow Drip Café', null, ['Food']],
  ['summer-mix', 'Summer mix', 'Record store', '2026-07-11', ['Events']],
  ['strawberry', 'Strawberry', 'Farmers’ market', '2026-04-18', ['Food']],
  ['name-tag', 'Name tag', '', null, ['Events'], 'Came with the expo pass'],
  ['fox', 'Fox', 'Trailhead General Store', '2026-05-02', ['Nature']],
  [
    'limited-edition',
    'Limited edition',
    'Expo Hall B',
    '2026-09-12',
    ['Events'],
    'Only 200 were made',
  ],
  ['kyoto-pennant', 'Kyoto pennant', '京都駅', '2026-04-04', ['Travel']],
  ['cherry-blossom', 'Cherry blossom', '京都駅', '2026-04-04', ['Nature', 'Travel']],
  ['lantern', 'Lantern', 'Nishiki Market', '2026-04-05', ['Travel']],
  ['dango', 'Dango', 'Nishiki Market', '2026-04-05', ['Food']],
  ['sushi', 'Sushi', 'Nishiki Market', '2026-04-05', ['Food']],
  ['ramen-sign', 'Ramen sign', '', null, ['Food', 'Travel']],
  ['guitar', 'Guitar', 'Moonlight Fest', '2026-08-21', ['Events']],
  ['one-more-song', 'One more song', 'Moonlight Fest', '2026-08-21', ['Events', 'Favourites']],
  ['toadstool', 'Toadstool', 'Forest Café', null, ['Nature'], 'Came with the soup'],
  ['juicy', 'Juicy', 'Farmers’ market', '2026-04-18', ['Food']],
  ['lemon', 'Lemon', 'Farmers’ market', '2026-04-18', ['Food']],
];

function buildPattern(patternId: PatternId, color: string): Background {
  return { kind: 'pattern', patternId, color, photoPath: null };
}

function placeSample(
  sample: string,
  x: number,
  y: number,
  scale: number,
  rotation: number,
  filter: Filter = 'none',
) {
  const stickerIndex = STICKER_ROWS.findIndex(([rowSample]) => rowSample === sample);
  return { stickerIndex, x, y, scale, rotation, filter };
}

/** A free user's collection: 26 stickers and 3 boards. */
export const SAMPLE_COLLECTION: CollectionSeed = {
  imageEdgePx: 512,
  stickers: STICKER_ROWS.map(([sample, name, shop, acquiredOn, tags, memo = '']) => ({
    sample,
    name,
    shop,
    acquiredOn,
    tags,
    memo,
  })),
  boards: [
    {
      title: 'Trail club',
      aspect: '1:1',
      background: buildPattern('gridPaper', '#FFFBF2'),
      placements: [
        placeSample('cedar-ridge-badge', 0.3, 0.3, 1.5, -8, 'wappen'),
        placeSample('butterfly', 0.77, 0.22, 0.95, 14, 'sparkle'),
        placeSample('slow-drip-coffee', 0.76, 0.63, 1.15, 7),
        placeSample('toadstool', 0.17, 0.76, 0.85, -12, 'puffy'),
        placeSample('fox', 0.46, 0.8, 0.85, 6),
      ],
    },
    {
      title: 'Gig nights',
      aspect: '9:16',
      background: buildPattern('stars', '#1B2150'),
      placements: [
        placeSample('good-days', 0.66, 0.11, 1.5, 8, 'neon'),
        placeSample('admit-one', 0.42, 0.29, 2, -11),
        placeSample('pixel-expo', 0.27, 0.5, 1.35, -5),
        placeSample('guitar', 0.75, 0.48, 1.2, 6, 'sparkle'),
        placeSample('one-more-song', 0.56, 0.7, 2.1, -6),
        placeSample('summer-mix', 0.31, 0.89, 1.45, 8, 'retro'),
        placeSample('cherries', 0.79, 0.89, 0.9, 10, 'neon'),
      ],
    },
    {
      title: 'Japan, spring',
      background: buildPattern('dots', '#FFC9D9'),
      placements: [
        placeSample('fuji-stamp', 0.21, 0.18, 1.15, -8),
        placeSample('kyoto-pennant', 0.68, 0.14, 1.6, 6),
        placeSample('cherry-blossom', 0.57, 0.28, 0.5, 12),
        placeSample('lantern', 0.87, 0.32, 0.75, 8),
        placeSample('dango', 0.14, 0.46, 0.7, -4),
        placeSample('daisy', 0.5, 0.5, 1.2, 9, 'puffy'),
        placeSample('sushi', 0.85, 0.54, 0.7, -6),
        placeSample('noodle-bowl', 0.21, 0.73, 1.05, -5),
        placeSample('good-days', 0.74, 0.77, 1.45, -9),
        placeSample('ramen-sign', 0.29, 0.9, 1.5, -5),
      ],
    },
  ],
};
