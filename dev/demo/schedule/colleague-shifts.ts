import {
  type DayTimes,
  getBerlinDate,
  getBerlinInstant,
  getBerlinTimeOfDay,
} from '../../../src/domain/time/berlin-time';
import { addDays } from '../../../src/domain/time/calendar-date';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { PlannedShift } from './planned-shift';
import { listFutureWorkingDates, listPastWorkingDates } from './working-dates';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

type RegularShift = Omit<PlannedShift, 'date'>;

const ELENI_SHIFT: RegularShift = {
  personKey: 'eleni',
  siteKey: 'kita',
  start: '17:00',
  end: '20:00',
};
const MAREK_SHIFT: RegularShift = { ...ELENI_SHIFT, personKey: 'marek' };
const REGULAR_SHIFTS: RegularShift[] = [
  ELENI_SHIFT,
  MAREK_SHIFT,
  { personKey: 'ioana', siteKey: 'hotel', start: '07:00', end: '12:00' },
  { personKey: 'arben', siteKey: 'logistik', start: '08:00', end: '14:00' },
  { personKey: 'ivana', siteKey: 'praxis', start: '17:30', end: '21:00' },
  { personKey: 'olena', siteKey: 'hotel', start: '12:00', end: '17:00' },
  { personKey: 'joao', siteKey: 'logistik', start: '09:00', end: '13:00' },
];

/** Starts on the quarter hour at or before `now + offsetHours`, clamped to the date of `now`. */
function getRelativeTimes(
  now: number,
  offsetHours: number,
  durationHours: number,
): DayTimes {
  const date = getBerlinDate(now);
  const unclampedStart =
    Math.floor((now + offsetHours * HOUR_MS) / QUARTER_HOUR_MS) *
    QUARTER_HOUR_MS;
  const start = Math.min(
    Math.max(unclampedStart, getBerlinInstant(date, '00:00')),
    getBerlinInstant(date, '23:45'),
  );
  return {
    date,
    start: getBerlinTimeOfDay(start),
    end: getBerlinTimeOfDay(start + durationHours * HOUR_MS),
  };
}

/** One shift for each state of the office's day view, at any hour. João has none. */
function listTodayShifts(now: number): PlannedShift[] {
  return [
    {
      personKey: 'marek',
      siteKey: 'kita',
      ...getRelativeTimes(now, -1.5, 3),
      entryScenario: 'running',
    },
    {
      personKey: 'olena',
      siteKey: 'hotel',
      ...getRelativeTimes(now, -2, 5),
      entryScenario: 'running',
    },
    {
      personKey: 'arben',
      siteKey: 'logistik',
      ...getRelativeTimes(now, -3, 6),
      entryScenario: 'on_break',
    },
    {
      personKey: 'ioana',
      siteKey: 'hotel',
      ...getRelativeTimes(now, -4, 3),
      entryScenario: 'finished',
    },
    {
      personKey: 'ivana',
      siteKey: 'praxis',
      ...getRelativeTimes(now, -0.5, 3),
    },
    {
      personKey: 'eleni',
      siteKey: 'rheinufer',
      ...getRelativeTimes(now, 1, 3),
    },
    { personKey: null, siteKey: 'logistik', ...getRelativeTimes(now, 3, 4) },
  ];
}

/** Each past shift needs a time entry, which fires a trigger, so colleagues have one past date only. */
function listPastShifts(today: string): PlannedShift[] {
  return listPastWorkingDates(today)
    .slice(0, 1)
    .flatMap(date =>
      REGULAR_SHIFTS.map(shift => ({
        ...shift,
        date,
        entryScenario: shift === MAREK_SHIFT ? 'outside_geofence' : 'finished',
      })),
    );
}

function listFutureShifts(today: string): PlannedShift[] {
  const tomorrow = addDays(today, 1);
  const regularShifts = listFutureWorkingDates(today).flatMap(date =>
    REGULAR_SHIFTS.filter(
      shift => shift !== ELENI_SHIFT || date !== tomorrow,
    ).map(shift => ({ ...shift, date })),
  );
  return [
    { ...ELENI_SHIFT, date: tomorrow, status: 'open_for_cover' },
    ...regularShifts,
  ];
}

export function listColleagueShifts(now: number): PlannedShift[] {
  const today = getBerlinDate(now);
  return [
    ...listPastShifts(today),
    ...listTodayShifts(now),
    ...listFutureShifts(today),
  ];
}
