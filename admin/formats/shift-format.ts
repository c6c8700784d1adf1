import { z } from 'zod';
import { getHolidaysByDate } from '../../src/domain/calendar/holidays';
import type { Company } from '../../src/domain/schemas/company';
import type { User } from '../../src/domain/schemas/user';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getIsoWeekday,
} from '../../src/domain/time/calendar-date';
import { AdminError } from '../operations/errors';
import type { ShiftInput } from '../operations/shifts';
import {
  dateCell,
  endTimeCell,
  startTimeCell,
  weekdaysCell,
} from '../tables/calendar-cells';
import { flagCell } from '../tables/cells';
import type { Columns } from '../tables/columns';
import { MAX_ROW_COUNT } from '../tables/grid';
import type { ParsedRow } from '../tables/rows';
import {
  SITE_HEADERS,
  USERNAME_HEADERS,
  WEEKDAYS_HEADERS,
} from './reference-cells';

/** Two years. A longer range is more likely a mistyped year than a plan. */
const MAX_RANGE_DAYS = 731;

export const SHIFT_COLUMNS: Columns = {
  siteId: {
    headers: SITE_HEADERS,
    isRequired: true,
    examples: ['Praxis am Markt', 'Kita Löwenzahn'],
  },
  userId: {
    headers: USERNAME_HEADERS,
    isRequired: true,
    examples: ['a.yilmaz', 'a.yilmaz'],
  },
  date: { headers: ['Datum', 'Date'], examples: ['16.01.2027', ''] },
  start: {
    headers: ['Beginn', 'Start', 'Anfang', 'Start time'],
    isRequired: true,
    examples: ['06:00', '17:00'],
  },
  end: {
    headers: ['Ende', 'End', 'End time'],
    isRequired: true,
    examples: ['09:30', '19:00'],
  },
  isSpecialCleaning: {
    headers: ['Sonderreinigung', 'Special cleaning'],
    examples: ['ja', 'nein'],
  },
  weekdays: { headers: WEEKDAYS_HEADERS, examples: ['', 'Mo, Mi, Fr'] },
  from: {
    headers: ['Von', 'From', 'Gültig von', 'Gültig ab', 'Startdatum'],
    examples: ['', '04.01.2027'],
  },
  to: {
    headers: ['Bis', 'To', 'Gültig bis', 'Enddatum', 'Until'],
    examples: ['', '29.01.2027'],
  },
  skipsHolidays: {
    headers: ['Ohne Feiertage', 'Skip holidays'],
    examples: ['', 'ja'],
  },
};

/** A single shift is a schedule whose range is one day. */
interface Schedule extends DateRange {
  weekdays: number[];
}

export interface ShiftRow {
  shift: Omit<ShiftInput, 'date'>;
  schedule: Schedule;
  skipsHolidays: boolean;
}

interface ScheduleCells {
  date?: string | null;
  weekdays?: number[] | null;
  from?: string | null;
  to?: string | null;
}

/** Returns, for each of the schedule's dates, its distance in days from `from`. */
function listDayOffsets({ from, to, weekdays }: Schedule): number[] {
  const firstWeekday = getIsoWeekday(from);
  return Array.from(
    { length: countDaysBetween(from, to) + 1 },
    (_, offset) => offset,
  ).filter(offset => weekdays.includes(((firstWeekday - 1 + offset) % 7) + 1));
}

function parseSchedule(
  { date, weekdays, from, to }: ScheduleCells,
  context: z.RefinementCtx,
): Schedule {
  const rejectCell = (field: keyof ScheduleCells, message: string): never => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };
  if (date && !from && !to) {
    const weekday = getIsoWeekday(date);
    // Many plans show the weekday beside the date.
    return !weekdays || weekdays.join() === String(weekday)
      ? { from: date, to: date, weekdays: [weekday] }
      : rejectCell(
          'weekdays',
          `The value is not the weekday of ${date}. A recurring shift has "Von" and "Bis" instead of a date.`,
        );
  }
  if (date || !weekdays || !from || !to) {
    return rejectCell(
      'date',
      'Give either a date, or all of "Wochentage", "Von" and "Bis".',
    );
  }
  if (to < from) {
    return rejectCell(
      'to',
      `The last date ${to} is before the first date ${from}.`,
    );
  }
  if (countDaysBetween(from, to) > MAX_RANGE_DAYS) {
    return rejectCell(
      'to',
      `The range from ${from} to ${to} is longer than two years.`,
    );
  }
  return listDayOffsets({ from, to, weekdays }).length > 0
    ? { from, to, weekdays }
    : rejectCell(
        'weekdays',
        `None of the weekdays occurs from ${from} to ${to}.`,
      );
}

export function createShiftRowSchema(
  siteIdCell: z.ZodType<string>,
  userIdCell: z.ZodType<string>,
): z.ZodType<ShiftRow> {
  return z
    .object({
      siteId: siteIdCell,
      userId: userIdCell.nullable(),
      date: dateCell.nullish(),
      start: startTimeCell,
      end: endTimeCell,
      isSpecialCleaning: flagCell,
      weekdays: weekdaysCell.nullish(),
      from: dateCell.nullish(),
      to: dateCell.nullish(),
      skipsHolidays: flagCell,
    })
    .refine(({ start, end }) => start !== end, {
      path: ['end'],
      error: 'The end equals the start.',
    })
    .transform(
      ({ date, weekdays, from, to, skipsHolidays, ...shift }, context) => ({
        shift,
        schedule: parseSchedule({ date, weekdays, from, to }, context),
        skipsHolidays: skipsHolidays ?? false,
      }),
    );
}

/** Returns one shift per date of each row. Each keeps the number of its row. */
export function expandShiftRows(
  rows: readonly ParsedRow<ShiftRow>[],
  company: Company,
  usersById: Map<string, User>,
): ParsedRow<ShiftInput>[] {
  let shiftCount = 0;
  const rowsWithOffsets = rows.map(row => {
    const dayOffsets = listDayOffsets(row.value.schedule);
    shiftCount += dayOffsets.length;
    if (shiftCount > MAX_ROW_COUNT) {
      throw new AdminError(
        `The rows up to row ${row.rowNumber} describe more than ${MAX_ROW_COUNT} shifts. Shorten the date ranges.`,
      );
    }
    return { ...row, dayOffsets };
  });
  return rowsWithOffsets.flatMap(({ rowNumber, value, dayOffsets }) => {
    const { shift, schedule, skipsHolidays } = value;
    const federalState =
      usersById.get(shift.userId ?? '')?.federalState ?? null;
    const calendar = { company, user: { federalState, workWeekdays: [] } };
    const holidays = skipsHolidays
      ? getHolidaysByDate(calendar, schedule)
      : null;
    return dayOffsets
      .map(offset => addDays(schedule.from, offset))
      .filter(date => !holidays?.has(date))
      .map(date => ({ rowNumber, value: { ...shift, date } }));
  });
}
