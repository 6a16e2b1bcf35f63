import { calculateAnnualLeave, convertLeaveToHours } from '../calculateAnnualLeave';

const FIVE_YEARS = { start: '2020-03-02', end: '2025-03-02' };

const getGrantDates = (start, end) =>
  calculateAnnualLeave({ start, end }).grants.map(({ date }) => date);

test.each([
  ['대법원 2021다227100', '2017-08-01', '2018-07-31', 11],
  ['근로기준과-5802', '2004-08-01', '2009-09-30', 79],
  ["the labor ministry's calculator, as recorded by a third party", '2020-03-02', '2025-03-02', 90],
])('matches the total of %s', (_source, start, end, expected) => {
  expect(calculateAnnualLeave({ start, end }).totalGrantedDays).toBe(expected);
});

describe('grants', () => {
  test.each([
    ['2025-04-01', 0],
    ['2025-04-02', 1],
    ['2026-02-01', 10],
    ['2026-03-01', 11],
    ['2026-03-02', 26],
  ])('from 2025-03-02 to %s total %i days', (end, expected) => {
    expect(calculateAnnualLeave({ start: '2025-03-02', end }).totalGrantedDays).toBe(expected);
  });

  test.each([
    ['2001-03-02', 15],
    ['2002-03-02', 15],
    ['2003-03-02', 16],
    ['2005-03-02', 17],
    ['2020-03-02', 24],
    ['2021-03-02', 25],
  ])('for a 2000-03-02 hire on %s are %i days', (end, days) => {
    expect(calculateAnnualLeave({ start: '2000-03-02', end }).unexpiredGrants).toMatchObject([
      { date: end, days },
    ]);
  });

  test('stay capped at 25 days after 40 years', () => {
    expect(calculateAnnualLeave({ start: '1987-03-02', end: '2027-03-02' })).toMatchObject({
      unexpiredDays: 25,
      totalGrantedDays: 890,
    });
  });

  test.each([
    ['2026-03-01', 11],
    ['2026-03-02', 15],
  ])(
    'of the first year expire on the anniversary, so %s has %i unexpired days',
    (end, expected) => {
      expect(calculateAnnualLeave({ start: '2025-03-02', end }).unexpiredDays).toBe(expected);
    },
  );

  test('for a January 31 hire move to the 1st after a shorter month', () => {
    expect(getGrantDates('2026-01-31', '2026-05-31')).toEqual([
      '2026-03-01',
      '2026-03-31',
      '2026-05-01',
      '2026-05-31',
    ]);
  });

  test('for a February 29 hire fall on March 1 outside leap years', () => {
    expect(getGrantDates('2024-02-29', '2028-02-29').slice(-4)).toEqual([
      '2025-03-01',
      '2026-03-01',
      '2027-03-01',
      '2028-02-29',
    ]);
  });

  test.each([
    ['2017-05-29', 15],
    ['2017-05-30', 26],
  ])('for a hire on %s, at the monthly grant cutoff, total %i days', (start, expected) => {
    expect(calculateAnnualLeave({ start, end: '2018-06-30' }).totalGrantedDays).toBe(expected);
  });
});

describe('next grant', () => {
  test('is 17 days, one day away, on the last day of the fifth year', () => {
    expect(calculateAnnualLeave({ start: '2020-03-02', end: '2025-03-01' })).toMatchObject({
      nextGrant: { date: '2025-03-02', expiryDate: '2026-03-02', days: 17 },
      nextIncrease: { date: '2025-03-02', daysAfterEnd: 1, addedDays: 17 },
    });
  });

  test('is a year away on the date of a grant', () => {
    expect(calculateAnnualLeave(FIVE_YEARS).nextIncrease).toEqual({
      date: '2026-03-02',
      daysAfterEnd: 365,
      addedDays: 17,
    });
  });

  test('is one day of leave during the first year', () => {
    expect(calculateAnnualLeave({ start: '2026-12-15', end: '2026-12-31' }).nextIncrease).toEqual({
      date: '2027-01-15',
      daysAfterEnd: 15,
      addedDays: 1,
    });
  });
});

describe('unused leave pay', () => {
  const input = { ...FIVE_YEARS, monthlyOrdinaryWage: 3_000_000 };

  test('is the ordinary daily wage times the remaining days', () => {
    expect(calculateAnnualLeave({ ...input, usedLeaveDays: 7.5 })).toMatchObject({
      availableDays: 17,
      remainingDays: 9.5,
      unusedLeavePay: 1_090_909,
    });
  });

  test('is 0 when more days were used than granted', () => {
    expect(calculateAnnualLeave({ ...input, usedLeaveDays: 18.5 })).toMatchObject({
      remainingDays: 0,
      overusedDays: 1.5,
      unusedLeavePay: 0,
    });
  });

  test('is null without an ordinary wage', () => {
    expect(calculateAnnualLeave(FIVE_YEARS).unusedLeavePay).toBeNull();
  });
});

describe('part time', () => {
  test('has no leave under 15 hours a week', () => {
    expect(calculateAnnualLeave({ ...FIVE_YEARS, weeklyHours: 14.5 })).toMatchObject({
      isEligible: false,
      grants: [],
      totalGrantedDays: 0,
      nextGrant: null,
      nextIncrease: null,
    });
  });

  test('has the full day count from 15 hours a week', () => {
    expect(calculateAnnualLeave({ ...FIVE_YEARS, weeklyHours: 15 }).unexpiredDays).toBe(17);
  });

  test.each([
    [17.5, 3.5],
    [40, null],
    [52, null],
  ])('at %d hours a week sets partTimeDailyHours to %s', (weeklyHours, expected) => {
    expect(calculateAnnualLeave({ ...FIVE_YEARS, weeklyHours }).partTimeDailyHours).toBe(expected);
  });

  test.each([
    [15, 4, 60],
    [15, 3.5, 53],
    [11, 3.1, 35],
    [25, 4.4, 110],
  ])('rounds %d days of %d hours up to %i hours', (days, dailyHours, expected) => {
    expect(convertLeaveToHours(days, dailyHours)).toBe(expected);
  });
});
