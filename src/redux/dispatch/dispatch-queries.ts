import type { ListQueryOf } from '../../domain/query';
import type { Shift } from '../../domain/schemas/shift';

const MAX_DAY_DOCUMENT_COUNT = 5000;
const MAX_SITE_COUNT = 5000;
const MAX_SHIFT_ENTRY_COUNT = 50;

/** One query per date, so that screens for neighbouring dates share their listeners. */
export function getDayShiftsQuery(
  companyId: string,
  date: string,
): ListQueryOf<'shifts'> {
  return {
    collection: 'shifts',
    where: [
      ['companyId', '==', companyId],
      ['date', '==', date],
    ],
    limit: MAX_DAY_DOCUMENT_COUNT,
  };
}

export function getDayEntriesQuery(
  companyId: string,
  date: string,
): ListQueryOf<'timeEntries'> {
  return {
    collection: 'timeEntries',
    where: [
      ['companyId', '==', companyId],
      ['date', '==', date],
    ],
    limit: MAX_DAY_DOCUMENT_COUNT,
  };
}

export function getShiftEntriesQuery({
  companyId,
  id,
}: Pick<Shift, 'companyId' | 'id'>): ListQueryOf<'timeEntries'> {
  return {
    collection: 'timeEntries',
    where: [
      ['companyId', '==', companyId],
      ['shiftId', '==', id],
    ],
    limit: MAX_SHIFT_ENTRY_COUNT,
  };
}

export function getCompanySitesQuery(companyId: string): ListQueryOf<'sites'> {
  return {
    collection: 'sites',
    where: [['companyId', '==', companyId]],
    limit: MAX_SITE_COUNT,
  };
}
