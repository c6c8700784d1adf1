import {
  type CalendarDay,
  listCalendarDays,
} from '../../domain/calendar/absence-days';
import { compareShifts } from '../../domain/calendar/shift-plan';
import { getWeekEntryRange } from '../../domain/calendar/week-plan';
import type { Shift } from '../../domain/schemas/shift';
import { type DateRange, getYear } from '../../domain/time/calendar-date';
import { getCountedMinutesByShift } from '../../domain/working-time/counted-time';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import {
  combineStatuses,
  type QueryStatus,
} from '../../redux/cache/cache-selectors';
import {
  getAbsencesQuery,
  getEntriesQuery,
  getShiftsQuery,
} from '../../redux/cache/employee-queries';

interface WeekPlan {
  /** Worked times and absences are additions, so the plan does not wait for them. */
  status: QueryStatus;
  days: CalendarDay[];
  shifts: Shift[];
  workedMinutesByShift: Map<string, number>;
}

export function useWeekPlan(week: DateRange, today: string): WeekPlan {
  const account = useAccount();
  const { documents: shifts, status: shiftStatus } = useQuery(
    getShiftsQuery(account, week),
  );
  const { documents: entries } = useQuery(
    week.from <= today
      ? getEntriesQuery(account, getWeekEntryRange(week))
      : null,
  );
  // This year's query, which is always subscribed, also covers the years after it.
  const absenceYear = Math.min(getYear(week.from), getYear(today));
  const { documents: absences } = useQuery(
    getAbsencesQuery(account, absenceYear),
  );
  const { calendar, status: calendarStatus } = useWorkCalendar(account.userId);

  return {
    status: combineStatuses([shiftStatus, calendarStatus]),
    days: calendar ? listCalendarDays(calendar, absences, week) : [],
    shifts: [...shifts].sort(compareShifts),
    workedMinutesByShift: getCountedMinutesByShift(entries),
  };
}
