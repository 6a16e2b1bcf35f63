import { createEmployeeInput } from '../../../../test/inputs';
import { rateSet2026 } from '../../../../test/rateSets';
import { calculateNetPay } from '../calculateNetPay';

const calculateEmployeePay = (overrides) =>
  calculateNetPay(createEmployeeInput(overrides), rateSet2026);

describe('4대사회보험 정보연계센터 simulator, as recorded by a third party', () => {
  test.each([
    [100_000, 19_470, 10_080, 1_320, 900],
    [300_000, 19_470, 10_780, 1_410, 2_700],
    [410_000, 19_470, 14_730, 1_930, 3_690],
    [1_234_567, 58_610, 44_380, 5_830, 11_110],
    [2_061_123, 97_890, 74_090, 9_730, 18_550],
    [2_500_000, 118_750, 89_870, 11_800, 22_500],
    [3_333_333, 158_310, 119_830, 15_740, 29_990],
    [5_000_000, 237_500, 179_750, 23_620, 45_000],
    [6_589_999, 312_970, 236_910, 31_130, 59_300],
    [6_599_999, 313_020, 237_260, 31_170, 59_390],
    [9_876_543, 313_020, 355_060, 46_650, 88_880],
    [12_345_678, 313_020, 443_820, 58_320, 111_110],
    [1_000_875, 47_500, 35_980, 4_720, 9_000],
  ])('matches the premiums at %i', (gross, pension, health, longTermCare, employment) => {
    expect(calculateEmployeePay({ gross, payMonth: 10 })).toMatchObject({
      pensionPremium: pension,
      healthPremium: health,
      longTermCarePremium: longTermCare,
      employmentPremium: employment,
    });
  });
});

describe('National Pension Service, as quoted by a third party', () => {
  test.each([
    [2_000_000, 95_000],
    [3_954_000, 187_810],
  ])('matches the pension premium at %i', (gross, expected) => {
    expect(calculateEmployeePay({ gross, payMonth: 10 }).pensionPremium).toBe(expected);
  });
});

describe('Hometax calculator, as recorded by a third party', () => {
  test.each([
    [4_166_666, 1, 0, 80, 173_850, 17_380],
    [4_166_666, 1, 0, 120, 260_780, 26_070],
    [5_833_333, 4, 2, 100, 279_050, 27_900],
    [8_333_333, 1, 0, 80, 825_660, 82_560],
    [8_333_333, 1, 0, 120, 1_238_490, 123_840],
    [3_966_666, 1, 0, 100, 190_620, 19_060],
  ])(
    'matches the taxes at %i with %i dependents, %i children and %i percent',
    (gross, dependents, children, withholdingPercent, incomeTax, localIncomeTax) => {
      const overrides = { gross, dependents, children, withholdingPercent, payMonth: 9 };

      expect(calculateEmployeePay(overrides)).toMatchObject({ incomeTax, localIncomeTax });
    },
  );
});

describe('National Tax Service guide, as quoted by a third party', () => {
  test.each([
    [80, 16_140],
    [120, 24_210],
  ])('applies %i percent after the child credit', (withholdingPercent, expected) => {
    const overrides = { gross: 3_500_000, dependents: 4, children: 2, payMonth: 2 };

    expect(calculateEmployeePay({ ...overrides, withholdingPercent }).incomeTax).toBe(expected);
  });
});

describe('근로소득 간이세액표 (소득세법 시행령 별표 2)', () => {
  test.each([
    [770_000, 774_999, 1, 0],
    [1_055_000, 1_059_999, 1, 0],
    [1_060_000, 1_064_999, 1, 1_040],
    [1_495_000, 1_499_999, 2, 4_260],
    [1_500_000, 1_509_999, 2, 4_420],
    [2_490_000, 2_499_999, 3, 16_320],
    [2_500_000, 2_509_999, 7, 3_030],
    [2_990_000, 2_999_999, 1, 73_060],
    [3_000_000, 3_019_999, 1, 74_350],
    [3_000_000, 3_019_999, 10, 3_600],
    [3_000_000, 3_019_999, 11, 0],
    [3_340_000, 3_359_999, 3, 49_940],
    [3_740_000, 3_759_999, 2, 131_560],
    [3_760_000, 3_779_999, 2, 136_090],
    [4_480_000, 4_499_999, 4, 149_520],
    [4_500_000, 4_519_999, 5, 133_350],
    [4_560_000, 4_579_999, 6, 122_340],
    [4_580_000, 4_599_999, 6, 127_420],
    [5_820_000, 5_839_999, 1, 450_470],
    [5_840_000, 5_859_999, 1, 470_380],
    [5_840_000, 5_859_999, 8, 278_350],
    [8_340_000, 8_359_999, 9, 660_480],
    [9_980_000, 9_999_999, 2, 1_428_170],
    [10_000_000, 10_000_000, 1, 1_507_400],
    [10_000_000, 10_000_000, 11, 960_840],
  ])('matches the cell from %i to %i for %i dependents', (minPay, maxPay, dependents, expected) => {
    expect(calculateEmployeePay({ gross: minPay, dependents }).incomeTax).toBe(expected);
    expect(calculateEmployeePay({ gross: maxPay, dependents }).incomeTax).toBe(expected);
  });
});
