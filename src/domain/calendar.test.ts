import { listCalendarWeeks, toCalendarDate } from './calendar';

test.each([
  [0, 0],
  [23, 59],
])('local time %i:%i belongs to its own calendar date', (hours, minutes) => {
  expect(toCalendarDate(new Date(2026, 0, 31, hours, minutes))).toBe('2026-01-31');
});

test('a page starts on the chosen weekday on or before the first of the month', () => {
  const may = new Date(2026, 4, 20);

  expect([listCalendarWeeks(may, 0)[0][0], listCalendarWeeks(may, 1)[0][0]]).toEqual([
    '2026-04-26',
    '2026-04-27',
  ]);
});

test('a month that spans six weeks fits on its page', () => {
  expect(listCalendarWeeks(new Date(2026, 2, 1), 1)[5]).toContain('2026-03-31');
});
