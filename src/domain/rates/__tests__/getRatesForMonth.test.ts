import { rateSet2026 } from '../../../../test/rateSets';
import { getRatesForMonth } from '../getRatesForMonth';
import { parseRateSet } from '../parseRateSet';

test.each([
  [2, [12_500, 29_160, 25_000], 6_370_000, 0.13140472879],
  [3, [20_830, 45_830, 33_330], 6_370_000, 0.13140472879],
  [6, [20_830, 45_830, 33_330], 6_370_000, 0.13140472879],
  [7, [20_830, 45_830, 33_330], 6_590_000, 0.13140472879],
  [10, [20_830, 45_830, 33_330], 6_590_000, 0.13140472879],
  [11, [20_830, 45_830, 33_330], 6_590_000, 0.1314],
])(
  'accumulates the 2026 revisions up to month %i',
  (month, childCredit, pensionBaseMax, ltcRatioOfHealth) => {
    expect(getRatesForMonth(rateSet2026, month)).toMatchObject({
      childCredit,
      pensionBaseMax,
      ltcRatioOfHealth,
    });
  },
);

test('applies revisions in month order, whatever their order in the file', () => {
  const revisions = [
    { fromMonth: 9, employmentRate: 0.02 },
    { fromMonth: 4, employmentRate: 0.01 },
  ];

  expect(getRatesForMonth(parseRateSet({ ...rateSet2026, revisions }), 12).employmentRate).toBe(
    0.02,
  );
});
