import {
  type TimeEntry,
  timeEntrySchema,
} from '../../../src/domain/schemas/time-entry';
import {
  getBerlinDate,
  getBerlinInterval,
} from '../../../src/domain/time/berlin-time';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { calculateWorkingTime } from '../../../src/domain/working-time/net-time';
import { SITES } from '../content/sites';
import type { DemoShift, MasterData } from '../master-data';
import { createDecisionFields, createRecordFields } from './record-fields';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const ON_SITE_DISTANCE_METERS = 15;
const OFF_SITE_DISTANCE_METERS = 820;
const ACCURACY_METERS = 12;

type EntryFields = Partial<TimeEntry> & Pick<TimeEntry, 'clockIn' | 'clockOut'>;

/** Adds the results of the server check, so that the entry is complete before its trigger has run. */
function createEntry(shift: DemoShift, fields: EntryFields): TimeEntry {
  const entry = timeEntrySchema.parse({
    userId: shift.userId,
    shiftId: shift.id,
    siteId: shift.siteId,
    date: getBerlinDate(fields.clockIn),
    ...fields,
  });
  const { netMinutes, autoBreakMinutes } = calculateWorkingTime(entry);
  return {
    ...entry,
    ...(entry.clockOut !== null && { netMinutes, autoBreakMinutes }),
    hasOpenFlags: entry.reviewFlags.length > 0,
    checkedRevision: entry.revision,
  };
}

function createStartPosition(
  { siteKey }: DemoShift,
  distanceMeters: number,
): Partial<TimeEntry> {
  const { lat, lng } = SITES[siteKey];
  return {
    inLat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    inLng: lng,
    inAccuracyMeters: ACCURACY_METERS,
  };
}

/** Deviates from the plan by a few minutes that depend on the date, and never passes `now`. */
function getActualTimes(
  { now }: MasterData,
  shift: DemoShift,
): { clockIn: number; clockOut: number } {
  const { start, end } = getBerlinInterval(shift);
  const dayOfMonth = Number(shift.date.slice(-2));
  const startDelayMs = (dayOfMonth % 3) * MINUTE_MS;
  // A six-hour shift that ran over would lose 30 minutes to the statutory break.
  const overtimeMs =
    end - start < 6 * HOUR_MS ? (dayOfMonth % 5) * MINUTE_MS : 0;
  return {
    clockIn: Math.min(start + startDelayMs, now),
    clockOut: Math.min(end + startDelayMs + overtimeMs, now),
  };
}

function createRunningEntry(
  data: MasterData,
  shift: DemoShift,
  isOnBreak: boolean,
): TimeEntry {
  const { clockIn } = getActualTimes(data, shift);
  const breakStart = Math.max(clockIn, data.now - 10 * MINUTE_MS);
  return createEntry(shift, {
    ...createRecordFields(data, clockIn, isOnBreak ? breakStart : clockIn),
    ...createStartPosition(shift, ON_SITE_DISTANCE_METERS),
    clockIn,
    clockOut: null,
    breaks: isOnBreak ? [{ start: breakStart, end: null }] : [],
    source: 'live',
    status: 'running',
  });
}

function createFinishedEntry(
  data: MasterData,
  shift: DemoShift,
  overrides: Partial<TimeEntry> = {},
): TimeEntry {
  const times = { ...getActualTimes(data, shift), ...overrides };
  return createEntry(shift, {
    ...createRecordFields(data, times.clockIn, times.clockOut ?? times.clockIn),
    ...createStartPosition(shift, ON_SITE_DISTANCE_METERS),
    outLat: SITES[shift.siteKey].lat,
    outLng: SITES[shift.siteKey].lng,
    outAccuracyMeters: ACCURACY_METERS,
    source: 'live',
    status: 'done',
    ...times,
  });
}

function createManualEntry(
  data: MasterData,
  shift: DemoShift,
  overrides: Partial<TimeEntry>,
): TimeEntry {
  const { start, end } = getBerlinInterval(shift);
  return createEntry(shift, {
    ...createRecordFields(data, end + 2 * HOUR_MS),
    clockIn: start,
    clockOut: end,
    breakMinutes: 0,
    source: 'manual',
    status: 'pending_approval',
    ...overrides,
  });
}

function createCorrectedEntries(
  data: MasterData,
  shift: DemoShift,
): TimeEntry[] {
  const { start, end } = getBerlinInterval(shift);
  const replacedEntry = createFinishedEntry(data, shift, {
    clockIn: start + 50 * MINUTE_MS,
    status: 'replaced',
  });
  const correction = createManualEntry(data, shift, {
    ...createDecisionFields(
      data,
      end + 4 * HOUR_MS,
      'Passt, der Empfang hat es bestätigt.',
    ),
    status: 'approved',
    reason: 'Stempeln vergessen',
    replacesEntryId: replacedEntry.id,
  });
  return [replacedEntry, correction];
}

function createShiftEntries(data: MasterData, shift: DemoShift): TimeEntry[] {
  switch (shift.entryScenario) {
    case undefined:
      return [];
    case 'finished':
      return [createFinishedEntry(data, shift)];
    case 'running':
      return [createRunningEntry(data, shift, false)];
    case 'on_break':
      return [createRunningEntry(data, shift, true)];
    case 'no_location':
      return [
        createFinishedEntry(data, shift, {
          inLat: null,
          inLng: null,
          inAccuracyMeters: null,
          reviewFlags: ['no_location'],
        }),
      ];
    case 'outside_geofence':
      return [
        createFinishedEntry(data, shift, {
          ...createStartPosition(shift, OFF_SITE_DISTANCE_METERS),
          reviewFlags: ['outside_geofence'],
        }),
      ];
    case 'pending_manual':
      return [createManualEntry(data, shift, { reason: 'Akku leer' })];
    case 'approved_correction':
      return createCorrectedEntries(data, shift);
  }
}

export function createTimeEntries(data: MasterData): TimeEntry[] {
  return data.shifts.flatMap(shift => createShiftEntries(data, shift));
}
