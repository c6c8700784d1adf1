import {
  type AbsenceTotals,
  type CalendarDay,
  countAbsenceDays,
  listCalendarDays,
} from '../calendar/absence-days';
import type { WorkCalendar } from '../calendar/holidays';
import type { Absence } from '../schemas/absence';
import type { TimeEntry } from '../schemas/time-entry';
import { addDays, type DateRange, getMonthRange } from '../time/calendar-date';
import { type CountedEntry, listCountedEntries } from './counted-time';

export interface TimesheetDay extends CalendarDay {
  /** Every entry of the date by start, whatever its status. */
  entries: TimeEntry[];
  countedEntries: CountedEntry[];
  netMinutes: number;
}

export interface Timesheet {
  days: TimesheetDay[];
  netMinutes: number;
  absenceTotals: AbsenceTotals;
}

export interface TimesheetInput {
  month: string;
  calendar: WorkCalendar;
  /** One user's entries of `getTimesheetEntryRange(month)`. */
  entries: readonly TimeEntry[];
  absences: readonly Absence[];
}

/** Starts a day early, because a night entry of the previous month can overlap the first day. */
export function getTimesheetEntryRange(month: string): DateRange {
  const { from, to } = getMonthRange(month);
  return { from: addDays(from, -1), to };
}

/** The one source of monthly totals, for the app and for the employer's export. */
export function buildTimesheet({
  month,
  calendar,
  entries,
  absences,
}: TimesheetInput): Timesheet {
  const allCountedEntries = listCountedEntries(entries);
  const days = listCalendarDays(calendar, absences, getMonthRange(month)).map(
    day => {
      const countedEntries = allCountedEntries.filter(
        ({ entry }) => entry.date === day.date,
      );
      return {
        ...day,
        entries: entries
          .filter(entry => entry.date === day.date)
          .sort((left, right) => left.clockIn - right.clockIn),
        countedEntries,
        netMinutes: countedEntries.reduce(
          (sum, { countedMinutes }) => sum + countedMinutes,
          0,
        ),
      };
    },
  );
  return {
    days,
    netMinutes: days.reduce((sum, day) => sum + day.netMinutes, 0),
    absenceTotals: countAbsenceDays(days),
  };
}
