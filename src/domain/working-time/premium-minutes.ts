import {
  getBerlinInstant,
  getBerlinInterval,
  type Interval,
} from '../time/berlin-time';
import {
  addDays,
  type DateRange,
  getIsoWeekday,
  listDates,
} from '../time/calendar-date';
import type { CountedEntry } from './counted-time';
import { toMinuteInterval } from './net-time';

const NIGHT = { start: '22:00', end: '05:00' };
const SUNDAY = 7;

/** The periods in which work earns a premium, in epoch minutes. */
export interface PremiumPeriods {
  night: Interval[];
  sunday: Interval[];
  holiday: Interval[];
}

/** A minute can count in several figures, for example at night on a Sunday. */
export interface PremiumMinutes {
  nightMinutes: number;
  sundayMinutes: number;
  holidayMinutes: number;
}

function getDayInterval(date: string): Interval {
  return toMinuteInterval({
    start: getBerlinInstant(date, '00:00'),
    end: getBerlinInstant(addDays(date, 1), '00:00'),
  });
}

/** A Sunday or holiday lasts from 00:00 to 24:00. The first night begins on the evening before `range`. */
export function listPremiumPeriods(
  range: DateRange,
  holidayDates: readonly string[],
): PremiumPeriods {
  const dates = listDates(range);
  return {
    night: [addDays(range.from, -1), ...dates].map(date =>
      toMinuteInterval(getBerlinInterval({ date, ...NIGHT })),
    ),
    sunday: dates
      .filter(date => getIsoWeekday(date) === SUNDAY)
      .map(getDayInterval),
    holiday: holidayDates.map(getDayInterval),
  };
}

/**
 * A break without times (manual or automatic) has no position in the entry. It is taken from the time
 * outside the periods first, which favours the employee.
 */
function countMinutesWithin(
  { intervals, countedMinutes }: CountedEntry,
  periods: readonly Interval[],
): number {
  let minutes = 0;
  for (const { start, end } of intervals) {
    for (const period of periods) {
      minutes += Math.max(
        0,
        Math.min(end, period.end) - Math.max(start, period.start),
      );
    }
  }
  return Math.min(minutes, countedMinutes);
}

export function calculatePremiumMinutes(
  countedEntry: CountedEntry,
  periods: PremiumPeriods,
): PremiumMinutes {
  return {
    nightMinutes: countMinutesWithin(countedEntry, periods.night),
    sundayMinutes: countMinutesWithin(countedEntry, periods.sunday),
    holidayMinutes: countMinutesWithin(countedEntry, periods.holiday),
  };
}
