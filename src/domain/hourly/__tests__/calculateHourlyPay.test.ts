import { createHourlyInput } from '../../../../test/inputs';
import { rateSet2026, rateSet2027 } from '../../../../test/rateSets';
import { calculateHourlyPay, getMinimumWageShortfall } from '../calculateHourlyPay';

const calculatePay = (overrides) => calculateHourlyPay(createHourlyInput(overrides), rateSet2026);

test('multiplies weekly pay and the holiday allowance by 4.345 weeks', () => {
  expect(calculatePay({ weeklyHours: 40 })).toMatchObject({
    weeklyPay: 412_800,
    holidayAllowance: 82_560,
    weeklyTotal: 495_360,
    monthlyPay: 2_152_339,
  });
});

test('truncates each amount to 1 won before the next step', () => {
  expect(calculatePay({ rate: 10_325, weeklyHours: 17.3, probation: true })).toMatchObject({
    effectiveHourlyRate: 9_292,
    weeklyPay: 160_751,
    holidayAllowance: 32_150,
    monthlyPay: 838_154,
  });
});

test.each([
  [13.5, true],
  [14, false],
])('at %d hours a week sets isUnderInsuredHours to %s', (weeklyHours, expected) => {
  expect(calculatePay({ weeklyHours }).isUnderInsuredHours).toBe(expected);
});

describe('holiday allowance', () => {
  test.each([
    [14.5, 0],
    [15, 30_960],
    [20, 41_280],
    [52, 82_560],
  ])('at %d hours is %i', (weeklyHours, expected) => {
    expect(calculatePay({ weeklyHours }).holidayAllowance).toBe(expected);
  });

  test('counts 16 contractual hours in 2 days of 10 hours', () => {
    expect(calculatePay({ weeklyHours: 20, daysPerWeek: 2 })).toMatchObject({
      contractualHours: 16,
      overtimeHours: 4,
      holidayHours: 3.2,
      holidayAllowance: 33_024,
    });
  });

  test('is 0 when only overtime takes the week to 15 hours', () => {
    expect(calculatePay({ weeklyHours: 15, daysPerWeek: 1 }).holidayAllowance).toBe(0);
  });
});

describe('overtime and night premium', () => {
  test('is not paid for 45 hours with fewer than five employees', () => {
    expect(calculatePay({ weeklyHours: 45 })).toMatchObject({
      weeklyPay: 464_400,
      overtimeNightPay: 0,
      monthlyPay: 2_376_541,
    });
  });

  test('is reported in details even when it is not paid', () => {
    expect(calculatePay({ weeklyHours: 45 }).details.overtimeNightPremium.amount).toBe(25_800);
  });

  test.each([
    [45, 5, 0, 25_800, 2_488_642],
    [45, 6, 0, 25_800, 2_488_642],
    [20, 2, 0, 20_640, 1_129_978],
    [40, 5, 10, 51_600, 2_376_541],
    [45, 5, 10, 77_400, 2_712_844],
  ])(
    'is paid for %i hours over %i days with %i night hours',
    (weeklyHours, daysPerWeek, nightHours, overtimeNightPay, monthlyPay) => {
      const overrides = { weeklyHours, daysPerWeek, nightHours, hasFiveOrMoreEmployees: true };

      expect(calculatePay(overrides)).toMatchObject({ overtimeNightPay, monthlyPay });
    },
  );
});

describe('minimum wage', () => {
  test.each([
    [10_000, true],
    [10_319, true],
    [10_320, false],
  ])('at rate %i sets isBelowMinimumWage to %s', (rate, expected) => {
    expect(calculatePay({ rate }).isBelowMinimumWage).toBe(expected);
  });

  test.each([
    [10_320, 380],
    [12_000, 0],
  ])('leaves rate %i short by %i in 2027', (rate, expected) => {
    expect(getMinimumWageShortfall(rate, rateSet2027)).toBe(expected);
  });
});

describe('probation', () => {
  test('pays 90% of the rate', () => {
    expect(calculatePay({ probation: true })).toMatchObject({
      effectiveHourlyRate: 9_288,
      holidayAllowance: 74_304,
      monthlyPay: 1_937_105,
    });
  });

  test('does not affect isBelowMinimumWage', () => {
    expect(calculatePay({ probation: true }).isBelowMinimumWage).toBe(false);
  });

  test.each([
    [11_466, true],
    [11_467, false],
  ])('at rate %i sets isBelowMinimumWageOnProbation to %s', (rate, expected) => {
    expect(calculatePay({ rate, probation: true }).isBelowMinimumWageOnProbation).toBe(expected);
  });
});

describe('209-hour month', () => {
  test('is given at 40 contractual hours', () => {
    expect(calculatePay({ weeklyHours: 40 }).contractMonth).toEqual({ hours: 209, pay: 2_156_880 });
  });

  test('is null when 40 hours include overtime', () => {
    expect(calculatePay({ weeklyHours: 40, daysPerWeek: 4 }).contractMonth).toBeNull();
  });
});
