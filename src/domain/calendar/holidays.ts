import { getHolidays, type HolidayType } from 'feiertagejs';
import type { Company } from '../schemas/company';
import type { User } from '../schemas/user';
import { type DateRange, getYear, isDateInRange } from '../time/calendar-date';

/** A statutory holiday has a `type` that the app translates; a local one has the employer's `name`. */
export type Holiday =
  { type: HolidayType } | { type: 'LOCAL'; name: string | null };

/** What decides whether a date is a working day for one user. */
export interface WorkCalendar {
  company: Pick<Company, 'federalState' | 'holidayOverrides'>;
  user: Pick<User, 'federalState' | 'workWeekdays'>;
}

export function getHolidaysByDate(
  { company, user }: WorkCalendar,
  range: DateRange,
): Map<string, Holiday> {
  const holidays = new Map<string, Holiday>();
  for (let year = getYear(range.from); year <= getYear(range.to); year += 1) {
    for (const { date, name } of getHolidays(
      year,
      user.federalState ?? company.federalState,
    )) {
      // `date` is noon UTC. The library's `dateString` would depend on the time zone of the phone.
      holidays.set(date.toISOString().slice(0, 10), { type: name });
    }
  }
  for (const { date, isHoliday, name } of company.holidayOverrides) {
    if (isHoliday) {
      holidays.set(date, { type: 'LOCAL', name });
    } else {
      holidays.delete(date);
    }
  }
  return new Map([...holidays].filter(([date]) => isDateInRange(date, range)));
}
