import type { WorkCalendar } from '../../../src/domain/calendar/holidays';
import {
  type Absence,
  absenceSchema,
} from '../../../src/domain/schemas/absence';
import type { FederalState } from '../../../src/domain/schemas/company';
import { type Shift, shiftSchema } from '../../../src/domain/schemas/shift';
import {
  type TimeEntry,
  timeEntrySchema,
} from '../../../src/domain/schemas/time-entry';
import {
  getBerlinInstant,
  getBerlinInterval,
} from '../../../src/domain/time/berlin-time';

/** A Monday without a public holiday. */
export const DATE = '2027-02-15';

const recordFields = {
  companyId: 'company',
  userId: 'user',
  revision: 1,
  recordedAt: 0,
};

export function getInstant(timeOfDay: string, date = DATE) {
  return getBerlinInstant(date, timeOfDay);
}

export function buildBreak(start: string, end: string | null) {
  return {
    start: getInstant(start),
    end: end === null ? null : getInstant(end),
  };
}

/** Returns a finished live entry on `fields.date`, or else on `DATE`. */
export function buildEntry(
  start: string,
  end: string,
  { date = DATE, ...fields }: Partial<TimeEntry> = {},
) {
  const interval = getBerlinInterval({ date, start, end });
  return timeEntrySchema.parse({
    ...recordFields,
    id: `entry-${interval.start}`,
    date,
    clockIn: interval.start,
    clockOut: interval.end,
    source: 'live',
    status: 'done',
    ...fields,
  });
}

export function buildRunningEntry(
  start: string,
  fields: Partial<TimeEntry> = {},
) {
  return buildEntry(start, start, {
    clockOut: null,
    status: 'running',
    ...fields,
  });
}

/** Returns an approved vacation unless `fields` says otherwise. */
export function buildAbsence(
  from: string,
  to: string,
  fields: Partial<Absence> = {},
) {
  return absenceSchema.parse({
    ...recordFields,
    id: `absence-${from}`,
    type: 'vacation',
    status: 'approved',
    from,
    to,
    ...fields,
  });
}

export function buildShift(
  start: string,
  end: string,
  fields: Partial<Shift> = {},
) {
  return shiftSchema.parse({
    id: 'shift',
    companyId: 'company',
    siteId: 'site',
    userId: 'user',
    date: DATE,
    start,
    end,
    status: 'planned',
    ...fields,
  });
}

/** Returns the calendar of a user who works Monday to Friday. */
export function buildCalendar(federalState: FederalState = 'BY'): WorkCalendar {
  return {
    company: { federalState, holidayOverrides: [] },
    user: { federalState: null, workWeekdays: [1, 2, 3, 4, 5] },
  };
}
