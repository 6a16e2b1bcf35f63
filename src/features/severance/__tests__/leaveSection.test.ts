import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const ORDINARY_WAGE = { '월 통상임금 (선택)': '3100000' };

beforeEach(async () => {
  await renderApp();
  await openTab('퇴직금·연차');
  await selectOption('연차');
  fillFields({ 입사일: '20210302', '마지막 근무일': '20261231' });
});

test('the footer shows days without an ordinary wage', () => {
  fillFields({ '사용한 연차': '7.5' });

  expect(screen.getByLabelText('남은 연차 9.5일')).toBeOnTheScreen();
});

test('the footer shows the unused leave pay with an ordinary wage', () => {
  fillFields({ ...ORDINARY_WAGE, '사용한 연차': '9.5' });

  expect(screen.getByLabelText('남은 7.5일의 연차수당 889,952원')).toBeOnTheScreen();
});

test('using more than was granted says so and pays 0', () => {
  fillFields({ ...ORDINARY_WAGE, '사용한 연차': '20' });

  expect(screen.getByText(/3일 더 썼어요/)).toBeOnTheScreen();
  expect(screen.getByLabelText('남은 0일의 연차수당 0원')).toBeOnTheScreen();
});

test('the first-year row lists its monthly dates', async () => {
  await pressButton(/^1년 미만/);

  expect(screen.getByText('2021.04.02')).toBeOnTheScreen();
  expect(screen.getByText('2022.02.02')).toBeOnTheScreen();
});

test('a 40-year table shows its early rows only on request', async () => {
  fillFields({ 입사일: '19860302' });
  expect(screen.queryByText('만 1년')).toBeNull();
  await pressButton('이전 연차 37개 보기');

  expect(getButton('만 1년, 1987.03.02, 15일')).toBeOnTheScreen();
});

test('names the date to stay until when the next grant is 30 days away', () => {
  fillFields({ '마지막 근무일': '20270131' });

  expect(
    screen.getByText('2027년 3월 2일까지 30일 더 다니면 연차가 17일 더 생겨요.'),
  ).toBeOnTheScreen();
});

test('gives no such advice when the next grant is 31 days away', () => {
  fillFields({ '마지막 근무일': '20270130' });

  expect(screen.queryByText(/더 다니면/)).toBeNull();
});

test('the fiscal-year basis adds the days owed on leaving', async () => {
  await selectOption('회계연도 기준');

  expect(screen.getByText('4.46일')).toBeOnTheScreen();
  expect(screen.getByLabelText('남은 연차 20.46일')).toBeOnTheScreen();
});

test('part-time leave is also shown in hours', async () => {
  await pressButton('상세 조건');
  fillFields({ '주 근무시간': '22' });

  expect(getButton('만 5년, 2026.03.02, 현재, 17일, 75시간')).toBeOnTheScreen();
});

test('under 15 hours a week has its own card', async () => {
  await pressButton('상세 조건');
  fillFields({ '주 근무시간': '14' });

  expect(screen.getByText('주 15시간 미만은 연차가 없어요')).toBeOnTheScreen();
});

test.each([
  ['10500000', ['연차', '퇴직금']],
  ['-5', ['연차']],
])('with wages of %s, Breakdown has the sections %j', async (wages, expected) => {
  await selectOption('퇴직금');
  fillFields({ '최근 3개월 임금 합계 (세전)': wages });
  await selectOption('연차');
  await pressButton('계산하기');
  const headings = screen.getAllByRole('heading', { name: /^(연차|퇴직금)$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(expected);
});

test('used leave typed in hours is not read as days', () => {
  fillFields({ '사용한 연차': '4시간' });

  expect(screen.getByRole('alert')).toHaveTextContent('0일부터 99일까지 숫자로 넣어 주세요');
});
