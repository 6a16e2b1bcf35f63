import { parseRateSet } from './parseRateSet';
import type { RateSet } from './rateSet';

const MAX_RATES_FILE_BYTES = 256 * 1024;

/** Parses the text of a rates file. Throws if it is too large, not JSON or not a valid rate set. */
export function parseRatesFile(text: string): RateSet {
  const byteLength = new TextEncoder().encode(text).length;
  if (byteLength > MAX_RATES_FILE_BYTES) {
    throw new RangeError(`file size is ${byteLength} bytes, limit is ${MAX_RATES_FILE_BYTES}`);
  }
  // JSON.parse rejects the byte order mark that some editors write.
  return parseRateSet(JSON.parse(text.replace(/^\uFEFF/, '')));
}
