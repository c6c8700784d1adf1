import { getAvailability } from '../../../src/domain/dispatch/availability';
import { isShiftOpen } from '../../../src/domain/dispatch/day-overview';
import type { Shift } from '../../../src/domain/schemas/shift';
import {
  buildAbsencesFromQuery,
  buildNearbyShiftsQuery,
} from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';

export function assertShiftOpen(shift: Shift, now: number): void {
  if (!isShiftOpen(shift, now)) {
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
  const availability = getAvailability(shift, shifts, absences);
  if (availability.kind === 'absent') {
    throw new Refusal(
      'assignee_absent',
      `users/${userId} is absent on ${shift.date}.`,
    );
  }
  if (availability.kind === 'busy') {
    throw new Refusal(
      'shift_overlap',
      `The shift overlaps shifts/${availability.overlappingShift.id}.`,
    );
  }
}
