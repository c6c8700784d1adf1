import { useMemo } from 'react';
import type { Absence } from '../domain/schemas/absence';
import type { TimeEntry } from '../domain/schemas/time-entry';
import { getYear } from '../domain/time/calendar-date';
import {
  buildTimesheet,
  getTimesheetEntryRange,
  type Timesheet,
} from '../domain/working-time/timesheet';
import {
  combineStatuses,
  type QueryStatus,
} from '../redux/cache/cache-selectors';
import {
  type Employee,
  getAbsencesQuery,
  getEntriesQuery,
} from '../redux/cache/employee-queries';
import { useQuery } from './useQuery';
import { useWorkCalendar } from './useWorkCalendar';

export interface TimesheetResult {
  /** `null` until everything is loaded, because a partial total would look like lost hours. */
  timesheet: Timesheet | null;
  entries: TimeEntry[];
  absences: Absence[];
  status: QueryStatus;
}

export function useTimesheet(
  employee: Employee,
  month: string,
): TimesheetResult {
  const { calendar, status: calendarStatus } = useWorkCalendar(employee.userId);
  const { documents: entries, status: entryStatus } = useQuery(
    getEntriesQuery(employee, getTimesheetEntryRange(month)),
  );
  const { documents: absences, status: absenceStatus } = useQuery(
    getAbsencesQuery(employee, getYear(month)),
  );
  const status = combineStatuses([calendarStatus, entryStatus, absenceStatus]);
  const timesheet = useMemo(
    () =>
      calendar && status === 'loaded'
        ? buildTimesheet({ month, calendar, entries, absences })
        : null,
    [absences, calendar, entries, month, status],
  );
  return { timesheet, entries, absences, status };
}
