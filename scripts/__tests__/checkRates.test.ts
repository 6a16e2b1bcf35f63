import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import rates2026 from '../../rates/2026.json';
import { HEADER, ROW } from './tableFixture';

let temporaryDirectory;

beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'check-rates-'));
});
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeTemporaryFile(name, text) {
  const path = join(temporaryDirectory, name);
  writeFileSync(path, text);
  return path;
}

const writeRates = (overrides) =>
  writeTemporaryFile('rates.json', JSON.stringify({ ...rates2026, ...overrides }));
const writeTable = (...rows) => writeTemporaryFile('table.csv', [HEADER, ...rows].join('\n'));

function runScript(...args) {
  const nodeArgs = ['--import', 'tsx', require.resolve('../checkRates'), ...args];
  return spawnSync(process.execPath, nodeArgs, { encoding: 'utf8' });
}

function expectFailure({ status, stderr }, message) {
  expect(stderr).toContain(message);
  expect(status).toBe(1);
}

describe('rates file', () => {
  test.each([
    ['rates/2026.json', 'rates/2026.json: valid (year 2026, version 2026.'],
    ['rates/2027.json', 'rates/2027.json: valid (year 2027, version 2027.'],
  ])('accepts %s with no ignored field', (path, message) => {
    const { status, stdout, stderr } = runScript(path);

    expect(stderr).not.toContain('ignores');
    expect(stdout).toContain(message);
    expect(status).toBe(0);
  });

  test('rejects a version of another year', () => {
    expectFailure(
      runScript(writeRates({ taxTableVersion: '2027.0.0' })),
      'must start with year 2026',
    );
  });

  test('names the path of an out-of-range field', () => {
    const path = writeRates({ revisions: [{ fromMonth: 7, pensionRate: 4.75 }] });

    expectFailure(
      runScript(path),
      'rates.json: revisions.0.pensionRate: Number must be less than or equal to 0.2',
    );
  });

  test('names inconsistent limits and their month', () => {
    expectFailure(
      runScript(writeRates({ pensionBaseMin: 7_000_000 })),
      'rates.json: pensionBase minimum 7000000 exceeds maximum 6370000 in month 1',
    );
  });

  test('rejects a file over the size limit', () => {
    expectFailure(runScript(writeRates({ note: 'x'.repeat(262_144) })), 'limit is 262144');
  });

  test('rejects malformed JSON', () => {
    expectFailure(runScript(writeTemporaryFile('rates.json', '{"year":')), 'JSON');
  });

  test('reports a missing file', () => {
    expectFailure(runScript(join(temporaryDirectory, 'missing.json')), 'missing.json: ENOENT');
  });

  test('warns of an ignored field at its index in the file', () => {
    const revisions = [{ fromMonth: 7, pensionBaseMaks: 6_590_000 }, { fromMonth: 3 }];

    const { status, stderr } = runScript(writeRates({ revisions }));

    expect(stderr).toContain('warning: the app ignores revisions.0.pensionBaseMaks');
    expect(status).toBe(0);
  });
});

describe('--table', () => {
  test('reports the number of matching cells', () => {
    const { status, stdout } = runScript(writeRates(), '--table', writeTable(ROW));

    expect(stdout).toContain('table.csv: all 11 cells match');
    expect(status).toBe(0);
  });

  test('names the line, the column and both values of a mismatch', () => {
    const result = runScript(writeRates(), '--table', writeTable(ROW.replace('56850', '56860')));

    expectFailure(
      result,
      'table.csv: line 2, column dependents_2: table has 56860, rates give 56850 at pay 3000000',
    );
  });

  test('checks the upper end of a band', () => {
    const tablePath = writeTable(ROW.replace('3020000', '3020001'));

    expectFailure(runScript(writeRates(), '--table', tablePath), 'at pay 3020000');
  });

  test('uses the rates after all revisions', () => {
    const ratesPath = writeRates({ revisions: [{ fromMonth: 12, perDependentDeduction: 0 }] });

    expectFailure(runScript(ratesPath, '--table', writeTable(ROW)), '11 of 11 cells differ');
  });

  test('rejects an empty table', () => {
    expectFailure(
      runScript(writeRates(), '--table', writeTable()),
      'table.csv: table has no data rows',
    );
  });
});

test.each([
  [[], 'Usage:'],
  [['rates/2026.json', 'table.csv'], 'Usage:'],
  [['rates/2026.json', '--tabel', 'table.csv'], "Unknown option '--tabel'"],
])('rejects the arguments %j', (args, message) => {
  expectFailure(runScript(...args), message);
});
