import type { InboxCollection, SectionName } from '../../domain/inbox';
import type { ListQuery, ListQueryOf } from '../../domain/query';
import { MINUTE_MS, toEpochMinutes } from '../../domain/time/units';
import { MAX_ENTRY_MINUTES } from '../../domain/working-time/net-time';

export const INBOX_PAGE_SIZE = 20;

type SectionQuery = {
  [Name in InboxCollection]: ListQueryOf<Name>;
}[InboxCollection];

const INBOX_REPORT_KINDS = ['missing', 'defect', 'damage'];

/** Each section lists its oldest or earliest record first. */
const SECTION_QUERIES: Record<SectionName, SectionQuery> = {
  // A bound on `clockIn` would restart the listener every minute, so the device applies it.
  runningEntries: {
    collection: 'timeEntries',
    where: [['status', '==', 'running']],
    orderBy: ['clockIn', 'asc'],
  },
  pendingEntries: {
    collection: 'timeEntries',
    where: [['status', '==', 'pending_approval']],
    orderBy: ['clockIn', 'asc'],
  },
  flaggedEntries: {
    collection: 'timeEntries',
    where: [['hasOpenFlags', '==', true]],
    orderBy: ['clockIn', 'asc'],
  },
  sickNotes: {
    collection: 'absences',
    where: [
      ['status', '==', 'requested'],
      ['type', '==', 'sick'],
    ],
    orderBy: ['from', 'asc'],
  },
  leaveRequests: {
    collection: 'absences',
    where: [
      ['status', '==', 'requested'],
      ['type', '==', 'vacation'],
    ],
    orderBy: ['from', 'asc'],
  },
  sentOrders: {
    collection: 'orders',
    where: [['status', '==', 'sent']],
    orderBy: ['createdAt', 'asc'],
  },
  approvedOrders: {
    collection: 'orders',
    where: [['status', '==', 'approved']],
    orderBy: ['createdAt', 'asc'],
  },
  openReports: {
    collection: 'reports',
    where: [
      ['status', '==', 'open'],
      ['kind', 'in', INBOX_REPORT_KINDS],
    ],
    orderBy: ['takenAt', 'asc'],
  },
  seenReports: {
    collection: 'reports',
    where: [
      ['status', '==', 'seen'],
      ['kind', 'in', INBOX_REPORT_KINDS],
    ],
    orderBy: ['takenAt', 'asc'],
  },
};

export function getSectionQuery(
  companyId: string,
  name: SectionName,
  pageCount = 1,
): ListQuery<InboxCollection> {
  const query = SECTION_QUERIES[name];
  return {
    ...query,
    where: [['companyId', '==', companyId], ...query.where],
    limit: pageCount * INBOX_PAGE_SIZE,
  };
}

/** Has no limit: it is for `countDocuments` only, which reads no documents. */
export function getSectionCountQuery(
  companyId: string,
  name: SectionName,
  now: number,
): ListQuery<InboxCollection> {
  const query = { ...getSectionQuery(companyId, name), limit: undefined };
  if (name !== 'runningEntries') {
    return query;
  }
  const clockInBound = (toEpochMinutes(now) - MAX_ENTRY_MINUTES) * MINUTE_MS;
  return { ...query, where: [...query.where, ['clockIn', '<', clockInBound]] };
}
