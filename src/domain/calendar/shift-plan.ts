import type { Shift } from '../schemas/shift';
import {
  type DayTimes,
  getBerlinDate,
  getBerlinInterval,
} from '../time/berlin-time';
import { MINUTE_MS } from '../time/units';
import { getStatutoryBreakMinutes } from '../working-time/net-time';

export function isCancelled(shift: Shift): boolean {
  return shift.status === 'cancelled';
}

export function compareShifts(left: DayTimes, right: DayTimes): number {
  const leftKey = left.date + left.start;
  const rightKey = right.date + right.start;
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}

/** The planned length less the statutory break, so that it compares with net time. */
export function getPlannedMinutes(times: DayTimes): number {
  const { start, end } = getBerlinInterval(times);
  const grossMinutes = (end - start) / MINUTE_MS;
  return grossMinutes - getStatutoryBreakMinutes(grossMinutes);
}

export function sumPlannedMinutes(shifts: readonly Shift[]): number {
  return shifts
    .filter(shift => !isCancelled(shift))
    .reduce((sum, shift) => sum + getPlannedMinutes(shift), 0);
}

export function hasShiftEnded(times: DayTimes, now: number): boolean {
  return getBerlinInterval(times).end <= now;
}

/** A shift across midnight stays on Today until its planned end. */
export function listTodayShifts(
  shifts: readonly Shift[],
  now: number,
): Shift[] {
  const today = getBerlinDate(now);
  return shifts
    .filter(
      shift =>
        shift.date === today ||
        (shift.date < today && !hasShiftEnded(shift, now)),
    )
    .sort(compareShifts);
}

export function findNextShift(
  shifts: readonly Shift[],
  today: string,
): Shift | undefined {
  return shifts
    .filter(shift => shift.date > today && !isCancelled(shift))
    .sort(compareShifts)[0];
}

/** Prefers a shift that has not ended to one that was missed. `shifts` are in order of start. */
export function findShiftToStart(
  shifts: readonly Shift[],
  now: number,
): Shift | undefined {
  const activeShifts = shifts.filter(shift => !isCancelled(shift));
  return (
    activeShifts.find(shift => !hasShiftEnded(shift, now)) ??
    activeShifts.at(-1)
  );
}
