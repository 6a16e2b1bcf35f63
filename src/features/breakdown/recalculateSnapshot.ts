import { buildHourlySnapshot } from '@/features/hourly/buildHourlySnapshot';
import { recalculateNetPaySnapshot } from '@/features/netPay/netPaySnapshot';
import type { RatePeriod } from '@/features/rates/useRateSet';
import { buildSeveranceSnapshot } from '@/features/severance/buildSeveranceSnapshot';
import type { CalculationSnapshot } from '@/shared/snapshot/calculationSnapshot';

export function recalculateSnapshot(
  snapshot: CalculationSnapshot,
  ratePeriod: RatePeriod,
): CalculationSnapshot {
  switch (snapshot.type) {
    case 'net':
      return recalculateNetPaySnapshot(snapshot, ratePeriod);
    case 'hourly':
      return buildHourlySnapshot(snapshot.input, ratePeriod.rateSet);
    case 'severance':
      return buildSeveranceSnapshot(snapshot.input, ratePeriod.rateSet);
  }
}
