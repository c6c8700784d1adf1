import type { ListQueryOf } from '../../domain/query';
import type { Shift } from '../../domain/schemas/shift';
import { addDays, getWeekRange } from '../../domain/time/calendar-date';
import type { Employee } from '../cache/employee-queries';

const MAX_RECEIVED_REQUEST_COUNT = 100;
const MAX_SHIFT_REQUEST_COUNT = 50;

/** Latest date first, so that the limit cuts off past requests. The key does not change from day to day. */
export function getReceivedCoverRequestsQuery({
  companyId,
  userId,
}: Employee): ListQueryOf<'coverRequests'> {
  return {
    collection: 'coverRequests',
    where: [
      ['companyId', '==', companyId],
      ['sentTo', 'array-contains', userId],
    ],
    orderBy: ['date', 'desc'],
    limit: MAX_RECEIVED_REQUEST_COUNT,
  };
}

/** Leaves out earlier weeks, so that a cold start reads no history. Yesterday's shift can still be running. */
export function getCurrentCoverRequestsQuery(
  employee: Employee,
  today: string,
): ListQueryOf<'coverRequests'> {
  const query = getReceivedCoverRequestsQuery(employee);
  const { from } = getWeekRange(addDays(today, -1));
  return { ...query, where: [...query.where, ['date', '>=', from]] };
}

/** For the office. Newest first. */
export function getShiftCoverRequestsQuery({
  companyId,
  id,
}: Pick<Shift, 'companyId' | 'id'>): ListQueryOf<'coverRequests'> {
  return {
    collection: 'coverRequests',
    where: [
      ['companyId', '==', companyId],
      ['shiftId', '==', id],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_SHIFT_REQUEST_COUNT,
  };
}
