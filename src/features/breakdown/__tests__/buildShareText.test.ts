import { createNetPaySnapshot } from '../../../../test/records';
import { buildShareText } from '../buildShareText';

test.each([
  ['the headline', '[또박급여] 실수령액 (2026년 12월 기준)\n월 실수령액: 2,626,700원'],
  ['the inputs', '월급 (세전): 3,000,000원'],
  ['each line with its formula', '국민연금: −142,500원\n  └ 3,000,000원 × 4.75% = 142,500원'],
  [
    'the rate year and estimate notice',
    '2026년 요율로 계산했어요. 입력한 조건으로 계산한 추정치예요.',
  ],
])('contains %s', (_title, expected) => {
  expect(buildShareText(createNetPaySnapshot())).toContain(expected);
});
