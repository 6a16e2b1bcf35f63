import memoizeOne from 'memoize-one';
import type { RateSet } from './rateSet';

/** Returns `rateSet` with every revision up to and including `month` (1 to 12) applied. */
export const getRatesForMonth = memoizeOne((rateSet: RateSet, month: number): RateSet => {
  let rates = rateSet;
  for (const { fromMonth, ...changedFields } of rateSet.revisions) {
    if (fromMonth <= month) rates = { ...rates, ...changedFields };
  }
  return rates;
});
