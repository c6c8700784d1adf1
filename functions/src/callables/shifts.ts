import { isCancelled } from '../../../src/domain/calendar/shift-plan';
import { buildOpenCoverRequestsQuery } from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';
import type { ParsedInput } from './parsed-input';
import {
  assertActiveMember,
  assertShiftOpen,
  assertUserAvailable,
} from './shift-checks';

/** Also works after the planned end, because the assignee may still be on site. */
export async function setImportantNote(
  context: CallContext,
  { shiftId, note }: ParsedInput<'setImportantNote'>,
): Promise<void> {
  const shift = await context.requireDocument('shifts', shiftId);
  const importantNote = note || null;
  if (shift.importantNote === importantNote) {
    return;
  }
  if (isCancelled(shift)) {
    throw new Refusal('shift_closed', `shifts/${shift.id} is cancelled.`);
  }

  context.update('shifts', shift, { importantNote });
  if (importantNote !== null && shift.userId !== null) {
    context.notify({
      type: 'important_note',
      targetId: shift.id,
      recipientId: shift.userId,
    });
  }
}

export async function assignShift(
  context: CallContext,
  { shiftId, userId }: ParsedInput<'assignShift'>,
): Promise<void> {
  const shift = await context.requireDocument('shifts', shiftId);
  if (shift.userId === userId && shift.status === 'assigned') {
    return;
  }
  assertShiftOpen(shift, context.now);
  await assertActiveMember(context, userId);
  await assertUserAvailable(context, userId, shift);
  const openRequests = await context.reader.listDocuments(
    buildOpenCoverRequestsQuery(shift.companyId, shift.id),
  );

  context.update('shifts', shift, { userId, status: 'assigned' });
  for (const request of openRequests) {
    context.update('coverRequests', request, { status: 'withdrawn' });
  }
  context.notify({
    type: 'shift_assigned',
    targetId: shift.id,
    recipientId: userId,
  });
}
