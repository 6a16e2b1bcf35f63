import isLowerVersion from 'semver/functions/lt';
import { getMonth, getYear, MONTHS_PER_YEAR, type CalendarDate } from '@/domain/calendarDate';
import type { RateSet } from '@/domain/rates/rateSet';

export function isOlderRateSet(rateSet: RateSet, reference: RateSet): boolean {
  return isLowerVersion(rateSet.taxTableVersion, reference.taxTableVersion);
}

export function hasSameRates(first: RateSet, second: RateSet): boolean {
  // parseRateSet emits keys in schema order, so equal sets serialize identically.
  return JSON.stringify({ ...first, source: second.source }) === JSON.stringify(second);
}

export function findRateSet(
  rateSets: readonly RateSet[],
  year: number | null,
): RateSet | undefined {
  return rateSets.find((rateSet) => rateSet.year === year);
}

/** Adds `rateSet` or replaces the set of its year. The result is sorted by year. */
export function upsertRateSet(rateSets: readonly RateSet[], rateSet: RateSet): RateSet[] {
  const otherSets = rateSets.filter(({ year }) => year !== rateSet.year);
  return [...otherSets, rateSet].sort((first, second) => first.year - second.year);
}

/** Returns the newest set whose year has begun, or the oldest if none has. */
export function getDefaultRateSet(
  sortedRateSets: readonly RateSet[],
  today: CalendarDate,
): RateSet {
  return sortedRateSets.reduce((selected, rateSet) =>
    rateSet.year <= getYear(today) ? rateSet : selected,
  );
}

/** Returns the month of `rateYear` that is nearest to `today`. */
export function getDefaultPayMonth(rateYear: number, today: CalendarDate): number {
  if (rateYear === getYear(today)) return getMonth(today);
  return rateYear < getYear(today) ? MONTHS_PER_YEAR : 1;
}
