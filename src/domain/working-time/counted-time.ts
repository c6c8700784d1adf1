import type { TimeEntry } from '../schemas/time-entry';
import type { Interval } from '../time/berlin-time';
import { subtractIntervals, sumIntervals } from '../time/intervals';
import {
  calculateWorkingTime,
  getMinuteSpan,
  hasInvalidTimes,
  isOverMaxDuration,
  listWorkedIntervals,
} from './net-time';

/** A finished live entry with impossible times counts only through an approved correction. */
export function needsCorrection(entry: TimeEntry): boolean {
  return (
    entry.status === 'done' &&
    (hasInvalidTimes(entry) || isOverMaxDuration(entry, entry.clockIn))
  );
}

export function isCounted(entry: TimeEntry): boolean {
  return (
    entry.status === 'approved' ||
    (entry.status === 'done' && !needsCorrection(entry))
  );
}

export interface CountedEntry {
  entry: TimeEntry;
  /** The entry's net minutes, less those that an earlier entry already covers. */
  countedMinutes: number;
  /** The worked intervals that no earlier entry covers, in epoch minutes. */
  intervals: Interval[];
}

function countEntry(
  entry: TimeEntry,
  overlapping: readonly CountedEntry[],
): CountedEntry {
  const workedIntervals = listWorkedIntervals(entry);
  const intervals = subtractIntervals(
    workedIntervals,
    overlapping.flatMap(earlier => earlier.intervals),
  );
  const sharedMinutes = sumIntervals(workedIntervals) - sumIntervals(intervals);
  // The earlier intervals include breaks without times, which were not paid and are not deducted again.
  const paidMinutes = overlapping.reduce(
    (sum, earlier) => sum + earlier.countedMinutes,
    0,
  );
  const countedMinutes =
    calculateWorkingTime(entry).netMinutes -
    Math.min(sharedMinutes, paidMinutes);
  return { entry, countedMinutes: Math.max(0, countedMinutes), intervals };
}

/** Lists the counted entries of one user by start. Minutes that entries share count once. */
export function listCountedEntries(
  entries: readonly TimeEntry[],
): CountedEntry[] {
  const sortedEntries = entries
    .filter(isCounted)
    .sort(
      (left, right) =>
        getMinuteSpan(left).start - getMinuteSpan(right).start ||
        (left.id < right.id ? -1 : 1),
    );
  const countedEntries: CountedEntry[] = [];
  let overlapping: CountedEntry[] = [];
  for (const entry of sortedEntries) {
    const { start } = getMinuteSpan(entry);
    overlapping = overlapping.filter(
      earlier => getMinuteSpan(earlier.entry).end > start,
    );
    const countedEntry = countEntry(entry, overlapping);
    countedEntries.push(countedEntry);
    overlapping.push(countedEntry);
  }
  return countedEntries;
}

/** Returns the counted minutes of `date`. `entries` may include the day before, which can overlap it. */
export function sumCountedMinutes(
  entries: readonly TimeEntry[],
  date: string,
): number {
  return listCountedEntries(entries)
    .filter(({ entry }) => entry.date === date)
    .reduce((sum, { countedMinutes }) => sum + countedMinutes, 0);
}

/** Has an element for each shift with a counted entry. */
export function getCountedMinutesByShift(
  entries: readonly TimeEntry[],
): Map<string, number> {
  const minutesByShift = new Map<string, number>();
  for (const { entry, countedMinutes } of listCountedEntries(entries)) {
    if (entry.shiftId !== null) {
      minutesByShift.set(
        entry.shiftId,
        (minutesByShift.get(entry.shiftId) ?? 0) + countedMinutes,
      );
    }
  }
  return minutesByShift;
}
