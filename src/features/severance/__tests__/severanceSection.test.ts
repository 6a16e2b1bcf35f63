import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getButton,
  openTab,
  pressButton,
  resumeApp,
  typeText,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const EXAMPLE_FIELDS = {
  입사일: '20210302',
  '마지막 근무일': '20261231',
  '최근 3개월 임금 합계 (세전)': '10500000',
  '연간 상여금': '4000000',
};

beforeEach(async () => {
  await renderApp();
  await openTab('퇴직금·연차');
  await pressButton('상세 조건');
});

test('the last day defaults to today', () => {
  expect(screen.getByLabelText('마지막 근무일')).toHaveDisplayValue('2027.01.09');
});

test('an unedited last day follows the calendar', async () => {
  await resumeApp('2027-01-12T08:00');

  expect(screen.getByLabelText('마지막 근무일')).toHaveDisplayValue('2027.01.12');
});

test('a half-typed date shows no error', () => {
  typeText('입사일', '20210');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [{ 입사일: '20210' }, /8자리로/],
  [{ 입사일: '20210229' }, /달력에 없는 날짜/],
  [{ 입사일: '20261231' }, /입사일보다 뒤/],
  [{ '제외 기간': '92' }, /쉬기 전 3개월이 기준/],
])('%j shows an inline error', (fields, expected) => {
  fillFields(EXAMPLE_FIELDS);
  fillFields(fields);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test.each([
  ['the three months of the wage field', {}, /2026.10.01 ~ 2026.12.31/],
  ['the monthly average of the wages', {}, '한 달 평균 350만 원'],
  ['the days left after excluded ones', { '제외 기간': '30' }, /62일의 임금만/],
  ['the qualifying date under one year', { 입사일: '20260307' }, '2027년 3월 6일'],
  ['its own card under 15 hours', { '주 근무시간': '14' }, '주 15시간 미만은 퇴직금이 없어요'],
])('the form shows %s', (_title, fields, expected) => {
  fillFields(EXAMPLE_FIELDS);
  fillFields(fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['세후 퇴직금, 21,606,246원', {}],
  ['1일 통상임금, 적용, 133,971.3원', { '월 통상임금 (선택)': '3500000' }],
  ['회사가 더 줄 금액, 세전, 1,893,836원', { '출국만기보험금 (선택)': '20000000' }],
  ['퇴직소득세는 계산하지 않았어요', { '마지막 근무일': '20221230' }],
  ['5인 미만 사업장이면 더 적을 수 있어요', { 입사일: '20121231' }],
])('Breakdown has the line "%s" for %j', async (expected, fields) => {
  fillFields(EXAMPLE_FIELDS);
  fillFields(fields);
  await pressButton('계산하기');

  expect(getButton(expected)).toBeOnTheScreen();
});

test('Breakdown says that the ordinary wage was left empty', async () => {
  fillFields(EXAMPLE_FIELDS);
  await pressButton('계산하기');

  expect(screen.getByText(/^월 통상임금을 넣지 않아 평균임금으로만/)).toBeOnTheScreen();
});
