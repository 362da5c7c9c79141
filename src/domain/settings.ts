import type { StickerSortOrder } from './stickerSort';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  analyticsEnabled: boolean;
  widgetBoardId: string | null;
  language: Language | 'system';
  /** If false, exchange files are written with an empty `shop` and `memo`. */
  exchangeIncludesDetails: boolean;
  librarySortOrder: StickerSortOrder;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  analyticsEnabled: true,
  widgetBoardId: null,
  language: 'system',
  exchangeIncludesDetails: true,
  librarySortOrder: 'newest',
  lastBackupAt: null,
};
