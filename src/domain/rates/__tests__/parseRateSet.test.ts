import rates2026 from '../../../../rates/2026.json';
import { rateSet2026 } from '../../../../test/rateSets';
import { parseRateSet } from '../parseRateSet';

const parseWithOverrides = (overrides) => parseRateSet({ ...rates2026, ...overrides });
const parseWithTableOverrides = (overrides) =>
  parseWithOverrides({ withholdingTable: { ...rates2026.withholdingTable, ...overrides } });

test('accepts its own serialized output', () => {
  expect(parseRateSet(JSON.parse(JSON.stringify(rateSet2026)))).toEqual(rateSet2026);
});

test('defaults revisions to an empty list', () => {
  expect(parseWithOverrides({ revisions: undefined }).revisions).toEqual([]);
});

test('ignores unknown fields at every level', () => {
  const rateSet = parseWithOverrides({
    unknownField: 1,
    withholdingTable: { ...rates2026.withholdingTable, unknownField: 1 },
    revisions: rates2026.revisions.map((revision) => ({ ...revision, unknownField: 1 })),
  });

  expect(rateSet).toEqual(rateSet2026);
});

describe('types and ranges', () => {
  test.each([[null], ['<html>'], [[]], [{}]])('rejects %j', (json) => {
    expect(() => parseRateSet(json)).toThrow();
  });

  test.each([
    ['pensionRate', 0.201],
    ['healthRate', -0.01],
    ['ltcRatioOfHealth', 13.14],
    ['employmentRate', '0.009'],
    ['freelanceRate', 0.33],
    ['foreignFlatTaxRate', 0.51],
    ['probationFactor', 1.01],
    ['minWageHourly', 0],
    ['minWageHourly', 10_320.5],
    ['minWageHourly', undefined],
    ['healthPremiumMin', 10_085],
    ['childCredit', [12_500, 29_160]],
    ['year', 26],
    ['taxTableVersion', '2026'],
    ['publishedAt', '2026-02-30'],
  ])('rejects %s %j', (field, value) => {
    expect(() => parseWithOverrides({ [field]: value })).toThrow(field);
  });

  test.each([
    ['pensionRate', 0],
    ['pensionRate', 0.2],
    ['foreignFlatTaxRate', 0.5],
    ['probationFactor', 1],
    ['publishedAt', '2027-01-02T09:00:00+09:00'],
  ])('accepts %s %j', (field, value) => {
    expect(parseWithOverrides({ [field]: value })[field]).toBe(value);
  });

  test.each([
    [{ fromMonth: 7, pensionRate: 0.21 }, 'pensionRate'],
    [{ fromMonth: 0 }, 'fromMonth'],
    [{ fromMonth: 13 }, 'fromMonth'],
  ])('rejects revision %j', (revision, field) => {
    expect(() => parseWithOverrides({ revisions: [revision] })).toThrow(field);
  });
});

describe('minimum above maximum', () => {
  test.each([
    [{ pensionBaseMin: 7_000_000 }, 'pensionBase minimum 7000000 exceeds maximum 6370000'],
    [{ healthPremiumMax: 10_000 }, 'healthPremium minimum 10080 exceeds maximum 10000'],
  ])('is rejected for %j', (overrides, message) => {
    expect(() => parseWithOverrides(overrides)).toThrow(message);
  });

  test('is rejected when it holds in a single month', () => {
    const revisions = [
      { fromMonth: 5, pensionBaseMin: 7_000_000 },
      { fromMonth: 6, pensionBaseMax: 8_000_000 },
    ];

    expect(() => parseWithOverrides({ revisions })).toThrow('in month 5');
  });

  test('is rejected in a tax credit limit', () => {
    const taxCreditLimits = [{ upTo: null, min: 660_000, max: 500_000, reductionRate: 0 }];

    expect(() => parseWithTableOverrides({ taxCreditLimits })).toThrow('taxCreditLimits[0]');
  });
});

describe('schedules', () => {
  test.each([
    [[]],
    [[2_000, 1_000, null]],
    [[1_000, 1_000, null]],
    [[1_000, 2_000]],
    [[null, 1_000]],
    [[null, null]],
  ])('rejects upTo values %j', (bounds) => {
    const taxBrackets = bounds.map((upTo) => ({ upTo, rate: 0, baseTax: 0 }));

    expect(() => parseWithOverrides({ taxBrackets })).toThrow('upTo must ascend and end with null');
  });

  test('rejects unordered brackets in a revision', () => {
    const revisions = [{ fromMonth: 3, taxBrackets: [...rates2026.taxBrackets].reverse() }];

    expect(() => parseWithOverrides({ revisions })).toThrow('upTo must ascend and end with null');
  });

  test('rejects a baseTax that is not the sum of the lower brackets', () => {
    const taxBrackets = [
      { upTo: 14_000_000, rate: 0.06, baseTax: 0 },
      { upTo: null, rate: 0.15, baseTax: 720_000 },
    ];

    expect(() => parseWithOverrides({ taxBrackets })).toThrow(
      'taxBrackets[1].baseTax is 720000 in month 1, expected 840000',
    );
  });

  test('rejects a high-pay bracket that ends below maxPay', () => {
    expect(() => parseWithTableOverrides({ maxPay: 15_000_000 })).toThrow('highPayBrackets[0]');
  });
});
