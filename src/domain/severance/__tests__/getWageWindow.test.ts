import { getWageWindow } from '../getWageWindow';

test.each([
  ['2026-09-20', '2026-06-21', 92],
  ['2026-12-31', '2026-10-01', 92],
  ['2027-02-28', '2026-12-01', 90],
  ['2027-04-30', '2027-02-01', 89],
  ['2027-05-27', '2027-02-28', 89],
  ['2028-02-29', '2027-12-01', 91],
  ['2028-05-28', '2028-02-29', 90],
])('for end %s starts on %s, three months before the retirement date', (end, start, dayCount) => {
  expect(getWageWindow(end)).toEqual({ start, end, dayCount });
});

test.each([
  ['2027-05-28', '2027-03-01', 89],
  ['2027-05-29', '2027-03-01', 90],
  ['2027-05-30', '2027-03-01', 91],
  ['2028-05-29', '2028-03-01', 90],
])('for end %s moves a day that February lacks to %s', (end, start, dayCount) => {
  expect(getWageWindow(end)).toEqual({ start, end, dayCount });
});

test.each([
  ['2027-07-30', '2027-04-30', 92],
  ['2027-12-30', '2027-09-30', 92],
])('for end %s clamps a day that another month lacks to %s', (end, start, dayCount) => {
  expect(getWageWindow(end)).toEqual({ start, end, dayCount });
});
