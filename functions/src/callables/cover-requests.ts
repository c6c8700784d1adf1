import { hasShiftEnded } from '../../../src/domain/calendar/shift-plan';
import { isShiftOpen } from '../../../src/domain/dispatch/day-overview';
import type { CoverRequest } from '../../../src/domain/schemas/cover-request';
import { buildOpenCoverRequestsQuery } from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';
import type { ParsedInput } from './parsed-input';
import {
  assertActiveMember,
  assertShiftOpen,
  assertUserAvailable,
} from './shift-checks';

function assertNotFilled(request: CoverRequest): void {
  if (request.status === 'filled') {
    throw new Refusal(
      'already_covered',
      `coverRequests/${request.id} is filled.`,
    );
  }
}

function assertRequestOpen(request: CoverRequest, now: number): void {
  assertNotFilled(request);
  if (request.status === 'withdrawn' || hasShiftEnded(request, now)) {
    throw new Refusal(
      'cover_closed',
      `coverRequests/${request.id} is withdrawn, or its shift has ended.`,
    );
  }
}

async function requireReceivedRequest(
  context: CallContext,
  coverRequestId: string,
): Promise<CoverRequest> {
  const request = await context.requireDocument(
    'coverRequests',
    coverRequestId,
  );
  if (!request.sentTo.includes(context.caller.id)) {
    throw new Refusal(
      'forbidden',
      `The caller is no recipient of coverRequests/${request.id}.`,
    );
  }
  return request;
}

export async function createCoverRequest(
  context: CallContext,
  { coverRequestId, shiftId, recipientIds }: ParsedInput<'createCoverRequest'>,
): Promise<void> {
  const shift = await context.requireDocument('shifts', shiftId);
  const sentTo = [...new Set(recipientIds)];
  const fields = { shiftId, sentTo };
  if (await context.isAlreadyCreated('coverRequests', coverRequestId, fields)) {
    return;
  }
  assertShiftOpen(shift, context.now);
  const openRequests = await context.reader.listDocuments(
    buildOpenCoverRequestsQuery(shift.companyId, shiftId),
  );
  if (openRequests.length > 0) {
    throw new Refusal(
      'cover_already_requested',
      `shifts/${shiftId} has an open cover request.`,
    );
  }
  await Promise.all(sentTo.map(userId => assertActiveMember(context, userId)));
  const site = await context.requireDocument('sites', shift.siteId);

  context.create('coverRequests', {
    ...fields,
    id: coverRequestId,
    companyId: shift.companyId,
    siteId: site.id,
    siteName: site.name,
    siteAddress: site.address,
    date: shift.date,
    start: shift.start,
    end: shift.end,
    isSpecialCleaning: shift.isSpecialCleaning,
    declinedBy: [],
    acceptedBy: null,
    status: 'open',
    createdAt: context.now,
    previousShiftStatus: shift.status,
  });
  context.update('shifts', shift, { status: 'open_for_cover' });
  for (const recipientId of sentTo) {
    context.notify({
      type: 'cover_request',
      targetId: coverRequestId,
      recipientId,
    });
  }
}

export async function withdrawCoverRequest(
  context: CallContext,
  { coverRequestId }: ParsedInput<'withdrawCoverRequest'>,
): Promise<void> {
  const request = await context.requireDocument(
    'coverRequests',
    coverRequestId,
  );
  if (request.status === 'withdrawn') {
    return;
  }
  assertNotFilled(request);
  const shift = await context.reader.getDocument('shifts', request.shiftId);
  const previousStatus = await context.getInternalField(
    'coverRequests',
    request.id,
    'previousShiftStatus',
  );

  context.update('coverRequests', request, { status: 'withdrawn' });
  if (shift?.status === 'open_for_cover') {
    context.update('shifts', shift, {
      status: previousStatus === 'assigned' ? 'assigned' : 'planned',
    });
  }
}

export async function acceptCoverRequest(
  context: CallContext,
  { coverRequestId }: ParsedInput<'acceptCoverRequest'>,
): Promise<void> {
  const { caller, now } = context;
  const request = await requireReceivedRequest(context, coverRequestId);
  if (request.acceptedBy === caller.id) {
    return;
  }
  assertRequestOpen(request, now);
  const shift = await context.reader.getDocument('shifts', request.shiftId);
  if (!shift || !isShiftOpen(shift, now)) {
    throw new Refusal(
      'cover_closed',
      `shifts/${request.shiftId} is cancelled or has ended.`,
    );
  }
  await assertUserAvailable(context, caller.id, shift);

  context.update('coverRequests', request, {
    status: 'filled',
    acceptedBy: caller.id,
    declinedBy: request.declinedBy.filter(userId => userId !== caller.id),
  });
  context.update('shifts', shift, { userId: caller.id, status: 'assigned' });
}

/** The request stays open after the last recipient has declined, so that any of them can still accept. */
export async function declineCoverRequest(
  context: CallContext,
  { coverRequestId }: ParsedInput<'declineCoverRequest'>,
): Promise<void> {
  const { caller, now } = context;
  const request = await requireReceivedRequest(context, coverRequestId);
  if (request.declinedBy.includes(caller.id)) {
    return;
  }
  assertRequestOpen(request, now);

  context.update('coverRequests', request, {
    declinedBy: [...request.declinedBy, caller.id],
  });
}
