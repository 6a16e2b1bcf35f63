import { parseRatesFile } from '@/domain/rates/parseRatesFile';
import type { RateSet } from '@/domain/rates/rateSet';
import { findRateSet, hasSameRates, isOlderRateSet } from './rateSelection';
import type { RatesResponse } from './ratesSource';

export type CheckOutcome =
  'updated' | 'current' | 'rejected' | 'outdated' | 'offline' | 'httpError' | 'storageError';

export type Classification = Readonly<{
  outcome: CheckOutcome;
  /** Set when the file is to be cached, even if its rates equal those in use. */
  accepted?: Readonly<{ rateSet: RateSet; etag: string | null }>;
}>;

export function classifyRatesResponse(
  response: RatesResponse,
  rateSets: readonly RateSet[],
  bundledRateSet: RateSet,
): Classification {
  if (response.status !== 'modified') {
    return { outcome: response.status === 'notModified' ? 'current' : 'httpError' };
  }

  let rateSet: RateSet;
  try {
    rateSet = { ...parseRatesFile(response.body), source: 'remote' };
  } catch {
    return { outcome: 'rejected' };
  }
  if (isOlderRateSet(rateSet, bundledRateSet)) return { outcome: 'outdated' };

  const existingSet = findRateSet(rateSets, rateSet.year);
  if (existingSet && isOlderRateSet(rateSet, existingSet)) return { outcome: 'current' };
  const outcome = existingSet && hasSameRates(rateSet, existingSet) ? 'current' : 'updated';
  return { outcome, accepted: { rateSet, etag: response.etag } };
}

export function isSuccessfulOutcome(outcome: CheckOutcome): boolean {
  return outcome === 'updated' || outcome === 'current';
}
