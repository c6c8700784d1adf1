import type { AmendedTimes, TimeEntryRecord } from '../schemas/time-entry';
import type { Interval } from '../time/berlin-time';
import { subtractIntervals, sumIntervals } from '../time/intervals';
import { toEpochMinutes } from '../time/units';

export const MAX_ENTRY_MINUTES = 14 * 60;

export type EntryTimes = Pick<
  TimeEntryRecord,
  'clockIn' | 'clockOut' | 'breaks' | 'breakMinutes'
> & {
  amendedTimes?: AmendedTimes | null;
};

export interface WorkingTime {
  grossMinutes: number;
  recordedBreakMinutes: number;
  /** What the statutory minimum adds to the recorded breaks. */
  autoBreakMinutes: number;
  netMinutes: number;
}

/** Returns the times that count: the office's amendment if there is one, else the recorded times. */
export function getEffectiveTimes(entry: EntryTimes): EntryTimes {
  return entry.amendedTimes ? { ...entry.amendedTimes, breaks: [] } : entry;
}

/** The minimum break of § 4 ArbZG, applied to gross time. */
export function getStatutoryBreakMinutes(grossMinutes: number): number {
  if (grossMinutes > 9 * 60) {
    return 45;
  }
  return grossMinutes > 6 * 60 ? 30 : 0;
}

export function toMinuteInterval({ start, end }: Interval): Interval {
  return { start: toEpochMinutes(start), end: toEpochMinutes(end) };
}

/** Returns the entry's span in epoch minutes. An entry without an end has the length 0. */
export function getMinuteSpan(entry: EntryTimes): Interval {
  const { clockIn, clockOut } = getEffectiveTimes(entry);
  return toMinuteInterval({ start: clockIn, end: clockOut ?? clockIn });
}

function listBreakIntervals(
  { breaks }: EntryTimes,
  openBreakEnd: number,
): Interval[] {
  return breaks.map(({ start, end }) => ({ start, end: end ?? openBreakEnd }));
}

/** Returns the entry's span without its timed breaks, in epoch minutes. */
export function listWorkedIntervals(entry: EntryTimes): Interval[] {
  const times = getEffectiveTimes(entry);
  const breakIntervals = listBreakIntervals(
    times,
    times.clockOut ?? times.clockIn,
  );
  return subtractIntervals(
    [getMinuteSpan(times)],
    breakIntervals.map(toMinuteInterval),
  );
}

export function calculateWorkingTime(entry: EntryTimes): WorkingTime {
  const times = getEffectiveTimes(entry);
  const span = getMinuteSpan(times);
  const grossMinutes = Math.max(0, span.end - span.start);
  const timedBreakMinutes =
    grossMinutes - sumIntervals(listWorkedIntervals(times));
  const recordedBreakMinutes = Math.min(
    grossMinutes,
    timedBreakMinutes + (times.breakMinutes ?? 0),
  );
  const autoBreakMinutes = Math.max(
    0,
    getStatutoryBreakMinutes(grossMinutes) - recordedBreakMinutes,
  );
  return {
    grossMinutes,
    recordedBreakMinutes,
    autoBreakMinutes,
    netMinutes: grossMinutes - recordedBreakMinutes - autoBreakMinutes,
  };
}

/** Returns the value of the running timer at `now`. It stands still during a break. */
export function getWorkedMs(entry: EntryTimes, now: number): number {
  const end = entry.clockOut ?? now;
  return sumIntervals(
    subtractIntervals(
      [{ start: entry.clockIn, end }],
      listBreakIntervals(entry, end),
    ),
  );
}

/** A running entry is measured up to `now`. */
export function isOverMaxDuration(entry: EntryTimes, now: number): boolean {
  const { clockIn, clockOut } = getEffectiveTimes(entry);
  return (
    toEpochMinutes(clockOut ?? now) - toEpochMinutes(clockIn) >
    MAX_ENTRY_MINUTES
  );
}

/** The end is before the start, or a break lies outside the entry. */
export function hasInvalidTimes(entry: EntryTimes): boolean {
  const { clockIn, clockOut, breaks } = getEffectiveTimes(entry);
  const latest = clockOut ?? Infinity;
  return (
    latest < clockIn ||
    breaks.some(
      ({ start, end }) =>
        start < clockIn || (end ?? start) < start || (end ?? start) > latest,
    )
  );
}
