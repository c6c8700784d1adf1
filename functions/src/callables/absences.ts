import {
  findOverlappingAbsence,
  findRangeError,
} from '../../../src/domain/calendar/absence-request';
import {
  type Absence,
  absenceSchema,
} from '../../../src/domain/schemas/absence';
import { buildAbsencesFromQuery } from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';
import {
  assertCanDecide,
  assertNotOwnRecord,
  getDecisionFields,
  isRepeatedDecision,
} from './decisions';
import type { ParsedInput } from './parsed-input';

async function assertNoOverlap(
  { reader }: CallContext,
  absence: Absence,
  blockingStatuses: readonly Absence['status'][],
): Promise<void> {
  const absences = await reader.listDocuments(
    buildAbsencesFromQuery(absence, absence.from),
  );
  const overlappingAbsence = findOverlappingAbsence(
    absence,
    absences.filter(({ status }) => blockingStatuses.includes(status)),
  );
  if (overlappingAbsence) {
    throw new Refusal(
      'absence_overlap',
      `The dates overlap absences/${overlappingAbsence.id}.`,
    );
  }
}

function notifyOwner(context: CallContext, absence: Absence): void {
  context.notify({
    type: 'absence_decision',
    targetId: absence.id,
    recipientId: absence.userId,
  });
}

export async function decideAbsence(
  context: CallContext,
  { absenceId, decision, comment }: ParsedInput<'decideAbsence'>,
): Promise<void> {
  const absence = await context.requireDocument('absences', absenceId);
  if (isRepeatedDecision(context, absence, { status: decision, comment })) {
    return;
  }
  await assertCanDecide(context, absence, {
    isOpen: absence.status === 'requested',
    isRejection: decision === 'rejected',
    comment,
  });
  if (decision === 'approved') {
    // Of two requests that overlap, the office can approve either one.
    await assertNoOverlap(context, absence, ['approved']);
  }

  context.update('absences', absence, {
    status: decision,
    ...getDecisionFields(context, comment),
  });
  notifyOwner(context, absence);
}

export async function recordAbsence(
  context: CallContext,
  { absenceId, note, ...request }: ParsedInput<'recordAbsence'>,
): Promise<void> {
  const rangeError = findRangeError(request);
  if (rangeError) {
    throw new Refusal(
      'invalid_input',
      `\`from\` and \`to\` are invalid: ${rangeError}.`,
    );
  }
  const fields = { ...request, note: note || null };
  const user = await context.requireDocument('users', fields.userId);
  if (await context.isAlreadyCreated('absences', absenceId, fields)) {
    return;
  }
  await assertNotOwnRecord(context, user.id);
  const absence = absenceSchema.parse({
    ...fields,
    id: absenceId,
    companyId: user.companyId,
    status: 'approved',
    revision: 1,
    recordedAt: context.now,
    ...getDecisionFields(context, null),
  });
  await assertNoOverlap(context, absence, ['requested', 'approved']);

  context.create('absences', absence);
  notifyOwner(context, absence);
}
