import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../schemas/primitives';
import type { Shift } from '../schemas/shift';
import type {
  AmendedTimes,
  TimeEntry,
  TimeEntryRecord,
} from '../schemas/time-entry';
import {
  getBerlinDate,
  getBerlinInterval,
  getBerlinTimeOfDay,
} from '../time/berlin-time';
import {
  findManualTimesError,
  findOverlappingEntry,
  isCountedOrPending,
  isTooOldForManualEntry,
} from './manual-entry';
import {
  calculateWorkingTime,
  type EntryTimes,
  getEffectiveTimes,
  hasInvalidTimes,
  isOverMaxDuration,
} from './net-time';

const valuesSchema = z.object({
  date: z.string(),
  /** `start` and `end` are `HH:mm`, or empty while nothing is chosen. */
  start: z.string(),
  end: z.string(),
  /** As typed. */
  breakMinutes: z.string(),
  reason: z.string(),
  /** `null` until the user chooses. */
  shiftChoice: z.string().nullable(),
});
export type ManualEntryValues = z.infer<typeof valuesSchema>;
type TimeValues = Omit<ManualEntryValues, 'reason' | 'shiftChoice'>;

/** The message of every issue is one of these codes. */
export const manualEntryErrorSchema = z.enum([
  'date_too_old',
  'date_in_future',
  'time_required',
  'end_not_after_start',
  'too_long',
  'in_future',
  'overlap',
  'break_invalid',
  'break_too_long',
  'reason_required',
  'text_too_long',
]);
type ManualEntryError = z.infer<typeof manualEntryErrorSchema>;
type FieldErrors = Partial<Record<keyof ManualEntryValues, ManualEntryError>>;

export interface ManualEntryContext {
  now: number;
  /** The employee's entries, without the one that is being replaced. */
  otherEntries: readonly TimeEntry[];
  hasAgeLimit: boolean;
}

function parseBreakMinutes(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

/** Returns `null` while a time is missing. An unreadable break counts as 0. */
export function toManualTimes(values: TimeValues): AmendedTimes | null {
  if (!values.start || !values.end) {
    return null;
  }
  const { start, end } = getBerlinInterval(values);
  return {
    clockIn: start,
    clockOut: end,
    breakMinutes: parseBreakMinutes(values.breakMinutes) ?? 0,
  };
}

function findTimeErrors(
  values: TimeValues,
  { now, otherEntries }: ManualEntryContext,
): FieldErrors {
  const times = toManualTimes(values);
  if (!times) {
    return {
      ...(!values.start && { start: 'time_required' }),
      ...(!values.end && { end: 'time_required' }),
    };
  }
  const error = findManualTimesError(times, now);
  if (error === 'break_too_long') {
    return { breakMinutes: error };
  }
  if (error) {
    return { end: error };
  }
  return findOverlappingEntry(times, otherEntries.filter(isCountedOrPending))
    ? { start: 'overlap' }
    : {};
}

export function findManualEntryErrors(
  values: ManualEntryValues,
  context: ManualEntryContext,
): FieldErrors {
  const errors = findTimeErrors(values, context);
  if (values.date > getBerlinDate(context.now)) {
    errors.date = 'date_in_future';
  }
  if (context.hasAgeLimit && isTooOldForManualEntry(values.date, context.now)) {
    errors.date = 'date_too_old';
  }
  if (parseBreakMinutes(values.breakMinutes) === null) {
    errors.breakMinutes = 'break_invalid';
  }
  if (!values.reason.trim()) {
    errors.reason = 'reason_required';
  }
  if (values.reason.trim().length > MAX_NOTE_LENGTH) {
    errors.reason = 'text_too_long';
  }
  return errors;
}

/** `getContext` runs at each validation, because the time and the entries change while the form is open. */
export function createManualEntrySchema(
  getContext: () => ManualEntryContext,
): typeof valuesSchema {
  return valuesSchema.superRefine((values, refinement) => {
    const errors = findManualEntryErrors(values, getContext());
    for (const [field, message] of Object.entries(errors)) {
      refinement.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

/** Keeps a plausible end. Otherwise suggests the planned end, or `now` if that is earlier. */
function suggestClockOut(
  times: EntryTimes,
  shift: Shift | undefined,
  now: number,
): number | null {
  const plannedEnd = shift ? getBerlinInterval(shift).end : now;
  const candidates = [times.clockOut, Math.min(plannedEnd, now), now];
  return (
    candidates.find(
      clockOut =>
        clockOut !== null &&
        !hasInvalidTimes({ ...times, clockOut, breaks: [] }) &&
        !isOverMaxDuration({ ...times, clockOut }, now),
    ) ?? null
  );
}

export function getCorrectionValues(
  entry: EntryTimes & Pick<TimeEntryRecord, 'shiftId'>,
  shift: Shift | undefined,
  now: number,
): Omit<ManualEntryValues, 'reason'> {
  const times = getEffectiveTimes(entry);
  const clockOut = suggestClockOut(times, shift, now);
  const lastBreak = times.breaks.at(-1);
  const { recordedBreakMinutes } = calculateWorkingTime({
    ...times,
    clockOut: clockOut ?? lastBreak?.end ?? lastBreak?.start ?? null,
  });
  return {
    date: getBerlinDate(times.clockIn),
    shiftChoice: entry.shiftId,
    start: getBerlinTimeOfDay(times.clockIn),
    end: clockOut === null ? '' : getBerlinTimeOfDay(clockOut),
    breakMinutes: String(recordedBreakMinutes),
  };
}
