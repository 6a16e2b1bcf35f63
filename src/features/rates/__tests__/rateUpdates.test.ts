import { screen } from '@testing-library/react-native';
import {
  getButton,
  goBack,
  openNetPayBreakdown,
  pressButton,
  resumeApp,
  selectOption,
} from '../../../../test/actions';
import { rateSet2027 } from '../../../../test/rateSets';
import { createNetPaySnapshot, createRecords } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';

const rateSet2028 = { ...rateSet2027, year: 2028, taxTableVersion: '2028.0.0' };

test.each([
  ['notModified', '2027-01-10T09:40', 1],
  ['notModified', '2027-01-10T09:42', 2],
  ['notModified', '2027-01-08T09:41', 2],
  ['httpError', '2027-01-09T10:40', 1],
  ['httpError', '2027-01-09T10:42', 2],
])(
  'after %s at 2027-01-09T09:41, resuming at %s makes %d requests in all',
  async (status, resumeTime, expected) => {
    const fetchRates = jest.fn(async () => ({ status }));
    await renderApp({ ratesSource: { fetchRates } });
    await resumeApp(resumeTime);

    expect(fetchRates).toHaveBeenCalledTimes(expected);
  },
);

test('a pending request does not delay a calculation', async () => {
  await renderApp({ rateResponses: ['delayed'] });
  await openNetPayBreakdown('3000000');

  expect(getButton('실수령액, 2,626,700원')).toBeOnTheScreen();
});

describe('after the 2027 file arrives', () => {
  beforeEach(async () => {
    await renderApp({
      rateResponses: ['offline', 'published'],
      records: createRecords({ 작년: createNetPaySnapshot() }),
    });
    await pressButton('지금 확인');
  });

  test('a toast announces it', () => {
    expect(screen.getByText('2027년 요율을 적용했어요')).toBeOnTheScreen();
  });

  test('3,000,000 nets 2,615,380 in January', async () => {
    await openNetPayBreakdown('3000000');

    expect(getButton('실수령액, 2,615,380원')).toBeOnTheScreen();
  });

  test('a saved 2026 record is unchanged', () => {
    expect(getButton(/^작년 · 월 실수령액 2,626,700원/)).toBeOnTheScreen();
  });
});

test('an outdated file shows the Home banner', async () => {
  await renderApp({ rateResponses: ['outdated'] });

  expect(screen.getByText(/오래돼서 쓰지 않았어요/)).toBeOnTheScreen();
});

test("next year's set waits for January", async () => {
  await renderApp({ now: '2027-12-20T12:00', cachedRateSets: [rateSet2027, rateSet2028] });
  expect(screen.getByText(/^2027년 요율 ·/)).toBeOnTheScreen();
  await resumeApp('2028-01-01T00:01');

  expect(screen.getByText(/^2028년 요율 ·/)).toBeOnTheScreen();
});

test('switching back to the newest year restores the automatic year', async () => {
  await renderApp({ now: '2027-12-20T12:00', cachedRateSets: [rateSet2027, rateSet2028] });
  await pressButton('설정');
  await selectOption('2026년');
  await goBack();
  await pressButton('2027년으로 바꾸기');
  await resumeApp('2028-01-01T00:01');

  expect(screen.getByText(/^2028년 요율 ·/)).toBeOnTheScreen();
});
