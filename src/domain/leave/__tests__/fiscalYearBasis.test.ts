import { calculateAnnualLeave } from '../calculateAnnualLeave';

const calculateFiscalLeave = (overrides) =>
  calculateAnnualLeave({ start: '2024-07-01', leaveBasis: 'fiscalYear', ...overrides });

test('prorates the first January 1 and counts the second as year one', () => {
  const { grants } = calculateFiscalLeave({ end: '2028-01-01' });

  expect(grants.filter(({ kind }) => kind !== 'monthly')).toMatchObject([
    { date: '2025-01-01', expiryDate: '2026-01-01', days: 7.57, employedDays: 184 },
    { date: '2026-01-01', expiryDate: '2027-01-01', days: 15 },
    { date: '2027-01-01', expiryDate: '2028-01-01', days: 15 },
    { date: '2028-01-01', expiryDate: '2029-01-01', days: 16 },
  ]);
});

test.each([
  ['2024-12-31', 5],
  ['2025-01-01', 13.57],
  ['2025-06-20', 18.57],
])('keeps the monthly grants, so the total on %s is %d', (end, expected) => {
  expect(calculateFiscalLeave({ end }).totalGrantedDays).toBe(expected);
});

test('owes the shortfall against the hire-date total on leaving', () => {
  expect(calculateFiscalLeave({ end: '2025-07-01' })).toMatchObject({
    totalGrantedDays: 18.57,
    hireDateTotalDays: 26,
    adjustmentDays: 7.43,
  });
});

test('counts adjustmentDays toward the unused leave pay', () => {
  expect(calculateFiscalLeave({ end: '2025-07-01', monthlyOrdinaryWage: 2_090_000 })).toMatchObject(
    { unexpiredDays: 7.57, availableDays: 15, unusedLeavePay: 1_200_000 },
  );
});

test('takes nothing back when the fiscal-year total is larger', () => {
  expect(calculateFiscalLeave({ end: '2028-01-01' })).toMatchObject({
    totalGrantedDays: 64.57,
    hireDateTotalDays: 57,
    adjustmentDays: 0,
  });
});

test('equals the hire-date basis for a January 1 hire', () => {
  const dates = { start: '2022-01-01', end: '2026-06-30' };

  expect(calculateFiscalLeave(dates)).toEqual(calculateAnnualLeave(dates));
});

test('reports the hire anniversary as nextIncrease when it raises the days owed', () => {
  expect(calculateFiscalLeave({ end: '2025-06-20' })).toMatchObject({
    nextGrant: { date: '2026-01-01' },
    nextIncrease: { date: '2025-07-01', daysAfterEnd: 11, addedDays: 7.43 },
  });
});

test('subtracts the adjustment already owed from nextIncrease', () => {
  expect(calculateFiscalLeave({ end: '2025-12-20' }).nextIncrease).toEqual({
    date: '2026-01-01',
    daysAfterEnd: 12,
    addedDays: 7.57,
  });
});
