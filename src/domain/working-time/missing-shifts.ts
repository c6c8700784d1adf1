import { isAbsentOn } from '../calendar/absence-days';
import {
  compareShifts,
  hasShiftEnded,
  isCancelled,
} from '../calendar/shift-plan';
import type { Absence } from '../schemas/absence';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/time-entry';
import { type DayTimes, getBerlinInterval } from '../time/berlin-time';
import { doIntervalsOverlap } from '../time/intervals';
import { findOverlappingEntry } from './manual-entry';

/** Lists the shifts that their assignee is expected to work. */
export function listExpectedShifts(
  shifts: readonly Shift[],
  absences: readonly Absence[],
): Shift[] {
  return shifts
    .filter(shift => !isCancelled(shift) && !isAbsentOn(absences, shift.date))
    .sort(compareShifts);
}

/** An entry without a shift covers every shift that it overlaps. */
function hasEntry(shift: Shift, entries: readonly TimeEntry[]): boolean {
  const { start, end } = getBerlinInterval(shift);
  return (
    entries.some(entry => entry.shiftId === shift.id) ||
    findOverlappingEntry(
      { clockIn: start, clockOut: end, breakMinutes: 0 },
      entries.filter(entry => entry.shiftId === null),
    ) !== undefined
  );
}

/** Lists the ended shifts of `expectedShifts` that have no entry, or only rejected and replaced ones. */
export function listMissingShifts(
  expectedShifts: readonly Shift[],
  entries: readonly TimeEntry[],
  now: number,
): Shift[] {
  const activeEntries = entries.filter(
    ({ status }) => status !== 'rejected' && status !== 'replaced',
  );
  return expectedShifts.filter(
    shift => hasShiftEnded(shift, now) && !hasEntry(shift, activeEntries),
  );
}

export function findOverlappingShift(
  times: DayTimes,
  shifts: readonly Shift[],
): Shift | undefined {
  const interval = getBerlinInterval(times);
  return shifts.find(shift =>
    doIntervalsOverlap(interval, getBerlinInterval(shift)),
  );
}
