import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '@/domain/calendarDate';

export function formatDate(date: CalendarDate): string {
  return date.replaceAll('-', '.');
}

export function formatLongDate(date: CalendarDate): string {
  return lightFormat(parseISO(date), 'yyyy년 M월 d일');
}

export function formatMonthDay(date: CalendarDate): string {
  return lightFormat(parseISO(date), 'M월 d일');
}

export function formatDateRange(first: CalendarDate, last: CalendarDate): string {
  return `${formatDate(first)} ~ ${formatDate(last)}`;
}

/** Formats an ISO timestamp's date in the device's time zone. */
export function formatTimestampDate(timestamp: string): string {
  return lightFormat(new Date(timestamp), 'yyyy.MM.dd');
}

export function formatTimestamp(timestamp: string): string {
  return lightFormat(new Date(timestamp), 'yyyy.MM.dd HH:mm');
}
