import {
  addCalendarDays,
  countDaysInclusive,
  countDaysUntil,
  getYearlyAnniversary,
  type CalendarDate,
} from '../calendarDate';
import { hasQualifyingHours, type Employment } from '../employment';

export type Eligibility = Readonly<{
  isEligible: boolean;
  hasQualifyingHours: boolean;
  serviceDays: number;
  /** The earliest last day of employment that completes one year. */
  qualifyingDate: CalendarDate;
  daysUntilQualifying: number;
}>;

export function assessEligibility(employment: Employment): Eligibility {
  const { start, end } = employment;
  const qualifyingDate = addCalendarDays(getYearlyAnniversary(start, 1), -1);
  return {
    isEligible: end >= qualifyingDate && hasQualifyingHours(employment),
    hasQualifyingHours: hasQualifyingHours(employment),
    serviceDays: countDaysInclusive(start, end),
    qualifyingDate,
    daysUntilQualifying: Math.max(0, countDaysUntil(end, qualifyingDate)),
  };
}
