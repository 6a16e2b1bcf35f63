import { z } from 'zod';
import type { Employment } from '../employment';
import { amountSchema } from '../limits';

export const severanceWagesSchema = z.object({
  last3MonthsWages: amountSchema.min(1),
  annualBonus: amountSchema,
  leavePay: amountSchema,
  excludedDays: z.number().int().min(0).optional(),
  /** The departure guarantee insurance payout of an E-9 or H-2 worker. */
  departureInsurancePayout: amountSchema.optional(),
});

export type SeveranceWages = Readonly<z.infer<typeof severanceWagesSchema>>;
export type SeveranceInput = Employment & SeveranceWages;
