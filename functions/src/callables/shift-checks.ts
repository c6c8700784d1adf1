import { isAbsentOn } from '../../../src/domain/calendar/absence-days';
import {
  hasShiftEnded,
  isCancelled,
} from '../../../src/domain/calendar/shift-plan';
import type { Shift } from '../../../src/domain/schemas/shift';
import { getBerlinInterval } from '../../../src/domain/time/berlin-time';
import { doIntervalsOverlap } from '../../../src/domain/time/intervals';
import {
  buildAbsencesFromQuery,
  buildNearbyShiftsQuery,
} from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';

export function isShiftClosed(shift: Shift, now: number): boolean {
  return isCancelled(shift) || hasShiftEnded(shift, now);
}

export function assertShiftOpen(shift: Shift, now: number): void {
  if (isShiftClosed(shift, now)) {
    throw new Refusal(
      'shift_closed',
      `shifts/${shift.id} is cancelled or has ended.`,
    );
  }
}

export async function assertActiveMember(
  context: CallContext,
  userId: string,
): Promise<void> {
  const user = await context.requireDocument('users', userId);
  // The reason `account_inactive` would describe the caller.
  if (!user.isActive) {
    throw new Refusal('not_found', `users/${userId} is deactivated.`);
  }
}

/** Refuses a user who is absent on the shift's date or has another shift at its time. */
export async function assertUserAvailable(
  { reader }: CallContext,
  userId: string,
  shift: Shift,
): Promise<void> {
  const owner = { companyId: shift.companyId, userId };
  const [absences, shifts] = await Promise.all([
    reader.listDocuments(buildAbsencesFromQuery(owner, shift.date)),
    reader.listDocuments(buildNearbyShiftsQuery(owner, shift.date)),
  ]);
  if (isAbsentOn(absences, shift.date)) {
    throw new Refusal(
      'assignee_absent',
      `users/${userId} is absent on ${shift.date}.`,
    );
  }
  const overlappingShift = shifts.find(
    other =>
      other.id !== shift.id &&
      !isCancelled(other) &&
      doIntervalsOverlap(getBerlinInterval(other), getBerlinInterval(shift)),
  );
  if (overlappingShift) {
    throw new Refusal(
      'shift_overlap',
      `The shift overlaps shifts/${overlappingShift.id}.`,
    );
  }
}
