import type { Absence } from '../schemas/absence';
import type { User } from '../schemas/user';
import type { WorkCalendar } from './holidays';
import { calculateVacationBalance } from './vacation-balance';

/**
 * Returns the vacation days of `year` that remain if `request` is approved, or `null` without an
 * entitlement. The user's other undecided requests are not deducted.
 */
export function countDaysLeftAfterApproval(
  calendar: WorkCalendar & { user: Pick<User, 'annualVacationDays'> },
  absences: readonly Absence[],
  request: Absence,
  year: number,
): number | null {
  const { entitlement } = calculateVacationBalance(
    calendar,
    [...absences, { ...request, status: 'approved' }],
    year,
  );
  return entitlement?.remainingDayCount ?? null;
}
