import { rateSet2027 } from '../../../../test/rateSets';
import { findCauses } from './findCauses';

test('returns no cause for matching or empty lines', () => {
  expect(
    findCauses({ pensionPremium: 142_500, healthPremium: undefined, incomeTax: 74_350 }),
  ).toEqual({});
});

test('explains the pension base and the withholding percent of an annual 42,000,000', () => {
  const causes = findCauses(
    { pensionPremium: 147_250, healthPremium: 118_630, incomeTax: 123_320 },
    { period: 'annual', gross: 42_000_000, nonTaxable: 200_000 },
  );

  expect(causes).toMatchObject({
    pensionPremium: { kind: 'assessedBase', scenario: { input: { pensionBase: 3_100_000 } } },
    incomeTax: { kind: 'withholdingPercent', scenario: { input: { withholdingPercent: 120 } } },
  });
  expect(causes.healthPremium).toBeUndefined();
});

describe('input causes', () => {
  test.each([
    ['pensionPremium', 0, 'notEnrolled', { exemptInsurances: ['pension'] }],
    ['healthPremium', 0, 'notEnrolled', { exemptInsurances: ['health'] }],
    ['longTermCarePremium', 0, 'notEnrolled', { exemptInsurances: ['longTermCare'] }],
    ['employmentPremium', 0, 'notEnrolled', { exemptInsurances: ['employment'] }],
    ['employmentPremium', 25_200, 'nonTaxable', { nonTaxable: 200_000 }],
    ['incomeTax', 56_800, 'nonTaxable', { nonTaxable: 200_000 }],
    ['incomeTax', 59_480, 'withholdingPercent', { withholdingPercent: 80 }],
    ['incomeTax', 89_220, 'withholdingPercent', { withholdingPercent: 120 }],
    ['localIncomeTax', 8_920, 'withholdingPercent', { withholdingPercent: 120 }],
    ['incomeTax', 56_850, 'familySize', { dependents: 2, children: 0 }],
    ['incomeTax', 11_110, 'familySize', { dependents: 3, children: 1 }],
    ['incomeTax', 570_000, 'flatTax', { taxMethod: 'flat' }],
    ['incomeTax', 90_000, 'freelance', { mode: 'freelance' }],
    ['pensionPremium', 111_380, 'assessedBase', { pensionBase: 2_345_000 }],
    ['healthPremium', 111_440, 'assessedBase', { healthBase: 3_100_000 }],
    ['healthPremium', 84_320, 'assessedBase', { healthBase: 2_345_480 }],
  ])('explains %s %i by %s %j', (id, amount, kind, input) => {
    expect(findCauses({ [id]: amount })[id]).toMatchObject({ kind, scenario: { input } });
  });

  test('keeps existing exemptions in a notEnrolled scenario', () => {
    const causes = findCauses({ employmentPremium: 0 }, { exemptInsurances: ['pension'] });

    expect(causes.employmentPremium.scenario.input.exemptInsurances).toEqual([
      'pension',
      'employment',
    ]);
  });

  test('finds non-taxable pay that the payslip treats as taxable', () => {
    expect(findCauses({ incomeTax: 74_350 }, { nonTaxable: 200_000 }).incomeTax).toMatchObject({
      kind: 'nonTaxable',
      scenario: { input: { nonTaxable: 0 } },
    });
  });

  test('finds the nearest month whose rates give the amount', () => {
    const causes = findCauses({ pensionPremium: 302_570 }, { gross: 7_000_000 });

    expect(causes.pensionPremium).toMatchObject({
      kind: 'otherRates',
      scenario: { input: { payMonth: 6 }, rateSet: { year: 2026 } },
    });
  });

  test("finds the previous year's rates", () => {
    const causes = findCauses({ pensionPremium: 142_500 }, { payMonth: 1 }, rateSet2027);

    expect(causes.pensionPremium).toMatchObject({
      kind: 'otherRates',
      scenario: { input: { payMonth: 12 }, rateSet: { year: 2026 } },
    });
  });

  test('keeps the monthly gross of a salary that includes severance in a freelance scenario', () => {
    const overrides = { period: 'annual', gross: 39_000_000, includesSeverance: true };

    expect(findCauses({ incomeTax: 90_000 }, overrides).incomeTax.scenario.input).toMatchObject({
      mode: 'freelance',
      period: 'monthly',
      gross: 3_000_000,
    });
  });

  test('finds the excepted freelance rate in 2027', () => {
    expect(findCauses({ incomeTax: 90_000 }, {}, rateSet2027).incomeTax).toMatchObject({
      kind: 'freelance',
      scenario: { input: { isExceptedOccupation: true } },
    });
  });
});

describe('arithmetic causes', () => {
  test.each([
    ['pensionPremium', 285_000],
    ['healthPremium', 215_700],
    ['longTermCarePremium', 28_340],
    ['employmentPremium', 54_000],
  ])("finds the employer's share in %s %i", (id, amount) => {
    expect(findCauses({ [id]: amount })).toEqual({ [id]: { kind: 'employerShare' } });
  });

  test('finds health and long-term care on one line', () => {
    expect(findCauses({ healthPremium: 122_020 })).toEqual({
      healthPremium: { kind: 'combinedHealthLine' },
    });
  });

  test('finds long-term care on both the health line and its own', () => {
    expect(findCauses({ healthPremium: 122_020, longTermCarePremium: 14_170 })).toEqual({
      healthPremium: { kind: 'duplicateLongTermCare' },
    });
  });

  test('finds long-term care that follows the typed health premium', () => {
    expect(findCauses({ healthPremium: 200_000, longTermCarePremium: 26_280 })).toEqual({
      longTermCarePremium: { kind: 'followsHealthPremium' },
    });
  });

  test('finds local tax that follows the typed income tax', () => {
    expect(findCauses({ incomeTax: 200_000, localIncomeTax: 20_000 })).toEqual({
      localIncomeTax: { kind: 'followsIncomeTax' },
    });
  });
});
