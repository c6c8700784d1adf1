import { createReader } from '../../functions/src/firestore/reader';
import { runTransaction } from '../../functions/src/firestore/run-transaction';
import { isCancelled } from '../../src/domain/calendar/shift-plan';
import type { Company } from '../../src/domain/schemas/company';
import type { Shift } from '../../src/domain/schemas/shift';
import type { DateRange } from '../../src/domain/time/calendar-date';
import { buildOpenCoverRequestsQuery, buildShiftsQuery } from './admin-queries';
import { planAuditEvent } from './audit-events';
import { type Change, planChange, splitIntoChunks } from './changes';
import type { AdminContext } from './context';
import { parseSnapshotStrictly, readDocuments } from './read-documents';

const SHIFTS_PER_TRANSACTION = 100;

export interface ShiftFilter extends DateRange {
  siteId?: string;
  userId?: string;
}

export interface CancellationCounts {
  shiftCount: number;
  coverRequestCount: number;
}

function isCancellable(shift: Shift, { siteId, userId }: ShiftFilter): boolean {
  return (
    !isCancelled(shift) &&
    (siteId === undefined || shift.siteId === siteId) &&
    (userId === undefined || shift.userId === userId)
  );
}

export async function listCancellableShifts(
  context: AdminContext,
  company: Company,
  filter: ShiftFilter,
): Promise<Shift[]> {
  const query = buildShiftsQuery(company.id, filter);
  const shifts = await readDocuments(context, query);
  return shifts.filter(shift => isCancellable(shift, filter));
}

/** One transaction, so that nobody can accept a cover request for a shift that is cancelled. */
function cancelShiftChunk(
  { firestore }: AdminContext,
  company: Company,
  filter: ShiftFilter,
  candidates: readonly Shift[],
): Promise<CancellationCounts> {
  return runTransaction(firestore, async transaction => {
    const snapshots = await transaction.getAll(
      ...candidates.map(({ id }) => firestore.collection('shifts').doc(id)),
    );
    // Checked again: a colleague may have taken a shift over since it was listed.
    const shifts = snapshots
      .map(snapshot => parseSnapshotStrictly('shifts', snapshot))
      .filter(shift => isCancellable(shift, filter));
    const openRequests = await createReader(
      firestore,
      transaction,
    ).listDocuments(buildOpenCoverRequestsQuery(company.id));
    const requests = openRequests.filter(({ shiftId }) =>
      shifts.some(({ id }) => id === shiftId),
    );
    const updateWithAudit = (stored: object, change: Change): void => {
      const event = planAuditEvent('cancel-shifts', stored, change);
      transaction.update(
        firestore.collection(change.collection).doc(change.document.id),
        change.changedFields,
      );
      transaction.create(
        firestore.collection(event.collection).doc(event.document.id),
        event.changedFields,
      );
    };
    for (const shift of shifts) {
      updateWithAudit(
        shift,
        planChange('shifts', shift, { status: 'cancelled' }),
      );
    }
    for (const request of requests) {
      updateWithAudit(
        request,
        planChange('coverRequests', request, { status: 'withdrawn' }),
      );
    }
    return { shiftCount: shifts.length, coverRequestCount: requests.length };
  });
}

/** Cancels the matching shifts and withdraws their open cover requests. Time entries stay. */
export async function cancelShifts(
  context: AdminContext,
  company: Company,
  filter: ShiftFilter,
): Promise<CancellationCounts> {
  const shifts = await listCancellableShifts(context, company, filter);
  const totals = { shiftCount: 0, coverRequestCount: 0 };
  for (const chunk of splitIntoChunks(shifts, SHIFTS_PER_TRANSACTION)) {
    const counts = await cancelShiftChunk(context, company, filter, chunk);
    totals.shiftCount += counts.shiftCount;
    totals.coverRequestCount += counts.coverRequestCount;
    context.onProgress?.(totals.shiftCount, shifts.length);
  }
  return totals;
}
