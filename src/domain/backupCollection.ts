import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';

import { PATTERN_IDS } from './background';
import { imagePathSchema } from './backupManifest';
import { BOARD_ASPECTS } from './board';
import { boardTitleSchema, stickerDetailsSchema } from './fieldSchemas';
import { MAX_PLACEMENT_COUNT, MAX_PLACEMENT_SCALE, MIN_PLACEMENT_SCALE } from './placement';
import { STICKER_SOURCES } from './sticker';
import { FILTERS, MAX_OUTLINE_WIDTH, OUTLINE_COLORS } from './stickerStyle';

/** A sticker's id becomes a file name. */
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const edgeSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

/** Converted to UTC with milliseconds, the form in which timestamps compare as strings. */
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => isValid(new Date(timestamp))),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

/** Clamps, so that a rounding error in one placement cannot invalidate a whole backup. */
function createClampedSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.toMinValue(minimum), v.toMaxValue(maximum));
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

const stickerSchema = v.object({
  id: idSchema,
  ...stickerDetailsSchema.entries,
  width: edgeSchema,
  height: edgeSchema,
  source: v.picklist(STICKER_SOURCES),
  importSha256: v.nullable(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const placementSchema = v.object({
  id: idSchema,
  stickerId: idSchema,
  x: createClampedSchema(0, 1),
  y: createClampedSchema(0, 1),
  scale: createClampedSchema(MIN_PLACEMENT_SCALE, MAX_PLACEMENT_SCALE),
  rotation: v.pipe(v.number(), v.finite()),
  z: v.pipe(v.number(), v.safeInteger()),
  locked: v.boolean(),
  filter: v.picklist(FILTERS),
  outlineColor: v.nullable(v.picklist(Object.values(OUTLINE_COLORS))),
  outlineWidth: createClampedSchema(0, MAX_OUTLINE_WIDTH),
});

const solidEntries = { color: colorSchema, patternId: v.null(), photoPath: v.null() };
const backgroundSchema = v.variant('kind', [
  v.object({ ...solidEntries, kind: v.literal('solid') }),
  v.object({ ...solidEntries, kind: v.literal('pattern'), patternId: v.picklist(PATTERN_IDS) }),
  v.object({ ...solidEntries, kind: v.literal('photo'), photoPath: imagePathSchema }),
]);

const boardSchema = v.object({
  id: idSchema,
  title: boardTitleSchema,
  aspect: v.picklist(BOARD_ASPECTS),
  background: backgroundSchema,
  snapshotPath: v.nullable(imagePathSchema),
  /** Set on a copy that a restore added; see `getRestoreKey`. */
  restoreKey: v.nullable(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  placements: v.pipe(v.array(placementSchema), v.maxLength(MAX_PLACEMENT_COUNT)),
});

/** The content of a backup's collection file. Stickers and boards are listed oldest first. */
export const backupCollectionSchema = v.pipe(
  v.object({ stickers: v.array(stickerSchema), boards: v.array(boardSchema) }),
  v.check(
    ({ stickers, boards }) =>
      [stickers, boards, ...boards.map(({ placements }) => placements)].every(hasUniqueIds),
    'id must be unique within stickers, boards and the placements of one board',
  ),
  v.check(({ stickers, boards }) => {
    const stickerIds = new Set(stickers.map(({ id }) => id));
    return boards.every(({ placements }) =>
      placements.every(({ stickerId }) => stickerIds.has(stickerId)),
    );
  }, 'stickerId must identify a sticker in the collection'),
);

export type BackupCollection = v.InferOutput<typeof backupCollectionSchema>;
export type BackupSticker = v.InferOutput<typeof stickerSchema>;
export type BackupBoard = v.InferOutput<typeof boardSchema>;
