import { isExists } from 'date-fns/isExists';
import type { CalendarDate } from '@/domain/calendarDate';

export type ParsedDate =
  | Readonly<{ date: CalendarDate; error?: undefined }>
  | Readonly<{ date?: undefined; error: 'incomplete' | 'nonexistent' }>;

const FIXED_WIDTH_PATTERN = /^(\d{4})\.?(\d{2})\.?(\d{2})\.?$/;
const SEPARATED_PATTERN = /^(\d{4})\.(\d{1,2})\.(\d{2}|[1-9])\.?$/;

/** Reads year-first dates: 20210302, 2021.3.2, 2021-03-02, 2021/3/2 and 2021년 3월 2일. */
export function parseDateText(text: string): ParsedDate {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[\s.,/\-–−년월일]+/g, '.');
  const [, year, month, day] =
    FIXED_WIDTH_PATTERN.exec(normalizedText) ?? SEPARATED_PATTERN.exec(normalizedText) ?? [];
  if (!year || !month || !day) return { error: 'incomplete' };
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { error: 'nonexistent' };
  return { date: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}
