import {
  addDays,
  type DateRange,
  getIsoWeekday,
} from '../../../src/domain/time/calendar-date';
import type { PlannedShift } from './planned-shift';
import { listFutureWorkingDates, listPastWorkingDates } from './working-dates';

export interface ElifSchedule {
  shifts: PlannedShift[];
  vacationRange: DateRange;
  sickRange: DateRange;
}

const SATURDAY = 6;
const SUNDAY = 7;

const MORNING_SHIFT = {
  personKey: 'elif',
  siteKey: 'rheinufer',
  start: '06:00',
  end: '10:00',
} as const;
const SPECIAL_CLEANING = {
  personKey: 'elif',
  siteKey: 'praxis',
  start: '13:00',
  end: '15:30',
  isSpecialCleaning: true,
} as const;

/** By index into the past working dates. The other dates have a finished morning shift. */
const PAST_SHIFT_OVERRIDES: Record<number, Partial<PlannedShift>> = {
  0: { end: '13:00' },
  1: { start: '08:00', end: '12:00', entryScenario: 'pending_manual' },
  2: { entryScenario: 'no_location' },
  3: { entryScenario: undefined },
  7: { entryScenario: 'approved_correction' },
  8: SPECIAL_CLEANING,
};
const VACATION_INDEX = 4;
const LAST_SICK_INDEX = 5;
const FIRST_SICK_INDEX = 6;

/** Stays in the week of `today`. Never yesterday, which would put a third card on Today until 06:00. */
function getOvernightDate(today: string): string {
  const weekday = getIsoWeekday(today);
  if (weekday === SUNDAY) {
    return addDays(today, -3);
  }
  return addDays(today, weekday === SATURDAY ? 1 : 2);
}

function getCancelledDate(today: string): string {
  return addDays(today, getIsoWeekday(today) === SUNDAY ? -1 : 1);
}

function getRange(
  dates: readonly string[],
  fromIndex: number,
  toIndex: number,
): DateRange {
  const [from, to] = [dates[fromIndex], dates[toIndex]];
  if (!from || !to) {
    throw new RangeError(
      `The indexes ${fromIndex} and ${toIndex} must be below ${dates.length}.`,
    );
  }
  return { from, to };
}

export function buildElifSchedule(today: string): ElifSchedule {
  const overnightDate = getOvernightDate(today);
  const allowsMorningShift = (date: string): boolean =>
    date !== overnightDate && date !== addDays(overnightDate, 1);
  const pastDates = listPastWorkingDates(today).filter(allowsMorningShift);
  const pastShifts = pastDates
    .map((date, index): PlannedShift => ({
      ...MORNING_SHIFT,
      date,
      entryScenario: 'finished',
      ...PAST_SHIFT_OVERRIDES[index],
    }))
    .filter(
      (_, index) =>
        ![VACATION_INDEX, LAST_SICK_INDEX, FIRST_SICK_INDEX].includes(index),
    );
  const futureShifts = listFutureWorkingDates(today)
    .filter(allowsMorningShift)
    .map(date => ({ ...MORNING_SHIFT, date }));
  return {
    shifts: [
      ...pastShifts,
      {
        ...MORNING_SHIFT,
        date: today,
        importantNote:
          'Eingang über den Hof. Der Schlüssel liegt beim Empfang.',
      },
      { ...SPECIAL_CLEANING, date: today },
      {
        personKey: 'elif',
        siteKey: 'logistik',
        date: overnightDate,
        start: '22:00',
        end: '06:00',
        entryScenario: overnightDate < today ? 'finished' : undefined,
      },
      {
        personKey: 'elif',
        siteKey: 'hotel',
        date: getCancelledDate(today),
        start: '11:00',
        end: '13:00',
        status: 'cancelled',
      },
      ...futureShifts,
    ],
    vacationRange: getRange(pastDates, VACATION_INDEX, VACATION_INDEX),
    sickRange: getRange(pastDates, FIRST_SICK_INDEX, LAST_SICK_INDEX),
  };
}
