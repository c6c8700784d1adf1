import type { Absence } from '../schemas/absence';
import type { User } from '../schemas/user';
import {
  type DateRange,
  getYearRange,
  isDateInRange,
} from '../time/calendar-date';
import { listCalendarDays } from './absence-days';
import type { WorkCalendar } from './holidays';

export interface VacationBalance {
  year: number;
  approvedDayCount: number;
  /** Working days that undecided requests would add. */
  requestedDayCount: number;
  /** `null` if the employer has not entered an entitlement. */
  entitlement: { dayCount: number; remainingDayCount: number } | null;
}

type VacationCalendar = WorkCalendar & {
  user: Pick<User, 'annualVacationDays'>;
};

/** `draft` is a request that is not saved yet, and counts as requested. */
export function calculateVacationBalance(
  calendar: VacationCalendar,
  absences: readonly Absence[],
  year: number,
  draft?: DateRange,
): VacationBalance {
  const requestedRanges: DateRange[] = [
    ...absences.filter(
      ({ type, status }) => type === 'vacation' && status === 'requested',
    ),
    ...(draft ? [draft] : []),
  ];
  const workDays = listCalendarDays(
    calendar,
    absences,
    getYearRange(year),
  ).filter(day => day.isWorkWeekday);
  const approvedDayCount = workDays.filter(
    day => day.absenceType === 'vacation',
  ).length;
  const requestedDayCount = workDays.filter(
    day =>
      day.absenceType === null &&
      requestedRanges.some(range => isDateInRange(day.date, range)),
  ).length;
  const dayCount = calendar.user.annualVacationDays;
  return {
    year,
    approvedDayCount,
    requestedDayCount,
    entitlement:
      dayCount === null
        ? null
        : { dayCount, remainingDayCount: dayCount - approvedDayCount },
  };
}

/** Returns the days left if every request is approved, or `null` without an entitlement. */
export function countUnplannedDays({
  entitlement,
  requestedDayCount,
}: VacationBalance): number | null {
  return entitlement && entitlement.remainingDayCount - requestedDayCount;
}
