import moment from 'moment-timezone/moment-timezone';
import { addDays } from './calendar-date';
import { MINUTE_MS } from './units';
import berlinZone from './berlin-zone.json';

// The package's main entry would bundle every zone of the world.
moment.tz.add(berlinZone.packedZone);

const TIME_ZONE = 'Europe/Berlin';

/** The locale is fixed, because stored values must not follow the user's language. */
function toBerlinMoment(instant: number): moment.Moment {
  return moment.tz(instant, TIME_ZONE).locale('en');
}

export function getBerlinDate(instant: number): string {
  return toBerlinMoment(instant).format('YYYY-MM-DD');
}

export function getBerlinTimeOfDay(instant: number): string {
  return toBerlinMoment(instant).format('HH:mm');
}

/** Skips moment's slow text parser, because the office's list converts 1,000 shifts. */
export function getBerlinInstant(date: string, timeOfDay: string): number {
  const zone = moment.tz.zone(TIME_ZONE);
  if (!zone) {
    throw new Error(`berlin-zone.json does not define the zone ${TIME_ZONE}`);
  }
  const localTimeAsUtc = Date.parse(`${date}T${timeOfDay}Z`);
  return localTimeAsUtc + zone.parse(localTimeAsUtc) * MINUTE_MS;
}

export interface Interval {
  start: number;
  end: number;
}

/** A date with two times of day, as in a shift or the manual form. */
export interface DayTimes {
  date: string;
  start: string;
  end: string;
}

export function isOvernight({
  start,
  end,
}: Pick<DayTimes, 'start' | 'end'>): boolean {
  return end < start;
}

export function getBerlinInterval(times: DayTimes): Interval {
  const endDate = isOvernight(times) ? addDays(times.date, 1) : times.date;
  return {
    start: getBerlinInstant(times.date, times.start),
    end: getBerlinInstant(endDate, times.end),
  };
}
