import { createNetPaySnapshot } from '../../../../test/records';

function getLine(lineId, overrides) {
  return createNetPaySnapshot(overrides).lines.find(({ id }) => id === lineId);
}

test.each([
  ['pensionPremium', { gross: 2_156_880 }, '기준 금액의 1,000원 미만은 버려요.'],
  [
    'pensionPremium',
    { gross: 7_000_000 },
    '다만 기준 금액에 상한이 있어서 6,590,000원으로 계산해요.',
  ],
  [
    'pensionPremium',
    { pensionBase: 2_800_000 },
    '직접 넣은 기준소득월액 2,800,000원이 기준이에요.',
  ],
  ['healthPremium', { gross: 100_000 }, '보험료에 하한이 있어서 10,080원을 내요.'],
  ['healthPremium', {}, '회사도 107,850원을 따로 내요.'],
  ['longTermCarePremium', {}, '10원 미만은 버려서 14,170원이에요.'],
  [
    'longTermCarePremium',
    { exemptInsurances: ['health'] },
    '건강보험을 내지 않으면 장기요양보험도 내지 않아요.',
  ],
  [
    'monthlyGross',
    { period: 'annual', gross: 50_000_000 },
    '1년 금액은 한 달의 12배인 49,999,992원이라, 입력한 50,000,000원과 달라요.',
  ],
])('explains %s for %j', (lineId, overrides, expected) => {
  expect(getLine(lineId, overrides).explanations).toContain(expected);
});

test('lists each income tax step from annual pay to the monthly amount', () => {
  const { steps } = getLine('incomeTax', { gross: 3_300_000 });

  expect(steps.map(({ label, result }) => `${label} ${result}`)).toEqual([
    '연간 급여 39,720,000원',
    '근로소득공제 −11,208,000원',
    '인적공제 −1,500,000원',
    '연금보험료 공제 −1,787,400원',
    '특별소득공제 등 −4,202,800원',
    '과세표준 21,021,800원',
    '산출세액 1,893,270원',
    '근로소득 세액공제 −660,000원',
    '간이세액표의 월 세금 102,770원',
  ]);
});

test('gives a freelancer a note in place of the insurance lines', () => {
  const { lines } = createNetPaySnapshot({ mode: 'freelance' });

  expect(lines.map(({ id }) => id)).toEqual([
    'monthlyGross',
    'incomeTax',
    'localIncomeTax',
    'netPay',
    'freelanceNote',
  ]);
});
