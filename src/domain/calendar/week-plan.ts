import { addDays, type DateRange } from '../time/calendar-date';

/** An entry is dated by its clock-in, which can lie a day before or after the date of its shift. */
export function getWeekEntryRange({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to: addDays(to, 1) };
}
