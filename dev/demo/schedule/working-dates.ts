import { listCalendarDays } from '../../../src/domain/calendar/absence-days';
import type { WorkCalendar } from '../../../src/domain/calendar/holidays';
import {
  addDays,
  type DateRange,
} from '../../../src/domain/time/calendar-date';
import { FEDERAL_STATE } from '../content/company';

const SCHEDULE_RADIUS_DAYS = 21;

const CALENDAR: WorkCalendar = {
  company: { federalState: FEDERAL_STATE, holidayOverrides: [] },
  user: { federalState: null, workWeekdays: [1, 2, 3, 4, 5] },
};

function listWorkingDates(range: DateRange): string[] {
  return listCalendarDays(CALENDAR, [], range)
    .filter(day => day.isWorkWeekday && !day.holiday)
    .map(day => day.date);
}

/** The most recent date is first. */
export function listPastWorkingDates(today: string): string[] {
  return listWorkingDates({
    from: addDays(today, -SCHEDULE_RADIUS_DAYS),
    to: addDays(today, -1),
  }).reverse();
}

export function listFutureWorkingDates(today: string): string[] {
  return listWorkingDates({
    from: addDays(today, 1),
    to: addDays(today, SCHEDULE_RADIUS_DAYS),
  });
}
