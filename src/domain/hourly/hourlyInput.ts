import { z } from 'zod';
import { MAX_WEEKLY_HOURS, weeklyHoursSchema } from '../limits';

export const MAX_HOURLY_RATE = 10_000_000;
export const DAYS_PER_WEEK = 7;
export const HOURS_PER_DAY = 24;
/** Night work runs from 22:00 to 06:00. */
export const NIGHT_HOURS_PER_DAY = 8;

export const hourlyInputSchema = z.object({
  rate: z.number().int().min(1).max(MAX_HOURLY_RATE),
  weeklyHours: weeklyHoursSchema,
  daysPerWeek: z.number().int().min(1).max(DAYS_PER_WEEK),
  probation: z.boolean(),
  hasFiveOrMoreEmployees: z.boolean().optional(),
  nightHours: z.number().min(0).max(MAX_WEEKLY_HOURS).optional(),
});

export type HourlyInput = Readonly<z.infer<typeof hourlyInputSchema>>;
