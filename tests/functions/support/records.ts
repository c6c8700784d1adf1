import { randomUUID } from 'node:crypto';
import type { Absence } from '../../../src/domain/schemas/absence';
import type { ChatThread } from '../../../src/domain/schemas/chat';
import type { Order } from '../../../src/domain/schemas/order';
import type { Report } from '../../../src/domain/schemas/report';
import type { TimeEntry } from '../../../src/domain/schemas/time-entry';
import type { User } from '../../../src/domain/schemas/user';
import { getBerlinInstant } from '../../../src/domain/time/berlin-time';
import { addDays } from '../../../src/domain/time/calendar-date';
import { storeDocument } from '../../support/database';
import { getToday } from '../../support/factories';

export const PAST_DATE = addDays(getToday(), -3);
export const FUTURE_DATE = addDays(getToday(), 3);

/** Returns the times of a manual entry on `PAST_DATE`. */
export function getTimes(start: string, end: string, breakMinutes = 0) {
  return {
    clockIn: getBerlinInstant(PAST_DATE, start),
    clockOut: getBerlinInstant(PAST_DATE, end),
    breakMinutes,
  };
}

export function getOwnerFields({ id, companyId }: User) {
  return { companyId, userId: id, revision: 1, recordedAt: Date.now() };
}

export function createManualEntry(user: User, fields: Partial<TimeEntry> = {}) {
  return storeDocument('timeEntries', {
    ...getOwnerFields(user),
    ...getTimes('08:00', '12:00'),
    date: PAST_DATE,
    source: 'manual',
    status: 'pending_approval',
    reason: 'Forgot to clock in',
    ...fields,
  });
}

export function createAbsence(user: User, fields: Partial<Absence> = {}) {
  return storeDocument('absences', {
    ...getOwnerFields(user),
    type: 'vacation',
    from: FUTURE_DATE,
    to: FUTURE_DATE,
    status: 'requested',
    ...fields,
  });
}

export function createOrder(user: User, fields: Partial<Order> = {}) {
  return storeDocument('orders', {
    ...getOwnerFields(user),
    lines: [{ productId: 'soap', qty: 2, productName: 'Soap' }],
    status: 'sent',
    createdAt: Date.now(),
    ...fields,
  });
}

export function createReport(user: User, fields: Partial<Report> = {}) {
  return storeDocument('reports', {
    ...getOwnerFields(user),
    siteId: randomUUID(),
    kind: 'defect',
    text: 'The vacuum cleaner is broken',
    photoPaths: [],
    takenAt: Date.now(),
    status: 'open',
    ...fields,
  });
}

export function createThread(kind: ChatThread['kind'], members: User[]) {
  return storeDocument('chatThreads', {
    companyId: members[0].companyId,
    kind,
    title: 'Thread',
    memberIds: members.map(member => member.id),
  });
}

export function buildMessage(thread: ChatThread, sender: User, fields = {}) {
  return {
    companyId: thread.companyId,
    threadId: thread.id,
    senderId: sender.id,
    senderName: sender.displayName,
    text: 'Good morning',
    revision: 1,
    recordedAt: Date.now(),
    sentAt: Date.now(),
    ...fields,
  };
}
