import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { StickerDetails } from '../domain/sticker';

const DATE_LOCALES: Record<string, string> = { en: 'en-GB', ja: 'ja-JP' };

/** Formats an ISO datetime or a calendar date (`YYYY-MM-DD`); the latter is read as local time. */
export function formatDate(
  isoDate: string,
  language: string,
  options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'long', day: 'numeric' },
): string {
  return parseISO(isoDate).toLocaleDateString(DATE_LOCALES[language], options);
}

const SIZE_UNITS = ['KB', 'MB', 'GB'];

/** Uses decimal units, as the phone's own storage settings do. */
export function formatFileSize(sizeBytes: number): string {
  const unitIndex = sizeBytes >= 1e9 ? 2 : sizeBytes >= 1e6 ? 1 : 0;
  const size = sizeBytes / 1000 ** (unitIndex + 1);
  return `${size.toFixed(unitIndex === 0 ? 0 : 1)} ${SIZE_UNITS[unitIndex]}`;
}

/** Returns the sticker's name; an unnamed one is told apart by its shop or date. */
export function getStickerLabel(
  { name, shop, acquiredOn }: Pick<StickerDetails, 'name' | 'shop' | 'acquiredOn'>,
  t: TFunction,
  language: string,
): string {
  if (name !== '') return name;
  const detail = shop || (acquiredOn && formatDate(acquiredOn, language));
  return [t('common.untitledSticker'), detail].filter(Boolean).join(', ');
}
