import type { Absence } from '../../../src/domain/schemas/absence';
import { buildActiveOfficeUsersQuery } from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';

type DecisionFields = Pick<
  Absence,
  'officeComment' | 'decidedBy' | 'decidedByName' | 'decidedAt'
>;

interface DecidableRecord extends DecisionFields {
  userId: string;
  status: string;
}

interface Decision {
  status: string;
  comment: string | null;
}

/** An empty comment keeps the one of an earlier decision. */
export function getDecisionFields(
  { caller, now }: CallContext,
  comment: string | null,
  record?: DecisionFields,
): DecisionFields {
  return {
    officeComment: comment || (record?.officeComment ?? null),
    decidedBy: caller.id,
    decidedByName: caller.displayName,
    decidedAt: now,
  };
}

/** `true` if the caller has already made this decision, for example in a call whose answer was lost. */
export function isRepeatedDecision(
  { caller }: CallContext,
  record: DecidableRecord,
  { status, comment }: Decision,
): boolean {
  return (
    record.decidedBy === caller.id &&
    record.status === status &&
    (!comment || comment === record.officeComment)
  );
}

/** The only active office user of a company may decide their own records. */
export async function assertNotOwnRecord(
  { caller, reader }: CallContext,
  ownerId: string,
): Promise<void> {
  if (ownerId !== caller.id) {
    return;
  }
  const officeUsers = await reader.listDocuments(
    buildActiveOfficeUsersQuery(caller.companyId),
  );
  if (officeUsers.some(user => user.id !== caller.id)) {
    throw new Refusal(
      'own_record',
      'Another office user must decide a record of the caller.',
    );
  }
}

export async function assertCanDecide(
  context: CallContext,
  record: DecidableRecord,
  decision: { isOpen: boolean; isRejection: boolean; comment: string | null },
): Promise<void> {
  if (!decision.isOpen) {
    throw new Refusal(
      'already_decided',
      `The record has status ${record.status}.`,
    );
  }
  await assertNotOwnRecord(context, record.userId);
  if (decision.isRejection && !decision.comment) {
    throw new Refusal('comment_required', 'A rejection requires `comment`.');
  }
}
