export const MAX_STICKER_NAME_LENGTH = 60;
export const MAX_SHOP_LENGTH = 80;
export const MAX_MEMO_LENGTH = 500;

/** Upper bound of a stored cutout's long edge, including its transparent margin. */
export const MAX_STICKER_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 384;

export const STICKER_SOURCES = ['camera', 'photo', 'exchange'] as const;
export type StickerSource = (typeof STICKER_SOURCES)[number];

/** The fields that the user edits. Text lengths count grapheme clusters. */
export interface StickerDetails {
  name: string;
  shop: string;
  /** A calendar date, `YYYY-MM-DD`, independent of the time zone. */
  acquiredOn: string | null;
  memo: string;
  tags: string[];
}

export interface Sticker extends StickerDetails {
  id: string;
  /** Path of the PNG, relative to the document directory. */
  imagePath: string;
  /** Path of the thumbnail PNG, relative to the document directory. */
  thumbPath: string;
  width: number;
  height: number;
  source: StickerSource;
  /** SHA-256 of the PNG as received in an exchange file; null for other sources. */
  importSha256: string | null;
  createdAt: string;
  updatedAt: string;
}

/** A cutout that is ready to store. `width` and `height` are those of `pngBytes`, in pixels. */
export interface EncodedCutout {
  pngBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
  width: number;
  height: number;
}
