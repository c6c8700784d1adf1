import { randomUUID } from 'node:crypto';
import type { DocumentData } from 'firebase/firestore/lite';
import {
  getThreadPhotoKey,
  getUserPhotoKey,
} from '../../../src/domain/media-keys';
import { getReadReceiptId } from '../../../src/domain/schemas/read-receipt';
import { getTaskCheckId } from '../../../src/domain/schemas/task-check';
import {
  getBerlinDate,
  getBerlinInstant,
  getBerlinInterval,
} from '../../../src/domain/time/berlin-time';
import { ACCOUNTS, COMPANY_ID, getDisplayName } from './callers';
import type { TestDocument } from './rules-environment';

// Each builder returns a valid record of `owner` with a new id. `fields` overrides its data.

export const TODAY = '2027-02-15';
export const RECORDED_AT = getBerlinInstant(TODAY, '18:00');
export const CLOCK_IN = getBerlinInstant(TODAY, '08:00');
export const CLOCK_OUT = getBerlinInstant(TODAY, '12:00');

export const TEAM_THREAD_ID = 'team';
/** Every user is a member, so that the builder of messages works for each of them. */
export const TEAM_THREAD = {
  path: `chatThreads/${TEAM_THREAD_ID}`,
  data: {
    companyId: COMPANY_ID,
    kind: 'team',
    memberIds: Object.keys(ACCOUNTS),
  },
};

const commonFields = {
  companyId: COMPANY_ID,
  revision: 1,
  recordedAt: RECORDED_AT,
};

function buildRecord(collection: string, fields: DocumentData): TestDocument {
  return {
    path: `${collection}/${randomUUID()}`,
    data: { ...commonFields, userId: 'owner', ...fields },
  };
}

export function getId({ path }: TestDocument) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function withFields({ path, data }: TestDocument, fields: DocumentData) {
  return { path, data: { ...data, ...fields } };
}

/** Returns the next revision of `record`. */
export function reviseRecord(record: TestDocument, fields: DocumentData = {}) {
  return withFields(record, { revision: record.data.revision + 1, ...fields });
}

export function buildPhotoKey(userId = 'owner') {
  const fileName = `${randomUUID()}.jpg`;
  return getUserPhotoKey({ companyId: COMPANY_ID, userId }, fileName);
}

export function buildThreadPhotoKey(threadId: string, userId = 'owner') {
  const fileName = `${randomUUID()}.jpg`;
  return getThreadPhotoKey(
    { companyId: COMPANY_ID, userId },
    threadId,
    fileName,
  );
}

export function buildLiveEntry(fields: DocumentData = {}) {
  return buildRecord('timeEntries', {
    shiftId: 'shift',
    siteId: 'site',
    date: TODAY,
    clockIn: CLOCK_IN,
    clockOut: null,
    breaks: [],
    breakMinutes: null,
    inLat: null,
    inLng: null,
    inAccuracyMeters: null,
    outLat: null,
    outLng: null,
    outAccuracyMeters: null,
    source: 'live',
    status: 'running',
    reason: null,
    replacesEntryId: null,
    ...fields,
  });
}

export function buildDoneEntry(fields: DocumentData = {}) {
  return buildLiveEntry({ clockOut: CLOCK_OUT, status: 'done', ...fields });
}

export function buildManualEntry(fields: DocumentData = {}) {
  return buildLiveEntry({
    clockOut: CLOCK_OUT,
    breakMinutes: 0,
    source: 'manual',
    status: 'pending_approval',
    reason: 'Akku leer',
    ...fields,
  });
}

export function getEntryTimes(date: string, start = '08:00', end = '12:00') {
  const interval = getBerlinInterval({ date, start, end });
  return {
    date: getBerlinDate(interval.start),
    clockIn: interval.start,
    clockOut: interval.end,
  };
}

export function buildTaskCheck(fields: DocumentData = {}) {
  const { data } = buildRecord('taskChecks', {
    shiftId: randomUUID(),
    taskId: 'task',
    date: TODAY,
    doneAt: RECORDED_AT,
    ...fields,
  });
  const id = getTaskCheckId(data.userId, data.shiftId, data.taskId);
  return { path: `taskChecks/${id}`, data };
}

export function buildAbsence(fields: DocumentData = {}) {
  return buildRecord('absences', {
    type: 'vacation',
    from: TODAY,
    to: TODAY,
    note: null,
    attachmentPath: null,
    status: 'requested',
    ...fields,
  });
}

export function buildOrderLines(lineCount: number) {
  return Array.from({ length: lineCount }, () => ({
    productId: randomUUID(),
    qty: 2,
    productName: 'Glasreiniger',
  }));
}

export function buildOrder(fields: DocumentData = {}) {
  return buildRecord('orders', {
    siteId: 'site',
    lines: buildOrderLines(1),
    status: 'sent',
    createdAt: RECORDED_AT,
    ...fields,
  });
}

export function buildReport(fields: DocumentData = {}) {
  return buildRecord('reports', {
    siteId: 'site',
    shiftId: 'shift',
    kind: 'defect',
    text: 'Lampe defekt',
    photoPaths: [],
    takenAt: RECORDED_AT,
    status: 'open',
    ...fields,
  });
}

export function buildReceipt(fields: DocumentData = {}) {
  const { data } = buildRecord('readReceipts', {
    targetId: randomUUID(),
    targetType: 'thread',
    readAt: RECORDED_AT,
    readMessageCount: 3,
    ...fields,
  });
  const id = getReadReceiptId(data.userId, data.targetId);
  return { path: `readReceipts/${id}`, data };
}

export function buildMessage({
  threadId = TEAM_THREAD_ID,
  senderId = 'owner',
  ...fields
}: DocumentData = {}): TestDocument {
  return {
    path: `chatThreads/${threadId}/messages/${randomUUID()}`,
    data: {
      ...commonFields,
      threadId,
      senderId,
      senderName: getDisplayName(senderId),
      text: 'Guten Morgen',
      photoPath: null,
      sentAt: RECORDED_AT,
      ...fields,
    },
  };
}

export function buildServerDocument(collection: string, fields = {}) {
  return {
    path: `${collection}/${randomUUID()}`,
    data: { companyId: COMPANY_ID, ...fields },
  };
}
