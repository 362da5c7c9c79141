import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk, range } from 'es-toolkit';

const DAYS_PER_WEEK = 7;
const WEEKS_PER_PAGE = 6;

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns six weeks of calendar dates that cover `month`. `weekStartsOn` 0 is Sunday. */
export function listCalendarWeeks(month: Date, weekStartsOn: 0 | 1): string[][] {
  const firstDay = startOfWeek(startOfMonth(month), { weekStartsOn });
  const dates = range(WEEKS_PER_PAGE * DAYS_PER_WEEK).map((dayIndex) =>
    toCalendarDate(addDays(firstDay, dayIndex)),
  );
  return chunk(dates, DAYS_PER_WEEK);
}
