import moment from 'moment';
import { DAY_MS } from './units';

// A date is `YYYY-MM-DD` and a month `YYYY-MM`. The arithmetic runs in UTC, which has no clock changes.
// A vacation balance visits each day of a year, so what it calls uses `Date`, which is faster than moment.

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

const DATE_FORMAT = 'YYYY-MM-DD';

function parseDate(date: string): moment.Moment {
  return moment.utc(Date.parse(date)).locale('en');
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDates({ from, to }: DateRange): string[] {
  const dayCount = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(from) + index * DAY_MS)
      .toISOString()
      .slice(0, DATE_FORMAT.length),
  );
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  return left.from <= right.to && right.from <= left.to;
}

export function getIsoWeekday(date: string): number {
  return ((new Date(date).getUTCDay() + 6) % 7) + 1;
}

export function getIsoWeekNumber(date: string): number {
  return parseDate(date).isoWeek();
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const from = addDays(date, 1 - getIsoWeekday(date));
  return { from, to: addDays(from, 6) };
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function addMonths(month: string, monthCount: number): string {
  return parseDate(`${month}-01`).add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  return { from, to: parseDate(from).endOf('month').format(DATE_FORMAT) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
