import type { RatesResponse, RatesSource } from '@/features/rates/ratesSource';
import { z } from 'zod';
import rates2026 from '../rates/2026.json';
import rates2027 from '../rates/2027.json';

const RESPONSE_DELAY_MS = 5_000;

const responseNameSchema = z.enum([
  'offline',
  'published',
  'changedMinimumWage',
  'outdated',
  'malformed',
  'notModified',
  'delayed',
  'error',
]);

export type FakeResponseName = z.infer<typeof responseNameSchema>;

/** Parses a comma-separated list of response names. Throws on an unknown name. */
export function parseResponseNames(list: string): FakeResponseName[] {
  return list.split(',').map((name) => responseNameSchema.parse(name.trim()));
}

/** Answers each request with the next of `responseNames`, and then repeats the last. */
export function createFakeRatesSource(responseNames: readonly FakeResponseName[]): RatesSource {
  const remainingNames = [...responseNames];
  let currentName: FakeResponseName = 'offline';
  return {
    fetchRates() {
      currentName = remainingNames.shift() ?? currentName;
      return createResponse(currentName);
    },
  };
}

export function createFileResponse(file: Readonly<{ taxTableVersion: string }>): RatesResponse {
  return { status: 'modified', body: JSON.stringify(file), etag: `"${file.taxTableVersion}"` };
}

const CHANGED_MINIMUM_WAGE_FILE = {
  ...rates2026,
  taxTableVersion: '2026.1.0',
  minWageHourly: 10_500,
};
const OUTDATED_FILE = { ...rates2026, year: 2025, taxTableVersion: '2025.0.0' };

async function createResponse(name: FakeResponseName): Promise<RatesResponse> {
  switch (name) {
    case 'offline':
      throw new TypeError('Network request failed');
    case 'published':
      return createFileResponse(rates2027);
    case 'changedMinimumWage':
      return createFileResponse(CHANGED_MINIMUM_WAGE_FILE);
    case 'outdated':
      return createFileResponse(OUTDATED_FILE);
    case 'malformed':
      return { status: 'modified', body: '{"year": 2027,', etag: '"malformed"' };
    case 'notModified':
      return { status: 'notModified' };
    case 'delayed':
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return createFileResponse(rates2027);
    case 'error':
      return { status: 'httpError' };
  }
}
