import type { TimeEntry } from '../schemas/time-entry';
import { needsCorrection } from './counted-time';
import { isTooOldForManualEntry } from './manual-entry';
import { isOverMaxDuration } from './net-time';

export type EntryState = TimeEntry['status'] | 'needs_correction';

export function getEntryState(entry: TimeEntry, now: number): EntryState {
  const isForgotten =
    entry.status === 'running' && isOverMaxDuration(entry, now);
  return isForgotten || needsCorrection(entry)
    ? 'needs_correction'
    : entry.status;
}

/** Returns the correction of `entry` that the office has not rejected. */
export function findCorrection(
  entry: TimeEntry,
  entries: readonly TimeEntry[],
): TimeEntry | undefined {
  return entries.find(
    other => other.replacesEntryId === entry.id && other.status !== 'rejected',
  );
}

/** A correction of such an entry is exempt from the age limit. It is `replaced` after a first correction. */
export function isForgottenEnd({ source, status }: TimeEntry): boolean {
  return source === 'live' && (status === 'running' || status === 'replaced');
}

export function isCorrectable(
  entry: TimeEntry,
  entries: readonly TimeEntry[],
): boolean {
  const isFinished = entry.status === 'done' || entry.status === 'approved';
  return (
    (isFinished || isForgottenEnd(entry)) && !findCorrection(entry, entries)
  );
}

/** Applies to an employee's own correction. The office has no age limit. */
export function isTooOldToCorrect(entry: TimeEntry, now: number): boolean {
  return !isForgottenEnd(entry) && isTooOldForManualEntry(entry.date, now);
}

/** Whether the entry waits for the office or for the employee's correction. */
export function isEntryOpen(
  entry: TimeEntry,
  entries: readonly TimeEntry[],
  now: number,
): boolean {
  const state = getEntryState(entry, now);
  return (
    state === 'pending_approval' ||
    (state === 'needs_correction' && !findCorrection(entry, entries))
  );
}
