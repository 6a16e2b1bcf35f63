import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ZodError } from 'zod';
import { parseRatesFile } from '@/domain/rates/parseRatesFile';
import { rateSetSchema, type RateSet } from '@/domain/rates/rateSet';
import { findIgnoredFields } from './findIgnoredFields';
import { findTableMismatches, type TableMismatch } from './findTableMismatches';
import { parseWithholdingTable, TAX_COLUMNS } from './parseWithholdingTable';

const USAGE = 'Usage: npm run rates:check -- FILE [--table CSV]';
const MAX_LISTED_MISMATCHES = 20;

function checkRates(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { table: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [ratesPath] = positionals;
  if (ratesPath === undefined || positionals.length > 1) throw new Error(USAGE);

  const rateSet = checkFile(ratesPath, checkRatesFile);
  if (values.table !== undefined) checkFile(values.table, (path) => checkTableFile(path, rateSet));
}

/** Runs `check`, and prefixes each line of its error with `path`. */
function checkFile<Result>(path: string, check: (path: string) => Result): Result {
  try {
    return check(path);
  } catch (error) {
    const lines = formatError(error).split('\n');
    throw new Error(lines.map((line) => `${path}: ${line}`).join('\n'), { cause: error });
  }
}

function checkRatesFile(path: string): RateSet {
  const text = new TextDecoder().decode(readFileSync(path));
  const rateSet = parseRatesFile(text);
  if (!rateSet.taxTableVersion.startsWith(`${rateSet.year}.`)) {
    throw new Error(
      `taxTableVersion ${rateSet.taxTableVersion} must start with year ${rateSet.year}`,
    );
  }
  // A misspelled field in a revision is valid, so only this warning reveals it. The schema's output
  // keeps the file's revision order, which rateSet does not.
  const json: unknown = JSON.parse(text);
  for (const field of findIgnoredFields(json, rateSetSchema.parse(json))) {
    console.warn(`${path}: warning: the app ignores ${field}`);
  }
  console.log(`${path}: valid (year ${rateSet.year}, version ${rateSet.taxTableVersion})`);
  return rateSet;
}

function checkTableFile(path: string, rateSet: RateSet): void {
  const rows = parseWithholdingTable(readFileSync(path));
  const cellCount = rows.length * TAX_COLUMNS.length;
  const mismatches = findTableMismatches(rows, rateSet);
  if (mismatches.length > 0) {
    const lines = mismatches.slice(0, MAX_LISTED_MISMATCHES).map(formatMismatch);
    throw new Error([...lines, `${mismatches.length} of ${cellCount} cells differ`].join('\n'));
  }
  console.log(`${path}: all ${cellCount} cells match`);
}

function formatMismatch(mismatch: TableMismatch): string {
  const { lineNumber, dependents, gross, expected, actual } = mismatch;
  const cell = `line ${lineNumber}, column ${TAX_COLUMNS[dependents - 1]}`;
  return `${cell}: table has ${expected}, rates give ${actual} at pay ${gross}`;
}

function formatError(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues
      .map(({ path, message }) => `${path.join('.') || '(root)'}: ${message}`)
      .join('\n');
  }
  return error instanceof Error ? error.message : String(error);
}

try {
  checkRates();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
