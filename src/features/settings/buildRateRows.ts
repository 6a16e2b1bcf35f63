import type { RateSet } from '@/domain/rates/rateSet';
import { formatKoreanWon, formatPercent, formatWon } from '@/shared/format/numberFormat';

const RATE_FORMATTERS: Readonly<Record<string, (rates: RateSet) => string>> = {
  최저시급: (rates) => formatWon(rates.minWageHourly),
  국민연금: (rates) => formatPercent(rates.pensionRate),
  '국민연금 기준 상한': (rates) => formatKoreanWon(rates.pensionBaseMax),
  건강보험: (rates) => formatPercent(rates.healthRate),
  '건강보험료 상한': (rates) => formatWon(rates.healthPremiumMax),
  '장기요양 (건강보험료 대비)': (rates) => formatPercent(rates.ltcRatioOfHealth, 2),
  고용보험: (rates) => formatPercent(rates.employmentRate),
  '프리랜서 원천징수': (rates) => formatPercent(rates.freelanceRate),
  '외국인 단일세율': (rates) => formatPercent(rates.foreignFlatTaxRate),
};

/** `previousValue` is set only where it differs from `value`. */
export type RateRow = Readonly<{ label: string; value: string; previousValue?: string }>;

export function buildRateRows(rates: RateSet, previousRates: RateSet | undefined): RateRow[] {
  return Object.entries(RATE_FORMATTERS).map(([label, formatRate]) => {
    const value = formatRate(rates);
    const previousValue = previousRates && formatRate(previousRates);
    return { label, value, previousValue: previousValue === value ? undefined : previousValue };
  });
}
