import { isAbsentOn } from '../calendar/absence-days';
import { isCancelled } from '../calendar/shift-plan';
import type { Absence } from '../schemas/absence';
import type { Shift } from '../schemas/shift';
import type { TimeEntryRecord } from '../schemas/time-entry';
import { getBerlinInterval } from '../time/berlin-time';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { findOpenBreak } from '../working-time/clock-events';
import { getWorkedMs } from '../working-time/net-time';

const SHIFT_START_LEAD_MS = 30 * MINUTE_MS;
const BREAK_DUE_WORKED_MS = 5.5 * HOUR_MS;
const SUFFICIENT_BREAK_MS = 30 * MINUTE_MS;
const PLANNED_END_GRACE_MS = 15 * MINUTE_MS;
/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 40;

export interface PlannedReminder {
  kind: 'shift_start' | 'break_due' | 'planned_end';
  /** The shift of a `shift_start` reminder, else the running entry. */
  subjectId: string;
  /** The working day that the reminder belongs to. */
  date: string;
  /** The instant that the reminder is about. */
  eventAt: number;
  firesAt: number;
}

/** All records are those of one user. */
export interface ReminderSources {
  shifts: readonly Shift[];
  entries: readonly TimeEntryRecord[];
  absences: readonly Absence[];
  runningEntry: TimeEntryRecord | null;
}

function planShiftStart(shift: Shift): PlannedReminder {
  const { start } = getBerlinInterval(shift);
  return {
    kind: 'shift_start',
    subjectId: shift.id,
    date: shift.date,
    eventAt: start,
    firesAt: start - SHIFT_START_LEAD_MS,
  };
}

function planBreakDue(entry: TimeEntryRecord, now: number): PlannedReminder[] {
  const breakMs = now - entry.clockIn - getWorkedMs(entry, now);
  if (findOpenBreak(entry) || breakMs >= SUFFICIENT_BREAK_MS) {
    return [];
  }
  const dueAt = entry.clockIn + breakMs + BREAK_DUE_WORKED_MS;
  return [
    {
      kind: 'break_due',
      subjectId: entry.id,
      date: entry.date,
      eventAt: dueAt,
      firesAt: dueAt,
    },
  ];
}

function planPlannedEnd(
  entry: TimeEntryRecord,
  shifts: readonly Shift[],
): PlannedReminder[] {
  const shift = shifts.find(({ id }) => id === entry.shiftId);
  if (!shift) {
    return [];
  }
  const { end } = getBerlinInterval(shift);
  return [
    {
      kind: 'planned_end',
      subjectId: entry.id,
      date: shift.date,
      eventAt: end,
      firesAt: end + PLANNED_END_GRACE_MS,
    },
  ];
}

/** Returns the reminders after `now`, earliest first. */
export function planReminders(
  { shifts, entries, absences, runningEntry }: ReminderSources,
  now: number,
): PlannedReminder[] {
  const startedShiftIds = new Set(entries.map(({ shiftId }) => shiftId));
  const shiftReminders = shifts
    .filter(shift => !isCancelled(shift) && !startedShiftIds.has(shift.id))
    .map(planShiftStart);
  const entryReminders = runningEntry
    ? [
        ...planBreakDue(runningEntry, now),
        ...planPlannedEnd(runningEntry, shifts),
      ]
    : [];
  return [...shiftReminders, ...entryReminders]
    .filter(({ firesAt, date }) => firesAt > now && !isAbsentOn(absences, date))
    .sort((left, right) => left.firesAt - right.firesAt)
    .slice(0, MAX_REMINDER_COUNT);
}
