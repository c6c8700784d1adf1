import type { AmendedTimes, TimeEntry } from '../schemas/time-entry';
import { getBerlinDate } from '../time/berlin-time';
import { countDaysBetween } from '../time/calendar-date';
import { doIntervalsOverlap } from '../time/intervals';
import { isCounted } from './counted-time';
import { getMinuteSpan, MAX_ENTRY_MINUTES } from './net-time';

export const MAX_MANUAL_ENTRY_AGE_DAYS = 30;

export type ManualTimesError =
  'end_not_after_start' | 'too_long' | 'break_too_long' | 'in_future';

export function findManualTimesError(
  times: AmendedTimes,
  now: number,
): ManualTimesError | null {
  const span = getMinuteSpan({ ...times, breaks: [] });
  const grossMinutes = span.end - span.start;
  if (grossMinutes <= 0) {
    return 'end_not_after_start';
  }
  if (grossMinutes > MAX_ENTRY_MINUTES) {
    return 'too_long';
  }
  if (times.breakMinutes >= grossMinutes) {
    return 'break_too_long';
  }
  return times.clockOut > now ? 'in_future' : null;
}

/** The correction of a forgotten End is exempt from this limit. */
export function isTooOldForManualEntry(
  date: string,
  recordedAt: number,
): boolean {
  return (
    countDaysBetween(date, getBerlinDate(recordedAt)) >
    MAX_MANUAL_ENTRY_AGE_DAYS
  );
}

export function isCountedOrPending(entry: TimeEntry): boolean {
  return isCounted(entry) || entry.status === 'pending_approval';
}

/** The caller chooses `entries`, and leaves out the entry that is being replaced. */
export function findOverlappingEntry(
  times: AmendedTimes,
  entries: readonly TimeEntry[],
): TimeEntry | undefined {
  const span = getMinuteSpan({ ...times, breaks: [] });
  return entries.find(entry => doIntervalsOverlap(span, getMinuteSpan(entry)));
}
