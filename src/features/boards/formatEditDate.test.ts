import { createI18n } from '../../i18n/createI18n';
import { formatEditDate } from './formatEditDate';

const now = new Date('2026-06-10T00:30:00');

test.each([
  ['2026-06-10T00:10:00', 'Today'],
  ['2026-06-09T23:50:00', 'Yesterday'],
  ['2026-06-05T12:00:00', 'Friday'],
  ['2026-05-02T12:00:00', '2 May'],
  ['2025-05-02T12:00:00', 'May 2025'],
])('an edit at %s is described as "%s"', (updatedAt, expected) => {
  expect(formatEditDate(updatedAt, now, createI18n('en').t, 'en')).toBe(expected);
});
