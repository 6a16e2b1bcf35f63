import type { RateSet } from '@/domain/rates/rateSet';
import { useToday } from '@/shared/state/useToday';
import { findRateSet, getDefaultPayMonth, getDefaultRateSet } from './rateSelection';
import { useRatesStore } from './ratesStore';

export type RatePeriod = Readonly<{ rateSet: RateSet; payMonth: number }>;

/** Returns the set of `preferredYear` if there is one, and the active set otherwise. */
export function useRateSet(preferredYear: number | null = null): RateSet {
  const today = useToday();
  return useRatesStore(
    ({ rateSets, settings }) =>
      findRateSet(rateSets, preferredYear) ??
      findRateSet(rateSets, settings.activeRateYear) ??
      getDefaultRateSet(rateSets, today),
  );
}

/** Returns `useRateSet`'s set with its default pay month. */
export function useRatePeriod(preferredYear: number | null = null): RatePeriod {
  const rateSet = useRateSet(preferredYear);
  return { rateSet, payMonth: getDefaultPayMonth(rateSet.year, useToday()) };
}
