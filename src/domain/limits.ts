import { z } from 'zod';

export const MAX_AMOUNT = 10_000_000_000;
export const MIN_WEEKLY_HOURS = 0.5;
export const MAX_WEEKLY_HOURS = 52;

export const amountSchema = z.number().int().min(0).max(MAX_AMOUNT);
export const weeklyHoursSchema = z.number().min(MIN_WEEKLY_HOURS).max(MAX_WEEKLY_HOURS);
