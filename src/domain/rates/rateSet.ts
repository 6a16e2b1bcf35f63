import isValidVersion from 'semver/functions/valid';
import { z } from 'zod';
import { MONTHS_PER_YEAR } from '../calendarDate';
import { amountSchema } from '../limits';
import type { ScheduleStep } from '../schedule';

const contributionRate = z.number().min(0).max(0.2);
const taxRate = z.number().min(0).max(0.5);
const factor = z.number().min(0).max(1);
const positiveAmount = amountSchema.min(1);
const step = z.object({ upTo: positiveAmount.nullable() });
const excessRule = z.object({ above: amountSchema, rate: factor });

function isOrderedSchedule(steps: readonly ScheduleStep[]): boolean {
  const bounds = steps.map(({ upTo }) => upTo ?? Infinity);
  const isAscending = bounds.every((bound, index) => bound > (bounds[index - 1] ?? 0));
  return isAscending && bounds.at(-1) === Infinity;
}

function createScheduleSchema<Step extends ScheduleStep>(
  stepSchema: z.ZodType<Step>,
): z.ZodType<Step[]> {
  return z.array(stepSchema).refine(isOrderedSchedule, 'upTo must ascend and end with null');
}

/** The fields that a revision may replace. */
const revisableRatesSchema = z.object({
  pensionRate: contributionRate,
  pensionBaseMin: amountSchema,
  pensionBaseMax: positiveAmount,
  healthRate: contributionRate,
  healthPremiumMin: amountSchema.multipleOf(10),
  healthPremiumMax: positiveAmount.multipleOf(10),
  ltcRatioOfHealth: contributionRate,
  employmentRate: contributionRate,
  freelanceRate: contributionRate,
  freelanceExceptedRate: contributionRate,
  foreignFlatTaxRate: taxRate,
  localIncomeTaxRate: taxRate,
  minimumWithholding: amountSchema,
  mealAllowanceLimit: amountSchema,
  /** For one child, two children, and each further child. */
  childCredit: z.tuple([amountSchema, amountSchema, amountSchema]),
  perDependentDeduction: amountSchema,
  earnedIncomeDeduction: createScheduleSchema(step.extend({ rate: factor })),
  taxBrackets: createScheduleSchema(step.extend({ rate: taxRate, baseTax: amountSchema })),
  withholdingTable: z.object({
    maxPay: positiveAmount,
    bands: createScheduleSchema(step.extend({ width: positiveAmount })),
    pensionRate: contributionRate,
    pensionBaseMax: positiveAmount,
    /** Each tuple is for one, two, and three or more dependents. */
    specialDeduction: z.object({
      baseAmounts: z.tuple([amountSchema, amountSchema, amountSchema]),
      steps: createScheduleSchema(
        step.extend({ rates: z.tuple([factor, factor, factor]), reduction: excessRule.optional() }),
      ),
      largeFamilyAddition: excessRule,
    }),
    taxCredit: createScheduleSchema(step.extend({ rate: factor })),
    taxCreditLimits: createScheduleSchema(
      step.extend({ max: amountSchema, min: amountSchema, reductionRate: factor }),
    ),
    highPayBrackets: createScheduleSchema(
      step.extend({ baseTax: amountSchema, factor, rate: taxRate }),
    ),
  }),
});

/** Field types and ranges. Unknown fields are dropped. `parseRateSet` adds cross-field checks. */
export const rateSetSchema = revisableRatesSchema.extend({
  year: z.number().int().min(2000).max(2100),
  taxTableVersion: z
    .string()
    .refine((version) => isValidVersion(version), 'expected a semantic version'),
  publishedAt: z.union([z.string().date(), z.string().datetime({ offset: true })]),
  source: z.enum(['bundled', 'remote']).default('bundled'),
  minWageHourly: positiveAmount.max(1_000_000),
  probationFactor: factor,
  overtimeNightPremiumRate: factor,
  latePaymentInterestRate: factor,
  retirementTax: z.object({
    effectiveFrom: z.string().date(),
    /** `upTo` is in years of service, and `rate` in won per year. */
    serviceDeduction: createScheduleSchema(step.extend({ rate: amountSchema })),
    convertedPayDeduction: createScheduleSchema(step.extend({ rate: factor })),
  }),
  revisions: z
    .array(
      revisableRatesSchema
        .partial()
        .extend({ fromMonth: z.number().int().min(1).max(MONTHS_PER_YEAR) }),
    )
    .default([]),
});

export type RateSet = Readonly<z.infer<typeof rateSetSchema>>;
export type ExcessRule = Readonly<z.infer<typeof excessRule>>;
