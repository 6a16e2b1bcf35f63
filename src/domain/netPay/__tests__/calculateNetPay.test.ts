import { createEmployeeInput, createFreelanceInput } from '../../../../test/inputs';
import { rateSet2026, rateSet2027 } from '../../../../test/rateSets';
import { calculateNetPay } from '../calculateNetPay';

describe('employee', () => {
  test('deducts four premiums and two taxes from 3,000,000', () => {
    expect(calculateNetPay(createEmployeeInput(), rateSet2026)).toMatchObject({
      monthlyGross: 3_000_000,
      pensionPremium: 142_500,
      healthPremium: 107_850,
      longTermCarePremium: 14_170,
      employmentPremium: 27_000,
      incomeTax: 74_350,
      localIncomeTax: 7_430,
      totalPremium: 291_520,
      totalTax: 81_780,
      netPay: 2_626_700,
    });
  });

  test('nets 2,615,380 from 3,000,000 in January 2027', () => {
    expect(calculateNetPay(createEmployeeInput({ payMonth: 1 }), rateSet2027)).toMatchObject({
      pensionPremium: 150_000,
      healthPremium: 107_850,
      longTermCarePremium: 14_990,
      employmentPremium: 30_000,
      netPay: 2_615_380,
    });
  });

  test('excludes nonTaxable from the base of every deduction', () => {
    expect(
      calculateNetPay(createEmployeeInput({ nonTaxable: 200_000 }), rateSet2026),
    ).toMatchObject({
      taxablePay: 2_800_000,
      pensionPremium: 133_000,
      healthPremium: 100_660,
      employmentPremium: 25_200,
      incomeTax: 56_800,
      netPay: 2_665_440,
    });
  });

  test('returns a negative net pay when the minimum premiums exceed the gross', () => {
    expect(calculateNetPay(createEmployeeInput({ gross: 10_000 }), rateSet2026).netPay).toBe(
      -20_960,
    );
  });

  test('stays exact at the maximum gross', () => {
    const result = calculateNetPay(createEmployeeInput({ gross: 10_000_000_000 }), rateSet2026);

    expect(result.netPay).toBe(4_961_760_690);
  });

  test.each([
    ['annual', false, 4_166_666],
    ['annual', true, 3_846_153],
    ['monthly', true, 50_000_000],
  ])(
    'converts %s 50,000,000 with includesSeverance %s to %i a month',
    (period, includesSeverance, expected) => {
      const input = createEmployeeInput({ period, gross: 50_000_000, includesSeverance });

      expect(calculateNetPay(input, rateSet2026).monthlyGross).toBe(expected);
    },
  );
});

describe('freelance', () => {
  test('withholds 3.3% in 2026', () => {
    expect(calculateNetPay(createFreelanceInput(), rateSet2026)).toMatchObject({
      incomeTax: 30_000,
      localIncomeTax: 3_000,
      netPay: 967_000,
    });
  });

  test('withholds 2.2% in 2027', () => {
    expect(calculateNetPay(createFreelanceInput(), rateSet2027)).toMatchObject({
      incomeTax: 20_000,
      localIncomeTax: 2_000,
      netPay: 978_000,
    });
  });

  test('keeps 3.3% for an excepted occupation in 2027', () => {
    const input = createFreelanceInput({ isExceptedOccupation: true });

    expect(calculateNetPay(input, rateSet2027).netPay).toBe(967_000);
  });

  test('deducts no premium', () => {
    expect(calculateNetPay(createFreelanceInput(), rateSet2026)).toMatchObject({
      totalPremium: 0,
      details: { premiums: null },
    });
  });

  test('truncates each tax to 10 won', () => {
    const result = calculateNetPay(createFreelanceInput({ gross: 1_234_567 }), rateSet2026);

    expect(result).toMatchObject({ incomeTax: 37_030, localIncomeTax: 3_700 });
  });

  test('does not waive a tax under 1,000 won', () => {
    const result = calculateNetPay(createFreelanceInput({ gross: 30_000 }), rateSet2026);

    expect(result).toMatchObject({ incomeTax: 900, localIncomeTax: 90 });
  });

  test('ignores every employee-only field', () => {
    const input = createFreelanceInput({
      period: 'annual',
      gross: 12_000_000,
      nonTaxable: 200_000,
      dependents: 4,
      children: 2,
      includesSeverance: true,
      pensionBase: 3_000_000,
      healthBase: 3_000_000,
      withholdingPercent: 120,
      taxMethod: 'flat',
    });

    expect(calculateNetPay(input, rateSet2026).netPay).toBe(967_000);
  });
});
