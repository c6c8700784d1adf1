import type { ListQueryOf } from '../../domain/query';
import type { DateRange } from '../../domain/time/calendar-date';

const MAX_USER_COUNT = 5000;
const MAX_ABSENCE_COUNT = 5000;

/** Unordered: Firestore sorts by code point, which misplaces accented names. */
export function getActiveUsersQuery(companyId: string): ListQueryOf<'users'> {
  return {
    collection: 'users',
    where: [
      ['companyId', '==', companyId],
      ['isActive', '==', true],
    ],
    limit: MAX_USER_COUNT,
  };
}

export function getDeactivatedUsersQuery(
  companyId: string,
): ListQueryOf<'users'> {
  return {
    collection: 'users',
    where: [
      ['companyId', '==', companyId],
      ['isActive', '==', false],
    ],
    limit: MAX_USER_COUNT,
  };
}

/** The requested and approved absences of all users that overlap the range. */
export function getCompanyAbsencesQuery(
  companyId: string,
  { from, to }: DateRange,
  limit = MAX_ABSENCE_COUNT,
): ListQueryOf<'absences'> {
  return {
    collection: 'absences',
    where: [
      ['companyId', '==', companyId],
      ['status', 'in', ['requested', 'approved']],
      ['to', '>=', from],
      ['from', '<=', to],
    ],
    orderBy: ['to', 'asc'],
    limit,
  };
}

/** Two results are enough to find an office user other than the reader. */
export function getOfficeUsersQuery(companyId: string): ListQueryOf<'users'> {
  const query = getActiveUsersQuery(companyId);
  return {
    ...query,
    where: [...query.where, ['role', '==', 'office']],
    limit: 2,
  };
}
