import { createEmployeeInput } from '../../../../test/inputs';
import { rateSet2026, rateSet2027 } from '../../../../test/rateSets';
import { calculateNetPay } from '../calculateNetPay';

const calculateTax = (overrides, rateSet = rateSet2026) =>
  calculateNetPay(createEmployeeInput(overrides), rateSet).details.incomeTax;

describe('table tax', () => {
  test('exposes each step from annual pay to the monthly tax', () => {
    expect(calculateTax({ gross: 3_000_000 }).tableTax.cell).toMatchObject({
      band: { min: 3_000_000, max: 3_020_000, midpoint: 3_010_000 },
      annualPay: 36_120_000,
      earnedIncomeDeduction: { amount: 10_668_000 },
      dependentDeduction: 1_500_000,
      pensionDeduction: 1_625_400,
      specialDeduction: { amount: 4_238_800 },
      taxBase: 18_087_800,
      bracketTax: { amount: 1_453_170 },
      taxCredit: 560_951,
      monthlyTax: { amount: 74_350 },
    });
  });

  test.each([
    [10_000_001, 1_532_400],
    [12_000_000, 2_218_400],
    [14_000_000, 2_904_400],
    [14_000_001, 2_904_400],
    [20_000_000, 5_138_800],
    [28_000_000, 8_118_000],
    [29_000_000, 8_510_000],
    [30_000_000, 8_902_000],
    [40_000_000, 12_902_000],
    [45_000_000, 14_902_000],
    [60_000_000, 21_202_000],
    [87_000_000, 32_542_000],
    [100_000_000, 38_392_000],
  ])('applies the high-pay bracket at %i', (gross, expected) => {
    expect(calculateTax({ gross }).amount).toBe(expected);
  });

  test.each([
    [0, 2, 200_350],
    [1, 2, 187_850],
    [2, 2, 171_190],
    [3, 2, 146_190],
    [1, 3, 179_520],
    [2, 3, 154_520],
    [3, 3, 121_190],
    [4, 3, 87_860],
  ])('subtracts the credit for %i children in month %i', (children, payMonth, expected) => {
    expect(calculateTax({ gross: 5_000_000, dependents: 5, children, payMonth }).amount).toBe(
      expected,
    );
  });

  test('is 0 when the child credit exceeds the table tax', () => {
    expect(calculateTax({ dependents: 4, children: 2 }).amount).toBe(0);
  });

  test('waives a tax that withholdingPercent takes under 1,000 won', () => {
    expect(calculateTax({ gross: 1_060_000, withholdingPercent: 80 })).toMatchObject({
      unrounded: 832,
      isWaived: true,
      amount: 0,
    });
  });

  test('does not depend on the premiums paid', () => {
    expect(calculateTax({ exemptInsurances: ['pension', 'health'] }).amount).toBe(74_350);
  });
});

describe('foreign flat tax', () => {
  test('is 19% in 2026', () => {
    expect(calculateTax({ taxMethod: 'flat' }).amount).toBe(570_000);
  });

  test('is 21% in 2027', () => {
    expect(calculateTax({ taxMethod: 'flat' }, rateSet2027).amount).toBe(630_000);
  });

  test.each([{ nonTaxable: 200_000 }, { dependents: 4, children: 2 }, { withholdingPercent: 80 }])(
    'ignores %j',
    (overrides) => {
      expect(calculateTax({ taxMethod: 'flat', ...overrides }).amount).toBe(570_000);
    },
  );

  test.each([
    [5_263, 0],
    [5_264, 1_000],
  ])('applies the 1,000-won waiver threshold at gross %i', (gross, expected) => {
    expect(calculateTax({ taxMethod: 'flat', gross }).amount).toBe(expected);
  });
});
