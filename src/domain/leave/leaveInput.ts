import { z } from 'zod';
import type { Employment } from '../employment';

const leaveBasisSchema = z.enum(['hireDate', 'fiscalYear']);

export const leaveOptionsSchema = z.object({
  leaveBasis: leaveBasisSchema.optional(),
  usedLeaveDays: z.number().min(0).optional(),
});

export type LeaveBasis = z.infer<typeof leaveBasisSchema>;
export type LeaveOptions = Readonly<z.infer<typeof leaveOptionsSchema>>;
export type LeaveInput = Employment & LeaveOptions;

export const DEFAULT_LEAVE_BASIS: LeaveBasis = 'hireDate';
