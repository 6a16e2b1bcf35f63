import { addCalendarDays, getMonthlyAnniversary, toCalendarDate } from '../calendarDate';

test.each([
  ['2026-01-15', 1, '2026-02-15'],
  ['2026-01-31', 1, '2026-03-01'],
  ['2026-01-31', 2, '2026-03-31'],
  ['2026-01-31', 3, '2026-05-01'],
  ['2024-01-29', 1, '2024-02-29'],
  ['2024-02-29', 12, '2025-03-01'],
  ['2024-02-29', 48, '2028-02-29'],
])('getMonthlyAnniversary(%s, %i) is %s', (start, monthCount, expected) => {
  expect(getMonthlyAnniversary(start, monthCount)).toBe(expected);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-03-01', -1, '2024-02-29'],
])('addCalendarDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([0, 23])('toCalendarDate returns the local date at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 1, hour))).toBe('2027-01-01');
});
