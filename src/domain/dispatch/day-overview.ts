import { isAbsentOn } from '../calendar/absence-days';
import {
  compareShifts,
  hasShiftEnded,
  isCancelled,
} from '../calendar/shift-plan';
import type { Absence } from '../schemas/absence';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/time-entry';
import {
  getBerlinDate,
  getBerlinInstant,
  isOvernight,
} from '../time/berlin-time';
import { findOpenBreak } from '../working-time/clock-events';
import { groupItems } from './group-items';

/** In the order of the office's list: what needs action comes first. */
export const SHIFT_STATES = [
  'uncovered',
  'not_started',
  'working',
  'on_break',
  'planned',
  'finished',
  'cancelled',
] as const;
export type ShiftState = (typeof SHIFT_STATES)[number];

export interface ShiftOverview {
  shift: Shift;
  state: ShiftState;
  isAssigneeAbsent: boolean;
}

export interface Activity {
  entries: readonly TimeEntry[];
  absences: readonly Absence[];
}

/** A rejected or replaced entry is no evidence of work. */
export function isEntryInEffect({ status }: TimeEntry): boolean {
  return status !== 'rejected' && status !== 'replaced';
}

function getShiftState(
  shift: Shift,
  assigneeEntries: readonly TimeEntry[],
  isAssigneeAbsent: boolean,
  now: number,
): ShiftState {
  const runningEntry = assigneeEntries.find(
    ({ status }) => status === 'running',
  );
  if (runningEntry) {
    return findOpenBreak(runningEntry) ? 'on_break' : 'working';
  }
  if (isCancelled(shift)) {
    return 'cancelled';
  }
  const hasWorked = assigneeEntries.some(isEntryInEffect);
  if (
    shift.userId === null ||
    shift.status === 'open_for_cover' ||
    isAssigneeAbsent
  ) {
    // An assignee who goes home sick leaves the rest of the shift uncovered.
    return hasWorked && hasShiftEnded(shift, now) ? 'finished' : 'uncovered';
  }
  if (hasWorked) {
    return 'finished';
  }
  return getBerlinInstant(shift.date, shift.start) <= now
    ? 'not_started'
    : 'planned';
}

/** Ignores the entries and absences of anybody but the current assignee. */
export function getShiftOverview(
  shift: Shift,
  { entries, absences }: Activity,
  now: number,
): ShiftOverview {
  const assigneeEntries = entries.filter(
    ({ userId, shiftId }) => userId === shift.userId && shiftId === shift.id,
  );
  const isAssigneeAbsent = isAbsentOn(
    absences.filter(({ userId }) => userId === shift.userId),
    shift.date,
  );
  return {
    shift,
    state: getShiftState(shift, assigneeEntries, isAssigneeAbsent, now),
    isAssigneeAbsent,
  };
}

function isStillInProgress(
  { shift, state }: ShiftOverview,
  now: number,
): boolean {
  return (
    state === 'working' || state === 'on_break' || !hasShiftEnded(shift, now)
  );
}

/** Lists the shifts of `date` by state and start. Today also has last night's shifts while they last. */
export function listDayOverviews(
  date: string,
  shifts: readonly Shift[],
  activity: Activity,
  now: number,
): ShiftOverview[] {
  const isToday = date === getBerlinDate(now);
  const entriesByShift = groupItems(activity.entries, ({ shiftId }) => shiftId);
  const absencesByUser = groupItems<Absence, string | null>(
    activity.absences,
    ({ userId }) => userId,
  );
  return shifts
    .filter(
      shift =>
        shift.date === date ||
        (isToday && shift.date < date && isOvernight(shift)),
    )
    .map(shift =>
      getShiftOverview(
        shift,
        {
          entries: entriesByShift.get(shift.id) ?? [],
          absences: absencesByUser.get(shift.userId) ?? [],
        },
        now,
      ),
    )
    .filter(
      overview =>
        overview.shift.date === date || isStillInProgress(overview, now),
    )
    .sort(
      (left, right) =>
        SHIFT_STATES.indexOf(left.state) - SHIFT_STATES.indexOf(right.state) ||
        compareShifts(left.shift, right.shift),
    );
}

export function countShiftsInState(
  overviews: readonly ShiftOverview[],
  state: ShiftState,
): number {
  return overviews.filter(overview => overview.state === state).length;
}

/** Whether the office can still assign the shift or request cover for it. */
export function isShiftOpen(shift: Shift, now: number): boolean {
  return !isCancelled(shift) && !hasShiftEnded(shift, now);
}

/** Of the absent user's `shifts`, lists those that still need somebody else, in order of start. */
export function listShiftsToCover(
  absence: Absence,
  shifts: readonly Shift[],
  now: number,
): Shift[] {
  return shifts
    .filter(
      shift => isAbsentOn([absence], shift.date) && isShiftOpen(shift, now),
    )
    .sort(compareShifts);
}
