import { createSeveranceInput } from '../../../../test/inputs';
import { rateSet2026 } from '../../../../test/rateSets';
import { calculateSeverance } from '../calculateSeverance';

const calculatePay = (overrides) =>
  calculateSeverance(createSeveranceInput(overrides), rateSet2026);

describe('Ministry of Employment and Labor calculator, as recorded by a third party', () => {
  test('matches the example with a bonus and leave pay', () => {
    const result = calculatePay({
      start: '2014-10-02',
      end: '2017-09-15',
      last3MonthsWages: 7_080_000,
      annualBonus: 4_000_000,
      leavePay: 300_000,
    });

    expect(result).toMatchObject({
      serviceDays: 1_080,
      windowDays: 92,
      averageDailyWage: 88_641.31,
      severancePay: 7_868_434,
    });
  });

  test('matches the example with an ordinary wage', () => {
    const result = calculatePay({
      start: '2023-07-21',
      end: '2026-09-20',
      last3MonthsWages: 9_900_000,
      monthlyOrdinaryWage: 3_300_000,
    });

    expect(result.severancePay).toBe(12_022_495);
  });
});

test('pays 6,000,000 for 730 days at an average daily wage of 100,000', () => {
  expect(calculatePay()).toMatchObject({
    isEligible: true,
    serviceDays: 730,
    averageDailyWage: 100_000,
    severancePay: 6_000_000,
  });
});

test('counts February 29 in the service days and the window', () => {
  expect(calculatePay({ start: '2020-02-29', end: '2024-02-29' })).toMatchObject({
    serviceDays: 1_462,
    windowDays: 91,
    averageDailyWage: 101_098.91,
    severancePay: 12_148_488,
  });
});

test('subtracts excludedDays from the divisor of wages, but not of the bonus', () => {
  const overrides = { excludedDays: 31, last3MonthsWages: 6_100_000, annualBonus: 4_000_000 };

  expect(calculatePay(overrides)).toMatchObject({
    averageDailyWage: 110_869.57,
    severancePay: 6_652_174,
  });
});

test.each([
  [3_000_000, true, 6_889_952],
  [2_000_000, false, 6_000_000],
])(
  'applies the larger daily wage at monthlyOrdinaryWage %i',
  (monthlyOrdinaryWage, isOrdinaryWageApplied, severancePay) => {
    expect(calculatePay({ monthlyOrdinaryWage })).toMatchObject({
      isOrdinaryWageApplied,
      severancePay,
    });
  },
);

test.each([
  [undefined, null],
  [0, null],
  [4_500_000, 1_500_000],
  [7_000_000, 0],
])(
  'with departureInsurancePayout %s sets employerBalance to %s',
  (departureInsurancePayout, expected) => {
    expect(calculatePay({ departureInsurancePayout }).employerBalance).toBe(expected);
  },
);

test('sets the payment deadline 14 days after end', () => {
  expect(calculatePay({ end: '2026-12-31' }).paymentDeadline).toBe('2027-01-14');
});

describe('eligibility', () => {
  test('returns no amount after 300 days', () => {
    expect(calculatePay({ start: '2026-01-01', end: '2026-10-27' })).toEqual({
      isEligible: false,
      hasQualifyingHours: true,
      serviceDays: 300,
      qualifyingDate: '2026-12-31',
      daysUntilQualifying: 65,
    });
  });

  test.each([
    ['2025-03-02', '2026-02-28', 364, false],
    ['2025-03-02', '2026-03-01', 365, true],
    // Source: a labor attorney's column.
    ['2023-07-10', '2024-07-08', 365, false],
    ['2023-07-10', '2024-07-09', 366, true],
    ['2024-02-29', '2025-02-27', 365, false],
    ['2024-02-29', '2025-02-28', 366, true],
  ])('from %s to %s (%i days) is %s', (start, end, serviceDays, isEligible) => {
    expect(calculatePay({ start, end })).toMatchObject({ serviceDays, isEligible });
  });

  test.each([
    [14.5, false],
    [15, true],
  ])('at %d hours a week is %s', (weeklyHours, expected) => {
    expect(calculatePay({ weeklyHours })).toMatchObject({
      isEligible: expected,
      hasQualifyingHours: expected,
    });
  });
});

describe('taxes', () => {
  test('are null for an end before 2023', () => {
    expect(calculatePay({ start: '2021-01-01', end: '2022-12-31' })).toMatchObject({
      severancePay: 6_000_000,
      incomeTax: null,
      localIncomeTax: null,
    });
  });

  test('are calculated for an end from 2023-01-01', () => {
    expect(calculatePay({ start: '2021-01-02', end: '2023-01-01' })).toMatchObject({
      severancePay: 6_000_000,
      incomeTax: 64_000,
      localIncomeTax: 6_400,
    });
  });
});
