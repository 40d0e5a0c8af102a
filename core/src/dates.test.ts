import { expect, test } from 'vitest';
import { calendarDaysBetween, CUBA_ZONE, formatDayAndTime } from './dates';

test("a moment is shown by Cuba's clocks, before and after they change", () => {
  expect(formatDayAndTime('2027-03-12T17:00Z', 'es', CUBA_ZONE)).toBe('vie 12 mar, 12:00');
  expect(formatDayAndTime('2027-03-15T17:00Z', 'es', CUBA_ZONE)).toBe('lun 15 mar, 13:00');
});

test.each([
  [CUBA_ZONE, 0],
  ['Europe/Madrid', 1],
])('days are counted by the calendar of %s', (zone, days) => {
  expect(calendarDaysBetween('2026-12-31T20:00Z', '2027-01-01T02:00Z', zone)).toBe(days);
});
