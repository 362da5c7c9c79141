import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import { formatDate } from '../../i18n/formatting';

const DAYS_PER_WEEK = 7;

/** Returns the shortest description of `updatedAt` that is unambiguous at `now`. */
export function formatEditDate(
  updatedAt: string,
  now: Date,
  t: TFunction,
  language: string,
): string {
  const dayCount = differenceInCalendarDays(now, updatedAt);
  if (dayCount <= 0) return t('boards.today');
  if (dayCount === 1) return t('boards.yesterday');
  if (dayCount < DAYS_PER_WEEK) return formatDate(updatedAt, language, { weekday: 'long' });
  if (isSameYear(now, updatedAt)) {
    return formatDate(updatedAt, language, { month: 'short', day: 'numeric' });
  }
  return formatDate(updatedAt, language, { year: 'numeric', month: 'short' });
}
