import isValidVersion from 'semver/functions/valid';
import { z } from 'zod';
import { MONTHS_PER_YEAR } from '../calendarDate';
import { amountSchema } from '../limits';
import type { ScheduleStep } from '../schedule';

const contributionRateSchema = z.number().min(0).max(0.2);
const taxRateSchema = z.number().min(0).max(0.5);
const factorSchema = z.number().min(0).max(1);
const positiveAmountSchema = amountSchema.min(1);
const boundSchema = z.object({ upTo: positiveAmountSchema.nullable() });
const excessRuleSchema = z.object({ above: amountSchema, rate: factorSchema });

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
  pensionRate: contributionRateSchema,
  pensionBaseMin: amountSchema,
  pensionBaseMax: positiveAmountSchema,
  healthRate: contributionRateSchema,
  healthPremiumMin: amountSchema.multipleOf(10),
  healthPremiumMax: positiveAmountSchema.multipleOf(10),
  ltcRatioOfHealth: contributionRateSchema,
  employmentRate: contributionRateSchema,
  freelanceRate: contributionRateSchema,
  freelanceExceptedRate: contributionRateSchema,
  foreignFlatTaxRate: taxRateSchema,
  localIncomeTaxRate: taxRateSchema,
  minimumWithholding: amountSchema,
  mealAllowanceLimit: amountSchema,
  /** For one child, two children, and each further child. */
  childCredit: z.tuple([amountSchema, amountSchema, amountSchema]),
  perDependentDeduction: amountSchema,
  earnedIncomeDeduction: createScheduleSchema(boundSchema.extend({ rate: factorSchema })),
  taxBrackets: createScheduleSchema(
    boundSchema.extend({ rate: taxRateSchema, baseTax: amountSchema }),
  ),
  withholdingTable: z.object({
    maxPay: positiveAmountSchema,
    bands: createScheduleSchema(boundSchema.extend({ width: positiveAmountSchema })),
    pensionRate: contributionRateSchema,
    pensionBaseMax: positiveAmountSchema,
    /** Each tuple is for one, two, and three or more dependents. */
    specialDeduction: z.object({
      baseAmounts: z.tuple([amountSchema, amountSchema, amountSchema]),
      steps: createScheduleSchema(
        boundSchema.extend({
          rates: z.tuple([factorSchema, factorSchema, factorSchema]),
          reduction: excessRuleSchema.optional(),
        }),
      ),
      largeFamilyAddition: excessRuleSchema,
    }),
    taxCredit: createScheduleSchema(boundSchema.extend({ rate: factorSchema })),
    taxCreditLimits: createScheduleSchema(
      boundSchema.extend({ max: amountSchema, min: amountSchema, reductionRate: factorSchema }),
    ),
    highPayBrackets: createScheduleSchema(
      boundSchema.extend({ baseTax: amountSchema, factor: factorSchema, rate: taxRateSchema }),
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
  minWageHourly: positiveAmountSchema.max(1_000_000),
  probationFactor: factorSchema,
  overtimeNightPremiumRate: factorSchema,
  latePaymentInterestRate: factorSchema,
  retirementTax: z.object({
    effectiveFrom: z.string().date(),
    /** `upTo` is in years of service, and `rate` in won per year. */
    serviceDeduction: createScheduleSchema(boundSchema.extend({ rate: amountSchema })),
    convertedPayDeduction: createScheduleSchema(boundSchema.extend({ rate: factorSchema })),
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
export type ExcessRule = Readonly<z.infer<typeof excessRuleSchema>>;
