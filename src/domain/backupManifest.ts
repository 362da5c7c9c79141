import * as v from 'valibot';

export const BACKUP_FORMAT = 'sticker-board-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const COLLECTION_PATH = 'collection.json';

/** Upper bound of each JSON file, which is read into memory. 5,000 stickers need about 3 MB. */
export const MAX_BACKUP_JSON_BYTES = 64 * 1024 * 1024;

/** One directory and one plain file name, so a path cannot leave the extraction directory. */
export const imagePathSchema = v.pipe(v.string(), v.regex(/^[a-z]+\/[\w-]{1,64}\.(?:png|jpg)$/));

/** The fields that every version has. */
export const manifestHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const manifestFileSchema = v.object({
  path: v.union([v.literal(COLLECTION_PATH), imagePathSchema]),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(0)),
  sha256: v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/)),
});

export const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  createdAt: v.string(),
  files: v.array(manifestFileSchema),
});

export type ManifestFile = v.InferOutput<typeof manifestFileSchema>;
export type BackupManifest = v.InferOutput<typeof manifestSchema>;
