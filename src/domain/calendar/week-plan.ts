import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/time-entry';
import { addDays, type DateRange } from '../time/calendar-date';
import { listCountedEntries } from '../working-time/counted-time';

/** An entry is dated by its clock-in, which can lie a day before or after the date of its shift. */
export function getWeekEntryRange({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to: addDays(to, 1) };
}

/** Has no value for a shift without a counted entry. */
export function sumWorkedMinutesByShift(
  entries: readonly TimeEntry[],
): Map<Shift['id'], number> {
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
