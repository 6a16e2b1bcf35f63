import { z } from 'zod';
import { employmentSchema } from '@/domain/employment';
import { hourlyInputSchema } from '@/domain/hourly/hourlyInput';
import { leaveOptionsSchema } from '@/domain/leave/leaveInput';
import { netPayInputSchema } from '@/domain/netPay/netPayInput';
import { severanceWagesSchema } from '@/domain/severance/severanceInput';

// Saved records store these shapes, so an incompatible change needs a storage migration.

const unitSchema = z.enum(['won', 'days']);
const labelledTextSchema = z.object({ label: z.string(), text: z.string() });
const formulaStepSchema = z.object({
  label: z.string(),
  formula: z.string().optional(),
  result: z.string(),
});

const breakdownLineSchema = z.object({
  id: z.string(),
  order: z.number().int(),
  sectionTitle: z.string(),
  kind: z.enum(['base', 'deduction', 'addition', 'result', 'note']),
  label: z.string(),
  badge: z
    .object({ label: z.string(), tone: z.enum(['primary', 'warning', 'neutral']) })
    .optional(),
  /** A deduction is positive. Null on a line that has no figure. */
  amount: z.number().nullable(),
  /** Defaults to won. */
  unit: unitSchema.optional(),
  formula: z.string(),
  steps: z.array(formulaStepSchema).optional(),
  explanations: z.array(z.string()),
  legalReference: z.string().optional(),
});

const summarySchema = z.object({
  title: z.string(),
  amount: z.number(),
  unit: unitSchema,
  /** Names the rate year, and the month where it matters. */
  basis: z.string(),
  caption: z.string().optional(),
  warning: z.string().optional(),
  metrics: z.array(labelledTextSchema),
});

const snapshotBaseSchema = z.object({
  rateYear: z.number().int(),
  /** A short description of the input, which is also the suggested record name. */
  description: z.string(),
  conditions: z.array(labelledTextSchema),
  summary: summarySchema,
  lines: z.array(breakdownLineSchema),
});

const severanceLeaveInputSchema = z.object({
  primarySection: z.enum(['severance', 'leave']),
  employment: employmentSchema,
  /** Each is null when its section of the form was incomplete. */
  wages: severanceWagesSchema.nullable(),
  leaveOptions: leaveOptionsSchema.nullable(),
});

export const calculationSnapshotSchema = z.discriminatedUnion('type', [
  snapshotBaseSchema.extend({ type: z.literal('net'), input: netPayInputSchema }),
  snapshotBaseSchema.extend({ type: z.literal('hourly'), input: hourlyInputSchema }),
  snapshotBaseSchema.extend({ type: z.literal('severance'), input: severanceLeaveInputSchema }),
]);

export type CalculationSnapshot = Readonly<z.infer<typeof calculationSnapshotSchema>>;
export type CalculationType = CalculationSnapshot['type'];
export type SnapshotOfType<Type extends CalculationType> = Extract<
  CalculationSnapshot,
  { type: Type }
>;
export type BreakdownLine = Readonly<z.infer<typeof breakdownLineSchema>>;
export type FormulaStep = Readonly<z.infer<typeof formulaStepSchema>>;
export type LabelledText = Readonly<z.infer<typeof labelledTextSchema>>;
export type SeveranceLeaveInput = Readonly<z.infer<typeof severanceLeaveInputSchema>>;
export type Summary = Readonly<z.infer<typeof summarySchema>>;
export type Unit = z.infer<typeof unitSchema>;
