import { useMemo } from 'react';
import {
  calculateVacationBalance,
  type VacationBalance,
} from '../domain/calendar/vacation-balance';
import type { DateRange } from '../domain/time/calendar-date';
import {
  type Employee,
  getAbsencesQuery,
} from '../redux/cache/employee-queries';
import { useQuery } from './useQuery';
import { useWorkCalendar } from './useWorkCalendar';

/** Returns `null` until the year's absences are loaded. `draft` must keep its identity between renders. */
export function useVacationBalance(
  employee: Employee,
  year: number,
  draft?: DateRange,
): VacationBalance | null {
  const { calendar } = useWorkCalendar(employee.userId);
  const { documents: absences, status } = useQuery(
    getAbsencesQuery(employee, year),
  );
  return useMemo(
    () =>
      calendar && status === 'loaded'
        ? calculateVacationBalance(calendar, absences, year, draft)
        : null,
    [absences, calendar, draft, status, year],
  );
}
