import { calculateOrdinaryDailyWage } from '../employment';

const DATES = { start: '2025-01-01', end: '2026-12-31' };

test.each([
  [undefined, 209, 114_832.54],
  [52, 209, 114_832.54],
  [20, 104, 115_384.62],
  [17.5, 91, 115_384.62],
])(
  'at weeklyHours %s divides the ordinary wage by %i hours',
  (weeklyHours, monthlyHours, amount) => {
    const employment = { ...DATES, weeklyHours, monthlyOrdinaryWage: 3_000_000 };

    expect(calculateOrdinaryDailyWage(employment)).toMatchObject({ monthlyHours, amount });
  },
);

test.each([undefined, 0])('treats monthlyOrdinaryWage %s as absent', (monthlyOrdinaryWage) => {
  expect(calculateOrdinaryDailyWage({ ...DATES, monthlyOrdinaryWage })).toBeNull();
});
