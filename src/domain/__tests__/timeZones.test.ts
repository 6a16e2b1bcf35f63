import { execFileSync } from 'node:child_process';

const EMPLOYMENTS = [
  // Daylight saving time starts and ends on these dates in Los Angeles.
  { start: '2024-03-10', end: '2026-11-01' },
  // Daylight saving time started on this start date in Seoul.
  { start: '1988-05-08', end: '2027-03-14' },
  { start: '2020-02-29', end: '2024-02-29' },
];

const EXPECTED_RESULTS = [
  {
    severance: { serviceDays: 967, windowDays: 92, severancePay: 7_947_945, incomeTax: 70_750 },
    leave: { totalGrantedDays: 41, nextGrant: { date: '2027-03-10' } },
  },
  {
    severance: { serviceDays: 14_190, windowDays: 90, severancePay: 119_221_927, incomeTax: 0 },
    leave: { totalGrantedDays: 840, nextGrant: { date: '2027-05-08' } },
  },
  {
    severance: { serviceDays: 1_462, windowDays: 91, severancePay: 12_148_488, incomeTax: 91_560 },
    leave: { totalGrantedDays: 73, nextGrant: { date: '2025-03-01' } },
  },
];

// Jest gives tests a copy of process.env, so only a child process can run in another time zone.
test.each(['Asia/Seoul', 'America/Los_Angeles'])('gives the same results in %s', (timeZone) => {
  const stdout = execFileSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('./printDateResults'), JSON.stringify(EMPLOYMENTS)],
    { encoding: 'utf8', env: { ...process.env, TZ: timeZone } },
  );

  expect(JSON.parse(stdout)).toMatchObject({ timeZone, results: EXPECTED_RESULTS });
});
