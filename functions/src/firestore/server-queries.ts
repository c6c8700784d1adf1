import type { ListQueryOf } from '../../../src/domain/query';
import type { Identity } from '../../../src/domain/schemas/user';
import { addDays } from '../../../src/domain/time/calendar-date';

type Owner = Pick<Identity, 'companyId' | 'userId'>;

/** Selects the user's entries from `dayCount` days before `date` to as many days after it. */
export function buildNearbyEntriesQuery(
  { companyId, userId }: Owner,
  date: string,
  dayCount: number,
): ListQueryOf<'timeEntries'> {
  return {
    collection: 'timeEntries',
    where: [
      ['companyId', '==', companyId],
      ['userId', '==', userId],
      ['date', '>=', addDays(date, -dayCount)],
      ['date', '<=', addDays(date, dayCount)],
    ],
  };
}

/** Selects the user's shifts that can overlap one on `date`. */
export function buildNearbyShiftsQuery(
  { companyId, userId }: Owner,
  date: string,
): ListQueryOf<'shifts'> {
  return {
    collection: 'shifts',
    where: [
      ['companyId', '==', companyId],
      ['userId', '==', userId],
      ['date', '>=', addDays(date, -1)],
      ['date', '<=', addDays(date, 1)],
    ],
  };
}

/** Selects the user's absences that end on `date` or later. */
export function buildAbsencesFromQuery(
  { companyId, userId }: Owner,
  date: string,
): ListQueryOf<'absences'> {
  return {
    collection: 'absences',
    where: [
      ['companyId', '==', companyId],
      ['userId', '==', userId],
      ['to', '>=', date],
    ],
  };
}

export function buildActiveOfficeUsersQuery(
  companyId: string,
): ListQueryOf<'users'> {
  return {
    collection: 'users',
    where: [
      ['companyId', '==', companyId],
      ['role', '==', 'office'],
      ['isActive', '==', true],
    ],
  };
}

/** Spans all companies, because one phone can be used for several. */
export function buildPushTokenHoldersQuery(
  pushToken: string,
): ListQueryOf<'users'> {
  return { collection: 'users', where: [['pushToken', '==', pushToken]] };
}

export function buildOpenCoverRequestsQuery(
  companyId: string,
  shiftId: string,
): ListQueryOf<'coverRequests'> {
  return {
    collection: 'coverRequests',
    where: [
      ['companyId', '==', companyId],
      ['shiftId', '==', shiftId],
      ['status', '==', 'open'],
    ],
  };
}

export function buildSenderMessagesQuery(
  threadId: string,
  senderId: string,
): ListQueryOf<'messages'> {
  return {
    collection: 'messages',
    threadId,
    where: [['senderId', '==', senderId]],
  };
}

export function buildReportWithPhotoQuery(key: string): ListQueryOf<'reports'> {
  return {
    collection: 'reports',
    where: [['photoPaths', 'array-contains', key]],
    limit: 1,
  };
}

export function buildAbsenceWithPhotoQuery(
  key: string,
): ListQueryOf<'absences'> {
  return {
    collection: 'absences',
    where: [['attachmentPath', '==', key]],
    limit: 1,
  };
}

export function buildMessageWithPhotoQuery(
  threadId: string,
  key: string,
): ListQueryOf<'messages'> {
  return {
    collection: 'messages',
    threadId,
    where: [['photoPath', '==', key]],
    limit: 1,
  };
}
