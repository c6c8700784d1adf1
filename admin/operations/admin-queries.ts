import type { ListQueryOf } from '../../src/domain/query';
import type { DocumentCategory } from '../../src/domain/schemas/published-document';
import type { DateRange } from '../../src/domain/time/calendar-date';

export function buildUsersQuery(companyId: string): ListQueryOf<'users'> {
  return { collection: 'users', where: [['companyId', '==', companyId]] };
}

export function buildSitesQuery(companyId: string): ListQueryOf<'sites'> {
  return { collection: 'sites', where: [['companyId', '==', companyId]] };
}

export function buildProductsQuery(companyId: string): ListQueryOf<'products'> {
  return { collection: 'products', where: [['companyId', '==', companyId]] };
}

export function buildThreadsQuery(
  companyId: string,
): ListQueryOf<'chatThreads'> {
  return { collection: 'chatThreads', where: [['companyId', '==', companyId]] };
}

export function buildShiftsQuery(
  companyId: string,
  { from, to }: DateRange,
): ListQueryOf<'shifts'> {
  return {
    collection: 'shifts',
    where: [
      ['companyId', '==', companyId],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
  };
}

export function buildOpenCoverRequestsQuery(
  companyId: string,
): ListQueryOf<'coverRequests'> {
  return {
    collection: 'coverRequests',
    where: [
      ['companyId', '==', companyId],
      ['status', '==', 'open'],
    ],
  };
}

export function buildDocumentsQuery(
  companyId: string,
  category: DocumentCategory,
  title: string,
): ListQueryOf<'documents'> {
  return {
    collection: 'documents',
    where: [
      ['companyId', '==', companyId],
      ['category', '==', category],
      ['title', '==', title],
    ],
  };
}

export function buildTimeEntriesQuery(
  companyId: string,
  { from, to }: DateRange,
): ListQueryOf<'timeEntries'> {
  return {
    collection: 'timeEntries',
    where: [
      ['companyId', '==', companyId],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
  };
}

/** Also returns absences that start after `range`: a second range filter would need its own index. */
export function buildAbsencesQuery(
  companyId: string,
  range: DateRange,
): ListQueryOf<'absences'> {
  return {
    collection: 'absences',
    where: [
      ['companyId', '==', companyId],
      ['to', '>=', range.from],
    ],
  };
}
