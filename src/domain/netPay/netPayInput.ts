import { z } from 'zod';
import { MONTHS_PER_YEAR } from '../calendarDate';
import { amountSchema } from '../limits';

export const INSURANCES = ['pension', 'health', 'longTermCare', 'employment'] as const;
export const WITHHOLDING_PERCENTS = [80, 100, 120] as const;
export const DEFAULT_WITHHOLDING_PERCENT = 100;
export const MAX_DEPENDENTS = 11;

export const netPayInputSchema = z.object({
  mode: z.enum(['employee', 'freelance']),
  period: z.enum(['monthly', 'annual']),
  gross: amountSchema.min(1),
  nonTaxable: amountSchema,
  dependents: z.number().int().min(1).max(MAX_DEPENDENTS),
  children: z
    .number()
    .int()
    .min(0)
    .max(MAX_DEPENDENTS - 1),
  payMonth: z.number().int().min(1).max(MONTHS_PER_YEAR),
  includesSeverance: z.boolean().optional(),
  exemptInsurances: z.array(z.enum(INSURANCES)).optional(),
  pensionBase: amountSchema.optional(),
  healthBase: amountSchema.optional(),
  withholdingPercent: z.union([z.literal(80), z.literal(100), z.literal(120)]).optional(),
  taxMethod: z.enum(['table', 'flat']).optional(),
  isExceptedOccupation: z.boolean().optional(),
});

export type NetPayInput = Readonly<z.infer<typeof netPayInputSchema>>;
/** Every input except the pay itself. */
export type NetPayConditions = Omit<NetPayInput, 'gross' | 'period'>;
export type Insurance = (typeof INSURANCES)[number];
export type WithholdingPercent = (typeof WITHHOLDING_PERCENTS)[number];
